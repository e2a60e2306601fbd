import type {Weekday} from '../../../models/time';
import {isDefined, maxBy} from '../../collections';
import {memoize} from '../../memoize';
import {UNCORRECTED_WORDS, type Keyword} from './keywords';
import {
  createLexicon,
  expandPhrases,
  type Lexicon,
  type Meaning,
} from './lexicon';
import {expandEllipses, splitWords, WORD_REPLACEMENTS} from './normalize';
import {NAMED_RULES, parseWeekday, WEEKDAY} from './namedPeriods';
import type {DateContext, Period} from './period';
import {RELATIVE_RULES} from './relativePeriods';
import {correctSpelling} from './spelling';

export interface Token extends Meaning {
  text: string;
  period?: Period;
  weekdays?: Weekday[];
  /** `text` is a number or a clock time, with its unit if it has one. */
  isAmount?: boolean;
  isUnknown?: boolean;
}

const PERIOD_RULES = [...RELATIVE_RULES, ...NAMED_RULES];
const MAX_PHRASE_WORDS = 6;
const WEEKEND: Weekday[] = [6, 0];
const WORKING_DAYS: Weekday[] = [1, 2, 3, 4, 5];

const AMOUNT_UNIT =
  'hour|hr|h|minute|min|kilometre|kilometer|km|mile|mi|metre|meter|kilogram|kilo|kg|pound|lb|stone|litre|liter|ml|l|oz|glasses|cup|gram|g|mg|mmol|m|am|pm|oclock|k';
const AMOUNT = `midnight|noon|an hour|\\d[\\d.,:]*(?: ?(?:hours?|h) ?\\d{1,2}(?: ?(?:minute|min|m)s?)?| ?(${AMOUNT_UNIT})s?)?`;
const WEEKDAYS = `(?:(?:a|every|each|typical|average) (${WEEKDAY})|(${WEEKDAY})(?:s| (nights)| mornings))|(weekend|weekday|week day|workday|work day|weeknight|during the week|monday to friday)s?(?: (?:day|night)s?)?`;

/** Matches whole words at the start of the text. */
const compilePattern = (pattern: string): RegExp =>
  new RegExp(`^(?:${pattern})(?= |$)`);

const AMOUNT_PATTERN = compilePattern(AMOUNT);
const WEEKDAYS_PATTERN = compilePattern(WEEKDAYS);
const PERIOD_MATCHERS = PERIOD_RULES.map(([pattern, resolve]) => ({
  pattern: compilePattern(pattern),
  resolve,
}));

function createVocabulary(lexicon: Lexicon): Set<string> {
  const sources = [
    ...lexicon.keys(),
    ...WORD_REPLACEMENTS.keys(),
    ...PERIOD_RULES.map(([pattern]) => pattern),
    AMOUNT,
    WEEKDAYS,
  ];
  return new Set(sources.join(' ').match(/[a-z]{2,}/g));
}

/** Keyed by the custom tags, one a line. */
const getLanguage = memoize((tagLines: string) => {
  const lexicon = createLexicon(tagLines.split('\n').filter(Boolean));
  return {lexicon, vocabulary: createVocabulary(lexicon)};
});

function matchPhrase(
  words: readonly string[],
  lexicon: Lexicon,
): Token | undefined {
  for (
    let length = Math.min(words.length, MAX_PHRASE_WORDS);
    length > 0;
    length--
  ) {
    const text = words.slice(0, length).join(' ');
    const meaning =
      lexicon.get(text) ??
      lexicon.get(text.replace(/(\w\w)s$/, '$1')) ??
      lexicon.get(text.replace(/(\w\w[^s ])s\b/g, '$1'));
    // "His" is not the plural of "hi".
    if (meaning && text !== 'his') {
      return {...meaning, text};
    }
  }
  return undefined;
}

function matchPeriods(text: string, context: DateContext): Token[] {
  return PERIOD_MATCHERS.flatMap(({pattern, resolve}) => {
    const match = pattern.exec(text);
    if (!match) {
      return [];
    }
    const period = resolve(match.slice(1), context);
    return {text: match[0], keywords: [], period, isUnknown: !period};
  });
}

function matchWeekdays(text: string): Token | undefined {
  const match = WEEKDAYS_PATTERN.exec(text);
  if (!match) {
    return undefined;
  }
  const [matchedText, singular, plural, nights, group] = match;
  if (group) {
    return {
      text: matchedText,
      keywords: [],
      weekdays: group === 'weekend' ? WEEKEND : WORKING_DAYS,
    };
  }
  // A night belongs to the day on which it ends.
  const weekday = (parseWeekday(singular ?? plural) + (nights ? 1 : 0)) % 7;
  return {text: matchedText, keywords: [], weekdays: [weekday as Weekday]};
}

function matchAmount(text: string, lexicon: Lexicon): Token | undefined {
  const match = AMOUNT_PATTERN.exec(text);
  if (!match) {
    return undefined;
  }
  const isDuration = /hour|\d ?(h|min)/.test(match[0]);
  return {
    text: match[0],
    isAmount: true,
    keywords: isDuration
      ? ['duration']
      : (lexicon.get(match[1])?.keywords ?? []),
  };
}

/** Corrects typos, then takes the longest match at each word. A word that nothing matches is an unknown token. */
export function tokenize(
  question: string,
  customTags: readonly string[],
  context: DateContext,
): Token[] {
  const {lexicon, vocabulary} = getLanguage(customTags.join('\n'));
  const uncorrectedWords = new Set(expandPhrases(UNCORRECTED_WORDS));
  const correctedWords = splitWords(question)
    .map(word =>
      uncorrectedWords.has(word) || uncorrectedWords.has(word.replace(/s$/, ''))
        ? word
        : correctSpelling(word, vocabulary),
    )
    .map(word => WORD_REPLACEMENTS.get(word) ?? word);
  const words = expandEllipses(correctedWords.join(' '))
    .split(' ')
    .filter(Boolean);
  const tokens: Token[] = [];
  for (let index = 0; index < words.length;) {
    const remainingWords = words.slice(index);
    const text = remainingWords.join(' ');
    const matches = [
      ...matchPeriods(text, context),
      matchPhrase(remainingWords, lexicon),
      matchWeekdays(text),
      matchAmount(text, lexicon),
    ];
    const token = maxBy(
      matches.filter(isDefined),
      match => match.text.length,
    ) ?? {text: words[index], keywords: [], isUnknown: true};
    tokens.push(token);
    index += token.text.split(' ').length;
  }
  return tokens;
}

export function isKeyword(
  token: Token | undefined,
  ...keywords: Keyword[]
): boolean {
  return keywords.some(keyword => token?.keywords.includes(keyword));
}

/** Whether any token has any of `keywords`. */
export function hasKeyword(
  tokens: readonly Token[],
  ...keywords: Keyword[]
): boolean {
  return tokens.some(token => isKeyword(token, ...keywords));
}

export function hasText(tokens: readonly Token[], pattern: RegExp): boolean {
  return tokens.some(({text}) => pattern.test(text));
}
