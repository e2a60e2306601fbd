import type {Measure} from '../../models/measure';
import {unitLabel} from '../format/numbers';
import {unitsOf, type Unit, type UnitId} from '../format/units';

/** Spellings besides a unit's own label. A plural's `s` is optional everywhere. */
const SPELLINGS: Partial<Record<UnitId, string[]>> = {
  h: ['hr', 'hour'],
  min: ['m', 'minute'],
  kcal: ['cal', 'calorie'],
  kg: ['kilo', 'kilogram'],
  lb: ['pound'],
  st: ['stone'],
  g: ['gram'],
  m: ['metre', 'meter'],
  ft: ["'", 'foot', 'feet'],
  in: ['"', "''", 'inch', 'inches'],
  L: ['litre', 'liter'],
  flOz: ['oz', 'ounce'],
  celsius: ['celsius'],
  fahrenheit: ['fahrenheit'],
  mmolL: ['mmol'],
  mgdL: ['mg'],
  drinks: ['unit'],
};

const bare = (spelling: string): string =>
  spelling.toLowerCase().replace(/[ .°]/g, '').replace(/s$/, '');

/** The unit that a word names, `usual` for no word, or `undefined` for a foreign one. */
export function typedUnit(
  word: string,
  measure: Measure,
  usual: Unit,
): Unit | undefined {
  const wanted = bare(word);
  if (/^[ °]*$/.test(word)) {
    return usual;
  }
  if (measure === 'steps' && /^k(step)?$/.test(wanted)) {
    return {...usual, size: 1000};
  }
  return unitsOf(measure).find(({id}) =>
    [unitLabel(id), ...(SPELLINGS[id] ?? [])].some(
      spelling => bare(spelling) === wanted,
    ),
  );
}

const SMALLER: Partial<Record<UnitId, UnitId>> = {
  h: 'min',
  ft: 'in',
  st: 'lb',
  m: 'cm',
};

/** The unit of the second number in `7 h 30`, `5 ft 9` or `11 st 4`. */
export function smallerUnit(unit: Unit, measure: Measure): Unit | undefined {
  return unitsOf(measure).find(({id}) => id === SMALLER[unit.id]);
}
