import {z} from 'zod';
import {createApiClient, type ApiClient} from '../../api/client';
import {ApiError, getApiFailure} from '../../lib/account/apiError';
import {profileSchema, type Profile} from '../../models/account';
import {SYNC_AREAS} from '../../models/sync';
import type {Core} from '../core';
import {singleRecord} from '../storage/collection';
import {saving} from '../storage/records';

/** The keychain entry of the bearer token. */
export const TOKEN_SECRET_NAME = 'sessionToken';

const linkedAccountSchema = z.object({
  /** The server's latest profile, mirrored for offline use. */
  profile: profileSchema,
  /** Local and unique per sign-in, to discard the responses of an earlier session. `null` after a 401. */
  sessionId: z.string().nullable(),
  cursors: z.record(z.enum(SYNC_AREAS), z.int()),
  /** After a sign-in during onboarding, the areas that are not yet fully downloaded. */
  awaitedAreas: z.array(z.enum(SYNC_AREAS)),
});
export type LinkedAccount = z.infer<typeof linkedAccountSchema>;

/** The account that owns this phone's synced records. Absent when they belong to none. */
export const LINKED_ACCOUNT = singleRecord('account', 1, linkedAccountSchema);

export function loadAccount(core: Core): Promise<LinkedAccount | undefined> {
  return core.records.get(LINKED_ACCOUNT);
}

export async function isSignedIn(core: Core): Promise<boolean> {
  return Boolean((await loadAccount(core))?.sessionId);
}

/** Mirrors a profile that the server returned, such as after a charge. */
export function saveProfile(core: Core, profile: Profile): Promise<void> {
  return core.records.runTransaction(async () => {
    const account = await loadAccount(core);
    return account?.profile.id === profile.id &&
      JSON.stringify(account.profile) !== JSON.stringify(profile)
      ? [saving(LINKED_ACCOUNT, {...account, profile})]
      : [];
  });
}

/** Ends the session `sessionId`, and keeps the account's records on the phone. */
export function expireSession(core: Core, sessionId: string): Promise<void> {
  return core.records.runTransaction(async () => {
    const account = await loadAccount(core);
    return account?.sessionId === sessionId
      ? [saving(LINKED_ACCOUNT, {...account, sessionId: null})]
      : [];
  });
}

/** Runs requests as the signed-in user. Without a session, or on a 401, it rejects as `unauthorized`. */
export async function callApi<Result>(
  core: Core,
  sendRequests: (client: ApiClient, sessionId: string) => Promise<Result>,
): Promise<Result> {
  const sessionId = (await loadAccount(core))?.sessionId;
  if (!sessionId) {
    throw new ApiError('unauthorized');
  }
  const token = await core.services.secrets.get(TOKEN_SECRET_NAME);
  try {
    return await sendRequests(createApiClient(core.services, token), sessionId);
  } catch (error) {
    if (getApiFailure(error) === 'unauthorized') {
      await expireSession(core, sessionId);
    }
    throw error;
  }
}
