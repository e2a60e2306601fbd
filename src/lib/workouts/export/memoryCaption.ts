import {textOf} from '../../../i18n';
import type {Point} from '../../../models/chart';
import {drawFigure, drawLogo, drawText} from '../../documents/drawing';
import {fitTextStyle, truncateText, type TextStyle} from '../../documents/text';
import type {WorkoutFigure} from '../figures';
import {MIN_INLINE_CAPTION_WIDTH} from './memoryLayout';

const TITLE_STYLE: TextStyle = {size: 50, weight: 'semibold'};
const MIN_TITLE_SIZE = 36;
const LABEL_STYLE: TextStyle = {size: 27, color: 'muted'};
const FIGURE_SIZE = 58;
const FIGURE_COUNT = 3;
const LOGO_SIZE = 84;
const TITLE_X = LOGO_SIZE + 24;

const t = textOf('common');

export interface MemoryCaption {
  title: string;
  date: string;
  figures: readonly WorkoutFigure[];
}

function drawHeading({title, date}: MemoryCaption, width: number): string {
  const textWidth = width - TITLE_X;
  const size = Math.max(
    MIN_TITLE_SIZE,
    fitTextStyle(title, TITLE_STYLE, textWidth).size,
  );
  const titleStyle = {...TITLE_STYLE, size};
  return (
    drawLogo({x: 0, y: 44}, LOGO_SIZE) +
    drawText(
      truncateText(title, titleStyle, textWidth),
      {x: TITLE_X, y: 84},
      titleStyle,
    ) +
    drawText(`${date} · ${t('appName')}`, {x: TITLE_X, y: 124}, LABEL_STYLE)
  );
}

function drawFigureRow(
  figures: readonly WorkoutFigure[],
  {x, y}: Point,
  width: number,
): string {
  const pitch = width / FIGURE_COUNT;
  const maxWidth = pitch - 32;
  return figures
    .slice(0, FIGURE_COUNT)
    .map(
      ({figure, label}, index) =>
        drawFigure(figure, {x: x + index * pitch, y}, FIGURE_SIZE, maxWidth) +
        drawText(
          label,
          {x: x + index * pitch, y: y + 38},
          fitTextStyle(label, LABEL_STYLE, maxWidth),
        ),
    )
    .join('');
}

export function drawMemoryCaption(
  caption: MemoryCaption,
  width: number,
): string {
  if (width < MIN_INLINE_CAPTION_WIDTH) {
    return (
      drawHeading(caption, width) +
      drawFigureRow(caption.figures, {x: 0, y: 212}, width)
    );
  }
  const figuresX = width * 0.52;
  return (
    drawHeading(caption, figuresX - 40) +
    drawFigureRow(caption.figures, {x: figuresX, y: 86}, width - figuresX)
  );
}
