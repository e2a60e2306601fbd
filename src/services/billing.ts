import type {CreditPack, ProductId, SubscriptionPlan} from '../models/premium';
import type {Instant} from '../models/time';

export interface Entitlement {
  premiumUntil: Instant | null;
  /** Credits bought on this device. The server tracks how many remain. */
  extraCredits: number;
  /** One opaque proof per transaction, renewals included, for the server's receipt verifier. */
  receipts: string[];
}

export type PurchaseOutcome = 'purchased' | 'cancelled';

/** The app store's purchases. A failed call rejects. */
export interface Billing {
  /** Display prices, formatted in the store's currency. */
  getPrices(): Promise<Record<ProductId, string>>;
  /** Reads local state, so it works offline. */
  getEntitlement(): Promise<Entitlement>;
  purchaseSubscription(plan: SubscriptionPlan): Promise<PurchaseOutcome>;
  buyCredits(pack: CreditPack): Promise<PurchaseOutcome>;
  restore(): Promise<Entitlement>;
}
