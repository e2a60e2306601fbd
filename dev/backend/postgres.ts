import {randomBytes} from 'node:crypto';
import {existsSync} from 'node:fs';
import {userInfo} from 'node:os';
import {Client, escapeIdentifier} from 'pg';
import {migrateDatabase} from '../../server/database/migrate';

const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const CONNECT_TIMEOUT_MS = 3000;
const UNKNOWN_DATABASE = '3D000';
const UNKNOWN_ROLE = '28000';

function getErrorCode(error: unknown): string | undefined {
  return (error as NodeJS.ErrnoException).code;
}

async function runStatement(
  databaseUrl: string,
  statement: string,
): Promise<void> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Prefers the Unix socket, on which PostgreSQL's default set-up asks for no password. */
function buildLocalUrl(role: string): string {
  const socketDirectory = SOCKET_DIRECTORIES.find(directory =>
    existsSync(`${directory}/.s.PGSQL.5432`),
  );
  const query = socketDirectory ? `?host=${socketDirectory}` : '';
  return `postgres://${encodeURIComponent(role)}@127.0.0.1:5432/daykeel${query}`;
}

/** `DATABASE_URL`, or the local server as this user's role, or as `postgres` if there is no such role. */
export async function resolveDatabaseUrl(): Promise<string> {
  if (process.env.DATABASE_URL) {
    return process.env.DATABASE_URL;
  }
  const userUrl = buildLocalUrl(userInfo().username);
  const errorCode = await runStatement(userUrl, 'select 1').catch(getErrorCode);
  return errorCode === UNKNOWN_ROLE ? buildLocalUrl('postgres') : userUrl;
}

/** `URL` refuses the socket form `postgres://user@/name`, so the path is replaced as text. */
function replaceDatabaseName(databaseUrl: string, name: string): string {
  return databaseUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
}

function runAdminStatement(
  databaseUrl: string,
  statement: string,
): Promise<void> {
  return runStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement);
}

/** Creates the database if it is missing, and migrates it. Rejects with one line that says what to do. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'select 1').catch((error: unknown) => {
      if (getErrorCode(error) !== UNKNOWN_DATABASE) {
        throw error;
      }
      const name = escapeIdentifier(new Client(databaseUrl).database ?? '');
      return runAdminStatement(databaseUrl, `create database ${name}`);
    });
  } catch (error) {
    const cause = (error as Error).message || getErrorCode(error);
    throw new Error(
      `PostgreSQL is unreachable (${cause}): start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:5432/daykeel for a role that may create databases.`,
    );
  }
  await migrateDatabase(databaseUrl);
}

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

/** A migrated database with a unique name, on the server that `resolveDatabaseUrl` names. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `daykeel_test_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(await resolveDatabaseUrl(), name);
  await prepareDatabase(url);
  return {
    url,
    drop: () => runAdminStatement(url, `drop database ${name} with (force)`),
  };
}
