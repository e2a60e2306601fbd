import {textOf} from '../../i18n';
import {weekdayOf} from '../../lib/calendar/dates';
import {daysEnding, oneDay} from '../../lib/calendar/ranges';
import {sortIntoDays} from '../../lib/calendar/sortIntoDays';
import {mapValues} from '../../lib/collections';
import {getLifeStageOn} from '../../lib/cycle/lifeStage';
import type {DayReducer} from '../../lib/health/dayReducer';
import {latestOf, type DayValue} from '../../lib/health/series';
import {expectsPeriods, orderTiles, type TileId} from '../../lib/log/tiles';
import {getMoodName} from '../../lib/mood/mood';
import {METRICS, type MetricId} from '../../models/catalogue';
import {SYMPTOM_IDS} from '../../models/catalogue/symptoms';
import {INTENSITY} from '../../models/categories';
import type {Core} from '../core';
import {loadCycleAround} from '../cycle/cycle';
import {loadLifeStage} from '../cycle/lifeStage';
import {loadFocus} from '../focus/focusPlan';
import {loadReportOrder} from '../focus/reportOrder';
import {loadSymptomDays} from '../symptoms/symptoms';

const t = textOf('log');

/** Short enough for a weekday to identify the date of a reading. */
const LATEST_READING_DAY_COUNT = 7;

function createLastValueReducer(metric: MetricId): DayReducer<{value: number}> {
  return {
    name: 'lastValue',
    metric,
    reachDays: 0,
    reduce: (samples, calendar) =>
      mapValues(sortIntoDays(samples, calendar), day => ({
        value: day[day.length - 1].value,
      })),
  };
}

async function loadLatest(
  core: Core,
  metric: MetricId,
): Promise<DayValue | undefined> {
  const range = daysEnding(core.today(), LATEST_READING_DAY_COUNT);
  return latestOf(
    await core.health.reduce(createLastValueReducer(metric), range),
  );
}

async function loadLatestStatus(
  core: Core,
  metric: MetricId,
  formatValue: (value: number) => string,
): Promise<string> {
  const latest = await loadLatest(core, metric);
  if (!latest) {
    return t('tile.add');
  }
  const value = formatValue(latest.value);
  return latest.date === core.today()
    ? value
    : t('tile.earlier', {
        value,
        weekday: core.format.weekday(weekdayOf(latest.date)),
      });
}

async function loadTotalStatus(core: Core, metric: MetricId): Promise<string> {
  const today = core.today();
  const {days, unreadable} = await core.health.days(metric, oneDay(today));
  const total = days.get(today)?.value;
  if (total) {
    const amount = core.format.amount(METRICS[metric].measure, total);
    return metric === 'sleep' ? amount : t('tile.today', {amount});
  }
  return t(
    unreadable.has(today) || metric === 'sleep' ? 'tile.add' : 'tile.noneToday',
  );
}

async function loadSymptomStatus(core: Core): Promise<string> {
  const today = core.today();
  const logged = (await loadSymptomDays(core, oneDay(today))).get(today) ?? [];
  const presentCount = logged.filter(
    ({intensity}) => intensity !== INTENSITY.notPresent,
  ).length;
  return presentCount > 0
    ? t('tile.today', {amount: presentCount})
    : t('tile.symptomTypes', {count: SYMPTOM_IDS.length});
}

async function loadPeriodStatus(core: Core): Promise<string> {
  const today = core.today();
  const {cycleDay, intervals} = await loadCycleAround(core, today);
  if (!expectsPeriods(getLifeStageOn(intervals, today).stage)) {
    return t('tile.anyBleeding');
  }
  return cycleDay === undefined
    ? t('tile.add')
    : t('tile.cycleDay', {day: cycleDay});
}

/** The line under a tile's name: today's total, or the latest reading. */
export async function loadTileStatus(core: Core, id: TileId): Promise<string> {
  const {format} = core;
  switch (id) {
    case 'glucose':
    case 'temperature':
    case 'weight':
      return loadLatestStatus(core, id, value =>
        format.amount(METRICS[id].measure, value),
      );
    case 'pressure': {
      const diastolic = format.figure(
        'pressure',
        (await loadLatest(core, 'diastolic'))?.value,
      );
      return loadLatestStatus(
        core,
        'systolic',
        systolic => `${format.number(systolic)}/${diastolic.value}`,
      );
    }
    case 'mood':
      return loadLatestStatus(core, id, getMoodName);
    case 'symptom':
      return loadSymptomStatus(core);
    case 'period':
      return loadPeriodStatus(core);
    case 'dose':
      return loadTotalStatus(core, 'medicationDose');
    default:
      return loadTotalStatus(core, id);
  }
}

export async function loadTileOrder(core: Core): Promise<TileId[]> {
  const focus = await loadFocus(core);
  const [reportOrder, {stage}] = await Promise.all([
    loadReportOrder(core, focus),
    loadLifeStage(core),
  ]);
  return orderTiles(focus, reportOrder, stage);
}
