import type {DocumentBlock} from '../../../models/document';
import {layoutBlocks} from '../../documents/blocks';
import {translateMarkup} from '../../documents/drawing';
import {getContentHeight, type PageSetup} from '../../documents/layout';
import {stackFragments} from '../../documents/paginate';
import {getContentWidth} from '../../documents/paper';

const SCALE_STEP = 0.96;

/** Lays the blocks out at the largest scale, up to 1, at which they fit on one page. Nothing is dropped. */
export function fitToSinglePage(
  createBlocks: (width: number) => DocumentBlock[],
  setup: PageSetup,
): string {
  for (let scale = 1; ; scale *= SCALE_STEP) {
    const width = getContentWidth(setup.paper) / scale;
    const {height, markup} = stackFragments(
      layoutBlocks(createBlocks(width), width),
    );
    if (height * scale <= getContentHeight(setup)) {
      return translateMarkup(markup, {x: 0, y: 0}, scale);
    }
  }
}
