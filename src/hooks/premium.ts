import {useTranslation} from 'react-i18next';
import {showToast} from '../contexts/toast';
import type {Core} from '../data/core';
import {
  isPremium,
  loadPremiumStatus,
  type PremiumStatus,
} from '../data/premium/premium';
import {
  buyCredits,
  loadPrices,
  purchaseSubscription,
  restorePurchases,
  type PurchaseResult,
} from '../data/premium/purchases';
import type {CreditPack, ProductId, SubscriptionPlan} from '../models/premium';
import {
  useCoreAction,
  useCoreQuery,
  type Action,
  type Load,
} from './useCoreQuery';

/** Whether the user has premium, or `undefined` until the first load finishes. */
export function usePremium(): boolean | undefined {
  return useCoreQuery(['isPremium'], isPremium).data;
}

export function usePremiumStatus(): Load<PremiumStatus> {
  return useCoreQuery(['premiumStatus'], loadPremiumStatus);
}

export function usePrices(): Load<Record<ProductId, string> | undefined> {
  return useCoreQuery(['prices'], loadPrices);
}

/** Reports every result, a store failure included, in a toast. */
function usePurchaseAction<Input>(
  purchase: (core: Core, input: Input) => Promise<PurchaseResult>,
): Action<Input, PurchaseResult> {
  const {t} = useTranslation('premium');
  return useCoreAction(
    async (core, input: Input) => {
      const result = await purchase(core, input);
      showToast({text: t(`result.${result}`), failed: result === 'refused'});
      return result;
    },
    () => showToast({text: t('result.failed'), failed: true}),
  );
}

export function useSubscribe(): Action<SubscriptionPlan, PurchaseResult> {
  return usePurchaseAction(purchaseSubscription);
}

export function useBuyCredits(): Action<CreditPack, PurchaseResult> {
  return usePurchaseAction(buyCredits);
}

export function useRestorePurchases(): Action<void, PurchaseResult> {
  return usePurchaseAction(restorePurchases);
}
