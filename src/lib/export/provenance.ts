import {textOf} from '../../i18n';
import type {DataKind} from '../../models/catalogue';
import type {Fact} from '../../models/document';
import type {KindState, Report} from '../../models/report';
import type {ExportedReport, ExportMetadata} from '../../models/reportExport';
import type {DateRange} from '../../models/time';
import type {Calendar} from '../calendar/calendar';
import {datesIn} from '../calendar/ranges';
import {groupBy, unique} from '../collections';
import type {Formatter} from '../format/formatter';
import {metricName} from '../health/names';

const t = textOf('documents');

function listKindNames(kinds: readonly DataKind[]): string {
  const names = kinds.map(kind =>
    kind === 'systolic' || kind === 'diastolic'
      ? t('about.bloodPressure')
      : metricName(kind),
  );
  return unique(names).join(', ');
}

/** The zones in which the days of `range` were cut, in order of first use. */
export function getTimeZones(range: DateRange, calendar: Calendar): string[] {
  return unique(datesIn(range).map(calendar.zoneOn));
}

export function describeTimeZones(range: DateRange, format: Formatter): Fact {
  const zones = getTimeZones(range, format.calendar);
  return {
    label: t('about.timeZone', {count: zones.length}),
    value: zones.join(', '),
  };
}

export function describeCreation(
  {createdAt, range}: ExportMetadata,
  format: Formatter,
): Fact[] {
  return [
    {label: t('about.created'), value: format.moment(createdAt, 'withYear')},
    describeTimeZones(range, format),
  ];
}

function getLimitationReason(
  {state: {access, fault, cachedAt, readableFrom}}: KindState,
  range: DateRange,
  format: Formatter,
): string | undefined {
  if (fault === 'denied' || access === 'denied' || access === 'notAsked') {
    return t('about.limitation.denied');
  }
  if (fault) {
    return cachedAt
      ? t('about.limitation.cached', {
          time: format.moment(cachedAt, 'withYear'),
        })
      : t('about.limitation.failed');
  }
  return readableFrom && readableFrom > range.from
    ? t('about.limitation.history', {
        date: format.date(readableFrom, 'withYear'),
      })
    : undefined;
}

/** One sentence for each reason why data may be missing, so that unread is not taken for unrecorded. */
export function describeLimitations(
  states: readonly KindState[],
  range: DateRange,
  format: Formatter,
): string[] {
  const statesByReason = groupBy(states, state =>
    getLimitationReason(state, range, format),
  );
  return [...statesByReason].flatMap(([reason, group]) =>
    reason ? `${reason}: ${listKindNames(group.map(({kind}) => kind))}.` : [],
  );
}

/** The report's one-line summary, which never calls an unread period unrecorded. */
export function getReportSummary(
  {sections, summary, states, range}: Report,
  format: Formatter,
): string {
  if (sections.length > 0) {
    return summary;
  }
  const isLimited = describeLimitations(states, range, format).length > 0;
  return t(isLimited ? 'report.unavailable' : 'report.empty');
}

/** One fact for each origin. Sources of the same kinds share a line. */
export function describeSources({sources}: ExportedReport): Fact[] {
  return [...groupBy(sources, ({origin}) => origin)].map(([origin, group]) => ({
    label: t(`about.origin.${origin}`),
    value: Array.from(
      groupBy(group, ({kinds}) => listKindNames(kinds)),
      ([kindNames, kindSources]) =>
        `${kindSources.map(({name}) => name).join(', ')}: ${kindNames}`,
    ).join('\n'),
  }));
}
