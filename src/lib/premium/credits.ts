import type {Profile} from '../../models/account';
import {DAILY_CREDITS, TRIAL_CREDITS} from '../../models/premium';
import type {Instant, LocalDate} from '../../models/time';
import {addDays} from '../calendar/dates';
import {zoneNamed} from '../calendar/zone';

/** The daily credits spent on the last day on which any were. */
export interface DailyUsage {
  date: LocalDate;
  /** Midnight after `date`, in the zone in which its first credit was spent. */
  endsAt: Instant;
  spentCount: number;
}

export interface CreditState {
  timeZone: string;
  premiumUntil: Instant | null;
  dailyUsage: DailyUsage | null;
  trialSpentCount: number;
  extraCredits: number;
}

export type CreditBalance = Pick<
  Profile,
  'creditsToday' | 'extraCredits' | 'trialCredits' | 'creditsDate'
>;

export interface CreditCharge {
  source: 'daily' | 'trial' | 'extra';
  changes: Partial<CreditState>;
}

export function isPremiumAt(
  premiumUntil: Instant | null,
  now: Instant,
): boolean {
  return premiumUntil !== null && premiumUntil > now;
}

/**
 * A new day starts only when the last one has ended in its own zone and the
 * local date has advanced, so no change of zone repeats or hastens a reset.
 */
function getCurrentUsage(
  {dailyUsage, timeZone}: CreditState,
  now: Instant,
): DailyUsage {
  const zone = zoneNamed(timeZone);
  const date = zone.dateOf(now);
  if (dailyUsage && (now < dailyUsage.endsAt || date <= dailyUsage.date)) {
    return dailyUsage;
  }
  const endsAt = zone.instantOf(Date.parse(addDays(date, 1)));
  return {date, endsAt, spentCount: 0};
}

export function computeBalance(
  state: CreditState,
  now: Instant,
): CreditBalance {
  const usage = getCurrentUsage(state, now);
  const isPremium = isPremiumAt(state.premiumUntil, now);
  return {
    creditsToday: isPremium ? DAILY_CREDITS - usage.spentCount : 0,
    extraCredits: state.extraCredits,
    trialCredits: isPremium ? 0 : TRIAL_CREDITS - state.trialSpentCount,
    creditsDate: usage.date,
  };
}

/** The effect of spending one credit, extras last. `undefined` if none remains. */
export function computeCharge(
  state: CreditState,
  now: Instant,
): CreditCharge | undefined {
  const {creditsToday, trialCredits, extraCredits} = computeBalance(state, now);
  if (creditsToday > 0) {
    const usage = getCurrentUsage(state, now);
    const dailyUsage = {...usage, spentCount: usage.spentCount + 1};
    return {source: 'daily', changes: {dailyUsage}};
  }
  if (trialCredits > 0) {
    const trialSpentCount = state.trialSpentCount + 1;
    return {source: 'trial', changes: {trialSpentCount}};
  }
  return extraCredits > 0
    ? {source: 'extra', changes: {extraCredits: extraCredits - 1}}
    : undefined;
}
