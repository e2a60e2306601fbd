import {textOf} from '../../../i18n';
import type {ReportSection} from '../../../models/report';
import {SLEEP_STAGES, type DetailedEpisode} from '../../../models/sleep';
import {maxBy} from '../../collections';
import type {Formatter} from '../../format/formatter';
import {describeStage, formatTimeSpan} from '../../sleep/hypnogram';
import {computeSleepEfficiency} from '../../sleep/quality';
import {SHORTEST_MAIN_SLEEP_MIN} from '../../sleep/sleepDays';
import {createNoteBlocks} from '../figureSection';
import {createStatBlocks} from '../statBlocks';
import {createHypnogramBlock} from './sleepStages';

const t = textOf('reports');

/** One section for each of the episodes that end on a day. */
export function createEpisodeSections(
  episodes: readonly DetailedEpisode[],
  format: Formatter,
): ReportSection[] {
  const longest = maxBy(episodes, ({asleepMin}) => asleepMin);
  return episodes.map(episode => {
    const {start, asleepMin, stageMin, sources} = episode;
    const isMain = episode === longest && asleepMin >= SHORTEST_MAIN_SLEEP_MIN;
    const efficiency = isMain ? computeSleepEfficiency(episode) : undefined;
    const stages = SLEEP_STAGES.filter(stage => stageMin[stage] !== undefined);
    return {
      id: String(start),
      title: t(isMain ? 'day.mainSleep' : 'day.nap'),
      headline: {
        figure: format.figure('duration', asleepMin),
        caption: t('day.asleep', {span: formatTimeSpan(episode, format)}),
      },
      blocks: [
        createHypnogramBlock(episode, format),
        ...createStatBlocks([
          ...(stages.length > 1 ? stages : []).map(stage => ({
            label: describeStage(stage).label,
            figure: format.figure('duration', stageMin[stage]),
          })),
          efficiency
            ? {
                label: t('sleep.efficiency'),
                figure: format.figure('percent', efficiency),
              }
            : undefined,
        ]),
        ...createNoteBlocks(
          sources.length > 1
            ? t('day.sleepOverlap', {sources: format.list(sources)})
            : undefined,
        ),
      ],
    };
  });
}
