import {
  buildWorkoutExport,
  loadExportContext,
} from '../../src/data/workouts/export';
import type {Core} from '../../src/data/core';
import type {RoutePoint, Workout} from '../../src/models/workout';
import type {WorkoutExportOptions} from '../../src/models/workoutExport';
import {SENSOR_NAMES, type Sensors} from '../../src/models/workoutRecording';
import {at, workout} from './phone';

export const START_TIME = '2027-01-06T08:00';
export const START = at(START_TIME);
const METRES_PER_DEGREE = (6_371_000 * Math.PI) / 180;

export const toInstant = (seconds: number) => START + seconds * 1000;

export const createSpan = (fromS: number, toS: number) => ({
  start: toInstant(fromS),
  end: toInstant(toS),
});

export function createRun(durationS: number, overrides: Partial<Workout> = {}) {
  return workout('run', START_TIME, 0, {
    end: toInstant(durationS),
    activeS: durationS,
    route: 'present',
    ...overrides,
  });
}

/** Points on one meridian, from `[metres north of the equator, seconds]` pairs. */
export function createRoute(pairs: number[][]): RoutePoint[] {
  return pairs.map(([metres, seconds]) => ({
    lat: metres / METRES_PER_DEGREE,
    lon: 10,
    t: toInstant(seconds),
  }));
}

/** Point `n` lies at latitude `n` × 0.001°, so neighbours are 111.2 m apart. They are 30 s apart. */
export function createNumberedRoute(numbers: number[]): RoutePoint[] {
  return numbers.map((number, index) => ({
    lat: number / 1000,
    lon: 10,
    t: toInstant(index * 30),
  }));
}

export const createSequence = (count: number) =>
  Array.from({length: count}, (_, index) => index);

/** Sensor values from `[seconds, value]` pairs. */
export function createSamples(pairs: number[][]) {
  return pairs.map(([seconds, value]) => ({
    ...createSpan(seconds, seconds),
    value,
  }));
}

export function createSensors(overrides: Partial<Sensors> = {}): Sensors {
  return {
    ...Object.fromEntries(SENSOR_NAMES.map(name => [name, []])),
    ...overrides,
  };
}

export async function createExportRequest(
  core: Core,
  {id, start}: Workout,
  options: Partial<WorkoutExportOptions>,
) {
  const {value: context} = await loadExportContext(core, {
    id,
    date: core.calendar.dateOf(start),
  });
  return {context, options: {...context.initialOptions, ...options}};
}

export async function exportWorkout(
  core: Core,
  exported: Workout,
  options: Partial<WorkoutExportOptions>,
) {
  const request = await createExportRequest(core, exported, options);
  return (await buildWorkoutExport(core, request)).content;
}

/** The text of an image or of all pages of a PDF, one entry per `<text>` element. */
export function listTexts({pages, svg}: {pages?: string[]; svg?: string}) {
  return [...(svg ?? pages.join('')).matchAll(/<text[^>]*>(.*?)<\/text>/g)].map(
    ([, text]) => text.replace(/<[^>]+>/g, '').trim(),
  );
}
