/** Groups keep the order of their first items. */
export function groupBy<Item, Key>(
  items: Iterable<Item>,
  keyOf: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

/** Keys whose new value is `undefined` are left out. */
export function mapValues<Key, From, To>(
  map: ReadonlyMap<Key, From>,
  convert: (value: From, key: Key) => To | undefined,
): Map<Key, To> {
  const converted = new Map<Key, To>();
  map.forEach((value, key) => {
    const result = convert(value, key);
    if (result !== undefined) {
      converted.set(key, result);
    }
  });
  return converted;
}

export function sortedByKey<Value>(
  entries: Iterable<readonly [string, Value]>,
): Map<string, Value> {
  return new Map([...entries].sort(([a], [b]) => compareText(a, b)));
}

/** By code unit, so that the order is the same in every locale. */
export function compareText(a: string, b: string): number {
  return a < b ? -1 : Number(a > b);
}

export function unique<Item>(items: Iterable<Item>): Item[] {
  return [...new Set(items)];
}

export function chunk<Item>(items: readonly Item[], size: number): Item[][] {
  return Array.from({length: Math.ceil(items.length / size)}, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

export function isDefined<Value>(
  value: Value | undefined | null,
): value is Value {
  return value !== undefined && value !== null;
}

/** The first of the items with the highest score. */
export function maxBy<Item>(
  items: Iterable<Item>,
  scoreOf: (item: Item) => number,
): Item | undefined {
  let best: Item | undefined;
  let bestScore = -Infinity;
  for (const item of items) {
    const score = scoreOf(item);
    if (score > bestScore) {
      best = item;
      bestScore = score;
    }
  }
  return best;
}

/** In items sorted by key, the first index whose key is `target` or more. */
export function firstIndexFrom<Item>(
  items: ArrayLike<Item>,
  target: number,
  keyOf: (item: Item) => number,
): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (keyOf(items[middle]) < target) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** In items sorted by key, the one whose key is nearest to `target`. */
export function nearest<Item>(
  items: readonly Item[],
  target: number,
  keyOf: (item: Item) => number,
): Item | undefined {
  const index = firstIndexFrom(items, target, keyOf);
  return maxBy(
    items.slice(Math.max(0, index - 1), index + 1),
    item => -Math.abs(keyOf(item) - target),
  );
}
