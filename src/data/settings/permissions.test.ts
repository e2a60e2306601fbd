import {expect, test} from 'vitest';
import {phoneWith} from '../../../test/support/phone';
import {loadPermissionOverview} from './permissions';

test.each([
  ['android', 'denied'],
  ['ios', 'noData'],
])('on %s, refused sleep has the status %s', async (platform, expected) => {
  const {core} = await phoneWith({
    persona: 'everyday',
    conditions: {platform, denied: ['sleep']},
  });
  const {health} = await loadPermissionOverview(core);
  expect(health.slice(0, 2)).toEqual([
    {kind: 'sleep', status: expected},
    {kind: 'steps', status: 'allowed'},
  ]);
});
