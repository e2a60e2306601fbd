import {dateOfDayNumber} from '../../../src/lib/calendar/dates';
import {totalMinutes} from '../../../src/lib/calendar/spans';
import {clamp, sum} from '../../../src/lib/stats';
import {DOSE, INTENSITY} from '../../../src/models/categories';
import {MINUTE_MS} from '../../../src/models/time';
import {moment, over, type Draft, type Generators} from '../draft';
import {drift, isDue, isWeekend, type Daily, type Life} from '../life';
import {awakeAt, drinksOn, isIll, lapses, nightOf} from '../routine';

/** HealthKit's raw values, for a low, a middling and a good mood. */
const MOODS = [
  {below: -0.15, labels: [4, 14, 29, 31, 34], associations: [11, 15, 17]},
  {below: 0.35, labels: [7, 8, 35, 36], associations: [5, 15, 17, 18]},
  {below: Infinity, labels: [13, 15, 17, 24, 38], associations: [5, 6, 7, 9]},
];
const DAILY_MOOD = 2;
const ASSESSMENT_EVERY_DAYS = 42;
const SELF_HARM_QUESTION = 8;

export function symptom(
  topic: string,
  chanceOn: Daily<number>,
): Daily<Draft[]> {
  return (life, day) => {
    const dice = life.dice(topic, day);
    return dice.chance(chanceOn(life, day))
      ? [
          moment(
            'Health',
            awakeAt(life, day, dice.between(9, 20)),
            INTENSITY.mild + dice.pick([0, 0, 0, 0, 1, 1, 1, 2]),
          ),
        ]
      : [];
  };
}

function mood(life: Life, day: number): Draft[] {
  if (lapses(life, 'mood', day, 0.25)) {
    return [];
  }
  const dice = life.dice('mood', day);
  const rested =
    (totalMinutes([nightOf(life, day)]) - life.traits.inBedMin) / 260;
  const usual =
    0.25 +
    rested +
    0.2 * drift(life, 'mood', day, 35) +
    (isWeekend(day) ? 0.1 : 0) -
    (isIll(life, day) ? 0.7 : 0);
  const valence = clamp(dice.around(usual, 0.2), -1, 1);
  const {labels, associations} =
    MOODS.find(band => valence < band.below) ?? MOODS[0];
  const detail = {
    moodKind: DAILY_MOOD,
    labels: [dice.pick(labels)],
    associations: [dice.pick(associations)],
  };
  return [
    {
      ...moment(
        'Health',
        awakeAt(life, day, dice.between(21, 21.8)),
        valence,
        0.01,
      ),
      detail,
    },
  ];
}

function assessment(questions: number): Daily<Draft[]> {
  return (life, day) => {
    if (!isDue(life, day, ASSESSMENT_EVERY_DAYS, 5)) {
      return [];
    }
    const dice = life.dice(`assessment-${questions}`, day);
    const usual = 0.5 - 0.3 * drift(life, 'mood', day, 35);
    const answers = Array.from({length: questions}, (_, index) =>
      index === SELF_HARM_QUESTION
        ? 0
        : clamp(Math.round(dice.around(usual, 0.55)), 0, 3),
    );
    return [
      {
        ...moment('Health', life.at(day, 20 * 60 + questions), sum(answers)),
        detail: {answers},
      },
    ];
  };
}

function medicationDose(life: Life, day: number): Draft[] {
  const dice = life.dice('doses', day);
  return (life.traits.medicines ?? []).flatMap(({name, dose, hours}) =>
    hours.map(hour => ({
      ...moment(
        'Health',
        awakeAt(life, day, dice.around(hour, 0.1)),
        dice.chance(isWeekend(day) ? 0.18 : 0.07) ? DOSE.skipped : DOSE.taken,
      ),
      detail: {name, dose},
    })),
  );
}

function condition(life: Life, day: number): Draft[] {
  if (!life.traits.condition || day !== life.firstDay + 120) {
    return [];
  }
  const {name, snomed} = life.traits.condition;
  const fhir = JSON.stringify({
    resourceType: 'Condition',
    id: `condition-${snomed}`,
    clinicalStatus: {
      coding: [
        {
          system: 'http://terminology.hl7.org/CodeSystem/condition-clinical',
          code: 'active',
        },
      ],
    },
    verificationStatus: {
      coding: [
        {
          system: 'http://terminology.hl7.org/CodeSystem/condition-ver-status',
          code: 'confirmed',
        },
      ],
    },
    code: {
      coding: [{system: 'http://snomed.info/sct', code: snomed, display: name}],
      text: name,
    },
    subject: {reference: 'Patient/1'},
    onsetDateTime: dateOfDayNumber(day - 900),
    recordedDate: dateOfDayNumber(day),
  });
  return [
    {...moment('Clinic', life.at(day, 10 * 60), 1), detail: {name, fhir}},
  ];
}

const coldSymptom = (topic: string): Daily<Draft[]> =>
  symptom(topic, (life, day) => (isIll(life, day) ? 0.85 : 0));

export const journal: Generators = {
  mood,
  medicationDose,
  condition,
  headache: symptom('headache', (life, day) =>
    isDue(life, day, 23, 4) ? 1 : 0.02 + 0.06 * drinksOn(life, day - 1),
  ),
  fatigue: symptom('fatigue', (life, day) =>
    isIll(life, day) || totalMinutes([nightOf(life, day)]) < 390 ? 0.5 : 0,
  ),
  coughing: coldSymptom('cough'),
  soreThroat: coldSymptom('throat'),
  runnyNose: coldSymptom('nose'),
};

export const mind: Generators = {
  phq9: assessment(9),
  gad7: assessment(7),
  mindfulMinutes(life, day) {
    const dice = life.dice('mindful', day);
    const start = awakeAt(life, day, dice.between(21, 21.4));
    return isDue(life, day, 4, 1) || dice.chance(0.25)
      ? [
          over(
            'Phone',
            {start, end: start + dice.pick([5, 10, 10, 15]) * MINUTE_MS},
            0,
          ),
        ]
      : [];
  },
};
