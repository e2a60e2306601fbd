import type {PresetTag} from '../../../models/dayTag';
import type {SubjectId} from '../../../models/query';
import type {Sport} from '../../../models/sport';

/* Each value is a phrase list, in the syntax of `expandPhrases`. */

/** Besides each metric's display name. */
export const SUBJECT_PHRASES: Partial<Record<SubjectId, string>> = {
  steps: 'step, step count, stepcount, footstep',
  activeEnergy: 'active|move calorie|energy|kcal|cal',
  exercise:
    'exercising, exercised, active|activity minute|time, minute of? active|activity',
  floors: 'floor, storey, flight of stair, flight climbed, stair',
  standHours: 'stand|standing|stood hour?',
  walkingSpeed: 'gait speed',
  walkingAsymmetry: 'asymmetry',
  doubleSupport: 'double support',
  walkingSteadiness: 'steadiness',
  stairAscentSpeed: 'stair ascent? speed',
  stairDescentSpeed: 'stair descent speed',
  sixMinuteWalk: '6 minute walk test|distance?',
  sleep:
    'slept, sleeping, asleep, sleep duration|time|length, shut eye, shuteye, kip',
  timeInBed: 'in bed',
  deepSleep: 'deep sleep?, slow wave sleep',
  remSleep: 'rem sleep?, dream sleep',
  coreSleep: 'core|light sleep',
  awakeInSleep: 'awake',
  sleepEfficiency: 'sleep? efficiency, sleep quality',
  bedtime:
    'bedtime, bed time, go|goes|going|gone|went|get|got|getting to bed|sleep, fall|fell|falling asleep, turn|turned in, light out, stay|stayed up',
  wakeTime:
    'wake|woke|waking|woken up? time?, wakeup time?, waketime, get|got|getting up, get|got out of bed',
  naps: 'nap, napped, napping',
  heartRate: 'heartrate, pulse rate?, hr, heartbeat, heart beat?',
  restingHeartRate:
    'resting heartrate|pulse|hr|heart|bpm|rate, rhr, heart rate at rest, pulse at rest',
  walkingHeartRate: 'walking pulse|hr',
  heartRateRecovery: 'hr|cardio recovery, recovery heart rate',
  hrv: 'hrv, heart? variability',
  cardioFitness: 'vo2 max?, vo2max, v02 max, fitness level?, fitter',
  highHeartRateEvent: 'high heart rate alert|event|warning',
  lowHeartRateEvent: 'low heart rate alert|event|warning',
  irregularRhythmEvent:
    'irregular heart? rhythm alert|event|warning|notification?',
  weight:
    'body weight, bodyweight, weigh|weighed|weighing myself?, heavy, heavier, heaviest, lighter, lightest',
  height: 'tall',
  bmi: 'bmi, body mass index',
  bodyFat: 'bodyfat, fat percent|percentage',
  leanMass: 'lean body mass, muscle mass',
  waist: 'waist size|circumference|measurement, waistline',
  bloodPressure: 'blood? pressure, bp',
  systolic: 'systolic blood? pressure, systolic bp',
  diastolic: 'diastolic blood? pressure, diastolic bp',
  glucose: 'blood glucose|sugar, sugar level, bg',
  timeInRange:
    'time in range, glucose time? in range, blood sugar in range, tir',
  temperature: 'body? temp, body temperature',
  basalTemperature: 'basal body? temperature|temp, bbt',
  wristTemperature: 'wrist|skin temperature|temp',
  respiratoryRate:
    'respiratory|respiration|breath rate, respiration, breathing, breath per minute',
  oxygenSaturation: 'blood? oxygen saturation?, spo2, sp02, o2 sat|saturation?',
  inhalerUse: 'inhaler puff?, puff',
  dietaryEnergy: 'calorie|energy|food intake, dietary energy|calorie',
  carbohydrates: 'carb',
  fibre: 'fiber',
  sodium: 'salt',
  caffeine: 'coffee',
  water: 'hydration, hydrated, fluid, h2o',
  alcohol: 'alcoholic drink?, booze, standard drink',
  runningPower: 'running|run power',
  cyclingPower: 'cycling|bike|ride power',
  stepCadence: 'running|run|step? cadence',
  cyclingCadence: 'cycling|bike|pedal cadence',
  strideLength: 'stride',
  groundContact: 'ground contact time',
  swimStrokes: 'swim|swimming stroke',
  workoutEffort: 'workout effort',
  mood: 'state of mind, happiness, happiest, happier',
  mindfulMinutes:
    'mindfulness, mindful, meditation, meditate, meditated, meditating',
  phq9: 'phq 9?, phq9, depression score|questionnaire',
  gad7: 'gad 7?, gad7, anxiety score|questionnaire',
  medicationDose: 'medication|medicine|med dose?, dose, pill, tablet',
  headphoneSound: 'headphone volume|audio|exposure|noise?, listening volume',
  surroundingSound:
    'environmental|ambient? noise exposure?, environmental|ambient sound, sound exposure',
  soundDose:
    'safe listening allowance?, sound|listening|hearing dose|allowance',
  readiness: 'readiness',
  workouts:
    'workout, work|worked|working out, train, trained, training, sport, activities',
  workoutLoad: 'training? load',
  symptoms: 'symptom',
  tags: 'day? tag, tagged',
  cycle:
    'menstrual cycle, my next|last|current|average|typical|usual? cycle, cycle length|day, next? period, menstruation, bleeding',
  abdominalCramps: 'stomach|period? cramp, cramping, stomach|tummy ache',
  acne: 'pimple, breakout',
  bladderIncontinence: 'incontinence',
  bloating: 'bloated',
  breastPain: 'breast tenderness, sore|tender breast',
  chestTightnessOrPain: 'chest pain|tightness',
  constipation: 'constipated',
  coughing: 'cough, coughed',
  diarrhea: 'diarrhea',
  dizziness: 'dizzy, vertigo, lightheaded',
  fainting: 'faint, fainted',
  fatigue: 'tired, tiredness, fatigued, exhausted, exhaustion',
  generalizedBodyAche: 'body|muscle ache, sore muscle',
  headache: 'migraine, head ache',
  heartburn: 'acid? reflux, indigestion',
  hotFlashes: 'hot flash|flush|flushes',
  lowerBackPain: 'back pain|ache, backache',
  memoryLapse: 'brain fog',
  moodChanges: 'mood swing',
  nausea: 'nauseous, nauseated, queasy, morning sickness, feel|felt sick',
  rapidPoundingOrFlutteringHeartbeat: 'heart? palpitation',
  shortnessOfBreath: 'short of breath, breathless, breathlessness',
  sinusCongestion: 'congested, blocked|stuffy nose, sinus congestion',
  vomiting: 'vomit, vomited, throw|threw|thrown up',
  wheezing: 'wheeze',
};

/** "Walk" and "climb" are keywords, since they need not mean a workout. */
export const SPORT_PHRASES: Partial<Record<Sport, string>> = {
  run: 'run, ran, running, jog, jogged, jogging',
  walk: 'walk|walking workout|session, a|per walk',
  hike: 'hike, hiked, hiking',
  ride: 'bike|cycle|cycling? ride, rode, ridden, riding, cycle, cycled, cycling, bike, biked, biking, bicycle',
  swim: 'swim, swam, swum, swimming',
  strength:
    'strength training?, weight|resistance training, weight? lifting, weightlifting, lift|lifted|lifting weight?, gym',
  intervals: 'interval training?, hiit',
  yoga: 'yoga',
  pilates: 'pilates',
  row: 'row, rowed, rowing',
  elliptical: 'elliptical, cross trainer',
  stairs: 'stair workout|climber|machine, stairmaster',
  dance: 'dance, danced, dancing',
  ski: 'ski, skied, skiing',
  climb: 'rock? climbing, bouldering',
  paddle: 'paddle, paddled, paddling, kayak, kayaking',
  tennis: 'tennis',
  football: 'football, soccer',
  basketball: 'basketball',
  golf: 'golf',
};

export const TAG_PHRASES: Record<PresetTag, string> = {
  nightShift:
    'work|worked|working? night shift, nightshift, work|worked|working night',
  businessTrip: 'business|work trip, business travel',
  sickLeave: 'sick leave?, off sick, ill',
  travel: 'travel, travelled, traveled, travelling, traveling',
  fasting: 'fasting, fasted, i fast',
};
