import {z} from 'zod';
import {
  profileSchema,
  sessionSchema,
  type Profile,
  type ProfileUpdate,
  type Session,
} from '../../models/account';
import type {ApiClient} from '../client';

export async function postCodeRequest(
  client: ApiClient,
  email: string,
): Promise<void> {
  await client.sendRequest(
    {method: 'POST', path: '/auth/session', body: {email}},
    z.object({}),
  );
}

export function postSession(
  client: ApiClient,
  body: {email: string; code: string},
): Promise<Session> {
  return client.sendRequest(
    {method: 'POST', path: '/auth/session', body},
    sessionSchema,
  );
}

export async function deleteSession(client: ApiClient): Promise<void> {
  await client.sendRequest(
    {method: 'DELETE', path: '/auth/session'},
    z.unknown(),
  );
}

/** Returns the whole profile, with the current balance. */
export function putProfile(
  client: ApiClient,
  body: ProfileUpdate,
): Promise<Profile> {
  return client.sendRequest(
    {method: 'PUT', path: '/profile', body},
    profileSchema,
  );
}

export function fetchProfile(client: ApiClient): Promise<Profile> {
  return client.sendRequest({method: 'GET', path: '/profile'}, profileSchema);
}

export function postReceipt(
  client: ApiClient,
  receipt: string,
): Promise<Profile> {
  return client.sendRequest(
    {method: 'POST', path: '/receipts', body: {receipt}},
    profileSchema,
  );
}

export function fetchAccountData(client: ApiClient): Promise<object> {
  return client.sendRequest(
    {method: 'GET', path: '/account'},
    z.looseObject({}),
  );
}

export async function deleteAccountData(client: ApiClient): Promise<void> {
  await client.sendRequest({method: 'DELETE', path: '/account'}, z.unknown());
}
