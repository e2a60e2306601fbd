import {MEMORY_SIZES, type MemoryLayout} from '../../../models/workoutExport';
import type {Box} from '../../documents/drawing';

const GAP = 20;
const STACKED_CAPTION_HEIGHT = 292;
const INLINE_CAPTION_HEIGHT = 172;
/** From this width on, the title and the figures share one row. */
export const MIN_INLINE_CAPTION_WIDTH = 1400;
const PHOTO_FRACTION = 0.56;
const PHOTO_ASPECT_RATIO = 4 / 3;

/** A story's vertical margin clears the controls that apps draw over it. */
const MARGINS: Record<MemoryLayout, {x: number; top: number; bottom: number}> =
  {
    story: {x: 48, top: 190, bottom: 190},
    square: {x: 44, top: 44, bottom: 44},
    landscape: {x: 48, top: 48, bottom: 48},
    postcard: {x: 60, top: 60, bottom: 24},
  };

export interface MemoryBoxes {
  photos: Box[];
  /** Holds the map or, with neither map nor photos, the artwork that replaces them. */
  feature?: Box;
  caption: Box;
}

function splitColumns(box: Box, leftFraction: number): [Box, Box] {
  const width = Math.round((box.width - GAP) * leftFraction);
  return [
    {...box, width},
    {...box, x: box.x + width + GAP, width: box.width - width - GAP},
  ];
}

function splitRows(box: Box, topFraction: number): [Box, Box] {
  const height = Math.round((box.height - GAP) * topFraction);
  return [
    {...box, height},
    {...box, y: box.y + height + GAP, height: box.height - height - GAP},
  ];
}

/** Splits in the direction that keeps both parts nearest to a photo's shape. */
function splitBox(box: Box, firstFraction: number): [Box, Box] {
  return box.width > PHOTO_ASPECT_RATIO * box.height
    ? splitColumns(box, firstFraction)
    : splitRows(box, firstFraction);
}

function splitOffCaption(box: Box): [Box, Box] {
  const height =
    box.width >= MIN_INLINE_CAPTION_WIDTH
      ? INLINE_CAPTION_HEIGHT
      : STACKED_CAPTION_HEIGHT;
  return splitRows(box, 1 - height / (box.height - GAP));
}

/** An even `count` is tiled in equal halves; an odd one gives the first photo half of the box. */
function tilePhotos(box: Box, count: number): Box[] {
  if (count === 1) {
    return [box];
  }
  const firstCount = count % 2 === 0 ? count / 2 : 1;
  const [first, second] = splitBox(box, 0.5);
  return [
    ...tilePhotos(first, firstCount),
    ...tilePhotos(second, count - firstCount),
  ];
}

export function layoutMemoryBoxes(
  layout: MemoryLayout,
  photoCount: number,
  hasMap: boolean,
): MemoryBoxes {
  const {width, height} = MEMORY_SIZES[layout];
  const {x, top, bottom} = MARGINS[layout];
  const frame = {
    x,
    y: top,
    width: width - 2 * x,
    height: height - top - bottom,
  };

  if (layout === 'landscape' && photoCount > 0 && hasMap) {
    const [photoArea, sidebar] = splitColumns(frame, PHOTO_FRACTION);
    const [feature, caption] = splitOffCaption(sidebar);
    return {photos: tilePhotos(photoArea, photoCount), feature, caption};
  }
  const [body, caption] = splitOffCaption(frame);
  if (photoCount === 0) {
    return {photos: [], feature: body, caption};
  }
  const [photoArea, feature] = hasMap ? splitBox(body, PHOTO_FRACTION) : [body];
  return {photos: tilePhotos(photoArea, photoCount), feature, caption};
}
