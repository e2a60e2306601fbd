import type {FocusId} from '../../models/focus';
import type {
  DriverMetric,
  Finding,
  FocusOutcome,
  Insight,
  InsightDriver,
  InsightOutcome,
  NightOutcome,
} from '../../models/insight';
import type {ReportId} from '../../models/report';

const MAX_SHOWN_INSIGHTS = 3;

/** In minutes, percentage points, bpm and ln(ms). */
export const NIGHT_MIN_EFFECTS: Record<NightOutcome, number> = {
  sleep: 20,
  sleepEfficiency: 2,
  restingHeartRate: 2,
  hrv: 0.08,
};
export const NIGHT_OUTCOMES = Object.keys(NIGHT_MIN_EFFECTS) as NightOutcome[];

export const FOCUS_OUTCOMES: Partial<Record<FocusId, FocusOutcome>> = {
  glucose: 'glucose',
  loseWeight: 'dietaryEnergy',
  stress: 'mood',
  womensHealth: 'mood',
  fitness: 'steps',
};

/** The outcomes whose insights each focus lists first. */
const PRIORITY_OUTCOMES: Record<FocusId, InsightOutcome[]> = {
  loseWeight: ['dietaryEnergy'],
  sleep: ['sleep', 'sleepEfficiency'],
  sport: ['hrv', 'restingHeartRate'],
  heart: ['restingHeartRate', 'hrv'],
  glucose: ['glucose'],
  stress: ['hrv', 'mood'],
  womensHealth: ['mood'],
  fitness: ['steps'],
};

interface ReportScope {
  drivers: DriverMetric[];
  outcomes: InsightOutcome[];
}

/** A report shows the pairs that include one of its drivers or outcomes. */
const REPORT_SCOPES: Partial<Record<ReportId, ReportScope>> = {
  sleep: {drivers: ['sleep'], outcomes: ['sleep', 'sleepEfficiency']},
  heart: {drivers: [], outcomes: ['restingHeartRate', 'hrv']},
  activity: {drivers: ['steps', 'exercise'], outcomes: ['steps']},
  nutrition: {
    drivers: ['caffeine', 'alcohol', 'water'],
    outcomes: ['dietaryEnergy'],
  },
  workouts: {drivers: ['exercise'], outcomes: []},
  vitals: {drivers: [], outcomes: ['glucose', 'mood']},
};

export function isNightOutcome(
  outcome: InsightOutcome,
): outcome is NightOutcome {
  return outcome in NIGHT_MIN_EFFECTS;
}

/** Last night's sleep drives only same-day outcomes, and activity is not tested against steps. */
export function isTestedPair(
  driver: InsightDriver,
  outcome: InsightOutcome,
): boolean {
  if (driver.kind === 'tag') {
    return true;
  }
  if (driver.metric === 'sleep') {
    return !isNightOutcome(outcome);
  }
  const isActivity = driver.metric === 'steps' || driver.metric === 'exercise';
  return !(isActivity && outcome === 'steps');
}

export function getPairKey({driver, outcome}: Finding): string {
  const name = driver.kind === 'tag' ? driver.tag : driver.metric;
  return `${outcome}/${driver.kind}/${name}`;
}

/** Whether any pair that is tested under `focus` can appear on `report`. */
export function hasReportPairs(report: ReportId, focus: FocusId): boolean {
  const {drivers = [], outcomes = []} = REPORT_SCOPES[report] ?? {};
  return (
    drivers.length > 0 ||
    outcomes.some(
      outcome => isNightOutcome(outcome) || outcome === FOCUS_OUTCOMES[focus],
    )
  );
}

function isInReport({driver, outcome}: Finding, report: ReportId): boolean {
  const {drivers = [], outcomes = []} = REPORT_SCOPES[report] ?? {};
  return (
    outcomes.includes(outcome) ||
    (driver.kind === 'metric' && drivers.includes(driver.metric))
  );
}

/** Selects what one card shows: the focus's outcomes first, otherwise in the order of `insights`. */
export function selectInsights(
  insights: readonly Insight[],
  focus: FocusId,
  report?: ReportId,
): Insight[] {
  const getPriority = ({outcome}: Insight): number =>
    Number(PRIORITY_OUTCOMES[focus].includes(outcome));
  return insights
    .filter(insight => report === undefined || isInReport(insight, report))
    .sort((a, b) => getPriority(b) - getPriority(a))
    .slice(0, MAX_SHOWN_INSIGHTS);
}
