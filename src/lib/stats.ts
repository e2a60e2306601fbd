import type {ValueRange} from '../models/measure';

/* A figure of no values is `undefined`, never 0 or NaN. */

export function sum(values: readonly number[]): number {
  let total = 0;
  for (let index = 0; index < values.length; index++) {
    total += values[index];
  }
  return total;
}

export function mean(values: readonly number[]): number | undefined {
  return values.length === 0 ? undefined : sum(values) / values.length;
}

export function extent(values: readonly number[]): ValueRange | undefined {
  let min = Infinity;
  let max = -Infinity;
  for (let index = 0; index < values.length; index++) {
    const value = values[index];
    min = value < min ? value : min;
    max = value > max ? value : max;
  }
  return min <= max ? {min, max} : undefined;
}

/** `rank` runs from 0 to 100; between two values the result is interpolated. */
export function percentile(
  values: readonly number[],
  rank: number,
): number | undefined {
  if (values.length === 0) {
    return undefined;
  }
  const sorted = Float64Array.from(values).sort();
  const position = ((sorted.length - 1) * rank) / 100;
  const below = sorted[Math.floor(position)];
  return below + (sorted[Math.ceil(position)] - below) * (position % 1);
}

export function median(values: readonly number[]): number | undefined {
  return percentile(values, 50);
}

/** Of a sample, so it divides by n − 1. */
export function standardDeviation(
  values: readonly number[],
): number | undefined {
  if (values.length < 2) {
    return undefined;
  }
  const centre = sum(values) / values.length;
  return Math.sqrt(
    sum(values.map(value => (value - centre) ** 2)) / (values.length - 1),
  );
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** To the nearest multiple of `step`, halves up, also where binary fractions fall just short. */
export function roundTo(value: number, step: number): number {
  const multiples = Math.round(value / step + 1e-9);
  return step < 1 ? multiples / (1 / step) : multiples * step;
}
