import {area, line} from 'd3-shape';
import type {Point} from '../../models/chart';

const tenth = (value: number): number => Math.round(value * 10) / 10;

export function circlePath(x: number, y: number, radius: number): string {
  const half = `a${radius} ${radius} 0 1 0 `;
  return `M${tenth(x - radius)} ${tenth(y)}${half}${2 * radius} 0${half}${-2 * radius} 0z`;
}

export function rectPath(
  x: number,
  y: number,
  width: number,
  height: number,
  mostRadius = 0,
): string {
  const r = tenth(Math.min(mostRadius, width / 2, height / 2));
  if (r < 1) {
    return `M${tenth(x)} ${tenth(y)}h${tenth(width)}v${tenth(height)}h${-tenth(width)}z`;
  }
  const across = tenth(width - 2 * r);
  const down = tenth(height - 2 * r);
  const corner = `a${r} ${r} 0 0 1 `;
  return `M${tenth(x + r)} ${tenth(y)}h${across}${corner}${r} ${r}v${down}${corner}${-r} ${r}h${-across}${corner}${-r} ${-r}v${-down}${corner}${r} ${-r}z`;
}

export function segmentPath(
  x1: number,
  y1: number,
  x2: number,
  y2: number,
): string {
  return `M${tenth(x1)} ${tenth(y1)}L${tenth(x2)} ${tenth(y2)}`;
}

const polyline = line<Point>(
  ({x}) => x,
  ({y}) => y,
).digits(1);

export function linePath(points: readonly Point[]): string {
  return polyline(points) ?? '';
}

/** The space between a line and a floor, which may differ at each point. */
export function areaPath(
  points: readonly Point[],
  floorAt: (index: number) => number,
): string {
  return (
    area<Point>(
      ({x}) => x,
      (_, index) => floorAt(index),
      ({y}) => y,
    ).digits(1)(points) ?? ''
  );
}
