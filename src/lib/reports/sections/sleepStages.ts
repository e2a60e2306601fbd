import {textOf} from '../../../i18n';
import type {ReportBlock} from '../../../models/report';
import type {
  DetailedEpisode,
  SleepDay,
  SleepStage,
} from '../../../models/sleep';
import {getGridHeight} from '../../charts/grid';
import {createMultiSeriesChart} from '../../charts/multiSeriesChart';
import {mapValues} from '../../collections';
import type {Formatter} from '../../format/formatter';
import {createHypnogram, describeStage} from '../../sleep/hypnogram';
import {sum} from '../../stats';
import {formatRangeDate} from '../statBlocks';
import {
  getChartOptions,
  pluckDays,
  selectDays,
  sumDays,
  type ReportScope,
  type SectionResult,
} from '../scope';
import type {Nights} from './sleepDuration';

type StageMinutes = DetailedEpisode['stageMin'];

/** In stacking order, from the bottom. */
const SERIES_IDS: Record<SleepStage, string> = {
  deep: 'deepSleep',
  core: 'coreSleep',
  rem: 'remSleep',
  unspecified: 'unstagedSleep',
  awake: 'awakeInSleep',
};

const t = textOf('reports');

export function getStageMinutes({main}: SleepDay): StageMinutes | undefined {
  const {deep, core, rem} = main?.stageMin ?? {};
  return (deep ?? core ?? rem) === undefined ? undefined : main?.stageMin;
}

/** Over the main sleeps that have stages. */
export function createStagesSection(
  {days}: Nights,
  scope: ReportScope,
): SectionResult | undefined {
  const {format} = scope;
  const nights = mapValues(selectDays(days, scope.range), getStageMinutes);
  if (nights.size === 0) {
    return undefined;
  }
  const stages = (Object.keys(SERIES_IDS) as SleepStage[])
    .map(stage => {
      const stageDays = pluckDays(nights, minutes => minutes[stage] ?? 0);
      const totalMin = sumDays(stageDays);
      return {
        ...describeStage(stage),
        id: SERIES_IDS[stage],
        days: stageDays,
        totalMin,
      };
    })
    .filter(({totalMin}) => totalMin > 0);
  const overallMin = sum(stages.map(({totalMin}) => totalMin));
  const title = t('sleep.stages');
  const chart = createMultiSeriesChart(
    {
      ...getChartOptions(title, scope),
      series: stages,
      measure: 'duration',
      style: 'stacked',
    },
    format,
  );
  const rows = stages.map(({label, color, opacity, totalMin}) => ({
    label,
    color,
    opacity,
    share: totalMin / overallMin,
    text: t('breakdown.withShare', {
      amount: format.amount('duration', totalMin / nights.size),
      share: format.amount('percent', (100 * totalMin) / overallMin),
    }),
  }));
  return {
    id: 'stages',
    title,
    aside: t('sleep.stagedNights', {
      count: nights.size,
      number: format.number(nights.size),
    }),
    blocks: [
      {kind: 'chart', chart},
      {kind: 'breakdown', rows: rows.reverse()},
    ],
    series: stages.map(stage => ({
      id: stage.id,
      name: stage.label,
      measure: 'duration',
      isTotal: false,
      days: stage.days,
    })),
  };
}

export function createHypnogramBlock(
  episode: DetailedEpisode,
  format: Formatter,
): ReportBlock {
  const chart = createHypnogram(episode, format);
  return {kind: 'chart', chart, height: getGridHeight(chart.y.ticks.length)};
}

export interface LastNight {
  episode: DetailedEpisode;
  /** The day's time asleep, if it has naps. Goals and Today show this figure. */
  totalWithNapsMin?: number;
}

export function createLastNightSection(
  night: LastNight | undefined,
  scope: ReportScope,
): SectionResult | undefined {
  if (!night) {
    return undefined;
  }
  const {episode, totalWithNapsMin} = night;
  const {today, format} = scope;
  const date = format.calendar.dateOf(episode.end);
  const blocks = [createHypnogramBlock(episode, format)];
  if (totalWithNapsMin !== undefined) {
    const amount = format.amount('duration', totalWithNapsMin);
    blocks.push({kind: 'note', text: t('sleep.withNaps', {amount})});
  }
  return {
    id: 'lastNight',
    title: t(date === today ? 'sleep.lastNight' : 'sleep.latestNight'),
    aside: t('sleep.asleepUntil', {
      amount: format.amount('duration', episode.asleepMin),
      date: formatRangeDate(date, scope),
    }),
    blocks,
    readings: {kind: 'sleep', date},
  };
}
