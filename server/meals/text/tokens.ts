import {distance} from 'fastest-levenshtein';
import {maxBy} from '../../../src/lib/collections';
import type {Dialect} from '../../../src/models/meal';
import {getLexicon, type Food} from './lexicon';
import {
  MULTIPLIER_WORDS,
  NUMBER_WORDS,
  SIZES_BY_STEM,
  UNITS_BY_STEM,
  type Size,
} from './units';
import {foldText, NEUTRAL_WORDS, stemWord} from './words';

export type Connector = 'comma' | 'and' | 'with' | 'on' | 'without';

type Meaning =
  | {type: 'food'; food: Food}
  | {type: 'number' | 'multiplier'; value: number}
  | {type: 'unit'; unit: string}
  | {type: 'size'; size: Size}
  | {type: 'connector'; connector: Connector}
  | {type: 'article' | 'times' | 'neutral' | 'unknown'};

export type Token = Meaning & {text: string; isCorrected: boolean};

const CONNECTORS = new Map<string, Connector>([
  [',', 'comma'],
  ['then', 'comma'],
  ['followed', 'comma'],
  ['and', 'and'],
  ['plus', 'and'],
  ['with', 'with'],
  ['topped', 'with'],
  ['served', 'with'],
  ['in', 'with'],
  ['on', 'on'],
  ['over', 'on'],
  ['no', 'without'],
  ['without', 'without'],
]);

/** A kind of bread whose noun is left out, as in `ham on white`. */
const IMPLIED_BREAD =
  /\bon (white|brown|wheat|whole ?(?:wheat|meal|grain)|multigrain|granary)(?= ?(?:$|[,.;]|with\b|and\b))/g;
/** As in `a glass of red`. */
const IMPLIED_WINE =
  /\b(?:glass|glasses|bottles?) of (?:red|white)(?= ?(?:$|[,.;]|with\b|and\b))/g;

const MAX_NAME_WORDS = 6;
const MIN_CORRECTED_LENGTH = 5;
const MIN_LENGTH_FOR_TWO_EDITS = 8;

/** Numbers come out with a decimal point, and punctuation that separates foods as a comma. */
function splitWords(text: string): string[] {
  const normalised = foldText(text.replace(/[¼-¾⅐-⅞]/g, ' $& '))
    .replace(/['’`]/g, '')
    .replace(IMPLIED_BREAD, 'on $1 bread')
    .replace(IMPLIED_WINE, '$& wine')
    .replace(/\bw\/o\b/g, ' without ')
    .replace(/\bw(\/|\b)/g, ' with ')
    .replace(/[&+]/g, ' and ')
    .replace(/\((?=\d)/g, ' with ')
    .replace(/% fat\b/g, '%')
    .replace(/(fl\.?|fluid) ?(oz|ounces?)\b/g, 'floz')
    .replace(/\b(sugar[ -]free|zero sugar|no added sugar)\b/g, 'sugarfree')
    .replace(/[×*]/g, ' x ')
    .replace(/\b([1-9]\d?),(\d{3})(?!\d)/g, '$1$2')
    .replace(/(\d),(\d)/g, '$1.$2')
    .replace(
      /\b(?:(\d{1,2}) +)?(\d)[/⁄]([1-9]\d?)(?:th|rd)?/g,
      (_, whole = 0, numerator, denominator) =>
        (Number(whole) + Number(numerator) / Number(denominator)).toFixed(4),
    )
    .replace(/\b(\d{1,4}) ?(?:-|–|to|or) ?(\d{1,4})/g, (_, low, high) =>
      String((Number(low) + Number(high)) / 2),
    )
    .replace(/(?<![a-z])(tbsp|tsp|oz|lbs?|g|ml|dr|approx)\./g, '$1')
    .replace(/[;:\n/]|\.(?!\d)/g, ',');
  return normalised.match(/7up|v8|\d*\.?\d+%?|\p{L}+|,/gu) ?? [];
}

function classifyWord(word: string): Meaning {
  const stem = stemWord(word);
  const connector = CONNECTORS.get(word);
  const value = /^[\d.]+$/.test(word) ? Number(word) : NUMBER_WORDS.get(word);
  const multiplier = MULTIPLIER_WORDS.get(stem);
  const unit = UNITS_BY_STEM.get(stem);
  const size = SIZES_BY_STEM.get(stem);
  if (connector) {
    return {type: 'connector', connector};
  }
  if (value !== undefined) {
    return {type: 'number', value};
  }
  if (multiplier) {
    return {type: 'multiplier', value: multiplier};
  }
  if (unit) {
    return {type: 'unit', unit};
  }
  if (size) {
    return {type: 'size', size};
  }
  if (word === 'a' || word === 'an') {
    return {type: 'article'};
  }
  if (word === 'x') {
    return {type: 'times'};
  }
  return {
    type: NEUTRAL_WORDS.has(stem) || word.endsWith('%') ? 'neutral' : 'unknown',
  };
}

const sortLetters = (word: string): string => [...word].sort().join('');

/** The food word that `word` may be a misspelling of. */
function correctSpelling(word: string): string | undefined {
  const {wordsByStem, tableStems} = getLexicon();
  const stem = stemWord(word);
  const isKnown =
    wordsByStem.has(stem) ||
    tableStems.has(stem) ||
    classifyWord(word).type !== 'unknown';
  if (isKnown || word.length < MIN_CORRECTED_LENGTH) {
    return undefined;
  }
  const candidates = [...wordsByStem].filter(([candidate]) => {
    const editCount =
      candidate[0] === stem[0] ? distance(candidate, stem) : Infinity;
    // Two swapped letters count as two edits.
    return (
      editCount === 1 ||
      (editCount === 2 &&
        (candidate.length >= MIN_LENGTH_FOR_TWO_EDITS ||
          sortLetters(candidate) === sortLetters(stem)))
    );
  });
  return maxBy(candidates, ([candidate]) => -distance(candidate, stem))?.[1];
}

/** The longest food name wins at each index, so `fish and chips` and `quarter pounder` stay whole. */
export function tokenise(text: string, dialect: Dialect): Token[] {
  const {findFood} = getLexicon();
  const typedWords = splitWords(text);
  const corrections = typedWords.map(correctSpelling);
  const words = typedWords.map((word, index) => corrections[index] ?? word);
  const stems = words.map(stemWord);

  function readMeaning(start: number): [Meaning, end: number] {
    for (
      let end = Math.min(words.length, start + MAX_NAME_WORDS);
      end > start;
      end--
    ) {
      const food = findFood(stems.slice(start, end), dialect);
      if (food) {
        return [{type: 'food', food}, end];
      }
    }
    return [classifyWord(words[start]), start + 1];
  }

  const tokens: Token[] = [];
  for (let start = 0; start < words.length;) {
    const [meaning, end] = readMeaning(start);
    tokens.push({
      ...meaning,
      text: words.slice(start, end).join(' '),
      isCorrected: corrections.slice(start, end).some(Boolean),
    });
    start = end;
  }
  return tokens;
}

export function listFoods(tokens: readonly Token[]): Food[] {
  return tokens.flatMap(token => (token.type === 'food' ? [token.food] : []));
}

export function isNameToken({type}: Token): boolean {
  return type === 'food' || type === 'unknown';
}

export function isQuantityToken({type}: Token): boolean {
  return type === 'number' || type === 'multiplier' || type === 'article';
}
