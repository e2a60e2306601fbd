import {textOf} from '../../../i18n';
import type {Size} from '../../../models/chart';
import type {DocumentBlock} from '../../../models/document';
import type {PdfContent} from '../../../models/export';
import {PAPER_THEME} from '../../../themes/theme';
import {countPages, layoutDocument} from '../../documents/layout';
import {getContentWidth, getPaper} from '../../documents/paper';
import type {Formatter} from '../../format/formatter';
import {figureText} from '../../format/numbers';
import type {WorkoutAnalysis} from '../analysis';
import {createDistanceDomain} from '../charts/domain';
import {buildWorkoutCharts, selectChartDomain} from '../charts/workoutCharts';
import {
  listConditionFigures,
  listLoadFigures,
  listMainFigures,
  listTechniqueFigures,
} from '../figures';
import {layoutRouteMap} from '../map/routeMap';
import {
  describeWorkoutTime,
  getDeviceName,
  getWorkoutDate,
  getWorkoutTitle,
} from '../names';
import {formatSpeed} from '../units';
import {clipMarkup, drawRouteMap} from './mapMarkup';
import {
  createFiguresBlock,
  createFigureSection,
  createStrokeSection,
  createZoneSection,
} from './sharedBlocks';
import type {ExportSource} from './source';
import {createSplitSection} from './splitBlocks';

const HEADLINE_FIGURE_COUNT = 4;
const CHART_HEIGHTS = {heartRate: 124, speed: 112, elevation: 96};

const t = textOf('workouts');

interface ReportExtras {
  recoveryHours?: number;
  /** A base map for the size that `getReportMapSize` returns. */
  snapshotUri?: string;
}

export function getReportMapSize(format: Formatter): Size {
  const paper = getPaper(format.locale.region);
  return {width: getContentWidth(paper), height: paper === 'a4' ? 296 : 230};
}

function createMapBlocks(
  source: ExportSource,
  snapshotUri: string | undefined,
  format: Formatter,
): DocumentBlock[] {
  if (source.route.segments.length === 0) {
    return [];
  }
  const size = getReportMapSize(format);
  const layout = layoutRouteMap(
    {...source, workout: source.analysis.workout, media: []},
    size,
    format,
  );
  const markup = clipMarkup(
    drawRouteMap(layout, snapshotUri, PAPER_THEME.colors),
    'map',
    size,
    14,
  );
  const map: DocumentBlock = {kind: 'svg', height: size.height, markup};
  return source.route.trimM > 0
    ? [map, {kind: 'paragraph', text: t('privacy.documentNote'), muted: true}]
    : [map];
}

function createBestEffortSection(
  {workout, bestEfforts}: WorkoutAnalysis,
  format: Formatter,
): DocumentBlock[] {
  const items = bestEfforts.map(({id, distanceM, elapsedS}) => ({
    value: format.stopwatch(elapsedS),
    label: `${t(`efforts.${id}`)}\n${figureText(formatSpeed(distanceM / elapsedS, workout, format))}`,
  }));
  return items.length === 0
    ? []
    : [
        {kind: 'heading', text: t('efforts.title')},
        {kind: 'figures', items},
      ];
}

function describeConditions(
  {workout}: WorkoutAnalysis,
  format: Formatter,
): string {
  return [
    ...listConditionFigures(workout, format).map(
      ({label, figure}) => `${label}: ${figureText(figure)}`,
    ),
    t('detail.recordedWith', {device: getDeviceName(workout)}),
  ].join(' · ');
}

export function layoutTrainingReport(
  source: ExportSource,
  {recoveryHours, snapshotUri}: ReportExtras,
  format: Formatter,
): PdfContent {
  const {analysis, sensors, track} = source;
  const {workout} = analysis;
  const isTrimmed = source.route.trimM > 0;
  const paper = getPaper(format.locale.region);
  const width = getContentWidth(paper);
  const date = getWorkoutDate(workout, format.calendar);
  const figures = listMainFigures(analysis, format, isTrimmed);
  const domain = isTrimmed
    ? createDistanceDomain(workout, track, format)
    : selectChartDomain(analysis, track, format);
  const chartSections = buildWorkoutCharts(
    analysis,
    sensors.heartRate,
    domain,
    format,
  ).map(({id, title, caption, chart}): DocumentBlock[] => [
    {kind: 'heading', text: title, aside: caption},
    {kind: 'chart', chart, height: CHART_HEIGHTS[id]},
  ]);

  const leadBlocks: DocumentBlock[] = [
    {
      kind: 'title',
      text: getWorkoutTitle(workout, format.calendar),
      // The start and end times would reveal how long the hidden stretches took.
      subtitle: isTrimmed
        ? format.date(date, 'spoken')
        : describeWorkoutTime(workout, format),
    },
    createFiguresBlock(figures.slice(0, HEADLINE_FIGURE_COUNT)),
    ...createMapBlocks(source, snapshotUri, format),
    ...chartSections.slice(0, 2).flat(),
    ...createZoneSection(analysis, width, format, isTrimmed),
    ...chartSections.slice(2).flat(),
  ];
  const splitBlocks = createSplitSection(analysis, width, format, isTrimmed);
  const figureBlocks: DocumentBlock[] = [
    ...createStrokeSection(analysis, format),
    ...createBestEffortSection(analysis, format),
    ...createFigureSection(
      t('load.title'),
      listLoadFigures(analysis, format, recoveryHours),
    ),
    ...createFigureSection(
      t('detail.technique'),
      listTechniqueFigures(analysis, format),
    ),
    ...createFigureSection(
      t('detail.overview'),
      figures.slice(HEADLINE_FIGURE_COUNT),
    ),
    {
      kind: 'paragraph',
      muted: true,
      text: describeConditions(analysis, format),
    },
  ];
  // Splits that would start a new page follow the figures, which fill the gap.
  const splitsFitPage =
    countPages([...leadBlocks, ...splitBlocks], {paper}) ===
    countPages(leadBlocks, {paper});
  const blocks = splitsFitPage
    ? [...leadBlocks, ...splitBlocks, ...figureBlocks]
    : [...leadBlocks, ...figureBlocks, ...splitBlocks];
  const title = t('export.format.pdf');
  return layoutDocument({
    title,
    paper,
    sections: [{title, period: format.date(date, 'withYear'), blocks}],
  });
}
