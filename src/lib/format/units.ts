import {MG_DL_PER_MMOL_L} from '../../models/catalogue/body';
import type {Measure} from '../../models/measure';
import type {Units} from '../../models/preferences';

export const METRES_PER_MILE = 1609.344;
export const METRES_PER_FOOT = 0.3048;
export const KJ_PER_KCAL = 4.184;
const KG_PER_LB = 0.45359237;

export type UnitId =
  | 'none'
  | 'steps'
  | 'floors'
  | 'drinks'
  | 'h'
  | 'min'
  | 'ms'
  | 'kcal'
  | 'kJ'
  | 'km'
  | 'mi'
  | 'm'
  | 'ft'
  | 'cm'
  | 'in'
  | 'kg'
  | 'lb'
  | 'st'
  | 'g'
  | 'mg'
  | 'mL'
  | 'cL'
  | 'dL'
  | 'L'
  | 'flOz'
  | 'litresPerMin'
  | 'celsius'
  | 'fahrenheit'
  | 'mmolL'
  | 'mgdL'
  | 'mmHg'
  | 'bpm'
  | 'perMin'
  | 'oxygenUptake'
  | 'percent'
  | 'kmh'
  | 'mph'
  | 'metresPerS'
  | 'feetPerS'
  | 'dB'
  | 'W'
  | 'spm'
  | 'rpm';

export interface Unit {
  id: UnitId;
  /** How many base units one of these is. */
  size: number;
  /** What this unit reads at the base unit's zero. */
  zero: number;
  decimals: number;
}

function unit(id: UnitId, decimals = 0, size = 1, zero = 0): Unit {
  return {id, size, zero, decimals};
}

export const HOUR = unit('h', 2, 60);
export const LITRE = unit('L', 2, 1000);

interface Family {
  /** The preference that chooses the second unit over the first, and its value then. */
  second?: [keyof Units, Units[keyof Units]];
  /** After the one or two that are shown come those that can only be typed. */
  units: Unit[];
}

const inMiles: Family['second'] = ['distance', 'mi'];
const only = (id: UnitId, decimals = 0): Family => ({
  units: [unit(id, decimals)],
});

const FAMILIES: Record<Measure, Family> = {
  count: only('none'),
  code: only('none'),
  index: only('none', 1),
  score: only('none'),
  steps: only('steps'),
  floors: only('floors'),
  drinks: only('drinks', 1),
  hours: only('h'),
  duration: {units: [unit('min'), HOUR]},
  minutes: {units: [unit('min'), HOUR]},
  milliseconds: only('ms'),
  energy: {
    second: ['energy', 'kJ'],
    units: [unit('kcal'), unit('kJ', 0, 1 / KJ_PER_KCAL)],
  },
  distance: {
    second: inMiles,
    units: [unit('km', 1, 1000), unit('mi', 1, METRES_PER_MILE), unit('m')],
  },
  elevation: {
    second: inMiles,
    units: [unit('m'), unit('ft', 0, METRES_PER_FOOT)],
  },
  length: {second: inMiles, units: [unit('cm'), unit('in', 1, 2.54)]},
  height: {
    second: inMiles,
    units: [
      unit('cm'),
      unit('in', 0, 2.54),
      unit('ft', 0, 30.48),
      unit('m', 2, 100),
    ],
  },
  mass: {
    second: ['mass', 'lb'],
    units: [
      unit('kg', 1),
      unit('lb', 1, KG_PER_LB),
      unit('st', 1, 14 * KG_PER_LB),
    ],
  },
  grams: {units: [unit('g'), unit('kg', 2, 1000)]},
  milligrams: {units: [unit('mg'), unit('g', 2, 1000)]},
  volume: {
    second: ['volume', 'flOz'],
    units: [
      unit('mL'),
      unit('flOz', 0, 29.5735295625),
      LITRE,
      unit('cL', 0, 10),
      unit('dL', 0, 100),
    ],
  },
  airflow: only('litresPerMin'),
  temperature: {
    second: ['temperature', 'fahrenheit'],
    units: [unit('celsius', 1), unit('fahrenheit', 1, 5 / 9, 32)],
  },
  glucose: {
    second: ['glucose', 'mgdL'],
    units: [unit('mmolL', 1), unit('mgdL', 0, 1 / MG_DL_PER_MMOL_L)],
  },
  pressure: only('mmHg'),
  heartRate: only('bpm'),
  breathRate: only('perMin', 1),
  oxygenUptake: only('oxygenUptake', 1),
  percent: only('percent'),
  finePercent: only('percent', 1),
  speed: {
    second: inMiles,
    units: [
      unit('kmh', 1, 1000 / 3600),
      unit('mph', 1, METRES_PER_MILE / 3600),
    ],
  },
  climbSpeed: {
    second: inMiles,
    units: [unit('metresPerS', 2), unit('feetPerS', 2, METRES_PER_FOOT)],
  },
  decibels: only('dB'),
  power: only('W'),
  stepRate: only('spm'),
  pedalRate: only('rpm'),
};

export function shownUnit(measure: Measure, chosen: Units): Unit {
  const {second, units} = FAMILIES[measure];
  return units[second && chosen[second[0]] === second[1] ? 1 : 0];
}

export function unitsOf(measure: Measure): readonly Unit[] {
  return FAMILIES[measure].units;
}

export function toUnit(baseValue: number, {size, zero}: Unit): number {
  return baseValue / size + zero;
}

export function fromUnit(value: number, {size, zero}: Unit): number {
  return (value - zero) * size;
}
