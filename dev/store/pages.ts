import {storeError} from './conditions';

export type Pager<Row> = (
  page: string,
  size: number,
  query: () => Iterable<Row>,
) => {rows: Row[]; nextPage?: string};

/** Runs a query for its first page, and keeps its place for the next. */
export function createPager<Row>(): Pager<Row> {
  const open = new Map<string, {head: Row; rest: Iterator<Row>}>();
  let issued = 0;
  return (page, size, query) => {
    const place = open.get(page);
    if (page !== '' && !open.delete(page)) {
      throw storeError('failed', `There is no page ${page}.`);
    }
    const rest = place?.rest ?? query()[Symbol.iterator]();
    const rows = place ? [place.head] : [];
    for (let next = rest.next(); !next.done; next = rest.next()) {
      if (rows.length === size) {
        const nextPage = String(++issued);
        open.set(nextPage, {head: next.value, rest});
        return {rows, nextPage};
      }
      rows.push(next.value);
    }
    return {rows};
  };
}
