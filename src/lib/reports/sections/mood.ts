import {textOf} from '../../../i18n';
import type {Axis} from '../../../models/chart';
import {findColumn} from '../../charts/columns';
import {createLineLayer} from '../../charts/dailyLayers';
import {
  computeChartColumns,
  createDateChart,
  qualifyAmount,
} from '../../charts/dateChart';
import {averageIn} from '../../health/series';
import {classifyValence, getClassValence, getMoodName} from '../../mood/mood';
import {formatRangeLength, isComparable} from '../comparison';
import {createSeries, type DailyFigure} from '../dailyFigure';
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

function createMoodAxis(): Axis {
  return {
    min: -1,
    max: 1,
    ticks: LANDMARKS.map(at => ({at, label: getMoodName(at)})),
  };
}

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
  const options = getChartOptions(figure.name, scope);
  const columns = computeChartColumns(series.days, options, format);
  const chart = createDateChart(
    options,
    {
      y: createMoodAxis(),
      layers: [createLineLayer(columns, figure.tone)],
      values: columns.map(({value}) => value),
      formatValue: getMoodName,
      describeColumn(date) {
        const column = findColumn(columns, date);
        return (
          column && {
            date: column.lastRecordedDate,
            y: column.value,
            text: qualifyAmount(getMoodName(column.value), column, options),
          }
        );
      },
    },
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
    aside:
      previous && isComparable(average.dayCount, previous.dayCount)
        ? t('mood.before', {
            mood: getMoodName(previous.value),
            period: formatRangeLength(range),
          })
        : undefined,
    blocks: [
      {kind: 'chart', chart},
      {kind: 'breakdown', rows},
    ],
    readings: {kind: 'mood', date: lastDate},
    series: [{...series, name: t('mood.scale')}],
  };
}
