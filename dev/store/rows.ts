import {byStart} from '../../src/lib/calendar/spans';
import type {Platform, StoreType} from '../../src/models/metric';
import type {Sample} from '../../src/models/sample';
import {SPORT_CODES, STROKE_CODES} from '../../src/models/sport';
import type {RouteState, Workout} from '../../src/models/workout';
import type {
  RowDetail,
  SampleRow,
  WorkoutEventRow,
  WorkoutRow,
} from '../../src/services/healthStore';

export function keptDetail(
  detail: RowDetail | undefined,
  type: string,
  platform: Platform,
): RowDetail | undefined {
  if (platform === 'ios' || type === 'MedicalResource') {
    return detail;
  }
  return detail?.name !== undefined && type.startsWith('Nutrition.')
    ? {name: detail.name}
    : undefined;
}

function storeValue(value: number, type: StoreType): number | undefined {
  if (!type.codes) {
    return value / (type.scale ?? 1);
  }
  const match = Object.entries(type.codes).find(([, ours]) => ours === value);
  return match ? Number(match[0]) : type.otherCode;
}

/** A sample whose value the platform has no code for is left out. */
export function sampleRows(
  samples: Sample[],
  type: StoreType,
  platform: Platform,
): SampleRow[] {
  const rows: SampleRow[] = [];
  for (const sample of samples) {
    const value = storeValue(sample.value, type);
    if (value !== undefined) {
      const {id, start, end, source, sourceKind} = sample;
      const row: SampleRow = {id, start, end, value, source, sourceKind};
      const detail = keptDetail(sample.detail, type.name, platform);
      rows.push(detail ? {...row, detail} : row);
    }
  }
  return rows;
}

function eventRows(workout: Workout, platform: Platform): WorkoutEventRow[] {
  const pauses = workout.pauses.flatMap(({start, end}) => [
    {kind: 'pause', start, end: start},
    ...(end < workout.end ? [{kind: 'resume', start: end, end}] : []),
  ]);
  const laps = workout.laps.map(({start, end, stroke}) => ({
    kind: 'lap',
    start,
    end,
    ...(stroke && {stroke: STROKE_CODES[stroke][platform]}),
  }));
  return [...pauses, ...laps].sort(byStart);
}

export function workoutRow(
  workout: Workout,
  route: RouteState,
  platform: Platform,
): WorkoutRow {
  const {humidityPercent} = workout;
  const row: WorkoutRow = {
    id: workout.id,
    activity: SPORT_CODES[workout.sport][platform][0],
    start: workout.start,
    end: workout.end,
    durationS: workout.activeS,
    events: eventRows(workout, platform),
    route,
    source: workout.source,
    device: workout.device,
    title: workout.title,
    utcOffsetMin: workout.utcOffsetMin,
    indoor: workout.indoor,
    distanceM: workout.distanceM,
    energyKcal: workout.energyKcal,
    elevationGainM: workout.elevationGainM,
    meanHeartRate: workout.meanHeartRate,
    poolLengthM: workout.poolLengthM,
    ...(platform === 'ios' && {
      temperatureC: workout.temperatureC,
      humidity: humidityPercent && humidityPercent / 100,
      weatherCode: workout.weatherCode,
    }),
  };
  return Object.fromEntries(
    Object.entries(row).filter(([, value]) => value !== undefined),
  ) as WorkoutRow;
}
