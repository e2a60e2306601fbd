import {z} from 'zod';
import {
  CREDIT_PACKS,
  SUBSCRIPTION_PLANS,
  type SubscriptionPlan,
} from '../../src/models/premium';
import {DAY_MS} from '../../src/models/time';

/** A dev receipt is this object as JSON. */
export const devPurchaseSchema = z.union([
  z.object({
    id: z.string(),
    plan: z.enum(SUBSCRIPTION_PLANS),
    startsAt: z.number(),
  }),
  z.object({id: z.string(), pack: z.enum(CREDIT_PACKS)}),
]);
export type DevPurchase = z.infer<typeof devPurchaseSchema>;

export const PLAN_DURATION_MS: Record<SubscriptionPlan, number> = {
  monthly: 31 * DAY_MS,
  yearly: 365 * DAY_MS,
};
