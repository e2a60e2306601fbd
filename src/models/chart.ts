import type {ValueRange} from './measure';
import type {LocalDate} from './time';
import type {ColorName} from './tone';

/** `min` is at the left or the bottom, and may be the larger, as for pace. */
export interface Axis extends ValueRange {
  ticks: {at: number; label: string}[];
}

export interface Point {
  x: number;
  y: number;
}

/** A rectangle in the axes' own units. */
export interface Block {
  from: number;
  to: number;
  low: number;
  high: number;
}

interface Paint {
  color: ColorName;
  opacity?: number;
}

export interface LegendItem extends Paint {
  label: string;
  /** The item stands for a dashed rule. */
  dashed?: boolean;
  /** Lets a document explain that the band is not a reference range. */
  role?: 'usualRange';
}

export type Layer = Paint & {
  /** Context behind the data, which a sparkline leaves out. */
  isBackdrop?: boolean;
} & (
    | /** Drawn with space between neighbours. They can rise from zero, float or be stacked. */
      {kind: 'bars'; bars: Block[]; slim?: boolean; isStacked?: boolean}
      /** Drawn edge to edge: sleep stages, zones, shaded stretches. */
    | {kind: 'blocks'; blocks: Block[]}
    /** In order of x. It breaks where points are over `maxGap` apart. */
    | {
        kind: 'line';
        points: Point[];
        maxGap?: number;
        area?: boolean;
        endDot?: boolean;
        /** Draws a dot on each point, where the plot is wide enough. */
        pointDots?: boolean;
      }
    | {kind: 'dots'; points: Point[]}
    /** Between two lines, such as an expected range that changes over time. */
    | {kind: 'ribbon'; points: {x: number; low: number; high: number}[]}
    /** Dashed, as for a goal. */
    | {kind: 'rule'; steps: {from: number; to: number; y: number}[]}
    /** Small marks above the plot, as for tagged days. */
    | {kind: 'marks'; at: number[]}
  );

/** What touching the chart shows. */
export interface Readout {
  x: number;
  y?: number;
  title: string;
  text: string;
  /** On a chart of days: the last recorded day of the touched column. */
  date?: LocalDate;
}

/** A chart at no particular size. Layers are drawn in order. */
export interface ChartModel {
  x: Axis;
  y: Axis & {side?: 'left'};
  layers: Layer[];
  /** What a screen reader says. */
  summary: string;
  readoutAt?(x: number): Readout | undefined;
}

export interface PathShape extends Paint {
  kind: 'path';
  d: string;
  /** Without it the path is filled. */
  strokeWidth?: number;
  dashed?: boolean;
}

export interface TextShape extends Paint, Point {
  kind: 'text';
  text: string;
  size: number;
  anchor: 'start' | 'middle' | 'end';
}

export type Shape = PathShape | TextShape;

export interface Size {
  width: number;
  height: number;
}

/** Shapes in pixels, which the screen and the documents both draw. */
export interface Scene extends Size {
  shapes: Shape[];
}
