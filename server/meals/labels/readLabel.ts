import sharp, {type Region} from 'sharp';
import {clamp, sum} from '../../../src/lib/stats';
import type {MealItem} from '../../../src/models/meal';
import {isLabelLine} from './labelText';
import {parseLabel} from './parseLabel';

export interface OcrLine {
  text: string;
  /** The corners as [x, y], clockwise from the top left. */
  box: number[][];
}

export type RecogniseText = (png: Buffer) => Promise<OcrLine[]>;

/** A larger image reads no better and doubles the engine's memory. */
const OCR_SIZE_PX = 960;
const CROP_MARGIN_SHARE = 0.12;
const MAX_CROP_SHARE = 0.85;
/** A character of upright text is about half as wide as its line is high. */
const MIN_UPRIGHT_CHARACTER_ASPECT = 0.08;

/** Enlarges at most twofold. */
async function renderForOcr(png: Buffer, region?: Region): Promise<Buffer> {
  const image = region ? sharp(png).extract(region) : sharp(png);
  const {width, height} = region ?? (await image.metadata());
  const sizePx = Math.min(OCR_SIZE_PX, 2 * Math.max(width, height));
  return image
    .resize(sizePx, sizePx, {fit: 'inside'})
    .png({compressionLevel: 0})
    .toBuffer();
}

function isSideways(lines: readonly OcrLine[]): boolean {
  const width = sum(lines.map(({box}) => Math.abs(box[1][0] - box[0][0])));
  const characterHeights = sum(
    lines.map(({box, text}) => Math.abs(box[3][1] - box[0][1]) * text.length),
  );
  return width < characterHeights * MIN_UPRIGHT_CHARACTER_ASPECT;
}

/** The part of `source` around `lines`, which were found in `rendered`. `undefined` if it is nearly all of `source`. */
async function findCropRegion(
  source: Buffer,
  rendered: Buffer,
  lines: readonly OcrLine[],
): Promise<Region | undefined> {
  const {width, height} = await sharp(source).metadata();
  const scale = width / (await sharp(rendered).metadata()).width;
  const findBounds = (axis: number, size: number): number[] => {
    const values = lines.flatMap(({box}) =>
      box.map(corner => corner[axis] * scale),
    );
    const margin = size * CROP_MARGIN_SHARE;
    return [Math.min(...values) - margin, Math.max(...values) + margin].map(
      bound => Math.round(clamp(bound, 0, size)),
    );
  };
  const [left, right] = findBounds(0, width);
  const [top, bottom] = findBounds(1, height);
  const region = {left, top, width: right - left, height: bottom - top};
  const isSmaller =
    Math.max(region.width, region.height) <
    MAX_CROP_SHARE * Math.max(width, height);
  return isSmaller && region.width > 0 && region.height > 0
    ? region
    : undefined;
}

interface Attempt {
  item?: MealItem;
  lines: OcrLine[];
}

/** A label that is small in the frame is read again, cropped. */
async function readAtAngle(
  photo: Buffer,
  angle: number,
  recogniseText: RecogniseText,
): Promise<Attempt> {
  const source =
    angle === 0
      ? photo
      : await sharp(photo).rotate(angle).png({compressionLevel: 0}).toBuffer();
  const rendered = await renderForOcr(source);
  const lines = await recogniseText(rendered);
  // The engine reads sideways text too, but merges its rows in the wrong order.
  if (isSideways(lines)) {
    return {lines};
  }
  const item = parseLabel(lines.map(({text}) => text));
  const labelLines = lines.filter(({text}) => isLabelLine(text));
  const region =
    !item &&
    labelLines.length > 0 &&
    (await findCropRegion(source, rendered, labelLines));
  if (!region) {
    return {item, lines};
  }
  const croppedLines = await recogniseText(await renderForOcr(source, region));
  return {item: parseLabel(croppedLines.map(({text}) => text)), lines};
}

/** The clockwise rotations that may make the text upright, most likely first. */
function listRetryAngles(lines: readonly OcrLine[]): number[] {
  const isLegible = lines.some(({text}) => isLabelLine(text));
  if (isSideways(lines)) {
    return isLegible ? [270, 90] : [90, 270];
  }
  return isLegible || lines.length === 0 ? [] : [180, 90];
}

/** `undefined` if `photo` shows no readable nutrition label. */
export async function readLabel(
  photo: Buffer,
  recogniseText: RecogniseText,
): Promise<MealItem | undefined> {
  const first = await readAtAngle(photo, 0, recogniseText);
  if (first.item) {
    return first.item;
  }
  for (const angle of listRetryAngles(first.lines)) {
    const {item} = await readAtAngle(photo, angle, recogniseText);
    if (item) {
      return item;
    }
  }
  return undefined;
}
