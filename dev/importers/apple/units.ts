import {memoize} from '../../../src/lib/memoize';
import {MG_DL_PER_MMOL_L} from '../../../src/models/catalogue/body';
import {readNumber} from '../fields';
import {RowFault} from '../imported';

/** HealthKit's units, each family as multiples of one of them. */
const FAMILIES: Record<string, number>[] = [
  {
    m: 1,
    mm: 0.001,
    cm: 0.01,
    km: 1000,
    in: 0.0254,
    ft: 0.3048,
    yd: 0.9144,
    mi: 1609.344,
  },
  {
    g: 1,
    mcg: 1e-6,
    mg: 0.001,
    kg: 1000,
    oz: 28.349523125,
    lb: 453.59237,
    st: 6350.29318,
  },
  {kcal: 1, Cal: 1, cal: 0.001, kJ: 1 / 4.184, J: 1 / 4184},
  {
    mL: 1,
    ml: 1,
    cL: 10,
    dL: 100,
    L: 1000,
    fl_oz_us: 29.5735295625,
    fl_oz_imp: 28.4130625,
    cup_us: 236.5882365,
    cup_imp: 284.130625,
    pt_us: 473.176473,
    pt_imp: 568.26125,
  },
  {ms: 1, s: 1000, sec: 1000, min: 60_000, hr: 3_600_000},
  {'count/min': 1, 'count/s': 60},
  {'m/s': 1, 'km/hr': 1 / 3.6, 'mi/hr': 0.44704, 'ft/s': 0.3048},
  {'mg/dL': 1, 'mmol/L': MG_DL_PER_MMOL_L},
  {mmHg: 1, kPa: 7.50062},
  {'L/min': 1, 'L/s': 60},
  {W: 1, kW: 1000},
  {'ml/kg*min': 1, 'mL/min·kg': 1, 'mL/kg·min': 1},
];

const familyOf = memoize(
  (unit: string) =>
    new Map(Object.entries(FAMILIES.find(family => unit in family) ?? {})),
);

/** An amount in the export's unit, as a number in the wanted one. */
export function readAmount(
  text: string | undefined,
  unit: string | undefined,
  wanted: string,
): number {
  const amount = readNumber(text);
  if (unit === wanted) {
    return amount;
  }
  if (unit === 'degF' && wanted === 'degC') {
    return (amount - 32) / 1.8;
  }
  // Moles carry their molar mass: mmol<180.1558800000541>/L.
  const size = familyOf(wanted).get(unit?.replace(/<[\d.]+>/, '') ?? '');
  if (size === undefined) {
    throw new RowFault(
      unit ? `the unexpected unit ${JSON.stringify(unit)}` : 'no unit',
    );
  }
  return (amount * size) / (familyOf(wanted).get(wanted) ?? 1);
}
