import {SLEEP_STATE} from '../../../src/models/categories';
import {MINUTE_MS} from '../../../src/models/time';
import {over, type Draft} from '../draft';
import type {Life} from '../life';
import {drinksOn, napsOn, nightOf, sweatsOn} from '../routine';
import {wearsWatch} from '../workouts/schedule';

const {inBed, unspecified, awake, core, deep, rem} = SLEEP_STATE;

/** Deep sleep comes early in the night, and dreams late. */
function stages(life: Life, day: number): Draft[] {
  const dice = life.dice('stages', day);
  const night = nightOf(life, day);
  const unrest = drinksOn(life, day - 1) + 4 * sweatsOn(life, day);
  const wakes = night.end - dice.whole(2, 9) * MINUTE_MS;
  const drafts: Draft[] = [];
  let start = night.start + dice.whole(7, 21) * MINUTE_MS;
  for (let cycle = 0; start < wakes; cycle++) {
    const usualMinutes = [
      [core, 20 + 5 * cycle],
      [deep, 32 - 11 * cycle],
      [core, 22],
      [rem, 11 + 7 * cycle],
      [awake, dice.chance(0.65 + 0.1 * unrest) ? 4 + unrest : 0],
    ];
    for (const [state, minutes] of usualMinutes) {
      const end = Math.min(
        wakes,
        start + Math.round(minutes * dice.between(0.6, 1.4)) * MINUTE_MS,
      );
      if (end > start) {
        const joined =
          drafts[drafts.length - 1]?.value === state ? drafts.pop() : undefined;
        drafts.push(over('Watch', {start: joined?.start ?? start, end}, state));
        start = end;
      }
    }
  }
  return drafts;
}

export function sleep(life: Life, day: number): Draft[] {
  const bed = over('Phone', nightOf(life, day), inBed);
  return wearsWatch(life, day)
    ? [
        bed,
        ...stages(life, day),
        ...napsOn(life, day).map(nap => over('Watch', nap, unspecified)),
      ]
    : [bed];
}
