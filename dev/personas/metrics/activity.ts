import {chunk} from '../../../src/lib/collections';
import {sum} from '../../../src/lib/stats';
import {MINUTE_MS, SECOND_MS, type TimeSpan} from '../../../src/models/time';
import {over, type Draft, type Generators} from '../draft';
import type {Daily, Life} from '../life';
import {slotsOn} from '../movement';
import {wearsWatch} from '../workouts/schedule';
import {sessionsOn} from '../workouts/sessions';
import {tracesOn, type Tick} from '../workouts/trace';

const STEP_PER_HEIGHT = 0.42;
const TICKS_PER_SAMPLE = 6;
const PHONE_SHARE = 0.95;
const PHONE_LAG_MS = 20 * SECOND_MS;
const BRISK_STEPS = 420;
const FLOOR_M = 3;

function totalOf(
  ticks: Tick[],
  perSecond: (tick: Tick) => number,
): TimeSpan & {value: number} {
  return {
    start: ticks[0].start,
    end: ticks[ticks.length - 1].end,
    value: sum(ticks.map(tick => perSecond(tick) * tick.durationS)),
  };
}

/** Watch and phone both count a walk, and disagree a little. */
function onFoot(
  perStep: (life: Life) => number,
  perSecond: (tick: Tick) => number,
  step: number,
): Daily<Draft[]> {
  return (life, day) => {
    const worn = wearsWatch(life, day);
    const drafts: Draft[] = [];
    for (const slot of slotsOn(life, day)) {
      const value = slot.steps * perStep(life);
      if (value > 0 && worn) {
        drafts.push(over('Watch', slot, value, step));
      }
      if (value > 0 && slot.carriesPhone) {
        drafts.push(
          over(
            'Phone',
            {start: slot.start + PHONE_LAG_MS, end: slot.end},
            value * PHONE_SHARE,
            step,
          ),
        );
      }
    }
    for (const {session, ticks} of tracesOn(life, day)) {
      const source = session.variant === 'noHeartRate' ? 'Phone' : 'Watch';
      for (const part of ticks[0].stepsPerMin > 0
        ? chunk(ticks, TICKS_PER_SAMPLE)
        : []) {
        const total = totalOf(part, perSecond);
        drafts.push(over(source, total, total.value, step));
      }
    }
    return drafts;
  };
}

function activeEnergy(life: Life, day: number): Draft[] {
  const drafts = slotsOn(life, day)
    .filter(slot => slot.state === 'up')
    .map(slot =>
      over(
        'Watch',
        slot,
        life.traits.weightKg * (0.02 + slot.steps * 0.0005),
        0.01,
      ),
    );
  for (const {session, ticks} of tracesOn(life, day)) {
    const perWork =
      (session.workout.energyKcal ?? 0) /
      totalOf(ticks, tick => tick.work).value;
    for (const part of chunk(ticks, TICKS_PER_SAMPLE)) {
      const total = totalOf(part, tick => tick.work * perWork);
      drafts.push(over('Watch', total, total.value, 0.01));
    }
  }
  return drafts;
}

export const phoneActivity: Generators = {
  steps: onFoot(
    () => 1,
    tick => tick.stepsPerMin / 60,
    1,
  ),
  distance: onFoot(
    life => (life.traits.heightCm * STEP_PER_HEIGHT) / 100,
    tick => tick.speedMps,
    0.1,
  ),
};

export const watchActivity: Generators = {
  activeEnergy,
  exercise: (life, day) => [
    ...slotsOn(life, day)
      .filter(slot => slot.steps > BRISK_STEPS)
      .map(({start, steps}) => {
        const minutes = Math.ceil((steps - BRISK_STEPS) / 130);
        return over(
          'Watch',
          {start, end: start + minutes * MINUTE_MS},
          minutes,
        );
      }),
    ...sessionsOn(life, day).map(({workout}) =>
      over('Watch', workout, workout.activeS / 60),
    ),
  ],
  floors(life, day) {
    const dice = life.dice('floors', day);
    return [
      ...slotsOn(life, day)
        .filter(slot => slot.steps > 100 && dice.chance(0.35))
        .map(slot => over('Watch', slot, dice.whole(1, 3))),
      ...sessionsOn(life, day).flatMap(({workout, course}) =>
        course && course.gainM > FLOOR_M && workout.sport !== 'ride'
          ? [over('Watch', workout, course.gainM / FLOOR_M)]
          : [],
      ),
    ];
  },
  standHours: (life, day) =>
    chunk(slotsOn(life, day), 6)
      .filter(hour => hour.some(slot => slot.state !== 'inBed'))
      .map(hour => {
        const stood = hour.some(
          slot => slot.state === 'training' || slot.steps > 55,
        );
        return over(
          'Watch',
          {start: hour[0].start, end: hour[hour.length - 1].end},
          Number(stood),
        );
      }),
};
