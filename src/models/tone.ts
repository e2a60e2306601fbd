/** The colour of a kind of data, the same on every screen, widget and file. */
export type Tone =
  | 'sleep'
  | 'activity'
  | 'heart'
  | 'water'
  | 'nutrition'
  | 'medication'
  | 'workout'
  | 'body'
  | 'cycle';

export type SurfaceColor =
  'card' | 'inset' | 'line' | 'ink' | 'muted' | 'good' | 'caution' | 'bad';

export type AccentColor = 'accent' | 'onAccent' | 'tint';

export type ColorName = Tone | SurfaceColor | AccentColor;

export type Colors = Record<ColorName, string>;
