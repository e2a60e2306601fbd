import {textOf} from '../../i18n';
import {METRICS} from '../../models/catalogue';
import {cycleMetrics} from '../../models/catalogue/cycle';
import type {Entry, Reading} from '../../models/sample';
import {totalMinutes} from '../calendar/spans';
import {getCycleValueName} from '../cycle/cycleText';
import type {Formatter} from '../format/formatter';
import {metricName} from '../health/names';
import {
  decodeMood,
  getMoodAssociationName,
  getMoodLabelName,
  getMoodName,
} from '../mood/mood';
import {getIntensityName} from '../symptoms/symptoms';
import {findValue, getDoseStatusName, getMedicineName} from './entries';
import {getEntryKind} from './entryKinds';

const t = textOf('log');

export interface EntryDescription {
  title: string;
  /** Absent and empty items are skipped by `joinDetails`. */
  details: (string | undefined)[];
}

export function joinDetails(details: EntryDescription['details']): string {
  return details.filter(Boolean).join(' · ');
}

export function describeMood(reading: Reading): EntryDescription {
  const {kind, valence, labels, associations} = decodeMood(reading);
  return {
    title: t(`mood.title.${kind}`, {mood: getMoodName(valence)}),
    details: [
      labels.map(getMoodLabelName).join(', '),
      associations.map(getMoodAssociationName).join(', '),
    ],
  };
}

function formatReadingValue(
  reading: Reading,
  format: Formatter,
): string | undefined {
  return reading.metric in cycleMetrics
    ? getCycleValueName(reading)
    : format.amount(METRICS[reading.metric].measure, reading.value);
}

export function describeEntry(
  entry: Entry,
  format: Formatter,
): EntryDescription {
  const kind = getEntryKind(entry);
  const [reading] = entry.readings;
  const {metric, value, detail} = reading;
  const durationMin = totalMinutes([reading]);
  const duration =
    durationMin >= 1 ? format.amount('duration', durationMin) : undefined;
  switch (kind) {
    case 'pressure': {
      const systolic = format.figure(
        'pressure',
        findValue(entry, 'systolic'),
      ).value;
      const diastolic = format.figure(
        'pressure',
        findValue(entry, 'diastolic'),
      ).value;
      return {title: t('title.pressure', {systolic, diastolic}), details: []};
    }
    case 'dose':
      return {
        title: getMedicineName(reading),
        details: [detail?.dose, getDoseStatusName(value)],
      };
    case 'sleep':
      return {
        title: t('title.sleep', {amount: duration}),
        details: [t('sleep.since', {time: format.time(reading.start)})],
      };
    case 'symptom':
      return {
        title: metricName(metric),
        details: [getIntensityName(value), duration, detail?.note],
      };
    case 'mood':
      return describeMood(reading);
    case undefined:
      return {
        title: detail?.name ?? metricName(metric),
        details: [formatReadingValue(reading, format)],
      };
    default:
      return {
        title: t(`title.${kind}`, {
          amount: formatReadingValue(reading, format),
        }),
        details: [detail?.name],
      };
  }
}
