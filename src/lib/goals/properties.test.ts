import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {EFFORTS, FOCUS_IDS} from '../../models/focus';
import {CALENDAR_UNITS} from '../../models/time';
import {computeWeightTrend} from '../body/weightTrend';
import {addDays, daysBetween} from '../calendar/dates';
import {preferencesIn} from '../format/regions';
import {proposeAdjustment} from './adjustTarget';
import {fitTarget} from './fitTarget';
import {suggestSetting} from './goalFit';
import {getGoalLimits, NOMINAL_DAYS} from './goalLimits';
import {evaluatePeriods} from './periods';
import {computeStreak} from './streak';
import {createGoal, setTarget} from './targets';
import {createWeightTarget, meetsWeightTarget} from './weightTarget';

const START = '2026-06-03';
const TOLERANCE = 1e-6;

const anyPeriod = fc.constantFrom(...CALENDAR_UNITS);
const anyEffort = fc.constantFrom(...EFFORTS);
const anyUnits = fc
  .constantFrom('GB', 'US', 'AU')
  .map(region => preferencesIn(region).units);
const anySteps = fc.array(
  fc.option(fc.integer({min: 0, max: 16_000}), {nil: undefined}),
  {minLength: 1, maxLength: 120, size: 'max'},
);

function toDays(values, from = START) {
  return new Map(
    values.flatMap((value, index) =>
      value === undefined ? [] : [[addDays(from, index), {value}]],
    ),
  );
}

function createStepGoal(period, dailyTarget = 6000) {
  return createGoal(
    {metric: 'steps', period},
    {from: START, value: dailyTarget * NOMINAL_DAYS[period]},
    0,
  );
}

function evaluateGoal(goal, values, breaks = []) {
  const today = addDays(START, values.length - 1);
  const series = {
    access: 'granted',
    days: toDays(values),
    unreadable: new Set(),
  };
  return evaluatePeriods(
    goal,
    series,
    {from: START, to: today},
    {today, weekStart: 1, breaks},
  );
}

describe('streaks', () => {
  it('are never lowered by a break over missed periods', () => {
    fc.assert(
      fc.property(
        anyPeriod,
        anySteps,
        fc.func(fc.boolean()),
        (period, steps, isCovered) => {
          const goal = createStepGoal(period);
          const periods = evaluateGoal(goal, steps);
          const breaks = periods
            .filter(
              ({status}, index) => status === 'missed' && isCovered(index),
            )
            .map(({range}) => ({start: range.from, end: range.to}));
          const before = computeStreak(periods);
          const after = computeStreak(evaluateGoal(goal, steps, breaks));
          expect(after.current).toBeGreaterThanOrEqual(before.current);
          expect(after.best).toBeGreaterThanOrEqual(before.best);
        },
      ),
    );
  });

  it('keep every ended period as it was when the target changes', () => {
    fc.assert(
      fc.property(
        anyPeriod,
        anySteps,
        fc.integer({min: 100, max: 500_000}),
        (period, steps, value) => {
          const goal = createStepGoal(period);
          const changed = setTarget(goal, {
            from: addDays(START, steps.length - 1),
            value,
          });
          expect(evaluateGoal(changed, steps).slice(0, -1)).toEqual(
            evaluateGoal(goal, steps).slice(0, -1),
          );
        },
      ),
    );
  });
});

describe('amount targets', () => {
  const createAnyFit = (...metrics) =>
    fc
      .record({
        metric: fc.constantFrom(...metrics),
        period: anyPeriod,
        focus: fc.constantFrom(...FOCUS_IDS),
        ageYears: fc.integer({min: 13, max: 95}),
        units: anyUnits,
        percentsOfDefault: fc.array(fc.integer({min: 0, max: 400}), {
          minLength: 7,
          maxLength: 28,
        }),
      })
      .map(({metric, period, percentsOfDefault, ...context}) => {
        const unit = period === 'day' ? 'day' : 'week';
        const {startingPoint} = getGoalLimits({metric, period: unit}, context);
        const samples = percentsOfDefault.map(percent => ({
          value: (startingPoint * percent) / 100,
        }));
        return {
          metric,
          period,
          limits: getGoalLimits({metric, period}, context),
          baseline: {samples, missingCount: 0},
        };
      });

  it('rise from Gentle to Steady to Stretch', () => {
    fc.assert(
      fc.property(
        createAnyFit('steps', 'activeEnergy', 'sleep', 'exercise', 'water'),
        fit => {
          const targets = EFFORTS.map(effort => fitTarget(fit, effort));
          expect(targets).toEqual([...targets].sort((a, b) => a - b));
        },
      ),
      {numRuns: 500},
    );
  });

  it('keep sleep between 6 and 9 hours', () => {
    fc.assert(
      fc.property(createAnyFit('sleep'), anyEffort, (fit, effort) => {
        expect(fitTarget(fit, effort)).toBeGreaterThanOrEqual(360);
        expect(fitTarget(fit, effort)).toBeLessThanOrEqual(540);
      }),
    );
  });

  it('keep water between 1.2 and 3.5 litres a day', () => {
    fc.assert(
      fc.property(createAnyFit('water'), anyEffort, (fit, effort) => {
        const dailyMl = fitTarget(fit, effort) / NOMINAL_DAYS[fit.period];
        expect(dailyMl).toBeGreaterThanOrEqual(1200);
        expect(dailyMl).toBeLessThanOrEqual(3500);
      }),
      {numRuns: 300},
    );
  });

  it('are adjusted within the floor, the aim and 10% upwards', () => {
    const lastWeek = {from: '2026-06-15', to: '2026-06-21'};
    const anyThreeWeeks = fc.array(fc.integer({min: 0, max: 16_000}), {
      minLength: 20,
      maxLength: 20,
    });
    const limits = getGoalLimits(
      {metric: 'steps', period: 'day'},
      preferencesIn('GB'),
    );
    fc.assert(
      fc.property(
        fc.integer({min: 1000, max: 20_000}),
        anyThreeWeeks,
        (target, steps) => {
          const goal = createStepGoal('day', target);
          const {value = target} =
            proposeAdjustment(
              goal,
              evaluateGoal(goal, steps),
              lastWeek,
              limits,
            ) ?? {};
          expect(value).toBeGreaterThanOrEqual(1000);
          expect(value).toBeLessThanOrEqual(
            Math.max(target, Math.min(10_000, 1.1 * target)),
          );
        },
      ),
      {numRuns: 300},
    );
  });
});

describe('weight targets', () => {
  const anyPlan = fc
    .record({
      heightCm: fc.integer({min: 140, max: 210}),
      bmiTenths: fc.integer({min: 201, max: 600}),
      units: anyUnits,
      effort: anyEffort,
      from: fc
        .integer({min: 0, max: 365})
        .map(offset => addDays(START, offset)),
    })
    .map(({heightCm, bmiTenths, units, effort, from}) => {
      const trendKg = (bmiTenths / 10) * (heightCm / 100) ** 2;
      const finalKg = suggestSetting(
        {metric: 'weight', body: {trendKg, heightCm, ageYears: 40}},
        effort,
        units,
      );
      return {
        heightCm,
        trendKg,
        finalKg,
        effort,
        from,
        target: createWeightTarget(trendKg, finalKg, effort, from),
      };
    });

  it('never go under a BMI of 18.5', () => {
    fc.assert(
      fc.property(anyPlan, ({heightCm, finalKg, target}) => {
        expect(
          Math.min(finalKg, target.value) / (heightCm / 100) ** 2,
        ).toBeGreaterThanOrEqual(18.5);
      }),
    );
  });

  it('fall from Gentle to Steady to Stretch', () => {
    fc.assert(
      fc.property(anyPlan, ({trendKg, finalKg, from}) => {
        const targets = EFFORTS.map(
          effort => createWeightTarget(trendKg, finalKg, effort, from).value,
        );
        expect(targets).toEqual([...targets].sort((a, b) => b - a));
      }),
    );
  });

  it('are met by following the planned line, at no more than 1 kg a week', () => {
    const WEEKLY_SHARES = {gentle: 0.0025, steady: 0.005, stretch: 0.0075};
    fc.assert(
      fc.property(anyPlan, ({trendKg, finalKg, effort, from, target}) => {
        const {dueOn} = target.weightStage;
        const dailyLossKg = Math.min(1, trendKg * WEEKLY_SHARES[effort]) / 7;
        const weights = Array.from(
          {length: daysBetween(from, dueOn) + 1},
          (_, day) => Math.max(finalKg, trendKg - dailyLossKg * day),
        );
        const endKg = computeWeightTrend(toDays(weights, from)).get(
          dueOn,
        ).value;
        expect(meetsWeightTarget(endKg, target.value)).toBe(true);
        expect(target.value - endKg).toBeLessThan(0.1 + TOLERANCE);
      }),
    );
  });
});
