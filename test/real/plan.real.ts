import {parse} from 'csv-parse/sync';
import {readFileSync} from 'node:fs';
import {describe, expect, it} from 'vitest';
import {command} from '../../dev/cli/commands/plan';
import {addDays} from '../../src/lib/calendar/dates';
import {groupBy, sortedByKey} from '../../src/lib/collections';
import {preferencesIn} from '../../src/lib/format/regions';
import {buildBaseline} from '../../src/lib/goals/baseline';
import {fitTarget} from '../../src/lib/goals/fitTarget';
import {getGoalLimits} from '../../src/lib/goals/goalLimits';
import {getRecordedDays} from '../../src/lib/goals/goalSeries';
import {EFFORTS, FOCUS_IDS} from '../../src/models/focus';
import {realFiles, realPath, realPhone} from './data';

const runPlan = ({core}, flags) =>
  command.run({flags, words: [], openApp: async () => core});

describe('real exports', () => {
  it('fits the independently counted step goals', async () => {
    const phone = await realPhone(
      'apple-health/v7-iphone-two-years-us-units.zip',
      {now: '2018-04-15T12:00'},
    );
    const plans = await Promise.all(
      EFFORTS.map(effort => runPlan(phone, {focus: 'fitness', effort})),
    );
    expect(plans.map(({goals}) => goals[0].target)).toEqual([1000, 1600, 2700]);
  });

  it.each(realFiles('apple-health', /^(?!2015).*\.(xml|zip)$/))(
    'gives every focus a usable plan on %s',
    async file => {
      const phone = await realPhone(file);
      for (const focus of FOCUS_IDS) {
        const {goals, reports} = await runPlan(phone, {focus});
        expect(
          goals.filter(({target}) => target > 0).length,
          focus,
        ).toBeGreaterThanOrEqual(2);
        expect(new Set(reports).size, focus).toBe(12);
      }
    },
  );
});

describe('the back-test on LifeSnaps', () => {
  const WINDOW_DAYS = 28;
  const STRIDE_DAYS = 14;
  const MIN_RECORDED_DAYS = 14;

  function readPeople(column) {
    const rows = parse(readFileSync(realPath('daily/lifesnaps-daily.csv')), {
      columns: true,
    });
    return [
      ...groupBy(
        rows.filter(row => row[column] !== ''),
        row => row.id,
      ).values(),
    ].map(person => ({
      days: sortedByKey(
        person.map(row => [row.date, {value: Number(row[column])}]),
      ),
      unreadable: new Set(),
    }));
  }

  /** Each Steady target, with the recorded values of the 28 days that followed it. */
  function runTrials(metric, column) {
    const key = {metric, period: 'day'};
    const limits = getGoalLimits(key, preferencesIn('GB'));
    const trials = [];
    for (const series of readPeople(column)) {
      const dates = [...series.days.keys()];
      const readWindow = from =>
        getRecordedDays(metric, series, {
          from,
          to: addDays(from, WINDOW_DAYS - 1),
        });
      for (
        let today = addDays(dates[0], WINDOW_DAYS);
        today <= dates.at(-1);
        today = addDays(today, STRIDE_DAYS)
      ) {
        const windows = [
          readWindow(addDays(today, -WINDOW_DAYS)),
          readWindow(today),
        ];
        if (windows.every(days => days.length >= MIN_RECORDED_DAYS)) {
          const baseline = buildBaseline(key, series, {
            today,
            breakDates: new Set(),
            sickDates: new Set(),
          });
          trials.push({
            target: fitTarget({...key, limits, baseline}, 'steady'),
            values: windows[1].map(({value}) => value),
          });
        }
      }
    }
    return trials;
  }

  function computePercentInReach(trials, flatTarget = undefined) {
    const inReach = trials.filter(({target, values}) => {
      const metShare =
        values.filter(value => value >= (flatTarget ?? target)).length /
        values.length;
      return metShare >= 0.25 && metShare <= 0.75;
    });
    return Math.round((100 * inReach.length) / trials.length);
  }

  it.each([
    ['steps', 'steps', 10_000, 7000],
    ['sleep', 'minutesAsleep', 480, 420],
  ])(
    'puts %s in reach far more often than the customary goal',
    (metric, column, customaryTarget, lowerTarget) => {
      const trials = runTrials(metric, column);
      const [steady, customary, lower] = [
        undefined,
        customaryTarget,
        lowerTarget,
      ].map(target => computePercentInReach(trials, target));
      console.log(
        `${metric}, ${trials.length} fits, in reach: ${customaryTarget} ${customary}%, ${lowerTarget} ${lower}%, Steady ${steady}%`,
      );
      expect(steady).toBeGreaterThan(1.5 * customary);
    },
  );
});
