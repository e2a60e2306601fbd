import {MINUTE_MS, type TimeSpan} from '../../src/models/time';
import {drift, isWeekend, remembered, season, shape, type Life} from './life';
import {isIll, napsOn, nightOf, tagOn} from './routine';
import {sessionsOn} from './workouts/sessions';

const SLOT_MS = 10 * MINUTE_MS;
const COOL_DOWN_MS = 3 * MINUTE_MS;

/** How likely a walk is in each hour from midnight, in sixteenths. */
const WORKDAY = '111111127211541127321100';
const DAY_OFF = '000000001245434543221100';
const ON_SHIFT = '433333451111111222223554';

/** Ten minutes of a day. Steps during workouts are not counted here. */
export interface Slot extends TimeSpan {
  state: 'inBed' | 'up' | 'training';
  steps: number;
  carriesPhone: boolean;
}

export function stepsOn(life: Life, day: number): number {
  const level =
    0.08 * season(day) +
    0.08 * drift(life, 'steps', day, 20) +
    0.08 * shape(life, day);
  const usual =
    life.traits.steps *
    Math.exp(life.dice('steps', day).around(level, isWeekend(day) ? 0.3 : 0.2));
  if (isIll(life, day)) {
    return usual * 0.25;
  }
  return tagOn(life, day) === 'travel' ? usual * 1.6 : usual;
}

function rhythmOn(life: Life, day: number): string {
  if ([day - 1, day].some(each => tagOn(life, each) === 'nightShift')) {
    return ON_SHIFT;
  }
  return isWeekend(day) ? DAY_OFF : WORKDAY;
}

export const slotsOn = remembered((life, day): Slot[] => {
  const span = life.spanOf(day);
  const slots: Slot[] = [];
  for (let start = span.start; start < span.end; start += SLOT_MS) {
    slots.push({
      start,
      end: start + SLOT_MS,
      state: 'up',
      steps: 0,
      carriesPhone: false,
    });
  }
  function mark(start: number, end: number, state: Slot['state']): void {
    const from = Math.max(0, Math.floor((start - span.start) / SLOT_MS));
    for (
      let index = from;
      index < slots.length && slots[index].start < end;
      index++
    ) {
      slots[index].state = state;
    }
  }
  for (const rest of [
    nightOf(life, day),
    nightOf(life, day + 1),
    ...napsOn(life, day),
  ]) {
    mark(rest.start, rest.end, 'inBed');
  }
  for (const session of sessionsOn(life, day)) {
    mark(session.start, session.end + COOL_DOWN_MS, 'training');
  }

  const dice = life.dice('movement', day);
  const rhythm = rhythmOn(life, day);
  let total = 0;
  slots.forEach((slot, index) => {
    if (slot.state === 'up') {
      const roll = dice.between(0, 16);
      const walks =
        roll < Number(rhythm[Math.floor((24 * index) / slots.length)]);
      slot.steps = walks ? dice.between(150, 800) : Math.max(0, 12 - roll) * 7;
      slot.carriesPhone = roll < 7;
      total += slot.steps;
    }
  });
  const scale = stepsOn(life, day) / total;
  for (const slot of slots) {
    slot.steps = Math.min(1200, Math.round(slot.steps * scale));
  }
  return slots;
});
