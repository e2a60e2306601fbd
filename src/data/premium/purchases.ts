import type {
  CreditPack,
  ProductId,
  SubscriptionPlan,
} from '../../models/premium';
import type {Billing} from '../../services/billing';
import {isSignedIn} from '../account/account';
import type {Core} from '../core';
import {recordPlanSuspension} from '../plan/suspension';
import {isPremium, loadPremiumStatus} from './premium';
import {redeemNewReceipts, redeemReceipts} from './receipts';

/** With `pending` the server was unreachable, and sync delivers the receipts later. */
type Delivery = 'delivered' | 'pending' | 'refused';

export type PurchaseResult =
  | 'subscribed'
  | 'creditsAdded'
  | 'restored'
  | 'nothingToRestore'
  | 'cancelled'
  | Exclude<Delivery, 'delivered'>;

function requireBilling({services}: Core): Billing {
  if (!services.billing) {
    throw new Error('services.billing is undefined in this build');
  }
  return services.billing;
}

/** `undefined` in a build without `Billing`. */
export async function loadPrices(
  core: Core,
): Promise<Record<ProductId, string> | undefined> {
  return core.services.billing?.getPrices();
}

async function deliverReceipts(
  core: Core,
  redeem: (core: Core) => Promise<number>,
): Promise<Delivery> {
  if (!(await isSignedIn(core))) {
    // No record changed, so subscribers must be told to read the entitlement again.
    await core.refresh().catch(() => undefined);
    return 'delivered';
  }
  try {
    return (await redeem(core)) === 0 ? 'delivered' : 'refused';
  } catch {
    return 'pending';
  }
}

export async function purchaseSubscription(
  core: Core,
  plan: SubscriptionPlan,
): Promise<PurchaseResult> {
  const {endsOn} = await loadPremiumStatus(core);
  if ((await requireBilling(core).purchaseSubscription(plan)) === 'cancelled') {
    return 'cancelled';
  }
  if (endsOn) {
    // A failed write must not stop the delivery of a paid purchase.
    await recordPlanSuspension(core, endsOn).catch(() => undefined);
  }
  const delivery = await deliverReceipts(core, redeemNewReceipts);
  return delivery === 'delivered' ? 'subscribed' : delivery;
}

export async function buyCredits(
  core: Core,
  pack: CreditPack,
): Promise<PurchaseResult> {
  if ((await requireBilling(core).buyCredits(pack)) === 'cancelled') {
    return 'cancelled';
  }
  const delivery = await deliverReceipts(core, redeemNewReceipts);
  return delivery === 'delivered' ? 'creditsAdded' : delivery;
}

export async function restorePurchases(core: Core): Promise<PurchaseResult> {
  const {receipts} = await requireBilling(core).restore();
  const delivery = await deliverReceipts(core, () =>
    redeemReceipts(core, receipts),
  );
  if (await isPremium(core)) {
    return 'restored';
  }
  return delivery === 'delivered' ? 'nothingToRestore' : delivery;
}
