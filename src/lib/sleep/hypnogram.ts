import {textOf} from '../../i18n';
import type {ChartModel, LegendItem} from '../../models/chart';
import {
  SLEEP_STAGES,
  type DetailedEpisode,
  type SleepStage,
} from '../../models/sleep';
import {MINUTE_MS, type TimeSpan} from '../../models/time';
import {createCellBlock, createRowAxis} from '../charts/grid';
import {maxBy} from '../collections';
import type {Formatter} from '../format/formatter';
import {clamp} from '../stats';

const STAGE_PAINTS: Record<SleepStage, Omit<LegendItem, 'label'>> = {
  awake: {color: 'activity'},
  rem: {color: 'sleep', opacity: 0.38},
  core: {color: 'sleep', opacity: 0.66},
  deep: {color: 'sleep'},
  unspecified: {color: 'sleep', opacity: 0.52},
};

const t = textOf('reports');

export function describeStage(stage: SleepStage): LegendItem {
  return {label: t(`sleep.stage.${stage}`), ...STAGE_PAINTS[stage]};
}

/** `23:21 to 06:38`. */
export function formatTimeSpan(span: TimeSpan, format: Formatter): string {
  const from = format.time(span.start);
  const to = format.time(span.end);
  return from === to ? from : textOf('common')('date.range', {from, to});
}

/** The stages of one episode over time, with a row for each stage that occurs. */
export function createHypnogram(
  episode: DetailedEpisode,
  format: Formatter,
): ChartModel {
  const {start, end, segments, stageMin} = episode;
  const stages = SLEEP_STAGES.filter(stage => stageMin[stage] !== undefined);
  const stageTotals = stages.map(
    stage =>
      `${describeStage(stage).label} ${format.amount('duration', stageMin[stage])}`,
  );
  const ticks = [start, (start + end) / 2, end].map(at => ({
    at,
    label: format.time(at),
  }));
  return {
    x: {min: start, max: end, ticks},
    y: createRowAxis(stages.map(stage => describeStage(stage).label)),
    layers: stages.map((stage, rowIndex) => ({
      kind: 'blocks',
      ...STAGE_PAINTS[stage],
      blocks: segments
        .filter(segment => segment.stage === stage)
        .map(segment =>
          createCellBlock({rowIndex, from: segment.start, to: segment.end}),
        ),
    })),
    summary: `${formatTimeSpan(episode, format)}: ${format.list(stageTotals)}`,
    readoutAt(x) {
      const segment = maxBy(
        segments,
        span => -Math.abs(x - clamp(x, span.start, span.end)),
      );
      return (
        segment && {
          x: clamp(x, segment.start, segment.end),
          title: formatTimeSpan(segment, format),
          text: `${describeStage(segment.stage).label} ${format.amount('duration', (segment.end - segment.start) / MINUTE_MS)}`,
        }
      );
    },
  };
}
