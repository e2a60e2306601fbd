import type {ChartModel, LegendItem, Point, Size} from '../../models/chart';
import type {DocumentFigure} from '../../models/document';
import type {ImageContent} from '../../models/export';
import {LOGO} from '../../themes/logo';
import {FONTS, PAPER_THEME} from '../../themes/theme';
import {chartScene} from '../charts/scene';
import {sceneToSvg} from '../charts/svg';
import {escapeXml} from '../escapeXml';
import {roundTo} from '../stats';
import {measureText, type TextStyle} from './text';

/* Each `draw` function returns SVG markup in the paper theme. */

export type Box = Point & Size;
export type TextAnchor = 'start' | 'middle' | 'end';

const {colors, wash} = PAPER_THEME;
const UNIT_SIZE_RATIO = 0.54;
const LEGEND_STYLE: TextStyle = {size: 11, color: 'muted'};
const LEGEND_ROW_HEIGHT = 18;
const LAM_ALEF = /\u0644[\u0622\u0623\u0625\u0627]/;
/** Text with an opacity of 0 is not written to a PDF. */
const UNLIGATED_COPY_ATTRIBUTES = ' class="unligated" fill-opacity="0.01"';

const roundPixel = (value: number): number => roundTo(value, 0.1);

function formatFontAttributes({
  size,
  weight,
  color = 'ink',
}: TextStyle): string {
  const family = weight ? ` font-family="${FONTS[weight]},sans-serif"` : '';
  return `font-size="${roundPixel(size)}" fill="${colors[color]}"${family}`;
}

/** Draws one line of plain text. `y` is the baseline. */
export function drawText(
  text: string,
  {x, y}: Point,
  style: TextStyle,
  anchor: TextAnchor = 'start',
): string {
  if (text === '') {
    return '';
  }
  const alignment = anchor === 'start' ? '' : ` text-anchor="${anchor}"`;
  const createElement = (attributes: string): string =>
    `<text x="${roundPixel(x)}" y="${roundPixel(y)}" ${formatFontAttributes(style)}${alignment}${attributes}>${escapeXml(text)}</text>`;
  // PDF readers extract this ligature's letters reversed, so a transparent unligated copy keeps the text searchable.
  return LAM_ALEF.test(text)
    ? createElement('') + createElement(UNLIGATED_COPY_ATTRIBUTES)
    : createElement('');
}

type UnlabelledFigure = Omit<DocumentFigure, 'label'>;

const getUnitSuffix = ({unit}: UnlabelledFigure): string =>
  unit ? ` ${unit}` : '';

function measureFigure(figure: UnlabelledFigure, size: number): number {
  return (
    measureText(figure.value, {size, weight: 'semibold'}) +
    measureText(getUnitSuffix(figure), {size: size * UNIT_SIZE_RATIO})
  );
}

/** Draws a value followed by its smaller unit, scaled down if wider than `maxWidth`. */
export function drawFigure(
  figure: UnlabelledFigure,
  {x, y}: Point,
  size: number,
  maxWidth: number,
): string {
  const fittedSize = size * Math.min(1, maxWidth / measureFigure(figure, size));
  const valueFont = formatFontAttributes({
    size: fittedSize,
    weight: 'semibold',
  });
  const unitFont = formatFontAttributes({
    size: fittedSize * UNIT_SIZE_RATIO,
    weight: 'regular',
    color: 'muted',
  });
  return `<text x="${roundPixel(x)}" y="${roundPixel(y)}" ${valueFont}>${escapeXml(figure.value)}<tspan ${unitFont}>${escapeXml(getUnitSuffix(figure))}</tspan></text>`;
}

export function drawRectangle(
  {x, y, width, height}: Box,
  fill: string,
  {radius = 0, opacity = 1} = {},
): string {
  const rounding = radius > 0 ? ` rx="${radius}"` : '';
  const transparency = opacity < 1 ? ` fill-opacity="${opacity}"` : '';
  return `<rect x="${roundPixel(x)}" y="${roundPixel(y)}" width="${roundPixel(width)}" height="${roundPixel(height)}" fill="${fill}"${rounding}${transparency}/>`;
}

/** Draws a horizontal line from x = 0 whose lower edge is at `y`. */
export function drawDivider(y: number, width: number): string {
  return drawRectangle({x: 0, y: y - 1, width, height: 1}, colors.line);
}

export function translateMarkup(
  markup: string,
  {x, y}: Point,
  scale = 1,
): string {
  const scaling = scale === 1 ? '' : ` scale(${scale})`;
  return `<g transform="translate(${roundPixel(x)} ${roundPixel(y)})${scaling}">${markup}</g>`;
}

export function drawLogo(origin: Point, size: number): string {
  const background = drawRectangle(
    {x: 0, y: 0, width: LOGO.size, height: LOGO.size},
    LOGO.ground,
    {radius: LOGO.radius},
  );
  const paths = LOGO.parts.map(
    ({d, fill}) => `<path d="${d}" fill="${fill}"/>`,
  );
  return translateMarkup(background + paths.join(''), origin, size / LOGO.size);
}

/** Fills `box` with the app's background gradient. */
export function drawGradient(box: Box, radius = 0): string {
  const stops = wash.map(
    ({offset, color}) => `<stop offset="${offset}" stop-color="${color}"/>`,
  );
  return `<defs><linearGradient id="wash" x1="0" y1="0" x2="0.8" y2="1">${stops.join('')}</linearGradient></defs>${drawRectangle(box, 'url(#wash)', {radius})}`;
}

export function drawChart(chart: ChartModel, size: Size): string {
  return sceneToSvg(chartScene(chart, size), colors);
}

function drawSwatch(
  {color, opacity, dashed}: LegendItem,
  {x, y}: Point,
): string {
  const boxes = dashed
    ? [0, 8].map(offset => ({x: x + offset, y: y + 9, width: 6, height: 2}))
    : [{x: x + 2, y: y + 5, width: 10, height: 10}];
  return boxes
    .map(box =>
      drawRectangle(box, colors[color], {radius: box.height / 2, opacity}),
    )
    .join('');
}

/** Lays `items` out in rows that wrap at `width`. */
export function layoutLegend(
  items: readonly LegendItem[],
  width: number,
): {markup: string; height: number} {
  let markup = '';
  let x = 0;
  let y = 0;
  for (const item of items) {
    const itemWidth = 19 + measureText(item.label, LEGEND_STYLE);
    if (x > 0 && x + itemWidth > width) {
      x = 0;
      y += LEGEND_ROW_HEIGHT;
    }
    markup +=
      drawSwatch(item, {x, y}) +
      drawText(item.label, {x: x + 19, y: y + 14}, LEGEND_STYLE);
    x += itemWidth + 16;
  }
  return {markup, height: items.length === 0 ? 0 : y + LEGEND_ROW_HEIGHT};
}

/** Wraps `markup` in an SVG document with a white background and Rubik as the default font. */
export function createSvgDocument(
  {width, height}: Size,
  markup: string,
): string {
  const background = drawRectangle({x: 0, y: 0, width, height}, colors.card);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}"><g font-family="${FONTS.regular},sans-serif">${background}${markup}</g></svg>`;
}

/** Bitmaps in `markup` must be `data:` URIs: the renderer loads no other resource. */
export function createImage(
  {width, height}: Size,
  markup: string,
  format: ImageContent['format'] = 'png',
): ImageContent {
  return {
    format,
    width,
    height,
    svg: createSvgDocument({width, height}, markup),
  };
}
