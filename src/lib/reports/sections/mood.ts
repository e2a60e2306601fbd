import {textOf} from '../../../i18n';
import {averageIn} from '../../health/series';
import {classifyValence, getClassValence, getMoodName} from '../../mood/mood';
import {createMoodChart} from '../../mood/moodChart';
import {formatRangeLength, isComparable} from '../comparison';
import {createSeries, type DailyFigure} from '../dailyFigure';
import {createNoteBlocks} from '../figureSection';
import {getPreviousRange} from '../periods';
import {
  getChartOptions,
  getLastDate,
  type ReportScope,
  type SectionResult,
} from '../scope';

/** The valences of "pleasant", "neutral" and "unpleasant". */
const LANDMARKS = [2 / 3, 0, -2 / 3];
const LANDMARK_COLORS = ['workout', 'muted', 'sleep'] as const;

const t = textOf('reports');

export function createMoodSection(
  figure: DailyFigure,
  scope: ReportScope,
): SectionResult | undefined {
  const {range, format} = scope;
  const series = createSeries(figure, range);
  const average = averageIn(figure, range);
  const lastDate = getLastDate(series.days);
  if (!average || !lastDate) {
    return undefined;
  }
  const chart = createMoodChart(
    series.days,
    getChartOptions(figure.name, scope),
    format,
  );
  const signs = [...series.days.values()].map(({value}) =>
    Math.sign(getClassValence(classifyValence(value))),
  );
  const rows = LANDMARKS.map((valence, index) => {
    const count = signs.filter(sign => sign === Math.sign(valence)).length;
    return {
      label: getMoodName(valence),
      color: LANDMARK_COLORS[index],
      share: count / signs.length,
      text: textOf('common')('count.day', {count}),
    };
  });
  const previous = averageIn(figure, getPreviousRange(range));
  const comparison =
    previous && isComparable(average.dayCount, previous.dayCount)
      ? t('mood.before', {
          mood: getMoodName(previous.value).toLowerCase(),
          period: formatRangeLength(range),
        })
      : undefined;
  const mood = getMoodName(average.value);
  return {
    id: 'mood',
    title: figure.name,
    headline: {
      figure: {value: mood, unit: ''},
      caption: t('caption.days', {
        count: average.dayCount,
        number: format.number(average.dayCount),
      }),
    },
    summary: t('mood.summary', {mood}),
    blocks: [
      {kind: 'chart', chart},
      {kind: 'breakdown', rows},
      ...createNoteBlocks(comparison),
    ],
    readings: {kind: 'mood', date: lastDate},
    series: [{...series, name: t('mood.scale')}],
  };
}
