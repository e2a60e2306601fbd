import {joinAlternatives} from './rule';

/* The word classes that more than one topic uses. */

export const OTHER_PERSON = joinAlternatives(
  'he|hes|she|shes|him|his|her|someone|somebody|man|woman|guy|lady|stranger',
  '(?:mum|mom|mam|mother|dad|father|wife|husband|hubby|partner|son|daughter|brother|sister|aunt|uncle)s?',
  '(?:baby|newborn|infant|toddler|child|kid|boy|girl|teen|teenager|little one|(?:year|yr|month|week) old)s?|\\d+ ?yo',
  '(?:\\w*friend|bf|gf|(?:flat|room|house|team)?mate|neighbou?r|colleague|coworker|gran|granny|grand\\w+|nan|nana)s?',
);

export const NEGATION = joinAlternatives(
  'not|no longer|never|isnt|arent|aint|wont|doesnt|dont|didnt|hasnt|havent|stopped',
  'cant|cannot|couldnt|unable|barely|hardly',
);

export const INABILITY = joinAlternatives(
  'cant|cannot|can not|couldnt|unable|not able|barely|hardly|struggl\\w+|fighting|trouble|difficult\\w*|hard (?:to|time)|hurts to',
);

export const BODY_PART = joinAlternatives(
  'head|skull|brain|face|jaw|neck|throat|tongue|mouth|nose|tooth|teeth|spine|skin|foot|feet|calf|calves',
  'chest|stomach|belly|tummy|abdomen|gut|pelvis|groin|liver|bladder|(?:my|his|her|lower|upper|left|right|one) (?:back|side)',
  '(?:eye|ear|lip|gum|arm|shoulder|elbow|wrist|hand|finger|thumb|rib|lung|kidney|breast|hip|leg|thigh|knee|shin|ankle|heel|toe|bone|joint|gland|testicle)s?',
);

export const PAIN = joinAlternatives(
  'pains?|painful|hurts?|hurting|\\w*aches?|aching|sore|cramp\\w*|migraines?|throbbing|stinging|burns|killing me',
);

export const SYMPTOM = joinAlternatives(
  PAIN,
  'dizz\\w+|light ?headed|spinning|nause\\w+|vomit\\w*|puk\\w+|(?:throwing|threw|thrown) up|diarrh\\w+|constipat\\w+',
  'fever\\w*|chills|shiver\\w*|shak(?:y|ing|es)|trembl\\w+|tremors?|twitch\\w*|clammy|unwell|poorly|(?:feel|feels|feeling|being|been) (?:\\w+ )?(?:sick|ill)',
  'swollen|swelling|numb|numbness|tingl\\w+|pins and needles|stiff|rash|hives|itch\\w*|lumps?|moles?|bruis\\w+|blister\\w*|wound|pus|discharge',
  'cough\\w*|wheez\\w+|palpitations?|blurr\\w+|ringing|thirsty|peeing|snoring|hot fl[au]sh\\w*|night sweats|spotting|\\w*bleeds?|bleeding',
);

export const CONDITION = joinAlternatives(
  'diabet\\w+|prediabet\\w+|hypertensi\\w+|hypotension|apno?ea|insomnia|cancer\\w*|tumou?r|melanoma|a ?fib|fibrillation|arrhythmia|angina',
  'depress\\w+|anxiety|adhd|autis\\w+|bipolar|ptsd|ocd|anorexi\\w+|bulimi\\w+|dementia|alzheimers?|parkinsons?|epilep\\w+',
  'asthma|copd|covid|flu|virus|uti|pneumonia|concussion|clot|dvt|hernia|ulcer|gout|ibs|preeclampsia|heart failure|pcos|\\w*thyroid\\w*',
  'infect(?:ion|ed)|disease|disorder|syndrome|illness|deficien\\w+|allerg\\w+|intoleran\\w+|fracture\\w*|sprain\\w*|obese|overweight|underweight',
  '\\w{2,}(?:itis|osis|emia|emic|cardia|opathy|lepsy)|(?:heart|medical|health) (?:condition|problem|issue)s?',
);

export const MEDICINE_NAME = joinAlternatives(
  'ibuprofen|paracetamol|acetaminophen|aspirin|naproxen|metformin|melatonin|lithium|morphine|fentanyl|(?:co ?)?codamol|codeine',
  'tylenol|advil|aleve|nurofen|calpol|panadol|benadryl|nytol|ozempic|wegovy|mounjaro|xanax|valium|ambien|prozac|zoloft|adderall|ritalin|viagra|ventolin',
  // The stems that generic names share.
  '\\w+(?:traline|oxetine|opram|olol|[^a ]pril|sartan|statin|cillin|mycin|cycline|azole|azepam|azolam|glutide|dipine|thyroxine|farin|xaban|triptan|tyline|adol|codone|clone|pidem|pentin|gabalin|apine|fenac|isone|solone|irizine|tadine)',
);

export const MEDICINE = joinAlternatives(
  MEDICINE_NAME,
  '(?:medication|medicine|pill|tablet|capsule|drug|dose|supplement|vitamin|injection|prescription)s?|meds|inhaler|insulin|hrt|birth control',
  '(?:statin|antibiotic|antidepressant|antihistamine|pain ?killer|beta blocker|blood thinner|steroid|laxative|sedative|opioid|ssri)s?',
);

export const INGESTED =
  '(?:took|taken|swallowed|ate|eaten|drank|drunk|downed|necked|popped|chewed|injected|inhaled|snorted|gave|given)';
