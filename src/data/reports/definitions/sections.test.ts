import {describe, expect, test} from 'vitest';
import {at, sample, workout} from '../../../../test/support/phone';
import {
  createDailySamples,
  readSections,
} from '../../../../test/support/reports';
import {DOSE} from '../../../models/categories';

const PREGNANCY = {id: 'stage', kind: 'pregnancy', start: '2026-10-01'};

describe('heart', () => {
  test('without a resting rate, periods are compared by the daily lowest', async () => {
    const samples = createDailySamples('heartRate', [
      ...Array(7).fill(58),
      ...Array(7).fill(55),
    ]);
    expect((await readSections('heart', {samples})).heartRate.text).toBe(
      'A day’s lowest is 3 bpm lower than in the 7 days before.',
    );
  });

  test('the mean covers every page of Health Connect’s records', async () => {
    const samples = Array.from({length: 1440}, (_, minute) => {
      const start = at('2027-01-06T00:00') + minute * 60_000;
      return {
        ...sample('hrv', minute < 1000 ? 70 : 106, '2027-01-06T00:00'),
        start,
        end: start,
      };
    });
    expect(
      (
        await readSections('heart', {
          samples,
          conditions: {platform: 'android'},
        })
      ).hrv.figure,
    ).toBe('81 ms');
  });

  test('the daily range is the mean of the days’ lowest and highest rates', async () => {
    const samples = [
      ...createDailySamples('heartRate', [50, 54]),
      ...createDailySamples('heartRate', [120, 160], '2027-01-07', '12:00'),
    ];
    expect((await readSections('heart', {samples})).heartRate).toMatchObject({
      figure: '52 to 140 bpm',
      stats: {Lowest: '50 bpm', Highest: '160 bpm'},
    });
  });

  test('notifications are counted by type', async () => {
    const {events} = await readSections('heart', {
      samples: createDailySamples('highHeartRateEvent', [0, 0], '2027-01-05'),
    });
    expect(events.rows).toEqual([
      ['High heart rate notifications', '2', 'Tue 5 Jan'],
    ]);
  });
});

describe('nutrition', () => {
  const coffees = ['08:00', '15:00'].map(time =>
    sample('caffeine', 100, `2027-01-06T${time}`),
  );

  test('without recorded sleep, remaining caffeine is given for 23:00', async () => {
    expect(
      (await readSections('nutrition', {samples: coffees})).caffeine.stats[
        'Left at bedtime'
      ],
    ).toBe('about 45 mg');
  });

  test('remaining caffeine is hidden in pregnancy', async () => {
    const {caffeine} = await readSections('nutrition', {
      samples: coffees,
      interval: PREGNANCY,
    });
    expect(caffeine.stats).not.toHaveProperty('Left at bedtime');
  });

  test('alcohol is summed, not averaged over the days with a drink', async () => {
    const {alcohol} = await readSections('nutrition', {
      samples: createDailySamples('alcohol', [2, undefined, 3]),
    });
    expect(alcohol.summary).toBe('5 drinks in 7 days');
  });

  test('macronutrient shares are of energy', async () => {
    const samples = [
      ['carbohydrates', 225],
      ['protein', 90],
      ['fat', 60],
    ].map(([metric, grams]) => sample(metric, grams, '2027-01-06T12:00'));
    expect(
      (await readSections('nutrition', {samples})).macronutrients.breakdown.Fat,
    ).toBe('60 g · 30% of energy');
  });
});

describe('workouts', () => {
  const workouts = [
    workout('run', '2027-01-04T07:00', 30, {distanceM: 6000}),
    workout('run', '2027-01-04T07:02', 28, {distanceM: 5900, source: 'Phone'}),
    workout('run', '2027-01-06T07:00', 60, {distanceM: 10000}),
    workout('yoga', '2027-01-07T07:00', 20),
  ];

  test('two recordings of a workout count once in its sport', async () => {
    expect((await readSections('workouts', {workouts})).sports.rows).toEqual([
      ['Run', '2', '1 h 30 min', '16.0 km'],
      ['Yoga', '1', '20 min', '—'],
    ]);
  });

  test('the fastest run is the one with the best pace', async () => {
    expect(
      (await readSections('workouts', {workouts})).bests.rows,
    ).toContainEqual(['Fastest run', '5:00/km', 'Mon 4 Jan']);
  });

  test('a first week is not compared with the empty week before it', async () => {
    expect(
      (await readSections('workouts', {workouts})).workoutTime.change,
    ).toBeUndefined();
  });
});

describe('body', () => {
  const samples = [
    sample('height', 180, '2020-01-01T09:00'),
    ...createDailySamples('weight', [80, 81, ...Array(6).fill(undefined), 79]),
  ];

  test('the headline and BMI follow the trend', async () => {
    expect((await readSections('body', {samples})).weight).toMatchObject({
      figure: '79.5 kg',
      change: '0.6 kg lower',
      stats: {BMI: '24.5'},
    });
  });

  test('BMI is hidden in pregnancy', async () => {
    expect(
      (await readSections('body', {samples, interval: PREGNANCY})).weight.stats,
    ).not.toHaveProperty('BMI');
  });

  test('weight in pregnancy is not set against the usual range', async () => {
    const rising = Array.from({length: 30}, (_, index) => 60 + index / 10);
    const {weight} = await readSections('body', {
      samples: createDailySamples('weight', rising),
      interval: PREGNANCY,
    });
    expect(weight.status).toBeUndefined();
  });

  test('the weekly rate names the days that it comes from', async () => {
    const {weight} = await readSections('body', {
      samples: createDailySamples('weight', Array(10).fill(80), '2026-12-20'),
      period: '3m',
    });
    expect(weight.statNotes['Per week']).toBe('11 to 20 Dec');
  });

  test('two weigh-ins are drawn without a trend', async () => {
    const {weight} = await readSections('body', {
      samples: createDailySamples('weight', [80, 81]),
    });
    expect(weight.chart.layers.map(({kind}) => kind)).not.toContain('line');
  });
});

test('mobility: 1.4 m/s in steps of 70 cm is 120 steps a minute', async () => {
  const samples = [
    ...createDailySamples('walkingSpeed', [1.4]),
    ...createDailySamples('stepLength', [70]),
  ];
  expect(
    (await readSections('mobility', {samples})).walkingSpeed.stats.Cadence,
  ).toBe('120');
});

test('respiration: peak flow is compared between days with and without the inhaler', async () => {
  const samples = [
    ...createDailySamples('peakFlow', [440, 460, 380]),
    ...createDailySamples('inhalerUse', [2]),
  ];
  expect(
    (await readSections('respiration', {samples})).inhalerUse.stats,
  ).toMatchObject({
    'Peak flow on inhaler days': '380 L/min',
    'On other days': '450 L/min',
  });
});

describe('medication', () => {
  const samples = [
    ['Metformin', DOSE.taken, '05T08:00'],
    ['metformin ', DOSE.skipped, '05T20:00'],
    ['Metformin', DOSE.taken, '06T08:00'],
    ['Iron', DOSE.skipped, '07T08:00'],
  ].map(([name, value, time]) =>
    sample('medicationDose', value, `2027-01-${time}`, undefined, {
      detail: {name},
    }),
  );

  test('doses are counted per medicine, whatever the spelling’s case', async () => {
    expect(
      (await readSections('medication', {samples})).medicines.breakdown,
    ).toEqual({Metformin: '2 of 3 doses taken', Iron: '0 of 1 dose taken'});
  });

  test('the calendar tells full, partial and skipped days apart', async () => {
    const [{days}] = (await readSections('medication', {samples})).calendar
      .blocks;
    expect([...days.values()].map(({level}) => level)).toEqual([
      'partial',
      'full',
      'none',
    ]);
  });
});
