import {textOf} from '../../i18n';
import type {DeviceLocale, Units} from '../../models/preferences';
import type {Calendar} from '../calendar/calendar';
import {dateFormats, type DateFormats} from './dates';
import {numberFormats, type NumberFormats} from './numbers';

/** Writes figures and dates as this user reads them. */
export interface Formatter extends NumberFormats, DateFormats {
  locale: DeviceLocale;
  units: Units;
  calendar: Calendar;
  /** `a, b and c`. */
  list(items: readonly string[]): string;
}

const t = textOf('common');

function list(items: readonly string[]): string {
  return items.length < 2
    ? items.join('')
    : t('list.and', {
        first: items.slice(0, -1).join(', '),
        last: items[items.length - 1],
      });
}

export function createFormatter(
  locale: DeviceLocale,
  units: Units,
  calendar: Calendar,
): Formatter {
  return {
    locale,
    units,
    calendar,
    list,
    ...numberFormats(locale, units),
    ...dateFormats(locale, calendar),
  };
}
