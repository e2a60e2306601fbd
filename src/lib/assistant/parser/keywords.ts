/** Each value is a phrase list, in the syntax of `expandPhrases`. A phrase under several keywords yields them all. */
export const KEYWORD_PHRASES = {
  filler: `a, an, the, i, ive, im, me, my, mine, myself, it, its, that, this, those, these, them, there, of, on, in, at, for, by, as, so, then, also, too, just, any, some, all,
    what, whats, which, how, hows, tell, show, give, see, know, check, find out?, look|looked|looking like?, like, want, wondering, curious, list, display, chart, graph, plot, calculate, remind,
    please, pls, plz, can|could|would|will you|u, can|could|may i, id, would, let, ok, okay, actually, exactly, roughly, approximately, about, around, really, overall, yet, already, again, still, so far, far, much,
    be, been, being, get, got, gotten, getting, take, took, taken, taking, done, doing, go, goes, going, gone, went, make, made, having, manage, managed, clock|clocked|rack|racked up?, complete, completed, finish, finished,
    log, logged, logging, recorded, i record, tracked, measure, measured, cover, covered, spend, spent, spending, use, used, play, played, feel, felt, experience, experienced, started, stay, stayed,
    reach, reached, hit, hitting, meet, met, meeting, achieve, achieved, during, throughout, across, within, amount, level, reading, value, figure, number, score, result, data, history, entry, entries, episode, measurement,
    intake, consumption, session, percent, percentage, bpm, mg, ms, mmhg, db, degree, celsius, fahrenheit, unit, type, kind, due, expected, predicted, well, loud, high, low, hey, maybe, quick question, interested, up for, sit at, come|came to, end|ended up, put in, single, whole, entire, full`,
  auxiliary: 'did, do, does, have, has, had, is, are, was, were, am',
  habitual: 'do i, am i',
  followUp: 'what|how about, same for|thing, instead',
  conjunction: 'and, plus, as well as',
  alternative: 'or',
  versus:
    'vs, v, versus, than, against, compare, compared, comparing, comparison, difference, differ, different, stack up, relative',
  since: 'since',
  rangeStart: 'from, between',
  rangeEnd: 'to, until, till, through, thru',
  total: 'total, sum, altogether, combined, cumulative, add up, all together',
  average:
    'average, averaged, averaging, avg, mean, typical, typically, usually, normally, generally, usual, normal, tend',
  usual:
    'than|to|with|vs|above|below|from my? usual|normal|average|baseline, than i usually|normally do?',
  highest:
    'most, highest, max, maximum, peak, top, biggest, largest, greatest, record, heaviest, busiest, happiest, fastest, quickest, farthest, furthest, longest, loudest, range, how high',
  lowest:
    'least, lowest, fewest, min, minimum, smallest, lightest, laziest, slowest, shortest, quietest, range, how low',
  best: 'best, personal best|record, pb, pr',
  worst: 'worst, poorest',
  length: 'longest, shortest, length',
  commonest:
    'most common|often|frequent|frequently|commonly, favourite, favorite, commonest',
  latest:
    'last, latest, last time, most recent|recently, newest, how long ago|since, how long has it been since, how many day ago|since',
  first: 'first, first time, earliest, oldest, starting',
  current: 'current, currently, now, right now, at the moment',
  howMany: 'how many, number of, count',
  howMuch: 'how much',
  howOften: 'how many time, number of time, how often|frequently, times',
  clockTime: 'what time, time of day, how late|early',
  partOfDay: 'during the day, daytime, fasting blood? glucose|sugar',
  streak: 'streak, in a row, consecutive, straight',
  trend: `trend, trending, trended, change, changed, changing, progress, progressed, progressing, over time, developed, evolved, up or down, better or worse, more or less,
    lose, lost, losing, loss, gain, gained, gaining, put|putting on`,
  weightChange: 'lose, lost, losing, gain, gained, gaining, put|putting on',
  goal: 'goal, target, on track, ring, close|closed my|the|all ring, how close, how far off|away, need to hit|reach|meet, left to go?, remaining',
  more: 'more, higher, longer, greater, bigger, heavier, later, faster, quicker, further, farther, fitter, happier, up, increase, increased, increasing, rise, rising, risen, rose, gain, gained, gaining',
  less: 'less, fewer, lower, shorter, smaller, lighter, earlier, slower, down, decrease, decreased, decreasing, drop, dropped, dropping, fall, fell, falling, fallen, dip, dipped, declining, declined, lose, lost, losing',
  better: 'better, improve, improved, improving, improvement',
  worse: 'worse, worsened, worsening',
  above:
    'over, above, exceed, exceeded, exceeding, beyond, past, break, broke, beat, pass, passed, topped',
  atLeast: 'at least, or more|above|over|longer|higher, no less|fewer than',
  below: 'under, below, beneath',
  atMost: 'at most, or less|fewer|under|below|lower, no more than, up to',
  negation:
    'not, no, non, didnt, dont, havent, wasnt, without, free, skip, skipped, miss, missed, fail, failed',
  restDay: 'rest day',
  when: 'when, whenever, if, while',
  onDays: 'on? the? day|night when|where|that|i',
  with: 'with, without',
  after: 'after, following',
  before: 'before',
  otherDays: 'other|normal|regular day|night, otherwise, the rest',
  affects:
    'affect, affected, affecting, impact, influence, effect, help, hurt, relationship, relation, link, linked, related, relate, correlation, correlate, correlated, connection, connected',
  dependsOn: 'depend on, affected|impacted|influenced by',
  day: 'day, night, date, single day, 1 day',
  week: 'week, single|1 week',
  month: 'month, single|1 month',
  year: 'year',
  weekday: 'day|night of the? week, which|what weekday',
  perDay: 'per|a|each|every day|night, daily, nightly, at night, everyday',
  perWeek: 'per|a|each|every week, weekly',
  perMonth: 'per|a|each|every month, monthly',
  perWorkout: 'per, per walk',
  overview:
    'summary, summarise, summarize, sum up, overview, recap, review, report, stat, health, how am|have i been? doing, how did i do, how was|is|has|my',
  advice:
    'why, should, advice, advise, tip, suggest, suggestion, recommend, recommendation, explain, how can|could i, how to, what can|could i do, help me, how do i improve|lower|reduce|increase|lose|get, enough',
  greeting:
    'hi, hello, hey, good morning|afternoon|evening, what can you do|answer, what can i ask, who|what are you, how does this work',
  thanks: 'thanks, thank you, thx, cheers, great, cool, nice',
  onset: 'start, begin, come, arrive',
  future: 'tomorrow, tonight, next week|month|year, will i, predict, forecast',
  // These select or refine a subject.
  walk: 'walk, walked, walking',
  move: 'active, activity, move, moved, moving, movement, busiest, laziest',
  drink: 'drink, drank, drunk, drinking, consume, consumed',
  eat: 'eat, ate, eaten, eating, consume, consumed, food, diet, nutrition',
  burn: 'burn, burned, burnt, burning',
  energy: 'calorie, kcal, cal, kilocalorie, energy, kj, kilojoule',
  distance:
    'distance, how far, mileage, farthest, furthest, further, farther, km, kilometre, kilometer, mile, mi, metre, meter',
  duration: 'how long, time, duration, hour, hrs, minute, mins',
  speed:
    'pace, speed, fast, fastest, quickest, slowest, faster, quicker, slower, per km|kilometre|kilometer|mile',
  climb: 'climb, climbed, elevation gain?, ascent, vertical',
  mass: 'kg, kilo, kilogram, lb, pound, stone',
  volume:
    'litre, liter, ml, millilitre, milliliter, ounce, fl? oz, glass, glasses, cup',
  grams: 'gram',
} as const;

export type Keyword = keyof typeof KEYWORD_PHRASES;

/** Correctly spelt words that resemble the vocabulary, and must not be corrected into it. */
export const UNCORRECTED_WORDS =
  'think, he, she, her, his, him, we, our, they, their, you, your, wife, son, mom, mum, dad, wine, beer, tea, meat, meal, bread, heat, rain, hill, home, wet, hot, cold, sheep, stop, steep, sweet, weak, lunch, sun, swing, moon, bad, good, ice, fit, sit, sat, set, lap, rep, late, early, mild, severe, median, trail, race, spain, track, party, smoke, desk, food, plan, three, where, here, far, ever, never, even, except, expect, excluding, including, second, third, mid, end';
