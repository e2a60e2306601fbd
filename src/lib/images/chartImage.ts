import type {Size} from '../../models/chart';
import type {ImageContent} from '../../models/export';
import type {ChartImageModel} from '../../models/sharedImage';
import {
  drawChart,
  drawFigure,
  drawText,
  layoutLegend,
  translateMarkup,
} from '../documents/drawing';
import {fitTextStyle, type TextStyle} from '../documents/text';
import type {Formatter} from '../format/formatter';
import {createFramedImage, type ImageFrame} from './imageFrame';

const FRAME: ImageFrame = {width: 600, height: 400, scale: 3};
/** A chart with more labelled rows than this makes the image taller. */
const MAX_ROW_COUNT = 10;
const ROW_HEIGHT = 16;
const FIGURE_SIZE = 30;
const FIGURE_HEIGHT = 32;
const CAPTION_HEIGHT = 24;
const CAPTION_STYLE: TextStyle = {size: 13, color: 'muted'};

function drawContent(
  {chart, legend = [], figure, caption = ''}: ChartImageModel,
  {width, height}: Size,
): string {
  const captionY = figure ? FIGURE_HEIGHT : 0;
  const chartY = captionY + (caption ? CAPTION_HEIGHT : 0);
  const legendLayout = layoutLegend(legend, width);
  const legendY = height - legendLayout.height;
  return [
    figure ? drawFigure(figure, {x: 0, y: 24}, FIGURE_SIZE, width) : '',
    drawText(
      caption,
      {x: 0, y: captionY + 12},
      fitTextStyle(caption, CAPTION_STYLE, width),
    ),
    translateMarkup(drawChart(chart, {width, height: legendY - chartY}), {
      x: 0,
      y: chartY,
    }),
    translateMarkup(legendLayout.markup, {x: 0, y: legendY + 4}),
  ].join('');
}

/** Returns an image 1800 px wide that depends on no screen size, theme or text scale. */
export function createChartImage(
  model: ChartImageModel,
  format: Formatter,
): ImageContent {
  const extraRowCount = Math.max(0, model.chart.y.ticks.length - MAX_ROW_COUNT);
  return createFramedImage(
    {...FRAME, height: FRAME.height + extraRowCount * ROW_HEIGHT},
    {title: model.title, period: format.range(model.range, 'long')},
    size => drawContent(model, size),
  );
}
