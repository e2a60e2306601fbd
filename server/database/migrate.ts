import {Kysely, Migrator, PostgresDialect} from 'kysely';
import {Pool} from 'pg';
import * as accounts from './migrations/001-accounts';
import * as answerReports from './migrations/002-answer-reports';

/** Applied in name order. */
const MIGRATIONS = {
  '001-accounts': accounts,
  '002-answer-reports': answerReports,
};

const CONNECT_TIMEOUT_MS = 10_000;

/** Uses its own connection, with no statement timeout. Concurrent instances wait on Kysely's lock. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  const {error} = await new Migrator({
    db: new Kysely({dialect: new PostgresDialect({pool})}),
    provider: {getMigrations: async () => MIGRATIONS},
  }).migrateToLatest();
  await pool.end();
  if (error) {
    throw error as Error;
  }
}
