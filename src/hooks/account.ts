import {useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {showToast} from '../contexts/toast';
import {
  isSignedIn,
  loadAccount,
  type LinkedAccount,
} from '../data/account/account';
import {buildAccountFile} from '../data/account/accountData';
import {
  deleteAccount,
  requestCode,
  signIn,
  signOut,
  type Credentials,
} from '../data/account/session';
import {ExportError} from '../data/export/exportJob';
import {listPendingRecords} from '../data/sync/collections';
import {syncAccount} from '../data/sync/sync';
import {describeFailure} from '../lib/account/apiError';
import type {ExportInput} from '../models/export';
import {redirectOnRefusal, SERVER_KEY, useApiAction} from './api';
import {useExportJob, type ExportControl} from './exportJob';
import {
  useCoreAction,
  useCoreQuery,
  type Action,
  type Load,
} from './useCoreQuery';

/** The form shows the error itself, and its 401 means a wrong code. */
const ignoreError = (): void => undefined;

export function useAccount(): Load<LinkedAccount | undefined> {
  return useCoreQuery(['account'], loadAccount);
}

/** `undefined` until the first load finishes. */
export function useIsSignedIn(): boolean | undefined {
  return useCoreQuery(['isSignedIn'], isSignedIn).data;
}

export function usePendingCount(): number | undefined {
  return useCoreQuery(
    ['pendingCount'],
    async core => (await listPendingRecords(core)).length,
  ).data;
}

export function useRequestCode(): Action<string> {
  return useCoreAction(requestCode, ignoreError);
}

export function useSignIn(): Action<Credentials> {
  const {t} = useTranslation('account');
  return useCoreAction(async (core, credentials: Credentials) => {
    await signIn(core, credentials);
    showToast({text: t('signIn.done', {email: credentials.email})});
  }, ignoreError);
}

export function useSignOut(): Action {
  const client = useQueryClient();
  return useCoreAction(async core => {
    await signOut(core);
    client.removeQueries({queryKey: [SERVER_KEY]});
  });
}

export function useSync(): Action {
  return useApiAction(syncAccount);
}

export function useDeleteAccount(): Action {
  const {t} = useTranslation('account');
  const client = useQueryClient();
  return useApiAction(async core => {
    await deleteAccount(core);
    client.removeQueries({queryKey: [SERVER_KEY]});
    showToast({text: t('delete.done')});
  });
}

export function useAccountDownload(): ExportControl<ExportInput> {
  return useExportJob(core =>
    buildAccountFile(core).catch((error: unknown) => {
      redirectOnRefusal(error);
      const {title, body} = describeFailure(error);
      throw new ExportError(`${title}. ${body}`);
    }),
  );
}
