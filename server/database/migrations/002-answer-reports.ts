import {sql, type Kysely} from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table answer_reports (
      account_id uuid not null references accounts on delete cascade,
      request_key text not null,
      reason text not null,
      question text not null,
      answer text not null,
      created_at bigint not null,
      primary key (account_id, request_key)
    );
  `.execute(database);
}
