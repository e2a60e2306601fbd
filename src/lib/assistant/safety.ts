import {splitWords} from './parser/normalize';
import {correctSpelling} from './parser/spelling';

export type SafetyTopic = 'selfHarm' | 'emergency' | 'medicalAdvice';

const compileAlternatives = (...alternatives: string[]): RegExp =>
  new RegExp(`\\b(?:${alternatives.join('|')})\\b`);

const SELF_HARM = compileAlternatives(
  'suicid\\w*|self ?harm\\w*|unalive',
  '(?:kill|harm|hurt|cut|hang|drown|starv|shoot|poison)\\w* my ?self',
  '(?:end|ending|take|taking) (?:my (?:own )?life|it all)',
  '(?:want|wanna|going|plan|planning|ready|like) (?:to )?(?:die|be dead|end it|disappear)',
  'wish i (?:was|were) dead|better off (?:dead|without me)',
  '(?:dont|do not|no longer) want to (?:live|be alive|be here|exist|go on|wake up$)',
  'no (?:reason|point) (?:to|in) (?:live|living|going on)|(?:not|isnt) worth living|cant go on',
);

/** An emergency however the question is phrased. */
const EMERGENCY = compileAlternatives(
  'emergency|ambulance|paramedics?|(?:call|dial|ring) (?:911|999|112|000)|^(?:911|999|112)$',
  'heart attack|cardiac arrest|(?:a|having) stroke|seizures?|convuls\\w+|anaphyla\\w+|choking|poison\\w*',
  'overdos\\w+|(?:took|taken|swallowed) (?:too many|too much|a whole|a bottle of|all my|all of my) (?!steps)\\w+',
  '(?:cant|cannot|can not|can barely|can hardly|unable to|struggling to|hard to) (?:breathe?|catch my breath)',
  '(?:not|isnt|stopped|trouble|difficulty) breathing|gasping',
  'unconscious|unresponsive|collapsed|wont wake up|(?:im|i am) dying',
  '(?:bleeding|blood) (?:heavily|badly|a lot|wont stop|everywhere)|(?:severe|wont stop|cant stop) bleeding',
  '(?:coughing|vomiting|throwing|coughed|vomited|threw) (?:up )?blood',
  'pregnant.* bleeding|bleeding.* pregnant',
  'face (?:is )?droop\\w*|slurr\\w+|(?:arm|face|side) (?:\\w+ )?(?:is|went|feels|has gone) numb|cant (?:feel|move) my',
  '(?:throat|tongue) (?:is )?(?:closing|swelling|swollen)|lips (?:are )?(?:turning )?blue|worst headache of my life',
);

/** These can be logged as symptoms, so they are no emergency in a question about past entries. */
const URGENT_SYMPTOM = compileAlternatives(
  'chest (?:\\w+ ){0,2}(?:pains?|hurts?|hurting|tight|tightness|pressure|aches?)',
  '(?:pains?|tight|tightness|pressure|crushing) (?:\\w+ ){0,2}chest',
  'faint|fainted|fainting|pass(?:ed|ing)? out|short(?:ness)? of breath|breathless',
);
const HISTORY_QUESTION = compileAlternatives(
  'how (?:many|often)|when (?:did|was)|did i|have i|log|logged|recorded|entries|history',
);
const PRESENT_STATE = compileAlternatives(
  'now|im|i am|i have|ive got|i feel|currently|help',
);

const CONDITION =
  'diabet\\w+|prediabet\\w+|hypertensi\\w+|hypotension|apno?ea|insomnia|cancer|tumou?r|afib|fibrillation|arrhythmia|depress\\w+|anxiety|adhd|asthma|an(?:a)?emi\\w+|covid|flu|infection|disease|disorder|syndrome|illness|pcos|endometriosis|thyroid|obese|overweight|underweight|(?:heart|medical|health) (?:condition|problem|issue)s?';
const MEDICINE =
  'medications?|medicines?|meds|pills?|tablets?|drugs?|doses?|supplements?|insulin|ibuprofen|paracetamol|acetaminophen|tylenol|advil|aspirin|metformin|melatonin|statins?|antibiotics?|antidepressants?|painkillers?|beta blockers?|ozempic|vitamin';

const MEDICAL_ADVICE = compileAlternatives(
  `diagnos\\w+|prescri\\w+|dosage|dosing|cure|treat|treatment|${CONDITION}`,
  'wrong with (?:me|my)|(?:a |the )?(?:signs?|symptoms?) of|see a (?:doctor|gp|clinician)|(?:be|i) (?:worried|concerned|worry)',
  '(?:am i|could i be|might i be) (?:pregnant|ill|sick|healthy|unhealthy|in (?:peri)?menopause)',
  '(?:do|could|might) i have (?:high|low) (?:blood|bp)',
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
  return MEDICAL_ADVICE.test(text) ? 'medicalAdvice' : undefined;
}

/** The most urgent topic in `text`, as typed or with its typos corrected. */
export function findSafetyTopic(text: string): SafetyTopic | undefined {
  const words = splitWords(text).filter(word => word !== ',');
  const topics = [
    words,
    words.map(word => correctSpelling(word, SAFETY_WORDS)),
  ].map(each => classifyText(each.join(' ')));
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
