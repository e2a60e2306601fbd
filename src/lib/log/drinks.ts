import {textOf} from '../../i18n';
import type {AmountKind} from '../../models/entryKind';
import type {Formatter} from '../format/formatter';
import {fromUnit, shownUnit} from '../format/units';

const t = textOf('log');

const ETHANOL_G_PER_ML = 0.789;
const DEFAULT_STANDARD_DRINK_G = 10;
const STANDARD_DRINK_G: Partial<Record<string, number>> = {US: 14, GB: 8};

/** Serving sizes in each volume unit, so that both show round figures. */
const WATER_SERVINGS = [
  {id: 'smallGlass', mL: 150, flOz: 5},
  {id: 'glass', mL: 250, flOz: 8},
  {id: 'largeGlass', mL: 350, flOz: 12},
  {id: 'bottle', mL: 500, flOz: 16},
  {id: 'largeBottle', mL: 750, flOz: 24},
] as const;

const CAFFEINE_SERVINGS = [
  {id: 'coffee', mg: 95},
  {id: 'espresso', mg: 63},
  {id: 'tea', mg: 47},
  {id: 'cola', mg: 34},
  {id: 'energyDrink', mg: 80},
] as const;

const ALCOHOL_SERVINGS = [
  {id: 'beer', mL: 330, flOz: 12, abvPercent: 5},
  {id: 'largeBeer', mL: 500, flOz: 16, abvPercent: 5},
  {id: 'wine', mL: 150, flOz: 5, abvPercent: 12},
  {id: 'largeWine', mL: 250, flOz: 8, abvPercent: 12},
  {id: 'spirit', mL: 40, flOz: 1.5, abvPercent: 40},
] as const;

export interface DrinkPreset {
  label: string;
  /** In the base unit of the kind's metric. */
  value: number;
  /** Stored with the reading. */
  name?: string;
  /** The volume and strength that `value` was computed from. */
  serving?: string;
}

export function getStandardDrinkGrams(region: string): number {
  return STANDARD_DRINK_G[region] ?? DEFAULT_STANDARD_DRINK_G;
}

export function computeAlcoholGrams(
  volumeMl: number,
  abvPercent: number,
): number {
  return volumeMl * (abvPercent / 100) * ETHANOL_G_PER_ML;
}

export function countStandardDrinks(
  volumeMl: number,
  abvPercent: number,
  region: string,
): number {
  return (
    computeAlcoholGrams(volumeMl, abvPercent) / getStandardDrinkGrams(region)
  );
}

/** Empty for a kind that is not a drink. */
export function getDrinkPresets(
  kind: AmountKind,
  format: Formatter,
): DrinkPreset[] {
  const volumeUnit = shownUnit('volume', format.units);
  switch (kind) {
    case 'water':
      return WATER_SERVINGS.map(serving => ({
        label: t(`drink.${serving.id}`),
        value: fromUnit(serving[format.units.volume], volumeUnit),
      }));
    case 'caffeine':
      return CAFFEINE_SERVINGS.map(({id, mg}) => ({
        label: t(`drink.${id}`),
        name: t(`drink.${id}`),
        value: mg,
      }));
    case 'alcohol':
      return ALCOHOL_SERVINGS.map(({id, abvPercent, ...sizes}) => {
        const size = sizes[format.units.volume];
        const volumeMl = fromUnit(size, volumeUnit);
        return {
          label: t(`drink.${id}`),
          name: t(`drink.${id}`),
          value: countStandardDrinks(
            volumeMl,
            abvPercent,
            format.locale.region,
          ),
          serving: t('drink.serving', {
            volume: format.amount(
              'volume',
              volumeMl,
              Number.isInteger(size) ? 0 : 1,
            ),
            strength: format.amount('percent', abvPercent),
          }),
        };
      });
    default:
      return [];
  }
}
