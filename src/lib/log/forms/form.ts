import {textOf} from '../../../i18n';
import {METRICS, type MetricId} from '../../../models/catalogue';
import type {Entry, Reading} from '../../../models/sample';
import type {Instant, LocalDate} from '../../../models/time';
import type {Formatter} from '../../format/formatter';
import {amountAsTyped, parseAmount, type Parsed} from '../../input/parseAmount';
import {findValue, getEntryTime} from '../entries';

const t = textOf('log');

export interface FormContext {
  format: Formatter;
  now: Instant;
  /** The entry that is being edited; absent for a new one. */
  original?: Entry;
  /** The initial date of a new entry; today if absent. */
  date?: LocalDate;
}

export interface TimedDraft {
  time: Instant;
}

export type FieldErrors<Draft> = Partial<Record<keyof Draft, string>>;

export type DraftResult<Draft> =
  {ok: true; readings: Reading[]} | {ok: false; errors: FieldErrors<Draft>};

/** Converts between an entry and the state of its form's fields. */
export interface FormDefinition<Draft extends TimedDraft> {
  createDraft(context: FormContext): Draft;
  parseDraft(draft: Draft, context: FormContext): DraftResult<Draft>;
}

export function getInitialTime({
  original,
  date,
  now,
  format: {calendar},
}: FormContext): Instant {
  if (original) {
    return getEntryTime(original);
  }
  return date === undefined || date >= calendar.dateOf(now)
    ? now
    : calendar.instantAt(date, calendar.clockMinuteOf(now));
}

export function getInitialText(
  metric: MetricId,
  {original, format}: FormContext,
): string {
  const value = original && findValue(original, metric);
  return value === undefined
    ? ''
    : amountAsTyped(METRICS[metric].measure, value, format);
}

/** Unchanged text keeps the stored value, which the field shows rounded. */
export function parseMetricText(
  text: string,
  metric: MetricId,
  context: FormContext,
): Parsed<number> {
  const stored = context.original && findValue(context.original, metric);
  if (stored !== undefined && text === getInitialText(metric, context)) {
    return {ok: true, value: stored};
  }
  const {measure, range} = METRICS[metric];
  if (!range) {
    throw new Error(`Metric ${metric} has no entry range.`);
  }
  return parseAmount(text, measure, range, context.format);
}

export function getError(parsed: Parsed<unknown>): string | undefined {
  return parsed.ok ? undefined : parsed.error;
}

/** Applies the form's own rules, and the rule that no entry is dated in the future. */
export function validateDraft<Draft extends TimedDraft>(
  definition: FormDefinition<Draft>,
  draft: Draft,
  context: FormContext,
): DraftResult<Draft> {
  const result = definition.parseDraft(draft, context);
  if (draft.time <= context.now) {
    return result;
  }
  const errors: FieldErrors<Draft> = result.ok ? {} : result.errors;
  return {ok: false, errors: {...errors, time: t('error.future')}};
}
