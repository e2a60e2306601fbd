import type {Size} from '../../models/chart';
import type {PaperId} from '../../models/export';
import {usesLetterPaper} from '../format/regions';

/** In points. A4 is not rounded up to 842, which makes iOS append a blank page. */
export const PAPER_SIZES_PT: Record<PaperId, Size> = {
  a4: {width: 595.2, height: 841.8},
  letter: {width: 612, height: 792},
};

/** In CSS pixels. Each is 4 px shorter than its paper, so rounding never overflows a page. */
export const PAGE_SIZES: Record<PaperId, Size> = {
  a4: {width: 793, height: 1118},
  letter: {width: 816, height: 1052},
};

export const PAGE_MARGIN = 50;

export function getPaper(region: string): PaperId {
  return usesLetterPaper(region) ? 'letter' : 'a4';
}

/** The width available to blocks, in pixels. */
export function getContentWidth(paper: PaperId): number {
  return PAGE_SIZES[paper].width - 2 * PAGE_MARGIN;
}
