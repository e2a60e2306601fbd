import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type {ZodTypeProvider} from 'fastify-type-provider-zod';
import type {Instant} from '../src/models/time';
import type {DatabaseConnection} from './database/connection';
import type {Mailer} from './mailer';
import type {ModelClient} from './model/modelClient';
import type {ReceiptVerifier} from './premium/receipts';

/** The dependencies that an entry hands to the API. */
export interface ServerContext extends DatabaseConnection {
  mailer: Mailer;
  /** The key of every keyed hash. All instances share it. */
  secret: string;
  now(): Instant;
  /** Without it, only the operator's command grants premium or credits. */
  verifyReceipt?: ReceiptVerifier;
  /** Without it, open questions and plate photos are not read. */
  model?: ModelClient;
  /** Replaces the default time limit of a meal photo request. */
  photoDeadlineMs?: number;
}

/** A Fastify instance whose routes take zod schemas. */
export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;
