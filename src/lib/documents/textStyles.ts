import type {Point} from '../../models/chart';
import {drawText, type TextAnchor} from './drawing';
import type {TextStyle} from './text';

export const TITLE_STYLE: TextStyle = {size: 34, weight: 'semibold'};
export const SUBTITLE_STYLE: TextStyle = {size: 15, color: 'muted'};
export const HEADING_STYLE: TextStyle = {size: 18, weight: 'medium'};
export const BODY_STYLE: TextStyle = {size: 13};
export const VALUE_STYLE: TextStyle = {size: 12};
export const SMALL_STYLE: TextStyle = {size: 12, color: 'muted'};

export function getLineHeight({size}: TextStyle): number {
  return Math.round(size * 1.2 + 3);
}

/** Draws `lines` downwards. `y` is the top of the first line. */
export function drawLines(
  lines: readonly string[],
  {x, y}: Point,
  style: TextStyle,
  anchor?: TextAnchor,
): string {
  return lines
    .map((line, index) =>
      drawText(
        line,
        {x, y: y + style.size + index * getLineHeight(style)},
        style,
        anchor,
      ),
    )
    .join('');
}
