import type {Accent, Scheme} from '../models/preferences';
import type {AccentColor, SurfaceColor, Tone} from '../models/tone';

export const SURFACES: Record<Scheme, Record<SurfaceColor, string>> = {
  light: {
    card: '#FFFFFF',
    inset: '#EDF2F5',
    line: '#DCE4EA',
    ink: '#131A24',
    muted: '#566170',
    good: '#0B7A4B',
    caution: '#9A5B00',
    bad: '#C42B3B',
  },
  dark: {
    card: '#22262C',
    inset: '#171A1F',
    line: '#363C45',
    ink: '#F4F7FA',
    muted: '#A7B1BE',
    good: '#4FD89A',
    caution: '#FFC15E',
    bad: '#FF8A94',
  },
};

export const ACCENT_COLORS: Record<
  Accent,
  Record<Scheme, Record<AccentColor, string> & {wash: string[]}>
> = {
  lagoon: {
    light: {
      accent: '#0667CE',
      onAccent: '#FFFFFF',
      tint: '#E2F1FF',
      wash: ['#B2EDEA', '#8AD3FD', '#CDF7F0', '#D3ECF4'],
    },
    dark: {
      accent: '#5CB8FF',
      onAccent: '#07182A',
      tint: '#24384A',
      wash: ['#146C70', '#125A88', '#14181E', '#151D1F'],
    },
  },
  heather: {
    light: {
      accent: '#7132D6',
      onAccent: '#FFFFFF',
      tint: '#F0E6FF',
      wash: ['#EBD8EA', '#CDAAF2', '#F8E4F4', '#E4D9EE'],
    },
    dark: {
      accent: '#C29BFF',
      onAccent: '#1C0C36',
      tint: '#372F4A',
      wash: ['#7A4370', '#4C2E76', '#18151D', '#1D1820'],
    },
  },
  fern: {
    light: {
      accent: '#0A7438',
      onAccent: '#FFFFFF',
      tint: '#DFF8E8',
      wash: ['#E6F7C6', '#94ECB0', '#EEFAD5', '#D6EEE1'],
    },
    dark: {
      accent: '#5FDC86',
      onAccent: '#06210F',
      tint: '#253D2F',
      wash: ['#4D6528', '#1E6534', '#131916', '#121D16'],
    },
  },
  ember: {
    light: {
      accent: '#C21F38',
      onAccent: '#FFFFFF',
      tint: '#FFEAEC',
      wash: ['#F7E3CB', '#F7ABAE', '#FBE9D3', '#EFD8DB'],
    },
    dark: {
      accent: '#FF939B',
      onAccent: '#2E070C',
      tint: '#482D32',
      wash: ['#8A4820', '#82232A', '#1C1616', '#1D1414'],
    },
  },
};

export const TONES: Record<Scheme, Record<Tone, string>> = {
  light: {
    sleep: '#5B5FE0',
    activity: '#D9620B',
    heart: '#E0355A',
    water: '#1088D0',
    nutrition: '#2C9445',
    medication: '#A348D0',
    workout: '#0A8F87',
    body: '#A87508',
    cycle: '#CE3689',
  },
  dark: {
    sleep: '#9497FF',
    activity: '#FF9F52',
    heart: '#FF7390',
    water: '#55BEFA',
    nutrition: '#62D27C',
    medication: '#CE8DF2',
    workout: '#3FD4C8',
    body: '#E8BA4F',
    cycle: '#F783C1',
  },
};
