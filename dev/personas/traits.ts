import {
  ATHLETE_WEEK,
  CASUAL_WEEK,
  FORMER_COMMUTE,
  GENTLE_WEEK,
  type Habit,
} from './workouts/weeks';

/** A device or a logging habit, each of which brings a group of metrics. */
export type Kit =
  | 'phone'
  | 'watch'
  | 'mobility'
  | 'headphones'
  | 'scale'
  | 'cuff'
  | 'homeChecks'
  | 'glucoseSensor'
  | 'meals'
  | 'drinks'
  | 'journal'
  | 'mind'
  | 'periods'
  | 'fertility'
  | 'pregnancy'
  | 'menopause';

export interface Traits {
  historyDays: number;
  /** Also seeds the dice, so two personas of one age live the same days. */
  ageYears: number;
  sex: 'female' | 'male';
  heightCm: number;
  weightKg: number;
  /** A day's steps outside workouts. */
  steps: number;
  inBedMin: number;
  restingHeartRate: number;
  hrvMs: number;
  cardioFitness: number;
  kit: readonly Kit[];
  week: readonly Habit[];
  /** What takes them out of their routine, and so which tags their days get. */
  upsets?: 'trips' | 'nightShifts';
  stage?: 'cycling' | 'pregnant' | 'menopause';
  medicines?: readonly {name: string; dose: string; hours: readonly number[]}[];
  condition?: {name: string; snomed: string};
}

const BASICS: readonly Kit[] = [
  'phone',
  'watch',
  'mobility',
  'headphones',
  'scale',
  'drinks',
  'journal',
];

const adult = {
  historyDays: 426,
  sex: 'female',
  heightCm: 167,
  weightKg: 64,
  steps: 6900,
  inBedMin: 490,
  restingHeartRate: 61,
  hrvMs: 46,
  cardioFitness: 37,
  kit: BASICS,
  week: GENTLE_WEEK,
} satisfies Partial<Traits>;

const everyday: Traits = {
  ...adult,
  ageYears: 38,
  heightCm: 170,
  weightKg: 72.5,
  inBedMin: 448,
  restingHeartRate: 59,
  week: CASUAL_WEEK,
  upsets: 'trips',
  kit: [...BASICS, 'cuff', 'homeChecks', 'meals', 'mind', 'periods'],
  medicines: [
    {name: 'Vitamin D', dose: '1 tablet', hours: [7.8]},
    {name: 'Montelukast', dose: '10 mg', hours: [21.5]},
  ],
  condition: {name: 'Asthma', snomed: '195967001'},
  stage: 'cycling',
};

const man = {...adult, sex: 'male', heightCm: 180} satisfies Partial<Traits>;

export const TRAITS = {
  everyday,
  runner: {
    ...man,
    ageYears: 34,
    kit: [...BASICS, 'meals'],
    weightKg: 71,
    restingHeartRate: 48,
    hrvMs: 72,
    cardioFitness: 54,
    week: ATHLETE_WEEK,
  },
  'shift-worker': {
    ...man,
    ageYears: 41,
    weightKg: 84,
    steps: 9200,
    inBedMin: 470,
    restingHeartRate: 63,
    hrvMs: 39,
    upsets: 'nightShifts',
  },
  glucose: {
    ...man,
    ageYears: 56,
    kit: [...BASICS, 'meals', 'glucoseSensor', 'cuff'],
    medicines: [{name: 'Metformin', dose: '500 mg', hours: [7.8, 19.4]}],
    condition: {name: 'Type 2 diabetes', snomed: '44054006'},
    weightKg: 92,
    steps: 5600,
    restingHeartRate: 68,
    hrvMs: 29,
    cardioFitness: 31,
  },
  cycle: {
    ...adult,
    ageYears: 28,
    kit: [...BASICS, 'periods', 'fertility'],
    weightKg: 61,
    hrvMs: 57,
    week: CASUAL_WEEK,
    stage: 'cycling',
  },
  pregnant: {
    ...adult,
    ageYears: 31,
    kit: [...BASICS, 'periods', 'fertility', 'pregnancy', 'cuff'],
    medicines: [{name: 'Prenatal vitamins', dose: '1 tablet', hours: [7.8]}],
    steps: 6000,
    stage: 'pregnant',
  },
  menopause: {
    ...adult,
    ageYears: 52,
    kit: [...BASICS, 'periods', 'menopause', 'mind'],
    weightKg: 70,
    inBedMin: 475,
    hrvMs: 32,
    cardioFitness: 30,
    stage: 'menopause',
  },
  sparse: {
    ...adult,
    ageYears: 45,
    historyDays: 4,
    steps: 4800,
    kit: ['phone'],
    week: [],
  },
  empty: {...adult, ageYears: 30, historyDays: 0, kit: [], week: []},
  decade: {
    ...everyday,
    historyDays: 3652,
    week: [
      ...CASUAL_WEEK,
      {...FORMER_COMMUTE, endedDaysAgo: everyday.historyDays + 1},
    ],
  },
} satisfies Record<string, Traits>;
