import fc from 'fast-check';
import {crc32, inflateRawSync} from 'node:zlib';
import {expect, test} from 'vitest';
import {createDeflateWriter, createPhrase} from './deflateWriter';

function deflateRepeat(phraseText: string, filler: string) {
  const writer = createDeflateWriter();
  const phrase = createPhrase(phraseText);
  writer.writePhrase(phrase);
  writer.writeAscii(filler);
  writer.writePhrase(phrase);
  return writer.finish();
}

test('zlib restores any mix of text and phrases, with the same size and CRC', () => {
  const phraseTexts = fc.array(fc.string({maxLength: 40}), {
    minLength: 4,
    maxLength: 4,
  });
  const steps = fc.array(fc.oneof(fc.nat(3), fc.string({unit: 'grapheme'})), {
    size: 'medium',
  });
  fc.assert(
    fc.property(phraseTexts, steps, (texts, writes) => {
      const writer = createDeflateWriter();
      const phrases = texts.map(createPhrase);
      writes.forEach(step =>
        typeof step === 'number'
          ? writer.writePhrase(phrases[step])
          : writer.writeText(step),
      );
      const {data, size, crc} = writer.finish();
      const expected = Buffer.from(
        writes
          .map(step => (typeof step === 'number' ? texts[step] : step))
          .join(''),
      );
      expect(inflateRawSync(data).equals(expected)).toBe(true);
      expect([size, crc]).toEqual([expected.length, crc32(expected)]);
    }),
  );
});

test('encodes a phrase of every length, past the longest match', () => {
  for (let length = 0; length <= 260; length++) {
    const text = 'abcdefg'.repeat(40).slice(0, length);
    expect(inflateRawSync(deflateRepeat(text, '-').data).toString()).toBe(
      `${text}-${text}`,
    );
  }
});

test('encodes distances at each code boundary, past the end of the window', () => {
  for (let boundary = 4; boundary <= 32_768; boundary *= 2) {
    for (const distance of [
      boundary - 1,
      boundary,
      boundary + 1,
      boundary * 1.5 + 1,
    ]) {
      const filler = '-'.repeat(distance - 3);
      expect(inflateRawSync(deflateRepeat('abc', filler).data).toString()).toBe(
        `abc${filler}abc`,
      );
    }
  }
});

test('a repeated phrase takes at most three bytes', () => {
  expect(deflateRepeat('x'.repeat(100), '').data.length).toBeLessThanOrEqual(
    105,
  );
});
