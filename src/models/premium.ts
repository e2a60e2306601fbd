export const SUBSCRIPTION_PLANS = ['yearly', 'monthly'] as const;
export type SubscriptionPlan = (typeof SUBSCRIPTION_PLANS)[number];

export const CREDIT_PACKS = ['small', 'medium', 'large'] as const;
export type CreditPack = (typeof CREDIT_PACKS)[number];

export const CREDITS_PER_PACK: Record<CreditPack, number> = {
  small: 5,
  medium: 25,
  large: 100,
};

export type ProductId = SubscriptionPlan | CreditPack;

/** Days of history without premium, today included. */
export const FREE_DAY_COUNT = 7;
export const DAILY_CREDITS = 20;
export const TRIAL_CREDITS = 3;

export const PREMIUM_FEATURES = [
  'history',
  'insights',
  'plan',
  'export',
  'credits',
] as const;
export type PremiumFeature = (typeof PREMIUM_FEATURES)[number];
