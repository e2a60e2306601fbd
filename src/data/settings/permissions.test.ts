import {expect, test} from 'vitest';
import {phoneWith} from '../../../test/support/phone';
import {changePermission, loadPermissionOverview} from './permissions';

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

test.each([
  ['android', 'blocked', 1],
  ['android', 'askable', 0],
  ['ios', 'blocked', 0],
])(
  'on %s, a request that ends as %s opens Settings %i times',
  async (platform, state, expected) => {
    const {core, services} = await phoneWith({
      persona: 'empty',
      conditions: {platform},
    });
    services.permissions.states.notifications = 'askable';
    services.permissions.request = async () => state;
    await changePermission(core, 'notifications');
    expect(services.permissions.settingsOpened).toBe(expected);
  },
);
