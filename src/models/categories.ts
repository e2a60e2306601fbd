/** Our codes for category samples. A metric's `codes` maps each store's to them. */

export const SLEEP_STATE = {
  inBed: 0,
  unspecified: 1,
  awake: 2,
  core: 3,
  deep: 4,
  rem: 5,
} as const;

/** Rising, so that a day's highest is its worst, and any above 0 is present. */
export const INTENSITY = {
  notPresent: 0,
  unspecified: 1,
  mild: 2,
  moderate: 3,
  severe: 4,
} as const;

export const FLOW = {
  none: 0,
  unspecified: 1,
  light: 2,
  medium: 3,
  heavy: 4,
} as const;

export const MUCUS = {
  unspecified: 0,
  dry: 1,
  sticky: 2,
  creamy: 3,
  watery: 4,
  eggWhite: 5,
  unusual: 6,
} as const;

export const OVULATION_RESULT = {
  negative: 1,
  positive: 2,
  unclear: 3,
  high: 4,
} as const;

export const PREGNANCY_RESULT = {negative: 1, positive: 2, unclear: 3} as const;

export const CONTRACEPTIVE = {
  unspecified: 1,
  implant: 2,
  injection: 3,
  intrauterineDevice: 4,
  ring: 5,
  oral: 6,
  patch: 7,
} as const;

export const DOSE = {skipped: 0, taken: 1} as const;

/** The name that a table gives to a code. */
export function nameOfCode<Name extends string>(
  table: Readonly<Record<Name, number>>,
  code: number,
): Name | undefined {
  return (Object.keys(table) as Name[]).find(name => table[name] === code);
}
