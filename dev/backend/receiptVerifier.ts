import type {ReceiptVerifier} from '../../server/premium/receipts';
import {CREDITS_PER_PACK} from '../../src/models/premium';
import type {Instant} from '../../src/models/time';
import {
  devPurchaseSchema,
  PLAN_DURATION_MS,
  type DevPurchase,
} from '../standIns/receipts';

function parseReceipt(receipt: string): DevPurchase | undefined {
  try {
    return devPurchaseSchema.parse(JSON.parse(receipt));
  } catch {
    return undefined;
  }
}

/** Accepts the receipts of the dev `Billing`. */
export function createDevReceiptVerifier(now: () => Instant): ReceiptVerifier {
  return async receipt => {
    const purchase = parseReceipt(receipt);
    if (!purchase) {
      return undefined;
    }
    const transactionId = `dev:${purchase.id}`;
    if ('pack' in purchase) {
      const credits = CREDITS_PER_PACK[purchase.pack];
      return {transactionId, premiumUntil: null, credits};
    }
    // The preview's clock can be set far behind the server's.
    const startsAt = Math.max(purchase.startsAt, now());
    const premiumUntil = startsAt + PLAN_DURATION_MS[purchase.plan];
    return {transactionId, premiumUntil, credits: 0};
  };
}
