import {z} from 'zod';
import {profileSchema, profileUpdateSchema} from '../../src/models/account';
import type {Api, ServerContext} from '../context';
import {loadAccountData} from './accountData';
import {buildProfile, deleteAccount, updateAccount} from './accounts';

/** Zones are cached by name, so the many spellings of one zone are stored as one. */
function getCanonicalZone(timeZone: string): string {
  return new Intl.DateTimeFormat('en-US', {timeZone}).resolvedOptions()
    .timeZone;
}

export function addAccountRoutes(api: Api, context: ServerContext): void {
  const {database, now} = context;

  api.get(
    '/profile',
    {schema: {summary: 'Get the profile', response: {200: profileSchema}}},
    async ({account}) => buildProfile(account, now()),
  );

  api.put(
    '/profile',
    {
      schema: {
        summary: 'Set the focus or the time zone',
        body: profileUpdateSchema,
        response: {200: profileSchema},
      },
    },
    async ({account, body: {focus, timeZone}}) => {
      if (focus === undefined && timeZone === undefined) {
        return buildProfile(account, now());
      }
      const updatedAccount = await updateAccount(database, account.id, {
        focus,
        timeZone: timeZone && getCanonicalZone(timeZone),
      });
      return buildProfile(updatedAccount, now());
    },
  );

  api.get(
    '/account',
    {
      schema: {
        summary: 'Download everything stored about the account',
        response: {200: z.record(z.string(), z.unknown())},
      },
    },
    ({account}) => loadAccountData(context, account),
  );

  api.delete(
    '/account',
    {schema: {summary: 'Delete the account', response: {204: z.undefined()}}},
    async ({account}, reply) => {
      await deleteAccount(context, account.id);
      return reply.status(204).send();
    },
  );
}
