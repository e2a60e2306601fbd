import {expect, it} from 'vitest';
import {describeSkipped} from '../../dev/importers/imported';
import {FLOW, INTENSITY, SLEEP_STATE} from '../../src/models/categories';
import {at, date, healthData, load, meta, record, tag} from './files';

it.each([
  ['BodyMass', '165', 'lb', 'weight', 74.8427],
  ['Height', '6', 'ft', 'height', 182.88],
  ['DistanceWalkingRunning', '1e-01', 'mi', 'distance', 160.9344],
  ['ActiveEnergyBurned', '12', 'Cal', 'activeEnergy', 12],
  ['DietaryEnergyConsumed', '1046', 'kJ', 'dietaryEnergy', 250],
  ['DietaryWater', '8', 'fl_oz_us', 'water', 236.588],
  ['HeartRate', '1.1', 'count/s', 'heartRate', 66],
  ['WalkingSpeed', '3.6', 'km/hr', 'walkingSpeed', 1],
  ['BodyFatPercentage', '0.242', '%', 'bodyFat', 24.2],
  ['BloodGlucose', '90.078', 'mg/dL', 'glucose', 5],
  ['BloodGlucose', '5.4', 'mmol&lt;180.15588&gt;/L', 'glucose', 5.4],
  ['BodyTemperature', '98.6', 'degF', 'temperature', 37],
  ['VO2Max', '41', 'mL/min·kg', 'cardioFitness', 41],
  [
    'SleepAnalysis',
    'HKCategoryValueSleepAnalysisAsleepREM',
    undefined,
    'sleep',
    SLEEP_STATE.rem,
  ],
  [
    'MenstrualFlow',
    'HKCategoryValueVaginalBleedingNone',
    undefined,
    'menstrualFlow',
    FLOW.none,
  ],
  [
    'Headache',
    'HKCategoryValueSeverityNotPresent',
    undefined,
    'headache',
    INTENSITY.notPresent,
  ],
  [
    'AppleStandHour',
    'HKCategoryValueAppleStandHourStood',
    undefined,
    'standHours',
    1,
  ],
  ['MindfulSession', undefined, undefined, 'mindfulMinutes', 0],
])('reads %s of %s %s', async (type, value, unit, metric, expected) => {
  const {samples} = await load(healthData(record(type, value, unit)));
  expect(samples(metric)).toMatchObject([
    {start: at('09:00'), end: at('10:00'), value: expect.closeTo(expected, 3)},
  ]);
});

it('tells who recorded a sample', async () => {
  const {samples} = await load(
    healthData(
      record('StepCount', 1, 'count', {}, meta('HKWasUserEntered', 1)),
      record('StepCount', 2, 'count', {sourceName: 'My Apple\u00a0Watch '}),
      record('StepCount', 3, 'count', {device: 'name:iPhone, model:iPhone'}),
      record('StepCount', 4, 'count', {sourceName: 'Weight\vWatchers'}),
    ),
  );
  expect(samples('steps').map(sample => sample.sourceKind)).toEqual([
    'user',
    'watch',
    'phone',
    'app',
  ]);
});

it('loads a repeat once, and like drinks saved apart twice', async () => {
  const coffee = saved =>
    record('DietaryCaffeine', 80, 'mg', {creationDate: date(saved)});
  const systolic = value => record('BloodPressureSystolic', value, 'mmHg');
  const {values, repeats} = await load(
    healthData(
      tag(
        'Correlation',
        {},
        systolic(120),
        record('DietaryCaffeine', 80, 'mg'),
      ),
      tag('Correlation', {}, systolic(130)),
      systolic(120),
      coffee('11:00'),
      coffee('12:00'),
      coffee('11:00'),
    ),
  );
  expect([values('systolic'), values('caffeine'), repeats]).toEqual([
    [120, 130],
    [80, 80],
    3,
  ]);
});

it('counts unreadable rows by cause, and unused ones apart', async () => {
  const imported = await load(
    healthData(
      record('BodyMass', 70, 'kg'),
      record('BodyMass', '', 'kg'),
      record('BodyMass', '1,234', 'kg'),
      record('BodyMass', -1, 'kg'),
      record('BodyMass', 70, 'km'),
      record('BodyMass', 70, 'kg', {startDate: '2026-02-30 09:00:00 +0100'}),
      record('BodyMass', 70, 'kg', {endDate: date('08:00')}),
      record('NikeFuel', 5, 'count'),
    ),
  );
  expect(imported.values('weight')).toEqual([70]);
  expect([...imported.unused]).toEqual([['NikeFuel', 1]]);
  expect(describeSkipped(imported)).toBe(
    'Skipped 6 rows that could not be read: 2 with a value that is not a number, 1 with an impossible value, 1 with the unexpected unit "km", 1 with an unreadable date, 1 with an end before the start.',
  );
});

it.each(['Europe/Berlin', 'Pacific/Honolulu'])(
  'takes rings only for worn days without samples, in %s',
  async zone => {
    const rings = (day, energy, minutes, hours) =>
      tag('ActivitySummary', {
        dateComponents: `2026-06-0${day}`,
        activeEnergyBurned: energy,
        activeEnergyBurnedUnit: 'Cal',
        appleExerciseTime: minutes,
        appleStandHours: hours,
      });
    const {values} = await load(
      healthData(
        rings(1, 500, 30, 2),
        rings(2, 400, 0, 1),
        rings(3, 0, 0, 0),
        record('ActiveEnergyBurned', 499, 'kcal'),
      ),
      zone,
    );
    expect(values('activeEnergy')).toEqual([499, 400]);
    expect(values('exercise')).toEqual([30, 0]);
    expect(values('standHours')).toEqual([1, 1, 1]);
  },
);

it('reads the person, and ends an export before an open range does', async () => {
  const {source, lastSampleAt} = await load(
    healthData(
      tag('Me', {
        HKCharacteristicTypeIdentifierDateOfBirth: '1990-03-04',
        HKCharacteristicTypeIdentifierBiologicalSex: 'HKBiologicalSexFemale',
      }),
      record('Pregnancy', 'HKCategoryValueNotApplicable', undefined, {
        endDate: '4001-01-01 01:00:00 +0100',
      }),
      record('StepCount', 5, 'count'),
    ),
  );
  expect(source.person).toEqual({birthDate: '1990-03-04', sex: 'female'});
  expect(lastSampleAt).toBe(at('10:00'));
});
