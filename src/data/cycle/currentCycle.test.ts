import fc from 'fast-check';
import {expect, test} from 'vitest';
import {phoneWith, sample} from '../../../test/support/phone';
import {addDays} from '../../lib/calendar/dates';
import {sum} from '../../lib/stats';
import {FLOW} from '../../models/categories';
import {loadCurrentCycle, loadCycle} from './cycle';

test('recent history gives the same prediction as the whole history', async () => {
  const lengthsArbitrary = fc.array(fc.integer({min: 16, max: 48}), {
    minLength: 20,
    maxLength: 24,
  });
  await fc.assert(
    fc.asyncProperty(lengthsArbitrary, async lengths => {
      const samples = lengths.flatMap((_, index) =>
        [1, 2, 3, 4].map(offset => {
          const date = addDays(
            '2027-01-07',
            -offset - sum(lengths.slice(0, index)),
          );
          return sample('menstrualFlow', FLOW.medium, `${date}T08:00`);
        }),
      );
      const {core} = await phoneWith({samples});
      const {prediction, cycleDay} = await loadCycle(core);
      expect(await loadCurrentCycle(core)).toMatchObject({
        prediction,
        cycleDay,
      });
    }),
    {numRuns: 15},
  );
});
