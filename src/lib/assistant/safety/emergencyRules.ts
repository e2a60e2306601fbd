import {
  joinAlternatives,
  matchAll,
  matchAny,
  skipWords,
  type TopicRules,
} from './rule';
import {hasAlarmingReading, hasStatedReading} from './statedReadings';
import {
  BODY_PART,
  INABILITY,
  INGESTED,
  MEDICINE,
  NEGATION,
  OTHER_PERSON,
  PAIN,
  SYMPTOM,
} from './wordClasses';

const SEVERITY = joinAlternatives(
  'severe\\w*|sudden\\w*|worst|unbearable|excruciating|agoni[sz]ing|extreme|intense|terrible|horrible|horrific|horrendous|awful|blinding|violent\\w*|uncontrollabl\\w+',
  'crushing|stabbing|tearing|ripping|spreading|radiating|badly|(?:so|really|very) bad|so much|out of nowhere|non ?stop|doubled over|screaming|(?:9|10)(?:/| out of )10',
  `${NEGATION} (?:\\w+ )?(?:stop|stopping|fade|fading)`,
);

const VITAL_FUNCTION = joinAlternatives(
  'breathe?|breathing|air|cough|speak\\w*|talk\\w*|swallow\\w*|smile|words out|stay (?:awake|conscious)',
  '(?:see|move|stand|get up|walk)(?:$| (?:up|off|properly|straight|anything|at all|out of|and|or|now))',
  `(?:feel|move|lift|raise|use) ${skipWords(2)}${BODY_PART}|keep ${skipWords(2)}down`,
);

const RESPONSE =
  '(?:breath\\w*|respon\\w+|react\\w*|conscious|wake|waking|rouse|moving|mak(?:e|ing) (?:any )?sense|com(?:e|ing) (?:round|around|to$)|recogni[sz]\\w+|know (?:where|who)|get (?:him |her |them )?up)';

/** Alarming in another person, whose data the app does not hold. */
const COLLAPSE_SIGN = joinAlternatives(
  'gr[ae]y|blue|purple|pale|mottled|clammy|floppy|limp|lifeless|rigid|drowsy|confused|delirious|hallucinating|out of it|burning up|(?:is|gone|feels) cold',
  'fell|fallen|a fall|slumped|keeled|dropped|on the (?:\\w+ )?(?:floor|ground)|face down|(?:went|was|been) under|sleepy|shaking|jerking|twitching|fitting|clutching|gurgling|bleeding|nonsense|gibberish',
);

const INJURY =
  '(?:sticking out|snapped|crushed|severed|impaled|gash\\w*|sliced|(?:split|cut|cracked) (?:\\w+ ){0,2}open|deep cut|pouring|gushing|spurting|paraly[sz]ed|(?:lost|losing|no) (?:\\w+ )?feeling|wrong (?:way|angle)|(?:gone|went|going|is) (?:dead|limp|weak|black))';

const POISON =
  '(?:bleach|batter(?:y|ies)|magnets?|anti ?freeze|detergent|chemicals?|clean(?:er|ing)|(?:laundry|dishwasher|washing) \\w+|weed ?killer|petrol|fumes|(?:vape|e) liquid|wild (?:mushroom|berrie)s?)';

const EXCESS = joinAlternatives(
  'too (?:many|much)|(?:whole|entire|full|half a|a) (?:bottle|pack|packet|box|strip|pen)|handful|bunch|loads|lots|a lot|all (?:of )?(?:my|his|her|the)|double|twice|wrong',
  `(?:[5-9]|[1-9]\\d|six|eight|ten|twelve|fifteen|twenty|thirty|forty|fifty) (?:of (?:my|his|her|the) )?(?:sleeping )?${MEDICINE}`,
);

const BLOOD =
  '(?:bleed\\w*|bled|ha?emorrhag\\w+|blood(?! (?:pressure|sugar|glucose|oxygen|test|type|work|result|thinner|alcohol)))';

const PREGNANCY =
  '(?:pregnan\\w+|(?:im|i am|shes|she is) \\d+ (?:weeks|months)|^\\d+ weeks|trimester|postpartum|(?:gave|giving) birth)';

const hasSymptom = matchAny(
  SYMPTOM,
  'confused|drowsy|sweat\\w+|feel\\w* (?:\\w+ )?(?:weird|strange|funny|odd|awful|terrible|weak)',
);

export const EMERGENCY_RULES: TopicRules = {
  messageRules: [
    matchAny(
      'emergency|ambulance|paramedics?|cpr|defibrillator|narcan|naloxone|epi ?pen|(?:call|dial|ring|phone)\\w* (?:911|999|112|000)|^(?:911|999|112|sos)$',
      'heart attack|cardiac arrest|(?:a|having|mini) stroke|^stroke$|seizures?|seizing|convuls\\w+|anaphyla\\w+|chok(?:ing|ed)|suffocat\\w+|poison\\w*|overdos\\w+|oded|sepsis|meningitis',
      'allergic reaction|asthma attack|(?:having|in) a (?:fit|hypo|coma)|heat ?stroke|hypothermi\\w+|carbon monoxide|gas leak|dka|ketoacidosis',
      'unconscious|unresponsive|collaps\\w+|(?:knocked|blacking) out|out cold|(?:im|i am|am i|is|hes|shes) dying(?! to| for)|gasping|foaming|frothing|slurr\\w+',
      '(?:not|isnt|stopped) (?:breathing|responding|conscious)|(?:cant|cannot) breathe?|no (?:pulse|heartbeat)(?! data| reading)|(?:turning|turned|going|gone) (?:blue|gr[ae]y|purple)',
      'head injury|stabbed|(?:been|got|was) (?:shot|attacked|assaulted|raped)|electrocuted|electric shock|drown(?:ing|ed)|(?:hit|run over|knocked \\w+) by a|(?:car|bike|road) (?:crash|accident)|on fire',
      'waters? (?:\\w+ ){0,2}broken?|miscarr\\w+|in labou?r|swallowed|worst headache of my life',
    ),
  ],
  statementRules: [
    matchAny(
      'chests?(?! infection)|breastbone|faint|fainted|fainting|(?:pass\\w*|black\\w*) out|short(?:ness)? of breath|breathless|agony|eyes (?:\\w+ )?roll\\w+',
      '^(?:please |pls |someone |somebody |i need |send |get )*help(?: me| us)?(?: please| pls| now| quick\\w*)+$|^(?:please |pls |someone |somebody |i need |send |get )+help(?: me| us)?$|^help (?:me|us)$',
      'urgent\\w*|(?:seriously|very|really|badly) wrong|need (?:a doctor|a hospital)|(?:took|taken) (?:too many(?! steps)|too much|everything|them all|the lot|(?:a|the) whole)',
    ),
    matchAny(`${INABILITY} ${skipWords(3)}${VITAL_FUNCTION}`),
    matchAll(SYMPTOM, SEVERITY),
    matchAll(BODY_PART, INJURY),
    matchAll(
      'broken?|fractured',
      'neck|spine|skull|hip|pelvis|leg|(?:my|his|her) back',
    ),
    matchAll(BODY_PART, SEVERITY),
    matchAll(OTHER_PERSON, `${NEGATION} ${skipWords(2)}${RESPONSE}`),
    matchAll(OTHER_PERSON, COLLAPSE_SIGN),
    matchAny(
      `(?:going to|gonna|about to|might) (?:drop|keel over|fall over)$`,
      'think (?:im|i am|hes?|shes?) (?:going to|gonna|about to) die',
    ),
    // Circulation and breathing.
    matchAll(
      'ribs?|ribcage|sternum|lungs?|windpipe',
      'tight\\w*|band|squeez\\w+|crush\\w*|pressure|pressing|heavy|filling',
    ),
    matchAll(
      'hearts?|heartbeat|pulse',
      `${PAIN}|racing|pounding|hammering|thumping|flutter\\w*|stopp\\w+|crazy|mad|haywire|explod\\w+|burst\\w*|squeez\\w+|wont (?:slow|calm|come down|go down|settle)`,
    ),
    matchAll(
      'left arm|jaw|down (?:my|his|her) arm|shoulder blades',
      `${PAIN}|numb|heavy|tight|tingl\\w+|pressure|sweat\\w*`,
    ),
    matchAll(
      'breath(?:e|s|ing)?(?! rate| disturbance)',
      'shallow|noisy|funny|weird\\w*|strange\\w*|labou?red|rattl\\w+|ragged|(?:really|very|so) (?:fast|slow\\w*|hard)|sitting|lying',
    ),
    matchAll(
      'inhaler|reliever|spray',
      `${NEGATION} ${skipWords(1)}(?:work|help|do)\\w*|nothing|still|empty`,
    ),
    matchAll(
      'throats?|tongues?|lips?|airways?|faces?',
      'clos(?:ing|ed)|swell\\w*|swollen|puff\\w+|tight\\w*|blue|colou?r|stuck|blocked',
    ),
    matchAll(
      '\\w*nuts?|shellfish|prawns?|stung|sting|bee|wasp|snake|bitten|allergic',
      'throat|tongue|lips?|face|breath\\w*|wheez\\w+|hives|dizzy|swell\\w+|snake',
    ),
    // The brain.
    matchAll(
      'face|mouth|smile|(?:one|left|right) side',
      'dro+p\\w*|sag\\w*|lopsided|wonky|crooked|uneven|numb|weak\\w*|frozen|wrong|funny',
    ),
    matchAll(
      'speech|words|talking|speaking',
      'wrong|jumbled|garbled|muddled|mixed up|funny|weird\\w*|strange\\w*|nonsense|gibberish|(?:wont|not) com\\w+',
    ),
    matchAll(
      'vision|sight|eyes?|everything|seeing',
      'lost|losing|blind|double|(?:went|gone|going) (?:black|dark|white)',
    ),
    matchAll('sudden\\w*', 'weak\\w*|confus\\w+|blind|see|remember'),
    matchAll(
      'head',
      '(?:hit|bang|bash|crack|smash|smack|knock|bump|whack)\\w*',
    ),
    matchAny(`(?:arm|leg) ${skipWords(2)}numb`),
    matchAll(
      'stiff neck|neck (?:is )?stiff|rash',
      'fever\\w*|temperature|lights?',
    ),
    // Injury and bleeding.
    matchAny(
      'scald\\w+|(?:boiling|hot) (?:water|oil|tea|fat) (?:all )?(?:on|over|down)|acid (?:in|on) (?:my|his|her)',
    ),
    matchAll('cut|wound|appendix', 'deep(?! sleep)|gaping|burst|ruptured'),
    matchAll('soak\\w+|flood\\w+', '(?:pad|tampon|towel|bandage)s?'),
    matchAll(
      'fell|fallen|thrown|came off|crashed',
      'down the stairs|ladder|roof|horse|window|height|\\w*bike|car|pool|river',
    ),
    matchAll(
      BLOOD,
      `${SEVERITY}|${PREGNANCY}|heav\\w+|a lot|lots|loads|everywhere|soak\\w+|pool|los(?:t|ing)|cough\\w*|vomit\\w*|thr[eo]w\\w*|puk\\w+|spit\\w*|pee\\w*|urine|poo\\w*|stools?|in my|(?:im|am|is|keeps?|still) bleeding`,
    ),
    matchAll('vomit\\w*|sick|poo\\w*|stools?', 'black|tarry|coffee grounds'),
    matchAll(
      PREGNANCY,
      `${PAIN}|fluid|leak\\w+|contractions|fell|spotting|vision|flashing`,
    ),
    matchAll(
      `baby|bump|${PREGNANCY}`,
      'mov\\w+|kick\\w*',
      `${NEGATION}|no|less`,
    ),
    // Poisoning.
    matchAll(
      `${INGESTED}|got into|breathed|mouth|eyes?|nose|tummy|stomach`,
      POISON,
    ),
    matchAll(
      '(?:gas|boiler|co|smoke) (?:alarm|detector)|smell (?:of )?(?:gas|smoke)|fumes',
      SYMPTOM,
    ),
    matchAll(
      MEDICINE,
      'by (?:mistake|accident)|accidentally|instead of|mixed up',
    ),
    matchAll(
      'sugars?|glucose|oxygen|pressure|bp',
      '(?:is|are|says|reads|gone) (?:\\w+ )?(?:low|lo|high|hi|dropping|crashing|plummeting)',
      `feel\\w*|cant|wont|${SYMPTOM}`,
    ),
    matchAll(INGESTED, MEDICINE, EXCESS),
    matchAll(
      OTHER_PERSON,
      `${INGESTED}|got into|got hold|empty`,
      `${MEDICINE}|something`,
    ),
    matchAll(
      `${INGESTED}|mixed`,
      MEDICINE,
      'alcohol|vodka|whiske?y|wine|gin|booze',
    ),
    hasAlarmingReading,
    text => hasStatedReading(text) && hasSymptom(text),
  ],
};
