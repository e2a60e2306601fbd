import type {Size} from '../../models/chart';
import type {DocumentFigure} from '../../models/document';
import type {ImageContent} from '../../models/export';
import type {GoalImageModel, GoalImageShape} from '../../models/sharedImage';
import type {Tone} from '../../models/tone';
import {PAPER_THEME} from '../../themes/theme';
import {
  drawChart,
  drawFigure,
  drawRectangle,
  drawText,
  translateMarkup,
} from '../documents/drawing';
import {fitTextStyle, wrapText, type TextStyle} from '../documents/text';
import type {Formatter} from '../format/formatter';
import {clamp} from '../stats';
import {createFramedImage, type ImageFrame} from './imageFrame';

const FRAMES: Record<GoalImageShape, ImageFrame> = {
  square: {width: 432, height: 432, scale: 2.5},
  wide: {width: 640, height: 360, scale: 3},
};
const GAP = 14;
const RING_SIZE = 104;
const RING_STROKE_WIDTH = 12;
const STATS_HEIGHT = 54;
const MAX_STAT_COUNT = 3;
const WIDE_SUMMARY_WIDTH = 280;
const CAPTION_LINE_HEIGHT = 17;
const CAPTION_STYLE: TextStyle = {size: 13, color: 'muted'};
const STAT_LABEL_STYLE: TextStyle = {size: 11, color: 'muted'};
const PERCENT_STYLE: TextStyle = {size: 21, weight: 'semibold'};

const {colors} = PAPER_THEME;

function drawRing(progress: number, tone: Tone, format: Formatter): string {
  const centre = RING_SIZE / 2;
  const radius = centre - RING_STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const arcLength = clamp(progress, 0, 1) * circumference;
  const circle = `cx="${centre}" cy="${centre}" r="${radius}" fill="none" stroke-width="${RING_STROKE_WIDTH}"`;
  // A goal that is not met never reads 100%.
  const percent = format.amount(
    'percent',
    progress < 1 ? clamp(progress * 100, 0, 99) : progress * 100,
  );
  return [
    `<circle ${circle} stroke="${colors.inset}"/>`,
    arcLength > 0
      ? `<circle ${circle} stroke="${colors[tone]}" stroke-linecap="round" stroke-dasharray="${arcLength.toFixed(1)} ${circumference.toFixed(1)}" transform="rotate(-90 ${centre} ${centre})"/>`
      : '',
    drawText(
      percent,
      {x: centre, y: centre + 7},
      fitTextStyle(percent, PERCENT_STYLE, 1.4 * radius),
      'middle',
    ),
  ].join('');
}

/** The ring, with the figure and its caption to the right. */
function drawProgress(
  {progress, tone, figure, caption}: GoalImageModel,
  width: number,
  format: Formatter,
): string {
  const x = progress === undefined ? 0 : RING_SIZE + 18;
  const lines = wrapText(caption, CAPTION_STYLE, width - x);
  const y = RING_SIZE / 2 + 10 - (lines.length * CAPTION_LINE_HEIGHT) / 2;
  return [
    progress === undefined ? '' : drawRing(progress, tone, format),
    drawFigure(figure, {x, y}, 36, width - x),
    ...lines.map((line, index) =>
      drawText(
        line,
        {x, y: y + 22 + index * CAPTION_LINE_HEIGHT},
        CAPTION_STYLE,
      ),
    ),
  ].join('');
}

function drawStats(stats: readonly DocumentFigure[], width: number): string {
  const tileGap = 8;
  const tileWidth = (width + tileGap) / stats.length - tileGap;
  const textWidth = tileWidth - 20;
  const tiles = stats.map((stat, index) =>
    translateMarkup(
      drawRectangle(
        {x: 0, y: 0, width: tileWidth, height: STATS_HEIGHT},
        colors.inset,
        {radius: 12},
      ) +
        drawFigure(stat, {x: 11, y: 26}, 20, textWidth) +
        drawText(
          stat.label,
          {x: 11, y: 42},
          fitTextStyle(stat.label, STAT_LABEL_STYLE, textWidth),
        ),
      {x: index * (tileWidth + tileGap), y: 0},
    ),
  );
  return tiles.join('');
}

/** The chart goes beside the summary in a wide image, and beneath it in a square one. */
function drawContent(
  model: GoalImageModel,
  shape: GoalImageShape,
  {width, height}: Size,
  format: Formatter,
): string {
  const {chart} = model;
  const stats = model.stats?.slice(0, MAX_STAT_COUNT) ?? [];
  const statsHeight = stats.length > 0 ? GAP + STATS_HEIGHT : 0;
  const summaryWidth = chart && shape === 'wide' ? WIDE_SUMMARY_WIDTH : width;
  const summaryHeight =
    chart && shape === 'square' ? RING_SIZE + statsHeight : height;
  const chartOrigin =
    shape === 'wide'
      ? {x: summaryWidth + 22, y: 0}
      : {x: 0, y: summaryHeight + GAP};
  const chartSize = {
    width: width - chartOrigin.x,
    height: height - chartOrigin.y,
  };
  return [
    translateMarkup(drawProgress(model, summaryWidth, format), {
      x: 0,
      y: (summaryHeight - statsHeight - RING_SIZE) / 2,
    }),
    translateMarkup(drawStats(stats, summaryWidth), {
      x: 0,
      y: summaryHeight - STATS_HEIGHT,
    }),
    chart ? translateMarkup(drawChart(chart, chartSize), chartOrigin) : '',
  ].join('');
}

/** Returns a 1080 × 1080 or 1920 × 1080 image that depends on no screen size, theme or text scale. */
export function createGoalImage(
  model: GoalImageModel,
  shape: GoalImageShape,
  format: Formatter,
): ImageContent {
  return createFramedImage(
    FRAMES[shape],
    {title: model.title, period: format.range(model.range, 'long')},
    size => drawContent(model, shape, size, format),
  );
}
