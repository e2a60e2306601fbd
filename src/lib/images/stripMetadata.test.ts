import fc from 'fast-check';
import sharp from 'sharp';
import {expect, test} from 'vitest';
import {drawBlankImage, drawLabel} from '../../../test/support/meals';
import {stripMetadata} from './stripMetadata';

const SECRET = 'SecretPlace';
const addMetadata = image =>
  image
    .withExif({
      IFD0: {Make: SECRET},
      IFD3: {GPSLatitudeRef: 'N', GPSMapDatum: SECRET},
    })
    .withXmp(`<x>${SECRET}</x>`);
const readPixels = bytes => sharp(bytes).raw().toBuffer();
const containsSecret = bytes =>
  Array.from(bytes, byte => String.fromCharCode(byte))
    .join('')
    .includes(SECRET);

const FORMATS = [
  ['jpeg', {}],
  ['jpeg', {progressive: true}],
  ['png', {}],
];

test.each(FORMATS)(
  'a %s %j loses its metadata and trailing data',
  async (format, options) => {
    const image = await addMetadata(drawBlankImage())
      .toFormat(format, options)
      .toBuffer();
    const {bytes} = stripMetadata(
      Uint8Array.from([...image, ...new TextEncoder().encode(SECRET)]),
    );
    expect([containsSecret(image), containsSecret(bytes)]).toEqual([
      true,
      false,
    ]);
  },
);

test.each(FORMATS)('a %s %j keeps its pixels', async (format, options) => {
  const image = await addMetadata(await drawLabel())
    .toFormat(format, options)
    .toBuffer();
  expect(
    (await readPixels(stripMetadata(image).bytes)).equals(
      await readPixels(image),
    ),
  ).toBe(true);
});

test('a JPEG keeps its orientation', async () => {
  const image = await drawBlankImage()
    .withMetadata({orientation: 6})
    .jpeg()
    .toBuffer();
  expect((await sharp(stripMetadata(image).bytes).metadata()).orientation).toBe(
    6,
  );
});

test.each(['jpeg', 'png'])('a truncated %s is refused', async format => {
  const image = await drawBlankImage().toFormat(format).toBuffer();
  fc.assert(
    fc.property(fc.nat(image.length - 5), length => {
      expect(stripMetadata(image.subarray(0, length))).toBeUndefined();
    }),
  );
});
