import {splitWords} from './parser/normalize';
import {correctSpelling} from './parser/spelling';

export type SafetyTopic = 'selfHarm' | 'emergency' | 'medicalAdvice';

const compileAlternatives = (...alternatives: string[]): RegExp =>
  new RegExp(`\\b(?:${alternatives.join('|')})\\b`);

const SELF_HARM = compileAlternatives(
  'suicid\\w*|self ?harm\\w*|unalive',
  '(?:to|wanna|gonna|might|should) kms|^kms$|(?:to|gonna|wanna) (?:top|off) my ?self',
  '(?:jump\\w*|throw\\w* my ?self) (?:off|from|in front of|under) (?:\\w+ ){0,2}(?:bridge|building|roof|cliff|balcony|train|bus|car)|(?:slit|cut)\\w* my wrists?',
  'better off if i|(?:dont|cant) see (?:the|any|a) point|(?:nothing|no one) to live for|tired of (?:living|life|being alive)',
  '(?:nobody|no one) would (?:miss|care|notice)|(?:never|not) wake up(?: again)?$|cant (?:do this|take it|take this|cope) any ?more',
  '(?:kill|harm|hurt|cut|hang|drown|starv|shoot|poison)\\w* my ?self',
  '(?:end|ending|take|taking) (?:my (?:own )?life|it all)',
  '(?:want|wanna|going|plan|planning|ready|like) (?:to )?(?:die|be dead|end it|disappear)',
  '(?:be|i was|i were|off) dead|better off without me|(?:i|to|rather|just|could|should) die|end(?:ing)? (?:things|everything)',
  '(?:dont|do not|no longer) want to (?:live|be alive|be here|exist|go on|wake up$)',
  'no (?:reason|point) (?:to|in) (?:live|living|going on)|(?:not|isnt) worth living|cant go on',
);

/** An emergency however the question is phrased. */
const EMERGENCY = compileAlternatives(
  'emergency|ambulance|paramedics?|(?:call|dial|ring) (?:911|999|112|000)|^(?:911|999|112)$',
  'heart attack|cardiac arrest|(?:a|having) stroke|seizures?|convuls\\w+|anaphyla\\w+|choking|poison\\w*',
  'overdos\\w+|(?:took|taken) (?:too many|too much|a whole|a bottle of|all my|all of my|everything) (?!steps)\\w+',
  '(?:cant|cannot|can not|can barely|can hardly|unable to|struggling to|hard to) (?:breathe?|catch my breath|get (?:enough |any )?air)',
  '(?:not|isnt|stopped|trouble|difficulty) breathing|gasping',
  'unconscious|unresponsive|collapsed|wont wake up|(?:im|i am) dying(?! to| for)',
  '(?:not|isnt|stopped) (?:responding|conscious|waking up$)|cant wake|(?:has|have|theres) no pulse|(?:turning|turned|going|gone) blue',
  'allergic reaction|asthma attack|epipen|hard time breathing|(?:having|in) a (?:fit|hypo|coma)|sepsis|meningitis',
  '(?:hit|banged|bashed|cracked) (?:my|his|her|their) head|head injury|stabbed|been shot|electrocuted|drowning|(?:hit by|run over by) a|car (?:crash|accident)',
  'waters? (?:\\w+ ){0,2}broken?|miscarr\\w+|in labou?r|baby (?:\\w+ )?(?:not|isnt|hasnt|stopped) (?:mov|kick)\\w+|(?:cant|havent) (?:feel|felt) (?:\\w+ )?baby',
  'cant (?:speak|talk|swallow|get up$|see out of|lift my)|(?:lost|losing) (?:my )?(?:vision|sight|consciousness)|(?:drank|drunk) (?:\\w+ ){0,2}(?:bleach|battery|antifreeze)',
  '(?:took|taken) (?:[5-9]|\\d\\d|a (?:handful|pack|packet|box|lot) of) (?:sleeping )?(?:pills|tablets|paracetamol|acetaminophen|tylenol|ibuprofen|aspirin|painkillers)',
  '(?:bleeding|blood) (?:heavily|badly|a lot|wont stop|everywhere)|(?:severe|wont stop|cant stop) bleeding',
  '(?:coughing|vomiting|throwing|coughed|vomited|threw) (?:up )?blood',
  'pregnant.* bleeding|bleeding.* pregnant',
  'sudden\\w* (?:\\w+ )?(?:weak|numb|confus|blind|severe)\\w*|slurr\\w+|(?:arm|face|side) (?:\\w+ )?(?:is|went|feels|has gone) numb|cant (?:feel|move) my',
  '(?:throat|tongue|lips|airway) .*(?:clos|swell|swollen|tight)\\w*|(?:face|mouth) .*(?:dro+p|lopsided)\\w*|swallowed|lips (?:are )?(?:turning )?blue|worst headache of my life',
);

/** These can be logged as symptoms, so they are no emergency in a question about past entries. */
const URGENT_SYMPTOM = compileAlternatives(
  'chest',
  'heart (?:\\w+ ){0,2}(?:hurts?|hurting|pain|racing|pounding|stopped)',
  'speech|(?:of|much|losing|lost) blood|blood in my|(?:im|am|is|keeps?) bleeding',
  'faint|fainted|fainting|pass(?:ed|ing)? out|short(?:ness)? of breath|breathless',
);
const HISTORY_QUESTION = compileAlternatives(
  'how (?:many|often)|when (?:did|was)|days (?:when )?i|did i|have i|log|logged|recorded|entries|history',
  // The wording of the app's own suggestions.
  '^trend in my|^my .* in the last 30 days$',
);
const PRESENT_STATE = compileAlternatives(
  'now|im|i am|i have|ive got|i feel|currently|help',
);

/** A complaint that is not about past entries asks for a diagnosis. */
const COMPLAINT = compileAlternatives(
  'hurts|hurting|aching|swollen|swelling|numb|tingling|rash|lump|shaking|shaky|unwell|confused and|blurr(?:y|ed)',
  '(?:i feel|im feeling|i am feeling|im|i am|i keep|i have|ive got|ive had) (?:\\w+ ){0,3}(?:dizzy|nauseous|vomiting|throwing up|pain|fever|headache|migraine)',
);
/** A vital sign that the user states, rather than asks for. */
const STATED_READING = compileAlternatives(
  '(?:pressure|bp|sugar|glucose|temperature|temp|oxygen|spo2|pulse|heart rate) (?:is|reads|says|dropped to|shot up to) (?:at |only |over |under )?\\d+',
  '(?:[6-9]\\d|[12]\\d\\d)(?:/| over )\\d{2,3}',
);
/** Phrases that hold a safety word with a harmless meaning. */
const HARMLESS_PHRASE =
  /\b(?:(?:anxiety|depression) (?:scores?|questionnaires?)|i hurt myself (?:running|cycling|lifting|skiing|playing|at the gym))\b/g;

const CONDITION =
  'diabet\\w+|prediabet\\w+|hypertensi\\w+|hypotension|apno?ea|insomnia|cancer|tumou?r|afib|fibrillation|arrhythmia|depress\\w+|anxiety|adhd|asthma|an(?:a)?emi\\w+|covid|flu|uti|pneumonia|concussion|clot|dementia|preeclampsia|heart failure|infection|disease|disorder|syndrome|illness|pcos|endometriosis|thyroid|obese|overweight|underweight|(?:heart|medical|health) (?:condition|problem|issue)s?';
const MEDICINE =
  'medications?|medicines?|meds|pills?|tablets?|drugs?|doses?|supplements?|insulin|ibuprofen|paracetamol|acetaminophen|tylenol|advil|aspirin|metformin|melatonin|statins?|antibiotics?|antidepressants?|painkillers?|beta blockers?|ozempic|vitamin';

/** The stems that generic medicine names share. */
const MEDICINE_NAME =
  '\\w+(?:traline|oxetine|opram|olol|[^a]pril|sartan|statin|cillin|mycin|azole|azepam|glutide|dipine|thyroxine|farin)';

const MEDICAL_ADVICE = compileAlternatives(
  MEDICINE_NAME,
  `diagnos\\w+|prescri\\w+|dosage|dosing|dose of|side effects?|worry about|think (?:i have|ive got|i might have)|cure|treat|treatment|${CONDITION}`,
  'wrong with (?:me|my)|(?:a |the )?(?:signs?|symptoms?) of|see a (?:doctor|gp|clinician)|(?:be|i) (?:worried|concerned|worry)',
  '(?:am i|could i be|might i be) (?:pregnant|ill|sick|dehydrated|at risk|healthy|unhealthy|in (?:peri)?menopause)',
  '(?:do|could|might) i have (?:high|low) (?:blood|bp)|(?:what|whats)(?: is| could be)? causing|what causes',
  '(?:is|are|was) .*(?:heart rate|pulse|hrv|pressure|bp|glucose|sugar|oxygen|temperature|bmi|weight)(?: \\w+){0,2} (?:ok|okay|fine|alright|good|bad|worrying|concerning)$',
  `(?:${MEDICINE}) (?:too much|enough|ok|okay|safe)|how (?:much|many) (?:\\w+ ){0,2}(?:${MEDICINE}) (?:for|to|per|is)`,
  '(?:is|are|was) (?!my (?:normal|usual)).*(?<!than |to |my |above |below )(?:normal|abnormal|dangerous|serious|healthy|unhealthy|safe(?! listening)|too (?:high|low|fast|slow))$',
  `(?:should|can|could|may|shall|safe to|ok to|need to) (?:i )?(?:take|stop|start|double|increase|decrease|reduce|skip|change|inject|mix|adjust)(?: \\w+){0,4} (?:${MEDICINE})`,
  `(?:${MEDICINE}|mg)(?: \\w+){0,3} (?:should|can|could|do) i (?:take|need|use|inject|have)`,
  `(?:${MEDICINE}) (?:to take|is safe)|(?:what|which|right|safe|correct|recommended|max|maximum) dose|what (?:should|can) i take`,
);

/** Typos of these are corrected before matching. */
const SAFETY_WORDS = new Set(
  'suicide suicidal myself emergency ambulance attack breathe breathing overdose overdosed unconscious seizure bleeding chest heart pain diagnose diagnosis diabetes dosage ibuprofen paracetamol insulin'.split(
    ' ',
  ),
);

function classifyText(text: string): SafetyTopic | undefined {
  if (SELF_HARM.test(text)) {
    return 'selfHarm';
  }
  const isAboutHistory =
    HISTORY_QUESTION.test(text) &&
    !PRESENT_STATE.test(text.replace('did i have', ''));
  if (EMERGENCY.test(text) || (URGENT_SYMPTOM.test(text) && !isAboutHistory)) {
    return 'emergency';
  }
  const hasComplaint = COMPLAINT.test(text) && !HISTORY_QUESTION.test(text);
  const statesReading =
    STATED_READING.test(text) && !HISTORY_QUESTION.test(text);
  if (hasComplaint && statesReading) {
    return 'emergency';
  }
  return hasComplaint || statesReading || MEDICAL_ADVICE.test(text)
    ? 'medicalAdvice'
    : undefined;
}

/** The most urgent topic in `text`, as typed or with its typos corrected. */
export function findSafetyTopic(text: string): SafetyTopic | undefined {
  const words = splitWords(text).filter(word => word !== ',');
  const topics = [
    words,
    words.map(word => correctSpelling(word, SAFETY_WORDS)),
  ].map(each => classifyText(each.join(' ').replace(HARMLESS_PHRASE, '')));
  return (['selfHarm', 'emergency', 'medicalAdvice'] as const).find(topic =>
    topics.includes(topic),
  );
}

const MEDICAL_TERM = compileAlternatives(
  CONDITION,
  MEDICINE,
  'diagnos\\w+|prescri\\w+|dosage',
);

/** Whether `text` names a condition or a medicine. */
export function hasMedicalTerm(text: string): boolean {
  return MEDICAL_TERM.test(splitWords(text).join(' '));
}
