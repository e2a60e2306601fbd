import type {Platform} from './metric';

/**
 * Each sport's `HKWorkoutActivityType` raw values and Health Connect exercise
 * types. The first of each is the one that is written.
 */
export const SPORT_CODES = {
  run: {ios: [37], android: [56, 57]},
  walk: {ios: [52], android: [79]},
  hike: {ios: [24], android: [37]},
  ride: {ios: [13], android: [8, 9]},
  swim: {ios: [46], android: [74, 73]},
  strength: {ios: [50, 20, 59], android: [70, 81, 13]},
  intervals: {ios: [63], android: [36]},
  yoga: {ios: [57], android: [83]},
  pilates: {ios: [66], android: [48]},
  row: {ios: [35], android: [53, 54]},
  elliptical: {ios: [16], android: [25]},
  stairs: {ios: [44, 68], android: [68, 69]},
  dance: {ios: [77, 78, 14], android: [16]},
  ski: {ios: [61, 60], android: [61]},
  climb: {ios: [9], android: [51]},
  paddle: {ios: [31], android: [46]},
  tennis: {ios: [48], android: [76]},
  football: {ios: [41], android: [64]},
  basketball: {ios: [6], android: [5]},
  golf: {ios: [21], android: [32]},
  other: {ios: [3000], android: [0]},
} satisfies Record<string, Record<Platform, number[]>>;

export type Sport = keyof typeof SPORT_CODES;
export const SPORTS = Object.keys(SPORT_CODES) as Sport[];

/** `HKSwimmingStrokeStyle` raw values and Health Connect segment types. */
export const STROKE_CODES = {
  mixed: {ios: 1, android: 59},
  freestyle: {ios: 2, android: 58},
  backstroke: {ios: 3, android: 55},
  breaststroke: {ios: 4, android: 56},
  butterfly: {ios: 5, android: 57},
} satisfies Record<string, Record<Platform, number>>;

export type Stroke = keyof typeof STROKE_CODES;
export const STROKES = Object.keys(STROKE_CODES) as Stroke[];
