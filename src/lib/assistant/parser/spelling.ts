import {distance} from 'fastest-levenshtein';

const KEYBOARD_ROWS = ['qwertyuiop', 'asdfghjkl', 'zxcvbnm'];
/** These win a tie. */
const FREQUENT_WORDS =
  'last this week month year day many much what sleep step walk weight heart rate'.split(
    ' ',
  );
const MIN_WORD_LENGTH = 3;
/** Shorter words with one wrong or extra letter are too often other words. */
const MIN_SUBSTITUTION_LENGTH = 5;
const MIN_ANY_EDIT_LENGTH = 7;
const MIN_TWO_EDITS_LENGTH = 9;

const removeLetter = (word: string, index: number): string =>
  word.slice(0, index) + word.slice(index + 1);

function areAdjacentKeys(first: string, second: string): boolean {
  return KEYBOARD_ROWS.some(
    row => row.includes(first + second) || row.includes(second + first),
  );
}

/** Lower is more likely. `undefined` if `typed` is not a plausible typo of `word`. */
function getTypoCost(typed: string, word: string): number | undefined {
  const editCount =
    Math.abs(typed.length - word.length) > 2 ? Infinity : distance(typed, word);
  if (editCount > 2) {
    return undefined;
  }
  let index = 0;
  while (typed[index] === word[index]) {
    index++;
  }
  const isTransposition =
    typed.length === word.length &&
    typed[index] === word[index + 1] &&
    removeLetter(typed, index) === removeLetter(word, index + 1);
  const isInsertion = removeLetter(typed, index) === word;
  const isOmission = removeLetter(word, index) === typed;
  const isDoubling =
    (isInsertion && typed[index] === typed[index - 1]) ||
    (isOmission && word[index] === word[index - 1]);
  if (isTransposition || isDoubling) {
    return 1;
  }
  if (index === 0) {
    return undefined;
  }
  if (editCount === 2) {
    return typed.length >= MIN_TWO_EDITS_LENGTH ? 4 : undefined;
  }
  if (isOmission) {
    return 2;
  }
  const isAdjacentKey = areAdjacentKeys(
    typed[index],
    word[isInsertion ? index - 1 : index],
  );
  const isVowel = /^[aeiou]+$/.test(
    typed[index] + (isInsertion ? '' : word[index]),
  );
  const minLength =
    isAdjacentKey || isVowel ? MIN_SUBSTITUTION_LENGTH : MIN_ANY_EDIT_LENGTH;
  return typed.length >= minLength ? 3 : undefined;
}

/** The one most likely word of `vocabulary`, or its plural, that `typed` misspells. Otherwise `typed` itself. */
export function correctSpelling(
  typed: string,
  vocabulary: ReadonlySet<string>,
): string {
  const isKnown =
    vocabulary.has(typed) || vocabulary.has(typed.replace(/s$/, ''));
  if (isKnown || typed.length < MIN_WORD_LENGTH || /[^a-z]/.test(typed)) {
    return typed;
  }
  const costs = new Map<string, number>();
  for (const word of vocabulary) {
    // In "chets", the final s is a transposed letter and no plural ending.
    const isPlural =
      typed.endsWith('s') &&
      !word.endsWith('s') &&
      getTypoCost(typed, word) !== 1;
    const form = isPlural ? `${word}s` : word;
    const cost = getTypoCost(typed, form);
    if (cost !== undefined) {
      costs.set(form, FREQUENT_WORDS.includes(word) ? cost - 0.5 : cost);
    }
  }
  const [best, second] = [...costs].sort(([, a], [, b]) => a - b);
  return best && best[1] !== second?.[1] ? best[0] : typed;
}
