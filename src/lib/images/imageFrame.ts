import {textOf} from '../../i18n';
import type {Size} from '../../models/chart';
import type {ImageContent} from '../../models/export';
import {PAPER_THEME} from '../../themes/theme';
import {
  createImage,
  drawGradient,
  drawLogo,
  drawRectangle,
  drawText,
  translateMarkup,
} from '../documents/drawing';
import {fitTextStyle, type TextStyle} from '../documents/text';

/** `width` and `height` are in layout units; the image has `scale` pixels per unit. */
export interface ImageFrame extends Size {
  scale: number;
}

const MARGIN = 18;
const HEADER_HEIGHT = 78;
const CARD_PADDING = 18;
const CARD_RADIUS = 18;
const BRAND_WIDTH = 84;
const TITLE_STYLE: TextStyle = {size: 24, weight: 'semibold'};
const PERIOD_STYLE: TextStyle = {size: 13};
const BRAND_STYLE: TextStyle = {size: 13, weight: 'medium'};

const t = textOf('common');

/** Draws the gradient, the title and period, and a card that `drawContent` fills. */
export function createFramedImage(
  {width, height, scale}: ImageFrame,
  {title, period}: {title: string; period: string},
  drawContent: (size: Size) => string,
): ImageContent {
  const card = {
    x: MARGIN,
    y: HEADER_HEIGHT,
    width: width - 2 * MARGIN,
    height: height - HEADER_HEIGHT - MARGIN,
  };
  const textX = MARGIN + 4;
  const brandX = width - MARGIN - BRAND_WIDTH;
  const textWidth = brandX - textX - 12;
  const content = drawContent({
    width: card.width - 2 * CARD_PADDING,
    height: card.height - 2 * CARD_PADDING,
  });
  const markup = [
    drawGradient({x: 0, y: 0, width, height}),
    drawText(
      title,
      {x: textX, y: 41},
      fitTextStyle(title, TITLE_STYLE, textWidth),
    ),
    drawText(period, {x: textX, y: 62}, PERIOD_STYLE),
    drawLogo({x: brandX, y: 21}, 24),
    drawText(t('appName'), {x: brandX + 31, y: 38}, BRAND_STYLE),
    drawRectangle(card, PAPER_THEME.colors.card, {radius: CARD_RADIUS}),
    translateMarkup(content, {
      x: card.x + CARD_PADDING,
      y: card.y + CARD_PADDING,
    }),
  ].join('');
  return createImage(
    {width: Math.round(width * scale), height: Math.round(height * scale)},
    translateMarkup(markup, {x: 0, y: 0}, scale),
  );
}
