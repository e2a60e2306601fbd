import {describe, expect, it} from 'vitest';
import {
  createDailySamples,
  createNights,
  repeatValue,
  storeBreak,
  storeGoal,
  storeWeightGoal,
} from '../../../test/support/goals';
import {phoneWith, sample} from '../../../test/support/phone';
import {SLEEP_STATE} from '../../models/categories';
import {STAGE_INTERVALS} from '../cycle/lifeStage';
import {startProposedPlan} from '../focus/focusPlan';
import {loadCurrentCheckIn, loadPastCheckIns} from './checkIns';
import {loadGoals} from './goals';
import {answerOffer, undoAnswer} from './offers';

/** A Monday. */
const START = '2026-06-01';
const STRONG_WEEK = [...repeatValue(12_000, 6), 3000];
const WEAK_WEEK = [9000, 9000, ...repeatValue(5000, 5)];
const PREGNANCY = {id: 'p', kind: 'pregnancy', start: '2026-04-01'} as const;

async function openWithSteps(target, steps, today) {
  const phone = await phoneWith({
    samples: createDailySamples('steps', START, steps),
    now: `${today}T08:00`,
  });
  await storeGoal(phone, 'steps', 'day', target, START);
  return phone;
}

async function openWithExercise(weeklyMinutes, today) {
  const minutes = weeklyMinutes.flatMap(total => [
    total,
    ...repeatValue(undefined, 6),
  ]);
  const phone = await phoneWith({
    samples: createDailySamples('exercise', START, minutes),
    now: `${today}T08:00`,
  });
  await storeGoal(phone, 'exercise', 'week', 100, START);
  return phone;
}

const loadOffers = async ({core}) => (await loadCurrentCheckIn(core)).offers;
const loadOffered = async phone =>
  (await loadOffers(phone)).map(({kind, target}) => [kind, target.value]);

describe('raising', () => {
  it('offers 10% after a daily goal was met on 80% of days', async () => {
    expect(
      await loadOffered(await openWithSteps(7600, STRONG_WEEK, '2026-06-08')),
    ).toEqual([['raise', 8300]]);
  });

  it('stays within the aim', async () => {
    expect(
      await loadOffered(await openWithSteps(9500, STRONG_WEEK, '2026-06-08')),
    ).toEqual([['raise', 10_000]]);
  });

  it('holds a target that is past the aim', async () => {
    expect(
      await loadOffered(await openWithSteps(11_000, STRONG_WEEK, '2026-06-08')),
    ).toEqual([]);
  });

  it('offers 15 minutes for sleep', async () => {
    const phone = await phoneWith({
      samples: createNights(START, repeatValue(450, 7)),
      now: '2026-06-08T08:00',
    });
    await storeGoal(phone, 'sleep', 'day', 405, START);
    expect((await loadOffers(phone))[0].text).toBe(
      'You met your sleep goal on 7 of 7 nights. Raise it from 6 h 45 to 7 h?',
    );
  });

  it.each([
    [[120, 120], '2026-06-15', []],
    [[120, 120, 120], '2026-06-22', [['raise', 110]]],
  ])(
    'needs three met weeks for a weekly goal: %j',
    async (weeks, today, expected) => {
      expect(await loadOffered(await openWithExercise(weeks, today))).toEqual(
        expected,
      );
    },
  );

  it('proposes nothing after a week with a break', async () => {
    const phone = await openWithSteps(7600, STRONG_WEEK, '2026-06-08');
    await storeBreak(phone, '2026-06-07');
    expect(await loadOffered(phone)).toEqual([]);
  });

  it('is not offered in pregnancy', async () => {
    const phone = await openWithSteps(7600, STRONG_WEEK, '2026-06-08');
    await phone.core.records.put(STAGE_INTERVALS, PREGNANCY);
    expect(await loadOffered(phone)).toEqual([]);
  });
});

describe('easing', () => {
  it('waits after one weak week', async () => {
    expect(
      await loadOffered(await openWithSteps(8000, WEAK_WEEK, '2026-06-08')),
    ).toEqual([]);
  });

  it('offers the usual level after two weak weeks', async () => {
    expect(
      await loadOffered(
        await openWithSteps(8000, [...WEAK_WEEK, ...WEAK_WEEK], '2026-06-15'),
      ),
    ).toEqual([['ease', 5000]]);
  });

  it('follows two missed weeks of a weekly goal', async () => {
    expect(
      await loadOffered(await openWithExercise([60, 80], '2026-06-15')),
    ).toEqual([['ease', 70]]);
  });

  it('is not offered when nothing was recorded', async () => {
    expect(
      await loadOffered(await openWithSteps(8000, [], '2026-06-15')),
    ).toEqual([]);
  });
});

describe('answers', () => {
  async function answerRaise(isAccepted) {
    const phone = await openWithSteps(7600, STRONG_WEEK, '2026-06-10');
    const [offer] = await loadOffers(phone);
    await answerOffer(phone.core, offer, isAccepted);
    return {phone, offer};
  }

  it('changes the target only from the day of acceptance', async () => {
    const {phone} = await answerRaise(true);
    expect((await loadGoals(phone.core))[0].targets).toEqual([
      {from: START, value: 7600},
      {from: '2026-06-10', value: 8300},
    ]);
  });

  it.each([true, false])(
    'closes the offer when accepted is %s',
    async isAccepted => {
      const {phone} = await answerRaise(isAccepted);
      expect(await loadOffered(phone)).toEqual([]);
    },
  );

  it('reopens the offer on undo', async () => {
    const {phone, offer} = await answerRaise(true);
    await undoAnswer(phone.core, offer);
    expect(await loadOffered(phone)).toEqual([['raise', 8300]]);
  });

  it('can be reread with their week', async () => {
    const {phone} = await answerRaise(true);
    await phone.setClock('2026-06-24T08:00');
    const checkIns = await loadPastCheckIns(await phone.restart());
    expect(checkIns.map(({week}) => week.from)).toEqual([
      '2026-06-15',
      '2026-06-08',
      START,
    ]);
    expect(checkIns[2].lines).toMatchObject([
      {
        result: 'Met on 6 of 7 days',
        decisions: ['Target changed from 7,600 to 8,300'],
      },
    ]);
  });
});

describe('starting points', () => {
  async function startPlanThenWait(samples, today) {
    const phone = await phoneWith({samples, now: '2026-05-31T08:00'});
    await startProposedPlan(phone.core, 'stress');
    await phone.setClock(`${today}T08:00`);
    return phone;
  }

  it.each([
    ['2026-06-07', []],
    ['2026-06-08', [['fit', 4000]]],
  ])(
    'are offered a fit once 7 days are recorded: %s',
    async (today, expected) => {
      const phone = await startPlanThenWait(
        createDailySamples('steps', START, repeatValue(4000, 7)),
        today,
      );
      expect(await loadOffered(phone)).toEqual(expected);
    },
  );

  it('are offered time in bed as soon as that is all the phone records', async () => {
    const phone = await startPlanThenWait(
      createNights(START, [480], SLEEP_STATE.inBed),
      '2026-06-02',
    );
    expect(await loadOffers(phone)).toMatchObject([
      {target: {measuresTimeInBed: true}},
    ]);
  });
});

describe('weight', () => {
  async function openAtWeight(weightKg, finalKg) {
    const phone = await phoneWith({
      now: '2026-07-01T18:00',
      person: {birthDate: '1990-01-01'},
      samples: [
        sample('height', 180, '2026-01-01T08:00'),
        sample('weight', weightKg, '2026-07-01T08:00'),
      ],
    });
    await storeWeightGoal(phone, 82, finalKg, START);
    return phone;
  }

  it('offers the next month from where the trend stands', async () => {
    // 0.4 kg a week for 30 days, less the trend's lag of 9 × (1 − 0.9^30) days: 78.78 kg.
    expect(await loadOffered(await openAtWeight(80, 70))).toEqual([
      ['weight', 78.8],
    ]);
  });

  it('offers to hold the final weight once it is reached', async () => {
    expect(await loadOffers(await openAtWeight(79.9, 80))).toMatchObject([
      {target: {value: 80, weightStage: {direction: 'hold'}}},
    ]);
  });

  it('offers to hold once BMI is under 20', async () => {
    expect(await loadOffers(await openAtWeight(64, 61))).toMatchObject([
      {target: {value: 64, weightStage: {direction: 'hold'}}},
    ]);
  });
});

it('offers no raise during a break', async () => {
  const phone = await phoneWith({
    now: '2026-06-08T08:00',
    samples: createDailySamples('steps', START, repeatValue(9000, 7)),
  });
  await storeGoal(phone, 'steps', 'day', 8000, START);
  await storeBreak(phone, '2026-06-08');
  expect(await loadOffered(phone)).toEqual([]);
});

it('offers less exertion in pregnancy, but never less water', async () => {
  const phone = await phoneWith({
    now: '2026-06-08T08:00',
    samples: [
      ...createDailySamples('steps', START, repeatValue(6000, 7)),
      ...createDailySamples('water', START, repeatValue(1500, 7)),
    ],
  });
  await storeGoal(phone, 'steps', 'day', 8000, START);
  await storeGoal(phone, 'water', 'day', 2000, START);
  await phone.core.records.put(STAGE_INTERVALS, PREGNANCY);
  expect(await loadOffered(phone)).toEqual([['gentle', 6000]]);
});
