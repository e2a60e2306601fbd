import {textOf} from '../../i18n';
import {METRICS} from '../../models/catalogue';
import {DOSE} from '../../models/categories';
import type {LegendItem} from '../../models/chart';
import type {DaySummary} from '../../models/days';
import type {Sample} from '../../models/sample';
import {SLEEP_STAGES, type SleepEpisode} from '../../models/sleep';
import {
  BANDS,
  type TimelineBand,
  type TimelineItem,
} from '../../models/timeline';
import type {Formatter} from '../format/formatter';
import type {Figure} from '../format/numbers';
import {getDoseStatusName, getMedicineName} from '../log/entries';
import {describeStage} from '../sleep/hypnogram';
import {getWorkoutTitle} from '../workouts/names';

const t = textOf('today');

export interface ItemDescription {
  figure: Figure;
  /** What the figure is of. */
  label?: string;
  /** The app or device that recorded the item. */
  source?: string;
  stages?: LegendItem[];
}

function formatHeartRateRange(
  {value, min = value, max = value}: DaySummary,
  format: Formatter,
): string {
  const high = format.amount('heartRate', max);
  return Math.round(min) === Math.round(max)
    ? high
    : t('timeline.valueRange', {low: format.number(min), high});
}

export function getBandName({id, inBedMin}: TimelineBand): string {
  return t(inBedMin === undefined ? `band.${id}` : 'band.inBed');
}

/** The band's figure for the day, or `undefined` if nothing counts towards it. */
export function formatBandSummary(
  {id, items, summary, inBedMin}: TimelineBand,
  format: Formatter,
): string | undefined {
  if (id === 'medication') {
    const count = items.filter(
      item => item.type === 'sample' && item.value === DOSE.taken,
    ).length;
    return items.length > 0 ? t('timeline.dosesTaken', {count}) : undefined;
  }
  if (inBedMin !== undefined) {
    return format.amount('duration', inBedMin);
  }
  if (!summary) {
    return undefined;
  }
  if (id === 'heart') {
    return formatHeartRateRange(summary, format);
  }
  const measure =
    id === 'workouts' ? 'duration' : METRICS[BANDS[id].kind].measure;
  return format.amount(measure, summary.value);
}

/** Says why `formatBandSummary` has no figure for the band. */
export function getEmptyBandText({items, state}: TimelineBand): string {
  if (items.length > 0) {
    return t('timeline.countedElsewhere');
  }
  const isUnread =
    state.fault !== undefined ||
    state.readableFrom !== undefined ||
    state.access === 'denied';
  return t(isUnread ? 'timeline.unread' : 'timeline.nothing');
}

function describeStages(
  {stageMin}: SleepEpisode,
  format: Formatter,
): LegendItem[] {
  return SLEEP_STAGES.filter(
    stage => stage !== 'unspecified' && stageMin[stage] !== undefined,
  ).map(stage => {
    const {label, ...paint} = describeStage(stage);
    return {
      ...paint,
      label: `${label} ${format.amount('duration', stageMin[stage])}`,
    };
  });
}

function describeSample(sample: Sample, format: Formatter): ItemDescription {
  const {metric, value, detail, source} = sample;
  if (metric === 'medicationDose') {
    return {
      figure: {value: getDoseStatusName(value), unit: ''},
      label: [getMedicineName(sample), detail?.dose].filter(Boolean).join(', '),
      source,
    };
  }
  return {
    figure: format.figure(METRICS[metric].measure, value),
    label: detail?.name,
    source,
  };
}

export function describeItem(
  item: TimelineItem,
  format: Formatter,
): ItemDescription {
  switch (item.type) {
    case 'sleep':
      return {
        figure: format.figure('duration', item.asleepMin),
        label: t('item.asleep'),
        source: format.list(item.sources),
        stages: describeStages(item, format),
      };
    case 'inBed':
      return {
        figure: format.figure('duration', item.durationMin),
        label: t('item.inBed'),
      };
    case 'steps':
      return {figure: format.figure('steps', item.value)};
    case 'heartRate':
      return {
        figure: format.figure('heartRate', item.value),
        label:
          item.min === item.max
            ? t('item.average')
            : t('item.averageOf', {range: formatHeartRateRange(item, format)}),
      };
    case 'sample':
      return describeSample(item, format);
    case 'workout':
      return {
        figure: format.figure('duration', item.activeS / 60),
        label: getWorkoutTitle(item, format.calendar),
        source: item.source,
      };
  }
}
