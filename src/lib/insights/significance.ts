const FAMILY_ERROR_RATE = 0.05;

/** Abramowitz and Stegun 7.1.26 for erfc, highest power first. The absolute error is under 1.5e-7. */
const ERFC_COEFFICIENTS = [
  1.061405429, -1.453152027, 1.421413741, -0.284496736, 0.254829592,
];
const ERFC_SCALE = 0.3275911;

/** The two-sided p-value of a standard normal score. */
export function computePValue(zScore: number): number {
  const x = Math.abs(zScore) / Math.SQRT2;
  const t = 1 / (1 + ERFC_SCALE * x);
  const polynomial = ERFC_COEFFICIENTS.reduce(
    (total, coefficient) => (total + coefficient) * t,
    0,
  );
  return polynomial * Math.exp(-x * x);
}

/** Holm's step-down correction. Returns the accepted tests in ascending order of `pValue`. */
export function selectSignificant<Test extends {pValue: number}>(
  tests: readonly Test[],
): Test[] {
  const sorted = [...tests].sort((a, b) => a.pValue - b.pValue);
  const firstRejectedIndex = sorted.findIndex(
    ({pValue}, index) => pValue > FAMILY_ERROR_RATE / (sorted.length - index),
  );
  return firstRejectedIndex < 0 ? sorted : sorted.slice(0, firstRejectedIndex);
}
