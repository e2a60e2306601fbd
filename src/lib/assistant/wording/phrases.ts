import {textOf} from '../../../i18n';
import type {Selection} from '../../../models/finding';
import type {
  Condition,
  DayFilter,
  Subject,
  Threshold,
} from '../../../models/query';
import type {DateRange, LocalDate, Weekday} from '../../../models/time';
import {addDays, endOfMonth, startOfMonth, yearOf} from '../../calendar/dates';
import type {Formatter} from '../../format/formatter';
import {figureText} from '../../format/numbers';
import {metricName} from '../../health/names';
import {getMoodName} from '../../mood/mood';
import {createPressureFigure} from '../../reports/sections/bloodPressure';
import {tagLabel} from '../../tags/tags';
import {formatSpeed, usesPace} from '../../workouts/units';
import {negateThreshold} from '../parser/resolveThreshold';
import {getTraits, isGrowing, isMetricId, isNightly} from '../subjects';

export interface WordingContext {
  format: Formatter;
  today: LocalDate;
}

/** Absent sentences are skipped. */
export type Sentences = (string | undefined)[];

const t = textOf('assistant');

export const capitalize = (text: string): string =>
  text.charAt(0).toUpperCase() + text.slice(1);

/** Keeps the capitals of an abbreviation such as PHQ-9. */
const decapitalize = (text: string): string =>
  text.replace(/^[A-Z](?=[a-z])/, letter => letter.toLowerCase());

/** Whether a record starts on the day before its date. */
const spansMidnight = (subject: Subject): boolean =>
  isNightly(subject) && subject.id !== 'wakeTime';

/** `resting heart rate`, `running distance`, `runs`. */
export function getSubjectNoun({id, sport, tag}: Subject): string {
  if (tag) {
    return t('noun.tag', {tag: tagLabel(tag)});
  }
  if (id === 'workouts') {
    return t(`sport.${sport ?? 'other'}.session`, {count: 2});
  }
  const key =
    id === 'workoutSpeed' && sport && usesPace({sport}) ? 'workoutPace' : id;
  return t(`noun.${key}`, {
    sport: t(`sport.${sport ?? 'other'}.activity`),
    defaultValue: isMetricId(id) ? decapitalize(metricName(id)) : id,
  });
}

export function formatValue(
  subject: Subject,
  value: number,
  format: Formatter,
  diastolic?: number,
): string {
  const {measure} = getTraits(subject);
  if (measure === 'clock') {
    return format.clock(value);
  }
  if (diastolic !== undefined) {
    return figureText(
      createPressureFigure({systolic: value, diastolic}, format),
    );
  }
  if (subject.id === 'workoutSpeed') {
    return figureText(
      formatSpeed(value, {sport: subject.sport ?? 'other'}, format),
    );
  }
  return subject.id === 'mood'
    ? decapitalize(getMoodName(value))
    : format.amount(measure, value);
}

/** `30 days`, `29 nights`, `14 runs`, `12 readings`. */
export function formatRecordCount(
  subject: Subject,
  count: number,
  format: Formatter,
): string {
  const {recordUnit} = getTraits(subject);
  const noun =
    recordUnit === 'workout'
      ? t(`sport.${subject.sport ?? 'other'}.session`, {count})
      : t(`record.${recordUnit}`, {count});
  return `${format.trimmed(count, 1)} ${noun}`;
}

/** A value that names its subject: `7,120 steps`, `1.8 L of water`, `3 runs`. */
export function formatQuantity(
  subject: Subject,
  value: number,
  format: Formatter,
): string {
  const {aggregation, measure} = getTraits(subject);
  const {id, tag} = subject;
  if (id === 'workouts') {
    return formatRecordCount(subject, value, format);
  }
  const values = {
    count: value,
    noun: getSubjectNoun(subject),
    tag: tag && tagLabel(tag),
    sport: t(`sport.${subject.sport ?? 'other'}.activity`),
  };
  if (aggregation === 'event' || measure === 'count') {
    const amount = format.trimmed(value, 1);
    return t(`quantity.${tag ? 'tag' : id}`, {
      ...values,
      amount,
      defaultValue: t('quantity.event', {...values, amount}),
    });
  }
  const amount = formatValue(subject, value, format);
  return measure === 'steps' || measure === 'floors'
    ? amount
    : t(`quantity.${id}`, {
        ...values,
        amount,
        defaultValue: t('quantity.amount', {...values, amount}),
      });
}

/** `December 2026`, `2026` or `Mon 4 Jan`. `undefined` for any other range. */
export function nameCalendarUnit(
  {from, to}: DateRange,
  {format, today}: WordingContext,
  monthStyle: 'month' | 'shortMonth' = 'month',
): string | undefined {
  if (from === to) {
    return format.date(
      from,
      yearOf(from) === yearOf(today) ? 'withWeekday' : 'withYear',
    );
  }
  if (from === `${yearOf(from)}-01-01` && to === `${yearOf(from)}-12-31`) {
    return String(yearOf(from));
  }
  return from === startOfMonth(from) && to === endOfMonth(from)
    ? format.date(from, monthStyle)
    : undefined;
}

/** `yesterday`, `last night`, `in December 2026`, `from 1 to 7 Jan 2027`. */
export function describeRange(
  range: DateRange,
  subject: Subject,
  context: WordingContext,
): string {
  const name = nameCalendarUnit(range, context);
  if (range.from !== range.to) {
    return name
      ? t('when.unit', {name})
      : t('when.range', {range: context.format.range(range, 'withYear')});
  }
  if (spansMidnight(subject)) {
    return range.to === context.today
      ? t('when.lastNight')
      : t('when.night', {name});
  }
  if (range.to === context.today) {
    return t(isGrowing(subject) ? 'when.todaySoFar' : 'when.today');
  }
  return range.to === addDays(context.today, -1)
    ? t('when.yesterday')
    : t('when.day', {name});
}

/** `more than 10,000 steps`, `a bedtime after 23:00`, `glucose above 10.0 mmol/L`. */
export function describeThreshold(
  subject: Subject,
  {comparator, value}: Threshold,
  format: Formatter,
): string {
  const {aggregation, measure} = getTraits(subject);
  if (aggregation !== 'level') {
    return t(`threshold.amount.${comparator}`, {
      quantity: formatQuantity(subject, value, format),
    });
  }
  return t(
    `threshold.${measure === 'clock' ? 'clock' : 'level'}.${comparator}`,
    {noun: getSubjectNoun(subject), value: formatValue(subject, value, format)},
  );
}

export function nameWeekdays(
  weekdays: readonly Weekday[],
  format: Formatter,
): string {
  const isWeekend = (weekday: Weekday): boolean =>
    weekday === 0 || weekday === 6;
  if (weekdays.length === 1) {
    return t('filter.weekday', {weekday: format.weekday(weekdays[0], 'long')});
  }
  if (weekdays.every(isWeekend)) {
    return t('filter.weekends');
  }
  return t(
    weekdays.some(isWeekend) ? 'filter.otherDays' : 'filter.workingDays',
  );
}

function describeCondition(
  {subject, threshold, dayOffset, isNegated}: Condition,
  outcome: Subject,
  format: Formatter,
): string {
  const noun = subject.tag
    ? t('filter.tag', {tag: tagLabel(subject.tag)})
    : getSubjectNoun(subject);
  const days = threshold
    ? t('filter.with', {
        what: describeThreshold(
          subject,
          isNegated ? negateThreshold(threshold) : threshold,
          format,
        ),
      })
    : t(isNegated ? 'filter.without' : 'filter.with', {what: noun});
  if (dayOffset === 0) {
    return t('filter.days', {days});
  }
  return t(isNightly(outcome) ? 'filter.nightAfter' : 'filter.dayAfter', {
    days,
  });
}

export function describeFilter(
  filter: DayFilter,
  subject: Subject,
  format: Formatter,
): string {
  if (filter.kind === 'condition') {
    return describeCondition(filter, subject, format);
  }
  return t(spansMidnight(subject) ? 'filter.nightsEnding' : 'filter.days', {
    days: nameWeekdays(filter.weekdays, format),
  });
}

export function describeSelection(
  {range, filter}: Selection,
  subject: Subject,
  context: WordingContext,
): string {
  const period = describeRange(range, subject, context);
  return filter
    ? `${describeFilter(filter, subject, context.format)} ${period}`
    : period;
}
