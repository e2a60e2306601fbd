import type {SessionRole} from '../../models/plan';
import type {
  ScheduledSession,
  VolumeChange,
  VolumeReason,
} from '../../models/planSchedule';
import {roundTo, sum} from '../stats';

export const MIN_MINUTES_PER_SESSION = 20;
const HOLD_FROM_PERCENT = 60;
const LOWERED_PERCENT = 90;
const RAISED_PERCENT = 105;

/** The minutes of each role. The long session takes the remainder, so the week adds up to `volumeMin`. */
export function splitVolume(
  volumeMin: number,
  sessionCount: number,
  longWeight: number,
): Record<SessionRole, number> {
  const otherCount = sessionCount - 1;
  const easy = Math.floor(volumeMin / (otherCount + longWeight));
  return {easy, quality: easy, long: volumeMin - otherCount * easy};
}

/** Fewer sessions keep their length, and more sessions share the same minutes, so neither adds strain. */
export function resizeVolume(
  volumeMin: number,
  fromCount: number,
  toCount: number,
): number {
  const resized = roundTo(volumeMin * Math.min(1, toCount / fromCount), 1);
  return Math.max(resized, toCount * MIN_MINUTES_PER_SESSION);
}

type SessionOutcome = Pick<ScheduledSession, 'state'>;

export interface VolumeLimits {
  minVolumeMin: number;
  maxVolumeMin: number;
  /** Set while the volume may not rise. */
  holdReason?: 'afterBreak' | 'pregnancy';
}

function countState(
  sessions: readonly SessionOutcome[],
  state: SessionOutcome['state'],
): number {
  return sessions.filter(session => session.state === state).length;
}

/** The next week's volume after a week of `volumeMin` with `sessions`. */
export function adaptVolume(
  volumeMin: number,
  sessions: readonly SessionOutcome[],
  {minVolumeMin, maxVolumeMin, holdReason}: VolumeLimits,
): {volumeMin: number; change: VolumeChange} {
  const doneCount = countState(sessions, 'done');
  const dueCount = doneCount + countState(sessions, 'missed');
  let nextMin = volumeMin;
  let reason: VolumeReason;
  if (countState(sessions, 'planned') > 0) {
    reason = 'pending';
  } else if (countState(sessions, 'unread') > 0) {
    reason = 'unread';
  } else if (dueCount === 0) {
    reason = 'noneDue';
  } else if (100 * doneCount < HOLD_FROM_PERCENT * dueCount) {
    nextMin = Math.max(
      minVolumeMin,
      roundTo((volumeMin * LOWERED_PERCENT) / 100, 1),
    );
    reason = nextMin < volumeMin ? 'lowered' : 'atMinimum';
  } else if (doneCount < dueCount) {
    reason = 'held';
  } else if (holdReason) {
    reason = holdReason;
  } else if (volumeMin >= maxVolumeMin) {
    reason = 'atMaximum';
  } else {
    nextMin = Math.min(
      maxVolumeMin,
      Math.floor((volumeMin * RAISED_PERCENT) / 100),
    );
    reason = 'raised';
  }
  const percent = roundTo((100 * Math.abs(nextMin - volumeMin)) / volumeMin, 1);
  return {volumeMin: nextMin, change: {reason, percent, doneCount, dueCount}};
}

export interface WeekTotals {
  plannedMin: number;
  doneMin: number;
  sessionCount: number;
  doneCount: number;
}

/** Paused sessions count in the week that they move to. Minutes are the planned ones. */
export function getWeekTotals(
  sessions: readonly ScheduledSession[],
): WeekTotals {
  const active = sessions.filter(({state}) => state !== 'paused');
  const done = sessions.filter(({state}) => state === 'done');
  return {
    plannedMin: sum(active.map(({durationMin}) => durationMin)),
    doneMin: sum(done.map(({durationMin}) => durationMin)),
    sessionCount: active.length,
    doneCount: done.length,
  };
}
