import type {Axis, Block, Layer} from '../../models/chart';
import type {ColorName} from '../../models/tone';
import {clamp} from '../stats';

const MAX_LABEL_LENGTH = 16;
const ROW_HEIGHT = 22;
const AXIS_HEIGHT = 32;
const CELL_HALF_HEIGHT = 0.36;
export const CELL_OPACITIES = [0.3, 0.62, 1];

export interface GridCell {
  rowIndex: number;
  from: number;
  to: number;
}

function truncateLabel(label: string): string {
  const characters = [...label];
  return characters.length > MAX_LABEL_LENGTH
    ? `${characters
        .slice(0, MAX_LABEL_LENGTH - 1)
        .join('')
        .trimEnd()}…`
    : label;
}

/** One labelled row for each of `labels`, from the top down. */
export function createRowAxis(
  labels: readonly string[],
): Axis & {side: 'left'} {
  return {
    side: 'left',
    min: labels.length - 0.5,
    max: -0.5,
    ticks: labels.map((label, at) => ({at, label: truncateLabel(label)})),
  };
}

export function getGridHeight(rowCount: number): number {
  return rowCount * ROW_HEIGHT + AXIS_HEIGHT;
}

export function createCellBlock({rowIndex, from, to}: GridCell): Block {
  return {
    from,
    to,
    low: rowIndex - CELL_HALF_HEIGHT,
    high: rowIndex + CELL_HALF_HEIGHT,
  };
}

/** Cells in three shades, by thirds of `strength` (above 0, up to 1). */
export function createGridLayers(
  cells: readonly (GridCell & {strength: number})[],
  color: ColorName,
): Layer[] {
  const shadeCount = CELL_OPACITIES.length;
  const getShade = (strength: number): number =>
    clamp(Math.ceil(strength * shadeCount) - 1, 0, shadeCount - 1);
  return CELL_OPACITIES.map((opacity, shade) => ({
    kind: 'bars',
    color,
    opacity,
    bars: cells
      .filter(({strength}) => getShade(strength) === shade)
      .map(createCellBlock),
  }));
}
