import fc from 'fast-check';
import {expect, test} from 'vitest';
import {parseLabel} from '../../server/meals/labels/parseLabel';
import {countJournalItems, restoreJournal} from '../../src/data/journal/backup';
import {loadServingDays} from '../../src/data/meals/meals';
import {loadTimeline} from '../../src/data/today/timeline';
import {parseJournal} from '../../src/lib/journal/journalFile';
import {mealItemSchema} from '../../src/models/meal';
import {FIXTURE_VERSIONS, readFixture} from '../formats/fixtures';
import {BISCUIT_LABEL} from '../support/meals';
import {phoneWith} from '../support/phone';

const JOURNAL = readFixture(FIXTURE_VERSIONS[0], 'journal.json');
const JSON_SCALAR = /(?<=":)(?:"(?:[^"\\]|\\.)*"|[\w.-]+)/g;
const ODD_JSON_VALUES = [
  'null',
  '0',
  '-1',
  '0.5',
  '1e15',
  '1e300',
  '""',
  '"2027-02-30"',
  '"__proto__"',
  '[]',
  '{}',
];
const ODD_LABEL_WORDS = [
  '',
  '0',
  '0.0',
  '1,046',
  '99999999',
  '<0.5',
  '1/0',
  '%',
  'kJ',
  'kcal',
  'mg',
  'ml',
  'per serving',
  '\n',
];

/** Replaces up to `maxCount` matches of `pattern` in `text`. */
function createMutations(
  text: string,
  pattern: RegExp,
  replacement: fc.Arbitrary<string>,
  maxCount: number,
) {
  const edit = fc.tuple(fc.nat(text.match(pattern).length - 1), replacement);
  return fc.array(edit, {minLength: 1, maxLength: maxCount}).map(edits => {
    const replacements = new Map(edits);
    let index = 0;
    return text.replace(pattern, match => replacements.get(index++) ?? match);
  });
}

test('a misread label gives a valid item or none', () => {
  const word = fc.oneof(fc.constantFrom(...ODD_LABEL_WORDS), fc.string());
  fc.assert(
    fc.property(
      createMutations(BISCUIT_LABEL.join('\n'), /\S+/g, word, 6),
      text => {
        mealItemSchema.optional().parse(parseLabel(text.split('\n')));
      },
    ),
    {numRuns: 1000},
  );
});

test('a journal file cut at any character is refused', () => {
  fc.assert(
    fc.property(
      fc.nat(JOURNAL.length - 1),
      length => !parseJournal(JOURNAL.slice(0, length)).ok,
    ),
  );
});

test('a journal file with one odd value is refused whole, or restores data that loads', async () => {
  const value = fc.constantFrom(...ODD_JSON_VALUES);
  await fc.assert(
    fc.asyncProperty(
      createMutations(JOURNAL, JSON_SCALAR, value, 1),
      async text => {
        const {core} = await phoneWith();
        if ((await restoreJournal(core, text)).ok) {
          await loadTimeline(core, core.today());
          await loadServingDays(core);
        } else {
          expect(await countJournalItems(core)).toBe(0);
        }
      },
    ),
    {numRuns: 60},
  );
});
