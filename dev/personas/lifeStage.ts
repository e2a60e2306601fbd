import type {Life} from './life';

const CYCLE_DAYS = 29;
const LUTEAL_DAYS = 14;
export const PREGNANCY_DAYS = 280;
/** How long before the anchor the latest period began. */
const LAST_PERIOD_DAYS_AGO = {cycling: 11, pregnant: 22 * 7 + 2};
const FADING_PERIODS_DAYS_AGO = [158, 262, 329, 381, 412];

export interface CycleDay {
  /** 0 on the day that the period starts. */
  index: number;
  periodDays: number;
  /** Negative before ovulation, and absent once cycles are irregular. */
  sinceOvulation?: number;
}

/** Days since the last period, up to the birth. */
export function daysPregnant(life: Life, day: number): number | undefined {
  const days = day - life.anchorDay + LAST_PERIOD_DAYS_AGO.pregnant;
  return life.traits.stage === 'pregnant' && days >= 0 && days < PREGNANCY_DAYS
    ? days
    : undefined;
}

export function cycleDayOf(life: Life, day: number): CycleDay | undefined {
  const {stage} = life.traits;
  if (!stage) {
    return undefined;
  }
  if (stage === 'menopause') {
    const daysAgo = FADING_PERIODS_DAYS_AGO.find(
      ago => life.anchorDay - ago <= day,
    );
    return daysAgo === undefined
      ? undefined
      : {index: day - life.anchorDay + daysAgo, periodDays: 3 + (daysAgo % 4)};
  }
  const latest = life.anchorDay - LAST_PERIOD_DAYS_AGO[stage];
  if (stage === 'pregnant' && day > latest + CYCLE_DAYS - 4) {
    return undefined;
  }
  const startOf = (cycle: number): number =>
    latest +
    cycle * CYCLE_DAYS +
    (cycle && Math.round(life.dice('cycle', cycle).around(0, 1)));
  let cycle = Math.floor((day - latest) / CYCLE_DAYS) + 1;
  while (startOf(cycle) > day) {
    cycle--;
  }
  return {
    index: day - startOf(cycle),
    periodDays: life.dice('period', cycle).whole(4, 6),
    sinceOvulation: day - startOf(cycle + 1) + LUTEAL_DAYS,
  };
}

/** 1 after ovulation and in pregnancy, when the body runs a little warmer; else 0. */
export function warmth(life: Life, day: number): number {
  return Number(
    (cycleDayOf(life, day)?.sinceOvulation ?? 0) > 0 ||
      (daysPregnant(life, day) ?? 0) > LUTEAL_DAYS,
  );
}
