import type {Services} from '../../services';
import type {Billing} from '../../services/billing';
import type {Core} from '../core';

export async function isPremium(core: Core): Promise<boolean> {
  const services: Services & {billing?: Billing} = core.services;
  const entitlement = await services.billing?.getEntitlement();
  return (entitlement?.premiumUntil ?? 0) > core.now();
}
