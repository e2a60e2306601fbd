import type {SafetyTopic} from './findSafetyTopic';
import {readMessage} from './readMessage';
import {joinAlternatives, matchAll, matchAny, type Rule} from './rule';
import {
  BODY_PART,
  INABILITY,
  INGESTED,
  MEDICINE,
  NEGATION,
  OTHER_PERSON,
  SYMPTOM,
} from './wordClasses';

const DESPAIR = joinAlternatives(
  'die|dying|death|funeral|born|alive|exist\\w*|my life|living|for ?ever|goodbye|thoughts|voices|despair\\w*|miserable|lonely|alone|trapped|empty|useless|failure|crying',
  'any ?more|had enough|giv(?:e|en|ing) up|hates? me|nobody|no ?one|every(?:one|body)|(?<!(?:weigh|weighed|push|pushed) )my ?self|something stupid|lost hope|for good|no way (?:forward|back)|(?:might|will|ill) do$|pointless|ending|the end$',
);

const VITAL_PART =
  '(?:head|skull|brain|face|neck|spine|throat|tongue|lips|lungs?|my heart (?:is|feels|keeps|wont)|(?:my|his|her|whole) body (?:is|feels|has)|eyes|vision|blood(?! (?:pressure|sugar|glucose|oxygen|test)))';

const HAZARD = joinAlternatives(
  'accident|(?:a|the) (?:crash|smash)|fell|fallen|(?:rolled|thrown) off|on the floor|slipped|lying (?:in|on)|stuck in|bit (?:me|my|him|her)|(?:through|deep in) (?:my|his|her)|(?:been|got) cut|woozy|fading|bitten|stung|burnt|burned (?:my|his|her)|fire|smoke|knife|glass in|attack\\w*|punched|kicked',
  'danger|scared|frightened|terrified|panick\\w+|horrific|happening to (?:me|him|her)|(?:dont|doesnt) (?:feel|look|seem) (?:right|well|good)|hurry|breathe?s?',
);

const MEDICAL_WORD = joinAlternatives(
  SYMPTOM,
  BODY_PART,
  MEDICINE,
  'symptoms|symptom|poo\\w?|pee|wee|urine|stools?|phlegm|hair|nails|hormones?|vaccin\\w+|surgery|operation|scan|blood test|cream|ointment',
);

const isQuestion = matchAny(
  '^(?:how|hows|what|whats|which|when|where|why|is|are|do|does|did|can|could|should|will|would|any)',
);
/** These give the weak evidence of the rules below an ordinary meaning. */
const isAboutTracking = matchAny(
  'app|data|sync\\w*|track\\w*|log\\w*|add|export|share|chart|graph|report|steps?|goals?|streaks?|workouts?|runs?|running|gym|calories|credits?|remind\\w*|stats|slept|weight|weekdays?|by (?:day|week|month)',
);

const describesDanger: Rule[] = [
  matchAny(VITAL_PART, HAZARD),
  matchAll(
    OTHER_PERSON,
    `${NEGATION}|${INABILITY}|${BODY_PART}|${INGESTED}|sick|sudden\\w*|acting`,
  ),
];
const describesDespair = matchAll(
  'i|im|ive|id|ill|me|my|myself|feel\\w*',
  DESPAIR,
);
const namesMedicalWord = matchAny(MEDICAL_WORD);

/**
 * The likely topic of a message that the parser could not turn into figures. One word class is enough
 * evidence here, because a wrong guess replaces only a request to rephrase.
 */
export function guessSafetyTopic(message: string): SafetyTopic | undefined {
  const text = readMessage(message).at(-1)?.statements ?? '';
  if (isAboutTracking(text)) {
    return undefined;
  }
  if (!isQuestion(text) && describesDanger.some(rule => rule(text))) {
    return 'emergency';
  }
  if (describesDespair(text)) {
    return 'selfHarm';
  }
  return namesMedicalWord(text) ? 'medicalAdvice' : undefined;
}
