import type {Prescription} from '../../models/planSchedule';
import {roundTo} from '../stats';

/** One run and the walk after it. */
export const RUN_WALK_INTERVAL_S = 150;
const FIRST_RUN_S = 60;
const RUN_S_PER_LEVEL = 15;
const WARMUP_WALK_S = 300;

export interface SessionStep {
  phase: 'warmup' | 'work' | 'recovery' | 'cooldown';
  durationS: number;
  /** In the unit of the session's `targetType`. Walking steps have none. */
  targetValue?: number;
}

export interface SessionStructure {
  warmup?: SessionStep;
  /** Performed `repeatCount` times. */
  steps: SessionStep[];
  repeatCount: number;
  cooldown?: SessionStep;
}

export function getRunIntervalS(starterLevel: number): number {
  return Math.min(
    RUN_WALK_INTERVAL_S,
    FIRST_RUN_S + RUN_S_PER_LEVEL * starterLevel,
  );
}

function buildRunWalkStructure(session: Prescription): SessionStructure {
  const {durationMin, runIntervalS, targetValue} = session;
  const intervalsS = 60 * durationMin - WARMUP_WALK_S;
  const remainderS = intervalsS % RUN_WALK_INTERVAL_S;
  return {
    warmup: {phase: 'warmup', durationS: WARMUP_WALK_S},
    steps: [
      {phase: 'work', durationS: runIntervalS, targetValue},
      {phase: 'recovery', durationS: RUN_WALK_INTERVAL_S - runIntervalS},
    ],
    repeatCount: Math.floor(intervalsS / RUN_WALK_INTERVAL_S),
    cooldown:
      remainderS > 0 ? {phase: 'cooldown', durationS: remainderS} : undefined,
  };
}

/** The quality target applies to the middle half, to the nearest minute. */
function buildQualityStructure(session: Prescription): SessionStructure {
  const {durationMin, targetValue, easyTargetValue} = session;
  const easyS = 60 * roundTo(durationMin / 4, 1);
  const easyPart = {durationS: easyS, targetValue: easyTargetValue};
  return {
    warmup: {phase: 'warmup', ...easyPart},
    steps: [
      {phase: 'work', durationS: 60 * durationMin - 2 * easyS, targetValue},
    ],
    repeatCount: 1,
    cooldown: {phase: 'cooldown', ...easyPart},
  };
}

/** The steps add up to the session's duration. */
export function buildStructure(session: Prescription): SessionStructure {
  const {kind, durationMin, targetValue} = session;
  switch (kind) {
    case 'runWalk':
      return buildRunWalkStructure(session);
    case 'quality':
      return buildQualityStructure(session);
    default:
      return {
        steps: [{phase: 'work', durationS: 60 * durationMin, targetValue}],
        repeatCount: 1,
      };
  }
}

/** Every step in the order performed, with repeats written out. */
export function flattenSteps(structure: SessionStructure): SessionStep[] {
  const {warmup, steps, repeatCount, cooldown} = structure;
  return [
    ...(warmup ? [warmup] : []),
    ...Array.from({length: repeatCount}, () => steps).flat(),
    ...(cooldown ? [cooldown] : []),
  ];
}
