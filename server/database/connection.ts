import {Socket} from 'node:net';
import {CamelCasePlugin, Kysely, PostgresDialect} from 'kysely';
import {Pool, TypeOverrides, types} from 'pg';
import type {Tables} from './tables';

const POOL_SIZE = 10;
const CONNECT_TIMEOUT_MS = 4000;
const STATEMENT_TIMEOUT_MS = 6000;
/** Longer than any statement or idle period, so only a dead connection reaches it. */
const SOCKET_TIMEOUT_MS = 8000;

export type Database = Kysely<Tables>;

export interface DatabaseConnection {
  database: Database;
  /** The pool behind `database`, for prepared statements, which Kysely lacks. */
  pool: Pool;
}

function createSocket(): Socket {
  const socket = new Socket();
  return socket.setTimeout(SOCKET_TIMEOUT_MS, () => socket.destroy());
}

/** Connects on first use, and reconnects after an outage. */
export function connectDatabase(databaseUrl: string): DatabaseConnection {
  const typeParsers = new TypeOverrides();
  typeParsers.setTypeParser(types.builtins.INT8, Number);
  const pool = new Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    idleTimeoutMillis: STATEMENT_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: STATEMENT_TIMEOUT_MS,
    stream: createSocket,
    types: typeParsers,
  });
  // A lost connection rejects its query. Without listeners it would also end the process.
  pool.on('error', () => undefined);
  pool.on('connect', client => client.on('error', () => undefined));
  const database = new Kysely<Tables>({
    dialect: new PostgresDialect({pool}),
    plugins: [new CamelCasePlugin({maintainNestedObjectKeys: true})],
  });
  return {database, pool};
}

/** Socket errors, and the SQLSTATE classes for connections, access, resources and shutdown. */
const UNAVAILABLE_CODE =
  /^(E(CONN\w+|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|\w+UNREACH)|(08|28|3D|53|57)\w{3}|25006|25P03)$/;
/** pg gives its own connection errors no code. */
const UNAVAILABLE_MESSAGE =
  /^(Connection terminated|timeout (exceeded|expired)|Client .* not queryable|SASL)/;

export function isDatabaseUnavailable({
  code = '',
  syscall,
  message,
}: NodeJS.ErrnoException): boolean {
  return (
    syscall === 'connect' ||
    UNAVAILABLE_CODE.test(code) ||
    UNAVAILABLE_MESSAGE.test(message)
  );
}
