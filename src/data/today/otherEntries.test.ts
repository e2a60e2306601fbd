import {expect, test} from 'vitest';
import {createEntry} from '../../../test/support/entries';
import {phoneWith} from '../../../test/support/phone';
import {FLOW, INTENSITY} from '../../models/categories';
import {loadOtherEntries} from './otherEntries';

test.each([
  [{weight: 72.4}, 1],
  [{systolic: 120, diastolic: 80}, 1],
  [{headache: INTENSITY.mild}, 1],
  [{menstrualFlow: FLOW.light}, 1],
  [{water: 250}, 0],
  [{dietaryEnergy: 120, caffeine: 60}, 0],
])('an entry of %j is listed %d times', async (values, expectedCount) => {
  const {core} = await phoneWith();
  await core.health.save(createEntry('a', values));
  expect(await loadOtherEntries(core, '2027-01-07')).toHaveLength(
    expectedCount,
  );
});
