import type {Generated, Selectable} from 'kysely';
import type {CreditCharge, DailyUsage} from '../../src/lib/premium/credits';
import type {AnswerReport} from '../../src/models/assistant';
import type {FocusId} from '../../src/models/focus';
import type {KeptImageKind} from '../../src/models/keptImage';
import type {Instant} from '../../src/models/time';

/** Names are camelCase here and snake_case in PostgreSQL. */
export interface Tables {
  accounts: {
    id: Generated<string>;
    email: string;
    focus: FocusId | null;
    timeZone: Generated<string>;
    premiumUntil: Instant | null;
    dailyUsage: DailyUsage | null;
    trialSpentCount: Generated<number>;
    extraCredits: Generated<number>;
    /** The highest revision given to any of the account's records. */
    revision: Generated<number>;
    createdAt: Instant;
  };
  /** Keeps a deleted account's spent credits from being granted again. */
  deletedAccounts: {
    emailHash: Buffer;
    dailyUsage: DailyUsage | null;
    trialSpentCount: number;
  };
  signInCodes: {
    emailHash: Buffer;
    codeHash: Buffer;
    attemptCount: number;
    expiresAt: Instant;
  };
  sessions: {tokenHash: Buffer; accountId: string; expiresAt: Instant};
  rateLimits: {keyHash: Buffer; requestCount: number; expiresAt: Instant};
  records: {
    accountId: string;
    collection: string;
    key: string;
    version: number;
    changedAt: Instant;
    value: unknown;
    revision: number;
  };
  purchases: {
    transactionId: string;
    /** `null` once the account is deleted. */
    accountId: string | null;
    premiumUntil: Instant | null;
    credits: number;
    createdAt: Instant;
  };
  creditCharges: {
    accountId: string;
    requestKey: string;
    requestHash: Buffer;
    source: CreditCharge['source'];
    createdAt: Instant;
  };
  answerReports: AnswerReport & {accountId: string; createdAt: Instant};
  keptImages: {
    id: Generated<string>;
    accountId: string;
    kind: KeptImageKind;
    title: string;
    png: Buffer;
    pngHash: Buffer;
    createdAt: Instant;
  };
}

export type Account = Selectable<Tables['accounts']>;
