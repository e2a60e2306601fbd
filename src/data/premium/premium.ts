import {isPremiumAt, type CreditBalance} from '../../lib/premium/credits';
import type {Instant, LocalDate} from '../../models/time';
import {loadAccount} from '../account/account';
import type {Core} from '../core';

export interface PremiumStatus {
  isPremium: boolean;
  /** The day on which premium ends or ended. */
  endsOn?: LocalDate;
  /** The mirrored server balance. Absent without an account. */
  credits?: CreditBalance;
}

/** The server's value when signed in, else `Billing`'s. After a 401, the later of the two. 0 if there is none. */
async function loadPremiumUntil(core: Core): Promise<Instant> {
  const account = await loadAccount(core);
  const mirrored = account?.profile.premiumUntil;
  const serverUntil = mirrored ? Date.parse(mirrored) : 0;
  if (account?.sessionId) {
    return serverUntil;
  }
  const entitlement = await core.services.billing?.getEntitlement();
  return Math.max(serverUntil, entitlement?.premiumUntil ?? 0);
}

export async function isPremium(core: Core): Promise<boolean> {
  return isPremiumAt(await loadPremiumUntil(core), core.now());
}

export async function loadPremiumStatus(core: Core): Promise<PremiumStatus> {
  const premiumUntil = await loadPremiumUntil(core);
  const isActive = isPremiumAt(premiumUntil, core.now());
  const profile = (await loadAccount(core))?.profile;
  return {
    isPremium: isActive,
    endsOn: premiumUntil > 0 ? core.calendar.dateOf(premiumUntil) : undefined,
    credits: profile && {
      creditsToday: isActive ? profile.creditsToday : 0,
      extraCredits: profile.extraCredits,
      trialCredits: profile.trialCredits,
      creditsDate: profile.creditsDate,
    },
  };
}
