import {getPeriodRange} from '../../lib/reports/periods';
import type {MetricId} from '../../models/catalogue';
import type {ReadState} from '../../models/days';
import type {PeriodId, ReportId, ReportSection} from '../../models/report';
import type {DateRange} from '../../models/time';
import type {Core} from '../core';
import {loadReportOrder} from '../focus/reportOrder';
import type {SectionDefinition} from '../reports/definition';
import {ACTIVE_ENERGY, STEPS} from '../reports/definitions/activity';
import {WEIGHT} from '../reports/definitions/body';
import {
  CARDIO_FITNESS,
  DAILY_RANGE,
  RESTING_RATE,
  VARIABILITY,
} from '../reports/definitions/heart';
import {BLOOD_OXYGEN, BREATHING_RATE} from '../reports/definitions/respiration';
import {SLEEP_DURATION} from '../reports/definitions/sleep';
import {listSections, loadLeadSection} from '../reports/loadReport';
import {createReportReader, type ReportReader} from '../reports/reader';
import type {TaskOptions} from '../tasks';

interface TrendDefinition {
  /** The first one names the card when it is empty. */
  metrics: MetricId[];
  /** The report that the card opens, and whose position it takes. */
  report: ReportId;
  /** Sections of `report`. The first in that report's order with data is shown. */
  sections: SectionDefinition[];
  /** Another report whose position the card takes. */
  rankedAs?: ReportId;
}

export interface TrendCard {
  metric: MetricId;
  report: ReportId;
  section?: ReportSection;
  state: ReadState;
  /** Whether any period has a record. */
  hasHistory: boolean;
}

export interface Trends {
  range: DateRange;
  cards: TrendCard[];
}

const TRENDS: readonly TrendDefinition[] = [
  {
    metrics: ['steps', 'activeEnergy'],
    report: 'activity',
    sections: [STEPS, ACTIVE_ENERGY],
  },
  {metrics: ['sleep'], report: 'sleep', sections: [SLEEP_DURATION]},
  {
    metrics: ['restingHeartRate', 'heartRate', 'hrv'],
    report: 'heart',
    sections: [RESTING_RATE, DAILY_RANGE, VARIABILITY],
  },
  {
    metrics: ['respiratoryRate', 'oxygenSaturation'],
    report: 'respiration',
    sections: [BREATHING_RATE, BLOOD_OXYGEN],
  },
  {
    metrics: ['cardioFitness'],
    report: 'heart',
    sections: [CARDIO_FITNESS],
    rankedAs: 'workouts',
  },
  {metrics: ['weight'], report: 'body', sections: [WEIGHT]},
];

async function loadCard(
  reader: ReportReader,
  {metrics, report, sections}: TrendDefinition,
): Promise<TrendCard> {
  const [metric] = metrics;
  const candidates = (await listSections(reader, report)).filter(section =>
    sections.includes(section),
  );
  const section = await loadLeadSection(reader, candidates);
  const state =
    reader.getState(metric)?.state ??
    (await reader.core.health.stateOf(metric));
  const hasHistory =
    section !== undefined ||
    (await reader.core.health.firstDate(metrics)) !== undefined;
  return {metric, report, section, state, hasHistory};
}

/** The six trend cards in the user's report order. The caller checks premium. */
export async function loadTrends(
  core: Core,
  period: PeriodId,
  task?: TaskOptions,
): Promise<Trends> {
  const [order, firstDate] = await Promise.all([
    loadReportOrder(core),
    period === 'all'
      ? core.health.firstDate(TRENDS.flatMap(({metrics}) => metrics))
      : undefined,
  ]);
  const range = getPeriodRange(period, core.today(), firstDate);
  const reader = await createReportReader(core, range, task);
  const getRank = ({report, rankedAs = report}: TrendDefinition): number =>
    order.indexOf(rankedAs);
  const ranked = [...TRENDS].sort((a, b) => getRank(a) - getRank(b));
  return {
    range,
    cards: await Promise.all(ranked.map(trend => loadCard(reader, trend))),
  };
}
