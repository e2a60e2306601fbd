import {roundTo} from '../stats';

/** Nutrients or servings. An absent key is unknown, not zero. */
export type Amounts<Key extends string> = Partial<Record<Key, number>>;

export function listAmounts<Key extends string>(
  amounts: Amounts<Key>,
): [Key, number][] {
  return Object.entries(amounts).filter(([, value]) => value !== undefined) as [
    Key,
    number,
  ][];
}

export function mapAmounts<Key extends string>(
  amounts: Amounts<Key>,
  convert: (value: number) => number,
): Amounts<Key> {
  return Object.fromEntries(
    listAmounts(amounts).map(([key, value]) => [key, convert(value)]),
  ) as Amounts<Key>;
}

export function addAmounts<Key extends string>(
  terms: readonly Amounts<Key>[],
): Amounts<Key> {
  const totals: Amounts<Key> = {};
  for (const [key, value] of terms.flatMap(listAmounts)) {
    totals[key] = (totals[key] ?? 0) + value;
  }
  return totals;
}

export function roundAmounts<Key extends string>(
  amounts: Amounts<Key>,
): Amounts<Key> {
  return mapAmounts(amounts, value => roundTo(value, 0.1));
}
