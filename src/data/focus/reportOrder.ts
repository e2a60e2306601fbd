import {z} from 'zod';
import {daysEnding} from '../../lib/calendar/ranges';
import {
  getFocusReportOrder,
  LEADING_REPORT_COUNT,
  moveEmptyReportsLast,
  moveReport,
} from '../../lib/focus/reportOrder';
import type {DataKind} from '../../models/catalogue';
import {FOCUS_IDS, type FocusId} from '../../models/focus';
import {REPORT_IDS, type ReportId} from '../../models/report';
import type {DateRange} from '../../models/time';
import type {Core} from '../core';
import {loadLifeStage} from '../cycle/lifeStage';
import type {Collection} from '../storage/collection';
import {loadFocus} from './focusPlan';

const customOrderSchema = z.object({
  focus: z.enum(FOCUS_IDS),
  reports: z.array(z.enum(REPORT_IDS)).length(REPORT_IDS.length),
});

export const CUSTOM_ORDERS: Collection<z.infer<typeof customOrderSchema>> = {
  name: 'reportOrders',
  version: 1,
  schema: customOrderSchema,
  keyOf: ({focus}) => focus,
};

/** The short window comes first, because one recent record settles the question. */
const LOOKBACK_DAY_COUNTS = [3, 90];

const REPORT_KINDS: Record<ReportId, readonly DataKind[]> = {
  sleep: ['sleep', 'timeInBed'],
  activity: ['steps', 'distance', 'activeEnergy', 'exercise', 'floors'],
  heart: ['restingHeartRate', 'heartRate', 'hrv', 'cardioFitness'],
  vitals: ['systolic', 'glucose', 'temperature', 'wristTemperature'],
  nutrition: ['water', 'dietaryEnergy', 'caffeine', 'alcohol'],
  workouts: ['workouts'],
  body: ['weight', 'bodyFat', 'leanMass', 'waist'],
  mobility: ['walkingSpeed', 'stepLength', 'walkingSteadiness'],
  respiration: [
    'respiratoryRate',
    'oxygenSaturation',
    'peakFlow',
    'inhalerUse',
  ],
  medication: ['medicationDose'],
  cycle: ['menstrualFlow', 'menstrualPeriod', 'spotting'],
  menopause: ['hotFlashes', 'nightSweats'],
};

async function hasRecords(
  {health}: Core,
  kind: DataKind,
  range: DateRange,
): Promise<boolean> {
  return kind === 'workouts'
    ? (await health.workouts(range)).workouts.length > 0
    : (await health.days(kind, range)).days.size > 0;
}

async function hasRecentData(core: Core, report: ReportId): Promise<boolean> {
  for (const dayCount of LOOKBACK_DAY_COUNTS) {
    for (const kind of REPORT_KINDS[report]) {
      if (await hasRecords(core, kind, daysEnding(core.today(), dayCount))) {
        return true;
      }
    }
  }
  return false;
}

async function loadAutomaticOrder(
  core: Core,
  focus: FocusId,
): Promise<ReportId[]> {
  const {tracksMenopause, pregnancy, lactation} = await loadLifeStage(core);
  const focusOrder = getFocusReportOrder(focus, tracksMenopause);
  // A leading report invites the user to log, and Menopause must not in these stages.
  const order =
    pregnancy || lactation
      ? moveReport(focusOrder, 'menopause', focusOrder.length - 1)
      : focusOrder;
  const movable = order.slice(LEADING_REPORT_COUNT);
  const hasData = await Promise.all(
    movable.map(
      async id =>
        (id === 'menopause' && tracksMenopause) || hasRecentData(core, id),
    ),
  );
  return moveEmptyReportsLast(
    order,
    movable.filter((_, index) => !hasData[index]),
  );
}

/** All twelve reports in display order, for `focus` or else the current focus. */
export async function loadReportOrder(
  core: Core,
  focus?: FocusId,
): Promise<ReportId[]> {
  const focusId = focus ?? (await loadFocus(core));
  const custom = await core.records.get(CUSTOM_ORDERS, focusId);
  return custom?.reports ?? loadAutomaticOrder(core, focusId);
}

export async function hasCustomReportOrder(core: Core): Promise<boolean> {
  const custom = await core.records.get(CUSTOM_ORDERS, await loadFocus(core));
  return custom !== undefined;
}

export async function saveReportOrder(
  core: Core,
  reports: ReportId[],
): Promise<void> {
  await core.records.put(CUSTOM_ORDERS, {
    focus: await loadFocus(core),
    reports,
  });
}

export async function resetReportOrder(core: Core): Promise<void> {
  await core.records.remove(CUSTOM_ORDERS, await loadFocus(core));
}
