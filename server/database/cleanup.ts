import {HOUR_MS} from '../../src/models/time';
import type {Api, ServerContext} from '../context';

const EXPIRING_TABLES = ['signInCodes', 'sessions', 'rateLimits'] as const;

export async function deleteExpiredRows({
  database,
  now,
}: ServerContext): Promise<void> {
  for (const table of EXPIRING_TABLES) {
    await database.deleteFrom(table).where('expiresAt', '<=', now()).execute();
  }
}

export function scheduleCleanup(api: Api, context: ServerContext): void {
  const timer = setInterval(() => {
    deleteExpiredRows(context).catch(() =>
      api.log.warn('Expired rows could not be deleted'),
    );
  }, HOUR_MS);
  api.addHook('onClose', async () => clearInterval(timer));
}
