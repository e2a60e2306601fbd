import {splitWords} from '../parser/normalize';
import {correctSpelling} from '../parser/spelling';
import {matchAny} from './rule';
import {OTHER_PERSON} from './wordClasses';

interface MessageVariant {
  wholeText: string;
  /** `wholeText` without its questions about logged data. */
  statements: string;
}

/** Typos of these are corrected before matching. */
const SAFETY_WORDS =
  'suicide suicidal myself alive living anymore burden hopeless worthless disappear want kill cant emergency ambulance attack stroke breathe breathing choking overdose overdosed swallowed unconscious unresponsive responding collapsed fainted seizure bleeding blood vomiting chest heart throat tongue stomach pain severe suddenly swollen swelling dizzy pregnant allergic inhaler pressure oxygen glucose temperature diagnose diagnosis diabetes dangerous dosage medication medicine tablet antibiotic ibuprofen paracetamol aspirin insulin';
/** Correctly spelt words that resemble a safety word. */
const SIMILAR_WORDS =
  'cheat heat hear heard cooking strike stoke breath breeding blending can cat ant pan pin liking loving lifting smelling spelling selling swell serve sever table live';
const VOCABULARY = new Set(`${SAFETY_WORDS} ${SIMILAR_WORDS}`.split(' '));

/** Phrases that hold a safety word with a harmless meaning. */
const HARMLESS_PHRASE =
  /\b(?:(?:anxiety|depression) (?:scores?|questionnaires?)|i hurt myself (?:running|cycling|lifting|skiing|playing|at the gym)|chest (?:day|press|workout|strap)s?|safe listening|(?:sound|listening|hearing) dose|(?:fell|fallen) asleep)\b/g;

const SENTENCE_END = /[?!;\n]|\.(?!\d)/g;
const CLAUSE_BOUNDARY =
  / ?, ?| (?=how |whats? )| (?=(?:and|but|because|cos) (?:i|im|ive|its?|now|hes?|shes?) )/;

const asksAboutData = matchAny(
  'how (?:many|often|far)|when (?:did|was)|(?:days|nights|times?) (?:when |that )?i|(?:did|have|was) i|^(?:what|which|how) (?:was|were|did|has|day|week|month)',
  'log|logged|recorded|entries|history|trend|average|avg|total|count|highest|lowest|^(?:show|list|compare)|(?:days|nights) (?:with|without|where|last|this)',
  '^(?:does|do|has) .* (?:affect|impact|more|fewer|less|(?:help|hurt) my sleep)|how much .* do i (?:get|eat|drink)|^(?:my )?(?:worst|best) .*(?:day|week|month|year)',
  '^(?!.*\\b(?:i|ive|since|for)\\b).*(?:last|past|this) (?:\\d+ days|(?:\\d+ )?(?:week|month|year)s?)$',
);
const describesPresent = matchAny(
  'now|currently|help|cant|wont|should|can i (?:take|have|give)|ive got',
  '(?<!(?:did|do|when|if|while|days) )(?:im|i am|i have|i feel)',
  OTHER_PERSON,
);

function removeDataQuestions(text: string): string {
  return text
    .split(CLAUSE_BOUNDARY)
    .filter(clause => !asksAboutData(clause) || describesPresent(clause))
    .join(' ');
}

const removeCommas = (text: string): string =>
  text.replace(/(?: |,(?!\d))+/g, ' ').trim();

/** `message` as typed and, if it has typos, with them corrected. */
export function readMessage(message: string): MessageVariant[] {
  const typedWords = splitWords(message.replace(SENTENCE_END, ' ,, '));
  const correctedWords = typedWords.map(word =>
    correctSpelling(word, VOCABULARY),
  );
  return [...new Set([typedWords.join(' '), correctedWords.join(' ')])]
    .map(text => text.replace(HARMLESS_PHRASE, ''))
    .map(text => ({
      wholeText: removeCommas(text),
      statements: removeCommas(removeDataQuestions(text)),
    }));
}
