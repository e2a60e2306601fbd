const PRECISION = 1e6;

/** Rounds to six decimals, which removes floating-point noise. */
export function roundValue(value: number): number {
  return Math.round(value * PRECISION) / PRECISION;
}

/** `Weight (kg)`, but `Steps` rather than `Steps (steps)`. */
export function appendUnit(name: string, unit: string): string {
  return unit === '' || name.toLowerCase().split(' ').includes(unit)
    ? name
    : `${name} (${unit})`;
}

/** Drops the columns in which every cell is `undefined` or ''. */
export function dropEmptyColumns<Column, Cell>(
  columns: Column[],
  rows: Cell[][],
): {columns: Column[]; rows: Cell[][]} {
  const isUsed = columns.map((_, index) =>
    rows.some(row => row[index] !== undefined && row[index] !== ''),
  );
  const keepUsed = <Item>(items: Item[]): Item[] =>
    items.filter((_, index) => isUsed[index]);
  return isUsed.includes(false)
    ? {columns: keepUsed(columns), rows: rows.map(keepUsed)}
    : {columns, rows};
}
