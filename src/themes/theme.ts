import type {Accent, Scheme} from '../models/preferences';
import type {Colors} from '../models/tone';
import {ACCENT_COLORS, SURFACES, TONES} from './palette';

export interface Theme {
  scheme: Scheme;
  colors: Colors;
  /** The background's stops, from top left to bottom right. */
  wash: {offset: number; color: string}[];
}

const WASH_OFFSETS = [0.04, 0.24, 0.56, 1];

export function themeOf(accent: Accent, scheme: Scheme): Theme {
  const {wash, ...accents} = ACCENT_COLORS[accent][scheme];
  return {
    scheme,
    colors: {...SURFACES[scheme], ...TONES[scheme], ...accents},
    wash: wash.map((color, index) => ({offset: WASH_OFFSETS[index], color})),
  };
}

/** Files and shared images look the same whatever the user's own theme. */
export const PAPER_THEME = themeOf('lagoon', 'light');

export const FONTS = {
  regular: 'Rubik-Regular',
  medium: 'Rubik-Medium',
  semibold: 'Rubik-SemiBold',
} as const;
