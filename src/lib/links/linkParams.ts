import {z, type ZodType} from 'zod';
import {DATA_KINDS} from '../../models/catalogue';
import {ENTRY_KINDS} from '../../models/entryKind';
import {getGoalId, GOAL_METRICS} from '../../models/goal';
import {PREMIUM_FEATURES} from '../../models/premium';
import {PERIOD_IDS, REPORT_IDS} from '../../models/report';
import {EXPORT_SUBJECTS} from '../../models/reportExport';
import {ANSWER_IDS} from '../../models/snapshot';
import {
  CALENDAR_UNITS,
  localDateSchema,
  type LocalDate,
} from '../../models/time';
import {EARLIEST_EXPORT_DATE, parseCustomRange} from '../export/customRange';

const MAX_ID_LENGTH = 200;
const GOAL_IDS = GOAL_METRICS.flatMap(metric =>
  CALENDAR_UNITS.map(period => getGoalId({metric, period})),
);

/** The parameters that a link may give each route. A route without an entry receives none. */
export function createParamSchemas(
  today: LocalDate,
): Partial<Record<string, ZodType<object>>> {
  const pastDate = localDateSchema.refine(
    date => EARLIEST_EXPORT_DATE <= date && date <= today,
  );
  const period = z.enum(PERIOD_IDS).optional();
  const workout = z.object({
    id: z.string().min(1).max(MAX_ID_LENGTH),
    date: pastDate,
  });
  const reportIds = z
    .string()
    .transform(text => text.split(','))
    .pipe(z.array(z.enum(REPORT_IDS)))
    .transform(ids => REPORT_IDS.filter(id => ids.includes(id)));
  return {
    Answer: z.object({id: z.enum(ANSWER_IDS)}),
    CycleDay: z.object({date: pastDate}),
    DayReadings: z.object({metric: z.enum(DATA_KINDS), date: pastDate}),
    ExportReports: z
      .object({
        reportIds,
        period,
        subject: z.enum(EXPORT_SUBJECTS),
        from: z.string(),
        to: z.string(),
      })
      .partial()
      .refine(
        range =>
          (range.from ?? range.to) === undefined ||
          parseCustomRange(range, today) !== undefined,
      ),
    Goal: z.object({id: z.enum(GOAL_IDS)}),
    LogEntry: z.object({kind: z.enum(ENTRY_KINDS)}),
    Meal: z.object({mode: z.enum(['photos', 'text']).optional()}),
    Paywall: z.object({feature: z.enum(PREMIUM_FEATURES).optional()}),
    Plan: z.object({date: localDateSchema.optional()}),
    Report: z.object({id: z.enum(REPORT_IDS), period}),
    Trends: z.object({period}),
    Workout: workout,
    WorkoutExport: workout,
  };
}

export interface LinkTarget {
  name: string;
  params?: object;
}

export const FALLBACK_TARGET: LinkTarget = {name: 'Today'};

/** Removes unknown parameters. Returns `FALLBACK_TARGET` if a known one is invalid. */
export function validateLinkTarget(
  {name, params = {}}: LinkTarget,
  today: LocalDate,
): LinkTarget {
  const result = createParamSchemas(today)[name]?.safeParse(params);
  if (!result) {
    return {name};
  }
  return result.success ? {name, params: result.data} : FALLBACK_TARGET;
}
