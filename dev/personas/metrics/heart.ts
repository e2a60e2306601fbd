import {firstIndexFrom} from '../../../src/lib/collections';
import {MINUTE_MS, SECOND_MS} from '../../../src/models/time';
import {moment, over, type Draft, type Generators} from '../draft';
import {drift, isDue, shape, type Life} from '../life';
import {daysPregnant, warmth} from '../lifeStage';
import {slotsOn} from '../movement';
import {drinksOn, isIll, nightOf, tagOn} from '../routine';
import {sessionsOn, type Session} from '../workouts/sessions';
import {TICK_S, tracesOn} from '../workouts/trace';

const READING_EVERY_S = 300;
const COOL_DOWN_S = 180;
const HRV_EVERY_SLOTS = {inBed: 6, up: 24, training: Infinity};

/** Beats a minute above the person's usual resting rate, on the day and the night before it. */
function strainOn(life: Life, day: number): number {
  return (
    2.4 * drinksOn(life, day - 1) +
    (isIll(life, day) ? 7 : 0) +
    (tagOn(life, day - 1) === 'nightShift' ? 3 : 0) +
    warmth(life, day) +
    (daysPregnant(life, day) ?? 0) / 18 -
    2.5 * shape(life, day) +
    life.dice('strain', day).around(drift(life, 'strain', day, 25), 1.1)
  );
}

function restingOn(life: Life, day: number): number {
  return life.traits.restingHeartRate + strainOn(life, day);
}

/** How far the rate falls in the minute after a workout. */
function recoveryOf(life: Life, {workout, habit}: Session): number {
  return Math.round(
    life
      .dice(`recovery-${workout.id}`, 0)
      .around(16 + life.traits.cardioFitness / 2, 2.5) * habit.effort,
  );
}

function duringWorkouts(life: Life, day: number): Draft[] {
  return tracesOn(life, day)
    .filter(({session}) => session.variant !== 'noHeartRate')
    .flatMap(({session, ticks}) => {
      const last = ticks[ticks.length - 1].heartRate;
      const fall = 2 * recoveryOf(life, session);
      const coolDown = Array.from({length: COOL_DOWN_S / TICK_S}, (_, index) =>
        moment(
          'Watch',
          session.end + index * TICK_S * SECOND_MS,
          last - fall * (1 - 0.5 ** ((index * TICK_S) / 60)),
        ),
      );
      return [
        ...ticks.map(tick => moment('Watch', tick.start, tick.heartRate)),
        ...coolDown,
      ];
    });
}

function heartRate(life: Life, day: number): Draft[] {
  const dice = life.dice('heartRate', day);
  const resting = restingOn(life, day);
  const drafts: Draft[] = [];
  let rate = resting;
  for (const {start, end, state, steps} of slotsOn(life, day)) {
    const target =
      resting + (state === 'inBed' ? -4 : 10 + Math.min(42, steps / 15));
    for (
      let time = start;
      state !== 'training' && time < end;
      time += READING_EVERY_S * SECOND_MS
    ) {
      rate +=
        (target - rate) * 0.6 +
        dice.between(-1, 1) * (state === 'inBed' ? 2.5 : 6);
      drafts.push({
        source: 'Watch',
        start: time,
        end: time,
        value: Math.round(rate),
      });
    }
  }
  return drafts.concat(duringWorkouts(life, day));
}

function hrv(life: Life, day: number): Draft[] {
  const dice = life.dice('hrv', day);
  const slots = slotsOn(life, day);
  const bedtime = firstIndexFrom(
    slots,
    nightOf(life, day + 1).start,
    slot => slot.end,
  );
  const [today, tonight] = [day, day + 1].map(each =>
    life.dice('hrvLevel', each).around(-0.03 * strainOn(life, each), 0.06),
  );
  return slots.flatMap((slot, index) =>
    (index + 1) % HRV_EVERY_SLOTS[slot.state] === 0
      ? [
          moment(
            'Watch',
            slot.start,
            life.traits.hrvMs *
              (slot.state === 'inBed' ? 1.15 : 0.9) *
              Math.exp(dice.around(index < bedtime ? today : tonight, 0.13)),
            0.1,
          ),
        ]
      : [],
  );
}

function measured(life: Life, day: number): Session[] {
  return sessionsOn(life, day).filter(
    session => session.course && session.variant !== 'noHeartRate',
  );
}

export const heart: Generators = {
  heartRate,
  hrv,
  restingHeartRate: (life, day) => [
    moment('Watch', nightOf(life, day).end, restingOn(life, day)),
  ],
  walkingHeartRate: (life, day) => [
    moment(
      'Watch',
      life.at(day, 16 * 60),
      life.dice('walkingRate', day).around(restingOn(life, day) + 39, 2.5),
    ),
  ],
  heartRateRecovery: (life, day) =>
    measured(life, day)
      .filter(session => session.habit.effort > 0.5)
      .map(session =>
        moment('Watch', session.end + MINUTE_MS, recoveryOf(life, session)),
      ),
  cardioFitness: (life, day) =>
    measured(life, day).map(session =>
      moment(
        'Watch',
        session.end,
        life.traits.cardioFitness +
          2.6 * shape(life, day) +
          0.5 * drift(life, 'fitness', day, 18),
        0.1,
      ),
    ),
  highHeartRateEvent: (life, day) =>
    isIll(life, day) && !isIll(life, day - 1)
      ? [
          over(
            'Watch',
            {start: life.at(day, 19 * 60), end: life.at(day, 19 * 60 + 10)},
            0,
          ),
        ]
      : [],
  lowHeartRateEvent: (life, day) =>
    isDue(life, day, 9, 3) && restingOn(life, day) < 48
      ? [
          over(
            'Watch',
            {start: life.at(day, 4 * 60), end: life.at(day, 4 * 60 + 10)},
            0,
          ),
        ]
      : [],
};
