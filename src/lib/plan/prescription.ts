import type {SessionRole, TrainingPlan} from '../../models/plan';
import type {
  Prescription,
  SessionKind,
  WeekParameters,
} from '../../models/planSchedule';
import {roundTo} from '../stats';
import {EASIER_PERCENT, FULL_PERCENT} from './restrictions';
import {getRunIntervalS, RUN_WALK_INTERVAL_S} from './steps';
import {getTargetValue} from './targets';
import {splitVolume} from './volume';

const MIN_QUALITY_VOLUME_MIN = 120;

/** What limits a session on its date. */
export interface SessionLimits {
  returnPercent: number;
  hasPregnancyLimits: boolean;
  isEasier: boolean;
}

function getReduction(limits: SessionLimits): Prescription['reduction'] {
  if (limits.isEasier) {
    return 'byUser';
  }
  return limits.returnPercent < FULL_PERCENT ? 'afterBreak' : undefined;
}

function getKind(
  plan: TrainingPlan,
  week: WeekParameters,
  role: SessionRole,
  limits: SessionLimits,
): SessionKind {
  if (plan.isStarter) {
    const hasWalking = getRunIntervalS(week.starterLevel) < RUN_WALK_INTERVAL_S;
    return plan.sport === 'run' && hasWalking ? 'runWalk' : 'easy';
  }
  const allowsQuality =
    week.volumeMin >= MIN_QUALITY_VOLUME_MIN && !limits.hasPregnancyLimits;
  const isDowngraded =
    getReduction(limits) !== undefined ||
    (role === 'quality' && !allowsQuality);
  return isDowngraded ? 'easy' : role;
}

export function createPrescription(
  plan: TrainingPlan,
  week: WeekParameters,
  role: SessionRole,
  limits: SessionLimits,
): Prescription {
  const {sport, targetType, isStarter, longWeight} = plan;
  const kind = getKind(plan, week, role, limits);
  const sessionCount = week.days.weekdays.length;
  const fullMin = splitVolume(week.volumeMin, sessionCount, longWeight)[role];
  const percent = limits.isEasier ? EASIER_PERCENT : limits.returnPercent;
  const easyTargetValue = getTargetValue(
    targetType,
    week.targetBasis,
    isStarter ? 'starter' : 'easy',
  );
  return {
    sport,
    role,
    kind,
    durationMin: roundTo((fullMin * percent) / 100, 1),
    targetType,
    targetValue:
      kind === 'quality'
        ? getTargetValue(targetType, week.targetBasis, 'quality')
        : easyTargetValue,
    easyTargetValue,
    runIntervalS: getRunIntervalS(week.starterLevel),
    reduction: getReduction(limits),
  };
}

/** The duration that a full session has once the user makes it easier. */
export function getEasierMinutes({durationMin}: Prescription): number {
  return roundTo((durationMin * EASIER_PERCENT) / 100, 1);
}
