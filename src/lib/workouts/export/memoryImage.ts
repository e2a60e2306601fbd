import type {Size} from '../../../models/chart';
import type {ImageContent} from '../../../models/export';
import {MEMORY_SIZES, type MemoryLayout} from '../../../models/workoutExport';
import {PAPER_THEME, themeOf, type Theme} from '../../../themes/theme';
import {chartScene, withoutAxes} from '../../charts/scene';
import {sceneToSvg} from '../../charts/svg';
import {
  createImage,
  drawGradient,
  drawRectangle,
  drawText,
  translateMarkup,
  type Box,
} from '../../documents/drawing';
import type {Formatter} from '../../format/formatter';
import {figureText} from '../../format/numbers';
import {createTimeDomain} from '../charts/domain';
import {buildWorkoutCharts} from '../charts/workoutCharts';
import {listLoadFigures, listMainFigures, type WorkoutFigure} from '../figures';
import {layoutRouteMap} from '../map/routeMap';
import {getWorkoutDate, getWorkoutTitle} from '../names';
import {clipMarkup, drawBitmap, drawRouteMap} from './mapMarkup';
import {drawMemoryCaption} from './memoryCaption';
import {layoutMemoryBoxes} from './memoryLayout';
import type {ExportSource} from './source';

/** The map is drawn at phone size and enlarged, so that its lines and labels keep their proportions. */
const MIN_FEATURE_SCALE = 1.8;
const MAX_FEATURE_SHORT_SIDE = 320;
const CAPTION_PADDING = 44;
const DARK_THEME = themeOf('lagoon', 'dark');

interface MemoryContent {
  layout: MemoryLayout;
  /** A `data:` URI for each item of the source's `media`. */
  photoUris: readonly string[];
  /** A base map for the size that `getFeatureSize` returns. */
  snapshotUri?: string;
}

export function getFeatureSize({width, height}: Box): Size {
  const scale = Math.max(
    MIN_FEATURE_SCALE,
    Math.min(width, height) / MAX_FEATURE_SHORT_SIDE,
  );
  return {width: Math.floor(width / scale), height: Math.ceil(height / scale)};
}

/** A postcard is meant for print, so its map is light. */
export function getMemoryTheme(layout: MemoryLayout): Theme {
  return layout === 'postcard' ? PAPER_THEME : DARK_THEME;
}

/** The leading figure over the workout's first chart, for a memory with no map and no photo. */
function drawArtwork(
  {analysis, sensors, track}: ExportSource,
  {figure, label}: WorkoutFigure,
  {width, height}: Size,
  format: Formatter,
): string {
  const {colors} = DARK_THEME;
  const domain = createTimeDomain(analysis.workout, track, format);
  const charts = buildWorkoutCharts(
    analysis,
    sensors.heartRate,
    domain,
    format,
  ).slice(0, 1);
  const baseline = height * (charts.length > 0 ? 0.34 : 0.54);
  // The plot keeps a margin for its dots, which is pushed outside the tile.
  const chartSize = {width: width + 6, height: height / 2 + 6};
  return [
    drawRectangle({x: 0, y: 0, width, height}, colors.inset),
    ...charts.map(({chart}) =>
      translateMarkup(
        sceneToSvg(chartScene(withoutAxes(chart), chartSize), colors),
        {x: 0, y: height / 2},
      ),
    ),
    drawText(
      figureText(figure),
      {x: width / 2, y: baseline},
      {size: 64, weight: 'semibold', color: 'card'},
      'middle',
    ),
    drawText(
      label,
      {x: width / 2, y: baseline + 26},
      {size: 14, color: 'line'},
      'middle',
    ),
  ].join('');
}

/** `source.media` holds the chosen photos, which also become the map's pins. */
export function drawMemoryImage(
  source: ExportSource,
  {layout, photoUris, snapshotUri}: MemoryContent,
  format: Formatter,
): ImageContent {
  const {analysis, route} = source;
  const {workout} = analysis;
  const hasMap = route.segments.length > 0;
  const isPostcard = layout === 'postcard';
  const radius = isPostcard ? 12 : 40;
  const {photos, feature, caption} = layoutMemoryBoxes(
    layout,
    photoUris.length,
    hasMap,
  );
  const figures = [
    ...listMainFigures(analysis, format, route.trimM > 0),
    ...listLoadFigures(analysis, format),
  ];

  const drawTile = (markup: string, clipId: string, box: Box): string =>
    translateMarkup(clipMarkup(markup, clipId, box, radius), box);

  function drawFeature(box: Box): string {
    const size = getFeatureSize(box);
    const markup = hasMap
      ? drawRouteMap(
          layoutRouteMap({...source, workout}, size, format),
          snapshotUri,
          getMemoryTheme(layout).colors,
        )
      : drawArtwork(source, figures[0], size, format);
    return drawTile(
      translateMarkup(markup, {x: 0, y: 0}, box.width / size.width),
      'feature',
      box,
    );
  }

  const padding = isPostcard ? 0 : CAPTION_PADDING;
  const captionMarkup = drawMemoryCaption(
    {
      title: getWorkoutTitle(workout, format.calendar),
      date: format.date(getWorkoutDate(workout, format.calendar), 'long'),
      figures: feature && !hasMap ? figures.slice(1) : figures,
    },
    caption.width - 2 * padding,
  );
  const markups = [
    isPostcard ? '' : drawGradient({x: 0, y: 0, ...MEMORY_SIZES[layout]}),
    ...photos.map((box, index) =>
      drawTile(drawBitmap(photoUris[index], box), `photo-${index}`, box),
    ),
    feature ? drawFeature(feature) : '',
    drawRectangle(caption, PAPER_THEME.colors.card, {radius}),
    translateMarkup(captionMarkup, {x: caption.x + padding, y: caption.y}),
  ];
  return createImage(MEMORY_SIZES[layout], markups.join(''));
}
