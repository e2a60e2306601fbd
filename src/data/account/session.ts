import {
  deleteAccountData,
  deleteSession,
  postCodeRequest,
  postSession,
} from '../../api/account/accountApi';
import {createApiClient} from '../../api/client';
import {clearChat, setConsent} from '../assistant/chat';
import type {Core} from '../core';
import {listPendingRecords} from '../sync/collections';
import {linkAccount, unlinkAccount} from '../sync/ownership';
import {syncAccount} from '../sync/sync';
import {
  callApi,
  expireSession,
  loadAccount,
  TOKEN_SECRET_NAME,
} from './account';

export interface Credentials {
  email: string;
  code: string;
}

export function requestCode(core: Core, email: string): Promise<void> {
  return postCodeRequest(createApiClient(core.services), email);
}

export async function signIn(
  core: Core,
  credentials: Credentials,
): Promise<void> {
  const client = createApiClient(core.services);
  const {token, profile} = await postSession(client, credentials);
  // The previous session ends first, so its records are never sent with the new token.
  const previous = await loadAccount(core);
  if (previous?.sessionId) {
    await expireSession(core, previous.sessionId);
  }
  // Compared by address, since a server restored from a backup can give the same user a new id.
  if (previous && previous.profile.email !== profile.email) {
    await unlinkAccount(core, {stashesPending: true});
  }
  await core.services.secrets.set(TOKEN_SECRET_NAME, token);
  await linkAccount(core, profile);
  // The code is spent, so a failed first sync must not fail the sign-in. It is retried later.
  await syncAccount(core).catch(() => undefined);
}

/** Works offline: changes that cannot be uploaded are stashed for this account's next sign-in. */
export async function signOut(core: Core): Promise<void> {
  if ((await listPendingRecords(core)).length > 0) {
    await syncAccount(core).catch(() => undefined);
  }
  const token = await core.services.secrets.get(TOKEN_SECRET_NAME);
  await unlinkAccount(core, {stashesPending: true});
  await core.services.secrets.remove(TOKEN_SECRET_NAME);
  await deleteSession(createApiClient(core.services, token)).catch(
    () => undefined,
  );
}

export async function deleteAccount(core: Core): Promise<void> {
  await callApi(core, deleteAccountData);
  await clearChat(core);
  await setConsent(core, false);
  await unlinkAccount(core, {stashesPending: false});
  await core.services.secrets.remove(TOKEN_SECRET_NAME);
}
