import type {Platform} from '../../models/metric';
import type {TargetType} from '../../models/plan';
import type {ScheduledSession} from '../../models/planSchedule';
import {SPORT_CODES, type Sport} from '../../models/sport';
import type {
  WatchStep,
  WatchTarget,
  WatchWorkout,
} from '../../services/watchScheduler';
import {getSessionName} from './sessionText';
import {buildStructure, type SessionStep} from './steps';

/** A watch alerts outside a range, so each target gets a margin on both sides. */
const HEART_RATE_MARGIN_BPM = 7;
const PACE_MARGIN = 0.05;
const OUTDOOR_SPORTS: Sport[] = ['run', 'walk', 'hike', 'ride'];

function toWatchTarget(targetType: TargetType, value: number): WatchTarget {
  return targetType === 'hr'
    ? {
        type: 'heartRate',
        min: value - HEART_RATE_MARGIN_BPM,
        max: value + HEART_RATE_MARGIN_BPM,
      }
    : {
        type: 'speed',
        min: 1000 / (value * (1 + PACE_MARGIN)),
        max: 1000 / (value * (1 - PACE_MARGIN)),
      };
}

export function toWatchWorkout(
  session: ScheduledSession,
  platform: Platform,
): WatchWorkout {
  const {warmup, steps, repeatCount, cooldown} = buildStructure(session);
  const toWatchStep = ({targetValue, ...step}: SessionStep): WatchStep =>
    targetValue === undefined
      ? step
      : {...step, target: toWatchTarget(session.targetType, targetValue)};
  return {
    date: session.date,
    title: getSessionName(session),
    sportCode: SPORT_CODES[session.sport][platform][0],
    isOutdoor: OUTDOOR_SPORTS.includes(session.sport),
    durationS: 60 * session.durationMin,
    ...(warmup && {warmup: toWatchStep(warmup)}),
    steps: steps.map(toWatchStep),
    repeatCount,
    ...(cooldown && {cooldown: toWatchStep(cooldown)}),
  };
}
