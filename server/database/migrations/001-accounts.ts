import {sql, type Kysely} from 'kysely';

/** Instants are milliseconds since 1970, as in the app. */
export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table accounts (
      id uuid primary key default gen_random_uuid(),
      email text not null unique,
      focus text,
      time_zone text not null default 'UTC',
      premium_until bigint,
      daily_usage jsonb,
      trial_spent_count integer not null default 0,
      extra_credits integer not null default 0 check (extra_credits >= 0),
      revision bigint not null default 0,
      created_at bigint not null
    );

    create table deleted_accounts (
      email_hash bytea primary key,
      daily_usage jsonb,
      trial_spent_count integer not null
    );

    create table sign_in_codes (
      email_hash bytea primary key,
      code_hash bytea not null,
      attempt_count integer not null,
      expires_at bigint not null
    );

    create table sessions (
      token_hash bytea primary key,
      account_id uuid not null references accounts on delete cascade,
      expires_at bigint not null
    );
    create index on sessions (account_id);

    create table rate_limits (
      key_hash bytea primary key,
      request_count integer not null,
      expires_at bigint not null
    );

    create table records (
      account_id uuid not null references accounts on delete cascade,
      collection text not null,
      key text not null,
      version integer not null,
      changed_at bigint not null,
      value json not null,
      revision bigint not null,
      primary key (account_id, collection, key)
    );
    create index on records (account_id, revision);

    create table purchases (
      transaction_id text primary key,
      account_id uuid references accounts on delete set null,
      premium_until bigint,
      credits integer not null,
      created_at bigint not null
    );
    create index on purchases (account_id);

    create table credit_charges (
      account_id uuid not null references accounts on delete cascade,
      request_key text not null,
      request_hash bytea not null,
      source text not null,
      created_at bigint not null,
      primary key (account_id, request_key)
    );

    create table kept_images (
      id uuid primary key default gen_random_uuid(),
      account_id uuid not null references accounts on delete cascade,
      kind text not null,
      title text not null,
      png bytea not null,
      png_hash bytea not null,
      created_at bigint not null,
      unique (account_id, png_hash)
    );
  `.execute(database);
}
