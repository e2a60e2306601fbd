/* eslint-disable no-bitwise */
import {concatBytes} from '@noble/hashes/utils.js';

export interface StrippedImage {
  extension: 'jpg' | 'png';
  bytes: Uint8Array;
  pixelCount: number;
}

const PNG_SIGNATURE = 0x89504e47;
const PNG_PIXEL_CHUNKS = ['IHDR', 'PLTE', 'tRNS', 'IDAT', 'IEND'];

const JPEG_START = 0xffd8;
const MARKER = {
  end: 0xd9,
  firstApplication: 0xe0,
  exif: 0xe1,
  colourTransform: 0xee,
};
const FRAME_MARKERS = [0xc0, 0xc1, 0xc2];
const ORIENTATION_TAG = 0x0112;

const createView = (bytes: Uint8Array): DataView =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

const readAscii = (bytes: Uint8Array, offset: number, length: number): string =>
  String.fromCharCode(...bytes.subarray(offset, offset + length));

function stripPng(bytes: Uint8Array): StrippedImage {
  const view = createView(bytes);
  const parts = [bytes.subarray(0, 8)];
  for (let offset = 8, type = ''; type !== 'IEND';) {
    const end = offset + 12 + view.getUint32(offset);
    type = readAscii(bytes, offset + 4, 4);
    if (PNG_PIXEL_CHUNKS.includes(type)) {
      parts.push(bytes.subarray(offset, end));
    }
    offset = end;
  }
  return {
    extension: 'png',
    bytes: concatBytes(...parts),
    pixelCount: view.getUint32(16) * view.getUint32(20),
  };
}

/** An Exif segment that holds only the orientation of `segment`, or no bytes if it has none. */
function reduceToOrientation(segment: Uint8Array): Uint8Array {
  const tiff = createView(segment.subarray(10));
  const isLittleEndian = readAscii(segment, 10, 2) === 'II';
  const directory = tiff.getUint32(4, isLittleEndian);
  for (
    let index = 0;
    index < tiff.getUint16(directory, isLittleEndian);
    index++
  ) {
    const entry = directory + 2 + 12 * index;
    if (tiff.getUint16(entry, isLittleEndian) === ORIENTATION_TAG) {
      const orientation = tiff.getUint16(entry + 8, isLittleEndian);
      const segmentHeader = [
        0xff,
        MARKER.exif,
        0,
        34,
        ...segment.subarray(4, 10),
      ];
      const tiffHeader = [0x4d, 0x4d, 0, 42, 0, 0, 0, 8];
      const onlyEntry = [
        0,
        1,
        0x01,
        0x12,
        0,
        3,
        0,
        0,
        0,
        1,
        0,
        orientation,
        0,
        0,
      ];
      return Uint8Array.from([
        ...segmentHeader,
        ...tiffHeader,
        ...onlyEntry,
        0,
        0,
        0,
        0,
      ]);
    }
  }
  return new Uint8Array();
}

/** Skips compressed data, in which 0xFF precedes only a zero, a restart marker or more padding. */
function findNextMarker(bytes: Uint8Array, start: number): number {
  let offset = bytes.indexOf(0xff, start);
  while (offset >= 0) {
    const next = bytes[offset + 1];
    if (next !== 0 && next !== 0xff && (next & 0xf8) !== 0xd0) {
      return offset;
    }
    offset = bytes.indexOf(0xff, offset + 1);
  }
  throw new RangeError(`No JPEG marker follows offset ${start}.`);
}

/** Also drops what follows the image, such as the video of a motion photo. */
function stripJpeg(bytes: Uint8Array): StrippedImage {
  const view = createView(bytes);
  const parts = [bytes.subarray(0, 2)];
  let pixelCount = 0;
  let offset = findNextMarker(bytes, 2);
  while (bytes[offset + 1] !== MARKER.end) {
    const marker = bytes[offset + 1];
    const end = findNextMarker(bytes, offset + 2 + view.getUint16(offset + 2));
    const segment = bytes.subarray(offset, end);
    if (FRAME_MARKERS.includes(marker)) {
      pixelCount = view.getUint16(offset + 5) * view.getUint16(offset + 7);
    }
    if (marker < MARKER.firstApplication || marker === MARKER.colourTransform) {
      parts.push(segment);
    } else if (marker === MARKER.exif && readAscii(segment, 4, 4) === 'Exif') {
      parts.push(reduceToOrientation(segment));
    }
    offset = end;
  }
  return {
    extension: 'jpg',
    bytes: concatBytes(...parts, bytes.subarray(offset, offset + 2)),
    pixelCount,
  };
}

/** Keeps only an image's pixels and orientation. `undefined` unless `bytes` is a whole JPEG or PNG. */
export function stripMetadata(bytes: Uint8Array): StrippedImage | undefined {
  try {
    const view = createView(bytes);
    if (view.getUint16(0) === JPEG_START) {
      return stripJpeg(bytes);
    }
    return view.getUint32(0) === PNG_SIGNATURE ? stripPng(bytes) : undefined;
  } catch {
    // A truncated file makes a read go past its end.
    return undefined;
  }
}
