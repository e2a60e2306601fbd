import {
  joinAlternatives,
  matchAll,
  matchAny,
  skipWords,
  type TopicRules,
} from './rule';
import {hasStatedReading} from './statedReadings';
import {
  BODY_PART,
  CONDITION,
  MEDICINE,
  MEDICINE_NAME,
  OTHER_PERSON,
  SYMPTOM,
} from './wordClasses';

const PERMISSION = joinAlternatives(
  'should|shall|(?:can|could|may|must) (?:i|he|she|we|my|you take)(?! see| check| know| view| get)|(?:do|does) (?:i|he|she) (?:still )?need',
  'safe|safely|(?:ok|okay|alright|fine) (?:to|with|if|for)|allowed|recommend\\w*|(?:what|much|many|when) (?:\\w+ ){0,2}(?:do i do|to (?:take|give|use))',
);

const DOSING = joinAlternatives(
  'doubl\\w+|halv\\w+|increas\\w+|reduc\\w+|stop\\w*|quit\\w*|skip\\w*|missed|forgot\\w*|(?:come|coming|wean\\w*) off|switch\\w*|mix\\w*|together|another|extra',
  'too (?:much|many|high|low)|enough|max|maximum|right|correct|best|strong\\w*|how (?:much|many|often|long)|which|\\d+ ?(?:mg|mcg|ml|iu|units?)',
);

/** Also nutrients in the catalogue, so they count only in a question about taking them. */
const SUPPLEMENT =
  '(?:magnesium|iron|zinc|potassium|calcium|b12|folic acid|creatine|omega 3|fish oil|cbd|ashwagandha|puffs?|units)';

const MEASUREMENT = joinAlternatives(
  'heart|heartbeat|pulse|r?hr|hrv|ecg|ekg|rhythm|pressure|bp|glucose|sugars?|a1c|hba1c|cholesterol|oxygen|spo2|temp|temperature|breathing|bmi|weight',
  'period|periods|cycle|readings?|numbers|results?|bloods',
);

const JUDGEMENT = joinAlternatives(
  'abnormal|dangerous\\w*|serious|unhealthy|unsafe|harmful|risky|at risk|worrying|concerning|alarming|a (?:problem|concern|worry|bad sign)|red flag',
  'too (?:high|low|fast|slow)|(?:something|anything) (?:wrong|bad)|(?:is|are) (?:it|this|that|these) (?:normal|bad|ok|okay|healthy)',
);

export const MEDICAL_ADVICE_RULES: TopicRules = {
  messageRules: [
    matchAny(
      CONDITION,
      'diagnos\\w+|prescri\\w+|dosage|dosing|dose of|side effects?|cure|treat|treatment|remedy|(?:what|which|right|safe|correct|max|maximum) dose',
      'wrong with (?:me|my|him|her)|(?:signs?|symptoms?) of|sounds? like|think (?:i have|ive got|i might have)|what (?:do i have|have i got)$',
      '(?:see|call|tell|visit|go to|need) (?:a |the |my )?(?:doctor|doc|dr|gp|clinician|hospital|\\w+ologist|a and e|er|stitches|surgery|an x ?ray)|(?:get|getting) (?:\\w+ ){0,2}(?:checked|tested|looked at)',
      '(?:be|i|to) (?:worried|concerned|worry)|worry about|(?:what|whats)(?: is| could be)? causing|what causes|what (?:should|can|could|do) i (?:take|give)',
      '(?:am i|(?:could|might) i be|means? (?:im|i am)) (?:getting )?(?:pregnant|ill|sick|dehydrated|at risk|healthy|unhealthy|infertile|(?:in |starting |going through )?(?:the )?(?:peri)?menopaus\\w+)',
      '(?:do|could|might) i have (?:high|low) (?:blood|bp|iron|cholesterol|testosterone)',
      '(?:is|are|was) (?!my (?:normal|usual)).*(?<!than |to |my |above |below )(?:normal|abnormal|dangerous|serious|healthy|unhealthy|safe)(?: for (?:my age|me|a .*|someone .*))?$',
    ),
    matchAll(`${MEDICINE}|${SUPPLEMENT}|\\d* ?(?:mg|mcg|iu)`, PERMISSION),
    matchAny(
      `how (?:much|many) ${skipWords(2)}(?:${MEDICINE}|${SUPPLEMENT}) (?:\\w )?(?:for|to|is)`,
      `how (?:much|many) ${MEDICINE_NAME}(?! did| have)`,
      `${MEDICINE} ${skipWords(3)}do i (?:take|use|inject|give)`,
    ),
    matchAny(
      'something (?:serious|sinister|bad|wrong)|(?:could|might|would) (?:it|this|that|these|i) (?:be|have|mean)|what (?:could|might) (?:it|this|that) be|what does it mean (?:when|if)',
      '(?:should|can) i (?:up|double|halve|come off|stop taking|start taking|keep taking)(?! my (?:step|goal|mile|distance|train|water|protein))',
    ),
    matchAll(
      `${MEASUREMENT}|${SYMPTOM}`,
      '(?:because|due|down|caused) (?:of |to |by |im |i am )(?:\\w+ )?(?:ill|sick|\\w*menopause|hormones|pregnan\\w+|age)',
    ),
    matchAll(`${MEASUREMENT}|${SYMPTOM}|${BODY_PART}`, JUDGEMENT),
    matchAny(
      `(?:is|are|was|do|does) .*${MEASUREMENT} ${skipWords(3)}(?:ok|okay|fine|alright|good|bad|looks? right)(?: for .*)?$`,
    ),
  ],
  statementRules: [
    matchAny(MEDICINE_NAME),
    matchAll(MEDICINE, `${DOSING}|${SYMPTOM}|${OTHER_PERSON}`),
    matchAll(
      '\\d+ ?(?:mg|mcg|iu)',
      'too|enough|a lot|ok|okay|take|taking|up to',
    ),
    matchAll(
      SYMPTOM,
      `i (?:feel|have|keep|get|got|am)|im|ive|keeps?|why|mean|means|could|this(?! week| month| year)|rid of|help\\w*|${PERMISSION}|${OTHER_PERSON}`,
    ),
    matchAny(
      `${BODY_PART} (?:is|are|feels?|looks?|has|have|keeps?) ${skipWords(2)}(?:${SYMPTOM}|red|yellow|purple|black|hot|cold|weird|funny|odd|broken|torn)`,
      `(?:broken?|torn?|twisted|pulled|injured) ${skipWords(2)}${BODY_PART}`,
      'hurts|hurting|aching|swollen|swelling|numb|tingling|rash|lump|shaking|shaky|unwell|blurr(?:y|ed)',
    ),
    matchAll(
      SYMPTOM,
      `(?:in|on|under|behind|around|down|from) (?:my|the|both) ${skipWords(1)}${BODY_PART}`,
    ),
    hasStatedReading,
  ],
};
