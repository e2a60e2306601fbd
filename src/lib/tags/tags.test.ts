import fc from 'fast-check';
import {expect, test} from 'vitest';
import {tagSchema} from '../../models/dayTag';
import {parseTag} from './tags';

test.each([
  ['  Late   dinner ', 'Late dinner'],
  ['Late\u0000dinner\ud800', 'Late dinner'],
  ['NIGHT-SHIFT', 'nightShift'],
  ['sick leave', 'sickLeave'],
  ['home OFFICE', 'Home office'],
  ['夜勤', '夜勤'],
  ['🎉'.repeat(30), '🎉'.repeat(30)],
])('%j is parsed as %j', (text, expected) => {
  expect(parseTag(text, ['Home office'])).toEqual({tag: expected});
});

test('blank text is an error', () => {
  expect(parseTag(' \u200b\n', []).error).toBe('Type a word or two.');
});

test('the error for 31 characters names the limit', () => {
  expect(parseTag('a'.repeat(31), []).error).toBe(
    'A tag can have 30 characters, and this has 31.',
  );
});

test('any accepted text is storable and parses to itself', () => {
  fc.assert(
    fc.property(fc.string({unit: 'binary', maxLength: 40}), text => {
      const {tag} = parseTag(text, []);
      fc.pre(tag !== undefined);
      expect(tagSchema.safeParse(tag).success).toBe(true);
      expect(parseTag(tag, [])).toEqual({tag});
    }),
  );
});
