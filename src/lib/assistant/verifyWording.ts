import {plainText} from '../input/readNumber';
import {hasMedicalTerm} from './safety/findSafetyTopic';

const MAX_REPLY_LENGTH = 1200;

const SPELT_QUANTITY =
  /\b(zero|one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|\w+teen|(twen|thir|for|fif|six|seven|eigh|nine)ty|hundreds?|thousands?|millions?|dozens?|half|third|quarter|twice|doubled?|tripled?|an hour|percent)\b/g;
const FIGURE = /(\p{N}+(?:[.,:/]\p{N}+)*) ?(%|°?[a-z]+)?/gu;
const UNIT =
  /^(%|°[cf]|k|h|hours?|hrs?|min|mins|minutes?|seconds?|ms|steps?|floors?|kcal|kj|calories?|km|kilomet\w+|mi|miles?|m|kg|kilo\w*|lbs?|pounds?|g|mg|ml|l|lit(re|er)s?|bpm|mmhg|mmol|days?|nights?|weeks?|months?|years?|workouts?|times?)$/;

/** Each number, with its unit if it has one. Hours with minutes are one figure. */
function listFigures(text: string): string[] {
  const normalized = plainText(text).replace(/(\d+) h (\d+) min/g, '$1:$2 h');
  const numeric = [...normalized.matchAll(FIGURE)].map(
    ([, digits, word = '']) => (UNIT.test(word) ? `${digits} ${word}` : digits),
  );
  return [...numeric, ...(normalized.match(SPELT_QUANTITY) ?? [])];
}

/** Whether a model's `reply` is short, names no condition, medicine or link, and holds only figures that `facts` holds. */
export function isFaithfulWording(reply: string, facts: string): boolean {
  const knownFigures = new Set(
    listFigures(facts).flatMap(figure =>
      figure.includes(':') ? figure : [figure, figure.split(' ')[0]],
    ),
  );
  return (
    reply.trim() !== '' &&
    reply.length <= MAX_REPLY_LENGTH &&
    !/https?:|www\./i.test(reply) &&
    !hasMedicalTerm(reply) &&
    listFigures(reply).every(figure => knownFigures.has(figure))
  );
}

const DIRECTION =
  /\b(more|less|fewer|higher|lower|above|below|within|same|not)\b/g;

/** Whether `reply` keeps all of `source`'s figures and comparison words, in their order. */
export function isFaithfulRewording(reply: string, source: string): boolean {
  const listClaims = (text: string): string =>
    [...listFigures(text), ...(plainText(text).match(DIRECTION) ?? [])].join();
  return (
    isFaithfulWording(reply, source) && listClaims(reply) === listClaims(source)
  );
}
