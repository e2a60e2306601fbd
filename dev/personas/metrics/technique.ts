import {clamp} from '../../../src/lib/stats';
import type {Sport} from '../../../src/models/sport';
import {moment, over, type Draft, type Generators} from '../draft';
import type {Daily} from '../life';
import type {Traits} from '../traits';
import {sessionsOn, type Session} from '../workouts/sessions';
import {tracesOn, type Tick} from '../workouts/trace';

const TICKS_PER_READING = 3;

function ticksOf(sport: Sport): Daily<Tick[]> {
  const isRecorded = ({habit, variant}: Session): boolean =>
    habit.sport === sport && variant !== 'noHeartRate';
  // Traces are costly, so a day without the sport is not traced.
  return (life, day) =>
    sessionsOn(life, day).some(isRecorded)
      ? tracesOn(life, day).flatMap(({session, ticks}) =>
          isRecorded(session) ? ticks : [],
        )
      : [];
}

function sensor(
  sport: Sport,
  valueOf: (tick: Tick, traits: Traits) => number,
  noise: number,
  step = 1,
): Daily<Draft[]> {
  return (life, day) => {
    const dice = life.dice(`${sport}-sensor-${noise}`, day);
    return ticksOf(sport)(life, day)
      .filter((_, index) => index % TICKS_PER_READING === 0)
      .map(tick =>
        moment(
          'Watch',
          tick.start,
          dice.around(valueOf(tick, life.traits), noise),
          step,
        ),
      );
  };
}

export const technique: Generators = {
  runningSpeed: sensor('run', tick => tick.speedMps, 0.02, 0.01),
  runningPower: sensor(
    'run',
    (tick, {weightKg}) => weightKg * (1.5 + 0.55 * tick.speedMps) * tick.work,
    4,
  ),
  strideLength: sensor(
    'run',
    tick => (tick.speedMps * 60 * 100) / tick.stepsPerMin,
    1.2,
  ),
  verticalOscillation: sensor(
    'run',
    tick => 10.4 - 0.5 * tick.speedMps,
    0.15,
    0.1,
  ),
  groundContact: sensor('run', tick => 385 - 42 * tick.speedMps, 3),
  stepCadence: sensor('run', tick => tick.stepsPerMin, 1),
  cyclingPower: sensor(
    'ride',
    (tick, {weightKg}) => 2.5 * weightKg * tick.work ** 2,
    11,
  ),
  cyclingCadence: sensor('ride', tick => 68 + 2.4 * tick.speedMps, 2),
  cyclingDistance: (life, day) =>
    ticksOf('ride')(life, day).map(tick =>
      over('Watch', tick, tick.speedMps * tick.durationS, 0.1),
    ),
  swimStrokes(life, day) {
    const dice = life.dice('strokes', day);
    return sessionsOn(life, day).flatMap(({workout}) =>
      workout.laps.map(lap =>
        over(
          'Watch',
          lap,
          dice.around(lap.stroke === 'breaststroke' ? 11 : 14, 0.8),
        ),
      ),
    );
  },
  workoutEffort: (life, day) =>
    sessionsOn(life, day).map(({workout, habit}) =>
      over(
        'Watch',
        workout,
        clamp(
          life.dice('effort', day).around(11 * habit.effort - 1.3, 0.6),
          1,
          10,
        ),
      ),
    ),
};
