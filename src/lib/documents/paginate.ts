import {translateMarkup} from './drawing';

/** The smallest unit of layout: a page break never falls inside one. */
export interface Fragment {
  height: number;
  /** SVG markup with its origin at the fragment's top left corner. */
  markup: string;
  /** Ignored at the top of a page. */
  marginTop?: number;
  keepWithNext?: boolean;
  /** Drawn first when this fragment starts a page. */
  repeatedHeader?: Fragment;
}

function groupKeptFragments(fragments: readonly Fragment[]): Fragment[][] {
  const groups: Fragment[][] = [];
  fragments.forEach((fragment, index) => {
    if (fragments[index - 1]?.keepWithNext) {
      groups[groups.length - 1].push(fragment);
    } else {
      groups.push([fragment]);
    }
  });
  return groups;
}

export function measureFragments(fragments: readonly Fragment[]): number {
  return fragments.reduce(
    (total, {height, marginTop = 0}) => total + marginTop + height,
    0,
  );
}

/** Returns the markup of each page's content area; always at least one page. */
export function paginateFragments(
  fragments: readonly Fragment[],
  pageHeight: number,
): string[] {
  const pages = [''];
  let y = 0;

  function appendFragment({height, markup, marginTop = 0}: Fragment): void {
    y += y === 0 ? 0 : marginTop;
    pages[pages.length - 1] += translateMarkup(markup, {x: 0, y});
    y += height;
  }

  function reserveSpace(group: readonly Fragment[]): void {
    if (y > 0 && y + measureFragments(group) > pageHeight) {
      pages.push('');
      y = 0;
      if (group[0].repeatedHeader) {
        appendFragment(group[0].repeatedHeader);
      }
    }
  }

  for (const group of groupKeptFragments(fragments)) {
    // A group taller than a page cannot be kept together.
    const parts =
      measureFragments(group) > pageHeight
        ? group.map(fragment => [fragment])
        : [group];
    for (const part of parts) {
      reserveSpace(part);
      part.forEach(appendFragment);
    }
  }
  return pages;
}
