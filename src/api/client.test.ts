import {expect, test} from 'vitest';
import {devNetwork} from '../../dev/standIns/network';
import {fetchProfile} from './account/accountApi';
import {createApiClient} from './client';

test.each([
  [401, 'unauthorized'],
  [402, 'paymentRequired'],
  [403, 'paymentRequired'],
  [422, 'rejected'],
  [429, 'rateLimited'],
  [502, 'unavailable'],
  [200, 'unavailable'],
])('status %i with an HTML body fails as %s', async (status, failure) => {
  const api = {send: async () => ({status, body: '<html>'})};
  const client = createApiClient({api, network: devNetwork()});
  await expect(fetchProfile(client)).rejects.toMatchObject({failure});
});

test('an offline phone sends nothing', async () => {
  const requests = [];
  const network = devNetwork();
  network.setOnline(false);
  const client = createApiClient({
    api: {send: request => requests.push(request)},
    network,
  });
  await expect(fetchProfile(client)).rejects.toMatchObject({
    failure: 'offline',
  });
  expect(requests).toEqual([]);
});
