import {hex} from '@scure/base';
import {CREDITS_PER_PACK} from '../../src/models/premium';
import type {
  Billing,
  Entitlement,
  PurchaseOutcome,
} from '../../src/services/billing';
import type {Clock} from '../../src/services/device';
import type {KeyValueStorage} from '../../src/services/storage';
import {PLAN_DURATION_MS, type DevPurchase} from './receipts';

const STORAGE_KEY = 'purchases.v1';
const PRICES = {
  yearly: '£34.99',
  monthly: '£4.99',
  small: '£0.99',
  medium: '£2.99',
  large: '£8.99',
};

export const BILLING_MODES = ['succeed', 'fail', 'cancel'] as const;

export interface DevBilling extends Billing {
  mode: (typeof BILLING_MODES)[number];
  delayMs: number;
  /** Adds or removes a yearly subscription that needs no purchase and is not stored. */
  setPremium(isPremium: boolean): void;
}

function createPurchaseId(): string {
  return hex.encode(crypto.getRandomValues(new Uint8Array(12)));
}

function computeEntitlement(purchases: DevPurchase[]): Entitlement {
  let premiumUntil: number | null = null;
  let extraCredits = 0;
  for (const purchase of purchases) {
    if ('plan' in purchase) {
      const expiresAt = purchase.startsAt + PLAN_DURATION_MS[purchase.plan];
      premiumUntil = Math.max(premiumUntil ?? 0, expiresAt);
    } else {
      extraCredits += CREDITS_PER_PACK[purchase.pack];
    }
  }
  const receipts = purchases.map(purchase => JSON.stringify(purchase));
  return {premiumUntil, extraCredits, receipts};
}

/** Keeps purchases in `storage` and charges nothing. */
export function createDevBilling(
  clock: Clock,
  storage: KeyValueStorage,
): DevBilling {
  let presetPurchase: DevPurchase | undefined;

  async function loadPurchases(): Promise<DevPurchase[]> {
    const stored = await storage.getMany([STORAGE_KEY]);
    return JSON.parse(stored[STORAGE_KEY] ?? '[]') as DevPurchase[];
  }

  async function getEntitlement(): Promise<Entitlement> {
    const purchases = await loadPurchases();
    return computeEntitlement(purchases.concat(presetPurchase ?? []));
  }

  async function simulateStoreCall(): Promise<void> {
    await new Promise<void>(resolve => setTimeout(resolve, billing.delayMs));
    if (billing.mode === 'fail') {
      throw new Error('Billing mode is "fail"');
    }
  }

  async function addPurchase(purchase: DevPurchase): Promise<PurchaseOutcome> {
    await simulateStoreCall();
    if (billing.mode === 'cancel') {
      return 'cancelled';
    }
    const purchases = [...(await loadPurchases()), purchase];
    await storage.setMany({[STORAGE_KEY]: JSON.stringify(purchases)});
    return 'purchased';
  }

  const billing: DevBilling = {
    mode: 'succeed',
    delayMs: 600,
    getPrices: async () => PRICES,
    getEntitlement,
    async purchaseSubscription(plan) {
      const {premiumUntil} = await getEntitlement();
      const startsAt = Math.max(clock.now(), premiumUntil ?? 0);
      return addPurchase({id: createPurchaseId(), plan, startsAt});
    },
    buyCredits: pack => addPurchase({id: createPurchaseId(), pack}),
    async restore() {
      await simulateStoreCall();
      return getEntitlement();
    },
    setPremium(isPremium) {
      if (isPremium) {
        const startsAt = clock.now();
        presetPurchase ??= {id: createPurchaseId(), plan: 'yearly', startsAt};
      } else {
        presetPurchase = undefined;
      }
    },
  };
  return billing;
}
