import type {ChartModel, LegendItem} from './chart';
import type {DocumentFigure} from './document';
import type {DateRange} from './time';
import type {Tone} from './tone';

export interface ChartImageModel {
  title: string;
  range: DateRange;
  chart: ChartModel;
  legend?: readonly LegendItem[];
  figure?: Omit<DocumentFigure, 'label'>;
  /** Follows `figure`: `average over 29 recorded nights`. */
  caption?: string;
}

export const GOAL_IMAGE_SHAPES = ['square', 'wide'] as const;
export type GoalImageShape = (typeof GOAL_IMAGE_SHAPES)[number];

export interface GoalImageModel {
  title: string;
  tone: Tone;
  /** The goal's running period. */
  range: DateRange;
  figure: Omit<DocumentFigure, 'label'>;
  /** Follows `figure`: `of 8,000 steps a day`. */
  caption: string;
  /** 1 means met; it may be more. `undefined` leaves the ring out. */
  progress?: number;
  /** At most three are drawn, such as the current and best streak. */
  stats?: DocumentFigure[];
  chart?: ChartModel;
}
