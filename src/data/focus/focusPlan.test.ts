import {describe, expect, it} from 'vitest';
import {
  createDailySamples,
  createNights,
  repeatValue,
  storeBreak,
  storeGoal,
} from '../../../test/support/goals';
import {phoneWith, sample, workout} from '../../../test/support/phone';
import {listPlanChanges} from '../../lib/focus/planChanges';
import {
  addGoal,
  dropGoal,
  NO_CHOICES,
  setSetting,
} from '../../lib/focus/planChoices';
import {draftPlan, hasFittedGoal} from '../../lib/focus/planDraft';
import {buildEvidence} from '../../lib/goals/goalFit';
import {SLEEP_STATE} from '../../models/categories';
import {STAGE_INTERVALS} from '../cycle/lifeStage';
import {loadGoalCards} from '../goals/goalCards';
import {loadGoals} from '../goals/goals';
import {DAY_TAGS} from '../tags/dayTags';
import {saveBodyDetails} from './aboutYou';
import {
  loadFocusPlan,
  loadPlanProposal,
  startPlan,
  startProposedPlan,
} from './focusPlan';

/** The baseline is then 1 to 28 June. */
const now = '2026-06-29T18:00';
const START = '2026-06-01';
/** 4,000 to 9,400 in steps of 200, so percentile p is 4,000 + 54p. */
const RISING_STEPS = Array.from({length: 28}, (_, index) => 4000 + 200 * index);

const openWithSteps = (steps, from = START, options = {}) =>
  phoneWith({
    now,
    samples: createDailySamples('steps', from, steps),
    ...options,
  });

async function loadPlanned({core}, focus, metric, effort = undefined) {
  const {goals} = draftPlan(await loadPlanProposal(core, focus), {
    ...NO_CHOICES,
    effort,
  });
  const {fit, target} = goals.find(goal => goal.fit.metric === metric);
  return {
    target,
    evidence: target && buildEvidence(fit, target, core.format).text,
  };
}

const loadStepTarget = async (phone, effort = undefined) =>
  (await loadPlanned(phone, 'fitness', 'steps', effort)).target;

describe('daily targets', () => {
  it.each([
    ['gentle', 5600],
    ['steady', 7000],
    ['stretch', 8100],
  ])('fits %s to its percentile', async (effort, expected) => {
    expect(
      (await loadStepTarget(await openWithSteps(RISING_STEPS), effort)).value,
    ).toBe(expected);
  });

  it('states the evidence', async () => {
    const {evidence} = await loadPlanned(
      await openWithSteps(RISING_STEPS),
      'fitness',
      'steps',
    );
    expect(evidence).toContain(
      'You usually take 6,700 steps a day and reached this on 13 of 28 days.',
    );
  });

  it('starts Stress on Gentle', async () => {
    expect(
      (await loadPlanned(await openWithSteps(RISING_STEPS), 'stress', 'steps'))
        .target.value,
    ).toBe(5600);
  });

  it('holds at the 40th percentile past the aim', async () => {
    const planned = await loadPlanned(
      await openWithSteps(RISING_STEPS.map(steps => steps + 8000)),
      'fitness',
      'steps',
    );
    expect(planned).toMatchObject({
      target: {value: 14_200},
      evidence: expect.stringContaining('hold it'),
    });
  });

  it('aims at 8,000 steps from age 60', async () => {
    const phone = await openWithSteps(
      RISING_STEPS.map(steps => steps + 1500),
      START,
      {person: {birthDate: '1966-06-29'}},
    );
    expect((await loadStepTarget(phone)).value).toBe(8000);
  });

  it('leaves out today and unworn days', async () => {
    const phone = await openWithSteps([
      ...repeatValue(499, 22),
      ...repeatValue(5000, 7),
    ]);
    expect(await loadStepTarget(phone)).toMatchObject({
      value: 6000,
      isStartingPoint: true,
    });
  });

  it('leaves out break days', async () => {
    const phone = await openWithSteps([
      ...repeatValue(1500, 21),
      ...repeatValue(7000, 7),
    ]);
    await storeBreak(phone, START, '2026-06-21');
    expect((await loadStepTarget(phone)).value).toBe(7000);
  });

  it('leaves out sick leave', async () => {
    const phone = await openWithSteps(repeatValue(7000, 7));
    await phone.core.records.put(DAY_TAGS, {date: START, tag: 'sickLeave'});
    expect((await loadStepTarget(phone)).isStartingPoint).toBe(true);
  });

  it('reaches back 90 days if the last 28 are too thin', async () => {
    expect(
      (
        await loadStepTarget(
          await openWithSteps(repeatValue(7300, 7), '2026-04-01'),
        )
      ).value,
    ).toBe(7300);
  });

  it('fits time in bed where nothing records sleep', async () => {
    const phone = await phoneWith({
      now,
      samples: createNights(START, repeatValue(465, 28), SLEEP_STATE.inBed),
    });
    expect((await loadPlanned(phone, 'sleep', 'sleep')).target).toMatchObject({
      value: 465,
      measuresTimeInBed: true,
    });
  });

  it('sets water in whole fluid ounces for a US user', async () => {
    const phone = await phoneWith({
      now,
      region: 'US',
      samples: createDailySamples('water', START, repeatValue(1900, 28)),
    });
    expect(
      (await loadPlanned(phone, 'glucose', 'water')).target.value,
    ).toBeCloseTo(64 * 29.57353, 2);
  });
});

describe('weekly targets', () => {
  const openWithWorkouts = () =>
    openWithSteps(repeatValue(5000, 28), START, {
      conditions: {platform: 'android'},
      workouts: [
        workout('run', '2026-06-09T08:00', 60),
        workout('run', '2026-06-16T08:00', 100),
        workout('run', '2026-06-23T08:00', 140),
      ],
    });

  it('counts a week with steps but no workout as 0 minutes', async () => {
    // The 55th percentile of 0, 60, 100 and 140 is 86.
    expect(
      (await loadPlanned(await openWithWorkouts(), 'heart', 'exercise')).target
        .value,
    ).toBe(85);
  });

  it('leaves out a block with a break', async () => {
    const phone = await openWithWorkouts();
    await storeBreak(phone, '2026-06-03');
    // The 55th percentile of 60, 100 and 140 is 104.
    expect((await loadPlanned(phone, 'heart', 'exercise')).target.value).toBe(
      105,
    );
  });
});

describe('the weight target', () => {
  const openWithBody = (weightKg, birthDate = '1990-01-01') =>
    phoneWith({
      now: '2026-06-01T18:00',
      person: {birthDate},
      samples: [
        sample('height', 180, '2020-01-01T08:00'),
        sample('weight', weightKg, '2026-06-01T08:00'),
      ],
    });
  const loadWeightTarget = async (phone, effort = undefined) =>
    (await loadPlanned(phone, 'loseWeight', 'weight', effort)).target;

  it('passes the planned line through the smoothing', async () => {
    // 0.5 kg a week for 29 days, less a lag of 9 × (1 − 0.9^29) days: 98.54 kg.
    expect((await loadWeightTarget(await openWithBody(100))).value).toBe(98.6);
  });

  it('falls by at most 1 kg a week', async () => {
    expect(
      (await loadWeightTarget(await openWithBody(200), 'stretch')).value,
    ).toBe(197.1);
  });

  it('is not set under a BMI of 20', async () => {
    expect(await loadWeightTarget(await openWithBody(64.7))).toBeUndefined();
  });

  it('is not set under 18', async () => {
    expect(
      await loadWeightTarget(await openWithBody(100, '2008-06-02')),
    ).toBeUndefined();
  });

  it.each(['pregnancy', 'lactation'] as const)(
    'is not set in %s, which starts on Gentle',
    async kind => {
      const {core} = await openWithBody(100);
      await core.records.put(STAGE_INTERVALS, {
        id: 'stage',
        kind,
        start: '2026-03-01',
      });
      const draft = draftPlan(await loadPlanProposal(core, 'loseWeight'));
      expect([draft.effort, draft.goals[0].target]).toEqual([
        'gentle',
        undefined,
      ]);
    },
  );

  it('keeps its final weight when it is refitted on the way', async () => {
    const phone = await openWithBody(100);
    await startProposedPlan(phone.core, 'loseWeight');
    await phone.setClock('2026-08-01T08:00');
    await saveBodyDetails(phone.core, {weightKg: 97});
    expect((await loadWeightTarget(phone)).weightStage.finalKg).toBe(95);
  });

  it('is set once the missing details are given', async () => {
    const phone = await phoneWith({now: '2026-06-01T18:00'});
    expect(await loadWeightTarget(phone)).toBeUndefined();
    await saveBodyDetails(phone.core, {
      weightKg: 100,
      heightCm: 180,
      birthDate: '1990-01-01',
    });
    expect((await loadWeightTarget(phone)).value).toBe(98.6);
  });
});

it('starts a plan with goals dropped and added', async () => {
  const {core} = await phoneWith({now});
  const choices = addGoal(dropGoal(NO_CHOICES, 'steps'), 'stress', {
    metric: 'water',
    period: 'day',
  });
  await startPlan(
    core,
    draftPlan(
      await loadPlanProposal(core, 'stress', choices.addedKeys),
      choices,
    ),
  );
  expect((await loadGoals(core)).map(({id}) => id)).toEqual([
    'sleep-day',
    'water-day',
  ]);
});

it('sets no steps goal on a phone without a health store', async () => {
  const {core} = await phoneWith({
    now,
    conditions: {platform: 'android', availability: 'missing'},
  });
  await startProposedPlan(core, 'stress');
  expect((await loadGoals(core)).map(({id}) => id)).toEqual(['sleep-day']);
});

it('does not call an adjusted starting point fitted', async () => {
  const {core} = await phoneWith({now});
  const choices = setSetting(NO_CHOICES, 'steps', 6100);
  const draft = draftPlan(await loadPlanProposal(core, 'fitness'), choices);
  expect(hasFittedGoal(draft)).toBe(false);
});

describe('changing focus', () => {
  async function openWithFitnessPlan() {
    const phone = await openWithSteps(repeatValue(7000, 33));
    await startProposedPlan(phone.core, 'fitness');
    await storeGoal(phone, 'exercise', 'week', 200, '2026-06-29');
    await phone.setClock('2026-07-03T18:00');
    return phone;
  }

  it('previews what is kept, added, retired and left alone', async () => {
    const {core} = await openWithFitnessPlan();
    expect(
      listPlanChanges(
        draftPlan(await loadPlanProposal(core, 'sleep')),
        core.format,
      ),
    ).toEqual([
      {kind: 'kept', lines: ['Steps, each day']},
      {kind: 'added', lines: ['Sleep, each night']},
      {kind: 'retired', lines: ['Active energy, each day']},
      {kind: 'own', lines: ['Exercise, each week']},
    ]);
  });

  it('keeps the streak of a shared goal', async () => {
    const {core} = await openWithFitnessPlan();
    await startProposedPlan(core, 'sleep');
    expect((await loadGoalCards(core))[1]).toMatchObject({
      name: 'Steps',
      streak: {current: 5},
    });
  });

  it('keeps a shared target that there is no data to refit', async () => {
    const phone = await openWithFitnessPlan();
    await phone.setClock('2026-12-01T18:00');
    expect((await loadPlanned(phone, 'sleep', 'steps')).target.value).toBe(
      7000,
    );
  });

  it('leaves an edited target alone', async () => {
    const {core} = await openWithFitnessPlan();
    await startProposedPlan(core, 'heart');
    expect((await loadGoalCards(core))[0].goal).toMatchObject({
      metric: 'exercise',
      target: 200,
    });
  });

  it('keeps the start date when the same focus is refitted', async () => {
    const {core} = await openWithFitnessPlan();
    await startProposedPlan(core, 'fitness');
    expect((await loadFocusPlan(core)).startedOn).toBe('2026-06-29');
  });
});
