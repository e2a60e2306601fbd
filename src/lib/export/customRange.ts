import {
  localDateSchema,
  type DateRange,
  type LocalDate,
} from '../../models/time';

export const EARLIEST_EXPORT_DATE: LocalDate = '2000-01-01';

/** Returns the range if both ends are valid dates, in order, from `EARLIEST_EXPORT_DATE` to `today`. */
export function parseCustomRange(
  {from = '', to = ''}: Partial<DateRange>,
  today: LocalDate,
): DateRange | undefined {
  const areDates = [from, to].every(
    date => localDateSchema.safeParse(date).success,
  );
  return areDates && EARLIEST_EXPORT_DATE <= from && from <= to && to <= today
    ? {from, to}
    : undefined;
}
