import {textOf} from '../../../i18n';
import type {DayMap} from '../../../models/days';
import type {ReportStat} from '../../../models/report';
import {daysEnding} from '../../calendar/ranges';
import {recordedIn} from '../../health/series';
import {sleepMinutes} from '../../health/summarise';
import {
  computeRegularity,
  computeSleepDebt,
  computeSleepEfficiency,
  DEBT_WINDOW_DAYS,
  DEFAULT_SLEEP_GOAL_MIN,
  MIN_DEBT_NIGHTS,
  MIN_REGULARITY_PAIRS,
} from '../../sleep/quality';
import {mean} from '../../stats';
import {createMissingStat, createStatBlocks, formatCount} from '../statBlocks';
import {
  createGoalLookup,
  pluckDays,
  selectDays,
  type ReportScope,
  type SectionResult,
} from '../scope';
import type {Nights} from './sleepDuration';

const t = textOf('reports');

function createEfficiencyStat(days: DayMap, {format}: ReportScope): ReportStat {
  const label = t('sleep.efficiency');
  const efficiency = mean([...days.values()].map(({value}) => value));
  return efficiency === undefined
    ? createMissingStat(label, t('sleep.needsInBed'))
    : {
        label,
        figure: format.figure('percent', efficiency),
        note: formatCount('night', days.size, format),
      };
}

function createRegularityStat(
  {days}: Nights,
  {range, format}: ReportScope,
): ReportStat {
  const label = t('sleep.regularity');
  const {index, pairCount} = computeRegularity(days, range, format.calendar);
  const count = MIN_REGULARITY_PAIRS - pairCount;
  return index === undefined
    ? createMissingStat(label, t('sleep.needsNightsInARow', {count}))
    : {
        label,
        figure: {value: format.number(index), unit: '/100'},
        note: formatCount('night', pairCount + 1, format),
      };
}

function createDebtStat(
  {days, unreadable}: Nights,
  {range, goals, format}: ReportScope,
): ReportStat {
  const window = daysEnding(range.to, DEBT_WINDOW_DAYS);
  const minutes = sleepMinutes(selectDays(days, window), 'asleep');
  const nights = recordedIn({days: minutes, unreadable}, window);
  const getTarget = createGoalLookup(goals, 'sleep');
  const latestTarget = getTarget?.(range.to);
  const fallbackMin = latestTarget ?? DEFAULT_SLEEP_GOAL_MIN;
  const debtMin = computeSleepDebt(
    nights,
    date => getTarget?.(date) ?? fallbackMin,
  );
  const label = latestTarget
    ? t('sleep.debt')
    : t('sleep.debtWithoutGoal', {
        amount: format.amount('duration', fallbackMin),
      });
  const count = MIN_DEBT_NIGHTS - nights.length;
  return debtMin === undefined
    ? createMissingStat(label, t('sleep.needsNights', {count}))
    : {
        label,
        figure: format.figure('duration', debtMin),
        note: format.range(window, 'short'),
      };
}

export function createQualitySection(
  nights: Nights,
  scope: ReportScope,
): SectionResult | undefined {
  const days = selectDays(nights.days, scope.range);
  if (![...days.values()].some(({main}) => main)) {
    return undefined;
  }
  const efficiencies = pluckDays(
    days,
    ({main}) => main && computeSleepEfficiency(main),
  );
  return {
    id: 'quality',
    title: t('sleep.quality'),
    blocks: [
      ...createStatBlocks([
        createEfficiencyStat(efficiencies, scope),
        createRegularityStat(nights, scope),
        createDebtStat(nights, scope),
      ]),
      {kind: 'note', text: t('sleep.qualityNote')},
    ],
    series: [
      {
        id: 'sleepEfficiency',
        name: t('sleep.efficiency'),
        measure: 'percent',
        isTotal: false,
        days: efficiencies,
      },
    ],
  };
}
