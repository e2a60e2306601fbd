import fc from 'fast-check';
import {expect, test} from 'vitest';
import {workout} from '../../../test/support/phone';
import {
  createBreak,
  createInput,
  createPlan,
  loadWeeks,
  openPhoneWithPlan,
  PLAN_START,
} from '../../../test/support/trainingPlan';
import {addDays, weekdayOf} from '../../lib/calendar/dates';
import {datesIn} from '../../lib/calendar/ranges';
import {
  buildSchedule,
  findSessionOn,
  toPlanWeek,
} from '../../lib/plan/schedule';
import {listMoveOptions, moveSession} from '../../lib/plan/sessionEdits';
import {buildStructure, flattenSteps} from '../../lib/plan/steps';
import {sum} from '../../lib/stats';
import {BREAK_REASONS} from '../../models/break';
import {planWeekSchema} from '../../models/plan';
import type {ScheduledWeek} from '../../models/planSchedule';
import type {Weekday} from '../../models/time';
import {BREAKS} from '../goals/breaks';
import {updateTrainingPlan} from './updatePlan';

const DAY_COUNT = 160;
const dayArbitrary = fc.noBias(fc.nat(DAY_COUNT));
const toDate = (day: number) => addDays(PLAN_START, day);

const scenarioArbitrary = fc
  .record({
    weekdays: fc.subarray<Weekday>([1, 2, 3, 4, 5, 6, 0], {
      minLength: 2,
      maxLength: 6,
    }),
    sessionMin: fc.integer({min: 20, max: 60}),
    isStarter: fc.boolean(),
    lastDay: dayArbitrary,
    // Each day's workout as a percentage of `sessionMin`, with 0 for none.
    percents: fc.array(fc.constantFrom(0, 50, 90, 100, 100, 110, 140), {
      minLength: DAY_COUNT,
      maxLength: DAY_COUNT,
    }),
    breaks: fc.array(
      fc.tuple(dayArbitrary, fc.nat(20), fc.constantFrom(...BREAK_REASONS)),
      {maxLength: 6},
    ),
  })
  .map(({weekdays, sessionMin, isStarter, lastDay, percents, breaks}) => ({
    plan: createPlan({
      weekdays,
      isStarter,
      volumeMin: sessionMin * weekdays.length,
    }),
    today: toDate(lastDay),
    workouts: percents
      .slice(0, lastDay + 1)
      .map((percent, day): [string, number] => [
        toDate(day),
        Math.round((sessionMin * percent) / 100),
      ])
      .filter(([, minutes]) => minutes > 0),
    breaks: breaks.map(([day, length, reason]) =>
      createBreak(toDate(day), toDate(day + length), reason),
    ),
  }));

const isInBreak = (breaks, date) =>
  breaks.some(({start, end}) => start <= date && date <= end);

/** No session is lost, doubled, or left to do inside a break. */
function expectConsistent(weeks: ScheduledWeek[], {plan, breaks}) {
  const range = {from: weeks[0].range.from, to: weeks.at(-1).range.to};
  const sessions = weeks.flatMap(week => week.sessions);
  const paused = sessions.filter(({state}) => state === 'paused');
  const placed = sessions.filter(({state}) => state !== 'paused');
  const workoutIds = sessions.flatMap(item => item.matchedWorkoutId ?? []);

  expect(sessions.map(({id}) => id).sort()).toEqual(
    datesIn(range).filter(date =>
      plan.trainingDays[0].weekdays.includes(weekdayOf(date)),
    ),
  );
  expect(new Set(sessions.map(({date}) => date)).size).toBe(sessions.length);
  expect(new Set(workoutIds).size).toBe(workoutIds.length);
  expect(paused).toEqual(
    sessions.filter(
      ({date, state}) => state !== 'done' && isInBreak(breaks, date),
    ),
  );
  for (const {date, role, resumesOn} of paused) {
    expect(resumesOn > date).toBe(true);
    expect(
      placed.filter(item => item.pausedDates.includes(date)),
    ).toMatchObject(resumesOn <= range.to ? [{date: resumesOn, role}] : []);
  }
}

/** Updates the plan on each of `openedDates`. Workouts and breaks arrive up to `delayDays` late. */
async function simulateUse(scenario, openedDates: string[], delayDays: number) {
  const {plan, today} = scenario;
  const phone = await openPhoneWithPlan({plan, now: `${PLAN_START}T06:00`});
  let deliveredUntil = '';
  for (const date of [
    ...openedDates.filter(item => item < today).sort(),
    today,
  ]) {
    const until = date === today ? '9999' : addDays(date, -delayDays);
    await phone.setClock(`${date}T22:00`);
    phone.store.add({
      workouts: scenario.workouts
        .filter(([day]) => day > deliveredUntil && day <= until)
        .map(([day, minutes]) =>
          workout('run', `${day}T08:00`, minutes, {id: day}),
        ),
    });
    await phone.core.records.put(
      BREAKS,
      ...scenario.breaks.filter(({start}) => start <= until),
    );
    deliveredUntil = until;
    await updateTrainingPlan(phone.core);
  }
  return loadWeeks(phone.core);
}

const usageArbitraries = [
  scenarioArbitrary,
  fc.array(dayArbitrary.map(toDate), {maxLength: 30, size: 'max'}),
  fc.nat(10),
] as const;

test('no session is lost, doubled or left planned in a break, whenever the app is opened', async () => {
  await fc.assert(
    fc.asyncProperty(
      ...usageArbitraries,
      async (scenario, dates, delayDays) => {
        expectConsistent(
          await simulateUse(scenario, dates, delayDays),
          scenario,
        );
      },
    ),
    {numRuns: 25},
  );
}, 30_000);

test('the plan is the same whether the app is opened often or once', async () => {
  await fc.assert(
    fc.asyncProperty(
      ...usageArbitraries,
      async (scenario, dates, delayDays) => {
        expect(await simulateUse(scenario, dates, delayDays)).toEqual(
          await simulateUse(scenario, [], 0),
        );
      },
    ),
    {numRuns: 25},
  );
}, 30_000);

test('every offered move puts that session on the chosen day and keeps the plan consistent', () => {
  const movesArbitrary = fc.array(fc.tuple(fc.nat(13), fc.nat(5)), {
    minLength: 6,
  });
  fc.assert(
    fc.property(scenarioArbitrary, movesArbitrary, (scenario, moves) => {
      const edits = new Map();
      const input = createInput({...scenario, edits});
      let weeks = buildSchedule(input);
      for (const [dayOffset, optionIndex] of moves) {
        const item = findSessionOn(weeks, addDays(input.today, dayOffset - 3));
        const options = item ? listMoveOptions(input, item) : [];
        if (options.length > 0) {
          const {date} = options[optionIndex % options.length];
          edits.set(item.week.range.from, moveSession(item, date));
          weeks = buildSchedule(input);
          const {id, role} = item.session;
          expect(findSessionOn(weeks, date).session).toMatchObject({id, role});
        }
      }
      expectConsistent(weeks, scenario);
    }),
  );
});

test('the volume never rises by more than 5% in a week', () => {
  fc.assert(
    fc.property(scenarioArbitrary, scenario => {
      const volumes = buildSchedule(createInput(scenario)).map(
        week => week.volumeMin,
      );
      const ratios = volumes
        .slice(1)
        .map((next, index) => next / volumes[index]);
      expect(Math.max(...ratios)).toBeLessThanOrEqual(1.05);
    }),
  );
});

test('the steps of every session add up to its duration', () => {
  fc.assert(
    fc.property(scenarioArbitrary, scenario => {
      const sessions = buildSchedule(createInput(scenario)).flatMap(
        week => week.sessions,
      );
      const totals = sessions.map(session =>
        sum(flattenSteps(buildStructure(session)).map(step => step.durationS)),
      );
      expect(totals).toEqual(sessions.map(({durationMin}) => 60 * durationMin));
    }),
  );
});

test('every week is a valid record for sync', () => {
  fc.assert(
    fc.property(scenarioArbitrary, scenario => {
      const records = buildSchedule(createInput(scenario)).map(week =>
        toPlanWeek('plan', week),
      );
      expect(planWeekSchema.array().parse(records)).toEqual(records);
    }),
  );
});
