import type {Platform} from '../../models/metric';
import {SPORT_CODES, SPORTS, STROKE_CODES, STROKES} from '../../models/sport';
import {SECOND_MS, type TimeSpan} from '../../models/time';
import type {RouteState, Workout} from '../../models/workout';
import type {WorkoutRow} from '../../services/healthStore';
import {byStart, totalMinutes} from '../calendar/spans';
import {clamp} from '../stats';

/** A pause that was never resumed lasts to the end. */
function pausesOf({events, start, end}: WorkoutRow): TimeSpan[] {
  const pauses: TimeSpan[] = [];
  let open: TimeSpan | undefined;
  for (const event of [...events].sort(byStart)) {
    const at = clamp(event.start, start, end);
    if (event.kind === 'pause' && !open) {
      open = {start: at, end};
      pauses.push(open);
    } else if (event.kind === 'resume' && open) {
      open.end = at;
      open = undefined;
    }
  }
  return pauses.filter(pause => pause.end > pause.start);
}

export function toWorkout(row: WorkoutRow, platform: Platform): Workout {
  const {
    activity,
    durationS,
    events,
    humidity,
    route,
    distanceM,
    energyKcal,
    ...same
  } = row;
  const pauses = pausesOf(row);
  const unpausedS =
    (row.end - row.start) / SECOND_MS - totalMinutes(pauses) * 60;
  return {
    ...same,
    sport:
      SPORTS.find(sport => SPORT_CODES[sport][platform].includes(activity)) ??
      'other',
    activeS: durationS !== undefined && durationS > 0 ? durationS : unpausedS,
    pauses,
    laps: events
      .filter(({kind}) => kind === 'lap')
      .map(({start, end, stroke}) => ({
        start,
        end,
        stroke: STROKES.find(name => STROKE_CODES[name][platform] === stroke),
      })),
    route: route as RouteState,
    // The stores write 0 where nothing was measured.
    distanceM: distanceM || undefined,
    energyKcal: energyKcal || undefined,
    // Watches store humidity a hundred times too large.
    humidityPercent:
      humidity !== undefined && humidity <= 1 ? humidity * 100 : humidity,
  };
}
