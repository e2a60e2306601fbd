const COLOR_NAMES =
  'card inset line ink muted good caution bad accent onAccent tint sleep activity heart water nutrition medication workout body cycle'.split(
    ' ',
  );
const SPACES = [
  0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 16, 20,
  24, 28, 32, 36, 40, 44, 48, 56, 64,
];

// Type is in rem and space in px, so that the browser's text size acts as a phone's does.
const type = (size, line) => [`${size / 16}rem`, `${line / 16}rem`];

module.exports = {
  content: [`${__dirname}/src/**/*.tsx`],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      scrim: 'rgb(0 0 0 / 0.45)',
      ...Object.fromEntries(
        COLOR_NAMES.map(name => [name, `rgb(var(--${name}) / <alpha-value>)`]),
      ),
    },
    spacing: {
      px: '1px',
      ...Object.fromEntries(SPACES.map(step => [step, `${step * 4}px`])),
    },
    borderRadius: {
      sm: '4px',
      md: '8px',
      lg: '12px',
      xl: '16px',
      card: '18px',
      sheet: '26px',
      full: '9999px',
    },
    fontFamily: {
      regular: ['Rubik-Regular'],
      medium: ['Rubik-Medium'],
      semibold: ['Rubik-SemiBold'],
    },
    fontWeight: {},
    fontSize: {
      hero: type(36, 42),
      title: type(26, 32),
      figure: type(22, 28),
      heading: type(20, 26),
      lead: type(16, 22),
      body: type(15, 21),
      small: type(13, 18),
      caption: type(12, 16),
    },
  },
};
