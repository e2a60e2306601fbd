import {translateMarkup} from './drawing';

/** The smallest unit of layout: a page break never falls inside one. */
export interface Fragment {
  height: number;
  /** SVG markup with its origin at the fragment's top left corner. */
  markup: string;
  /** Ignored at the top of a page. */
  marginTop?: number;
  /** Drawn in the top margin, so also ignored at the top of a page. */
  marginMarkup?: string;
  keepWithNext?: boolean;
  keepWithPrevious?: boolean;
  /** Drawn first when this fragment starts a page. */
  repeatedHeader?: Fragment;
}

function groupKeptFragments(fragments: readonly Fragment[]): Fragment[][] {
  const groups: Fragment[][] = [];
  fragments.forEach((fragment, index) => {
    if (
      index > 0 &&
      (fragments[index - 1].keepWithNext || fragment.keepWithPrevious)
    ) {
      groups[groups.length - 1].push(fragment);
    } else {
      groups.push([fragment]);
    }
  });
  return groups;
}

function startPage(group: readonly Fragment[]): Fragment[] {
  const {repeatedHeader} = group[0];
  return repeatedHeader ? [repeatedHeader, ...group] : [...group];
}

/** The total height, without the first fragment's top margin. */
function measureFragments(fragments: readonly Fragment[]): number {
  return fragments.reduce(
    (total, {height, marginTop = 0}, index) =>
      total + (index === 0 ? 0 : marginTop) + height,
    0,
  );
}

/** Joins `fragments` into one, without the first one's top margin. */
export function stackFragments(fragments: readonly Fragment[]): Fragment {
  let height = 0;
  let markup = '';
  fragments.forEach(
    ({marginTop = 0, marginMarkup = '', ...fragment}, index) => {
      const y = index === 0 ? 0 : height + marginTop;
      markup += translateMarkup(
        (index === 0 ? '' : marginMarkup) + fragment.markup,
        {x: 0, y},
      );
      height = y + fragment.height;
    },
  );
  return {height, markup};
}

export function keepTogether(fragments: readonly Fragment[]): Fragment[] {
  return fragments.map((fragment, index) => ({
    ...fragment,
    keepWithNext: index < fragments.length - 1,
  }));
}

/** Returns each page's content; always at least one page. */
export function paginateFragments(
  fragments: readonly Fragment[],
  pageHeight: number,
): Fragment[] {
  // A group taller than a page cannot be kept together.
  const groups = groupKeptFragments(fragments).flatMap(group =>
    measureFragments(startPage(group)) > pageHeight
      ? group.map(fragment => [fragment])
      : [group],
  );
  const pages: Fragment[][] = [[]];
  for (const group of groups) {
    const page = pages[pages.length - 1];
    if (
      page.length === 0 ||
      measureFragments([...page, ...group]) <= pageHeight
    ) {
      page.push(...group);
    } else {
      pages.push(startPage(group));
    }
  }
  return pages.map(stackFragments);
}
