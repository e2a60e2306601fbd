import {roundTo} from '../../src/lib/stats';
import {SECOND_MS, type Instant} from '../../src/models/time';
import type {Life} from './life';
import {sessionsOn, type Session} from './workouts/sessions';

export interface Capture {
  id: string;
  kind: 'photo' | 'video';
  takenAt: Instant;
  durationS?: number;
}

const VIDEO_INDEX = 3;

function capturesDuring(
  life: Life,
  {workout, course, start, end}: Session,
): Capture[] {
  if (!course || workout.sport === 'ride') {
    return [];
  }
  const dice = life.dice(`captures-${workout.id}`, 0);
  const count = workout.sport === 'run' ? 2 : dice.pick([0, 1, 5, 5]);
  return Array.from({length: count}, (_, index) => {
    const share = (index + dice.between(0.8, 1.2)) / (count + 1);
    const taken = {
      id: `${workout.id}-capture-${index}`,
      takenAt: roundTo(start + (end - start) * share, SECOND_MS),
    };
    return index === VIDEO_INDEX
      ? {...taken, kind: 'video', durationS: dice.whole(6, 28)}
      : {...taken, kind: 'photo'};
  });
}

export function capturesOn(life: Life, day: number): Capture[] {
  const captures = sessionsOn(life, day).flatMap(session =>
    capturesDuring(life, session),
  );
  const dice = life.dice('snapshot', day);
  if (life.traits.kit.includes('phone') && dice.chance(0.35)) {
    captures.push({
      id: `snapshot-${day}`,
      kind: 'photo',
      takenAt: life.at(day, dice.between(21.5, 22) * 60),
    });
  }
  return captures;
}
