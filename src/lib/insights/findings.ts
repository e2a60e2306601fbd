import type {
  Finding,
  Insight,
  InsightDriver,
  InsightOutcome,
} from '../../models/insight';
import {isDefined} from '../collections';
import type {AdjustedSeries, DailyValues} from './adjustment';
import {measureAssociation} from './association';
import {getPairKey, isTestedPair} from './pairs';
import {computePValue, selectSignificant} from './significance';

const MIN_CORRELATION = 0.2;
const MIN_TAG_GROUP_DAYS = 6;
const MIN_TAG_RUNS = 3;

export interface DriverSeries {
  driver: InsightDriver;
  series: AdjustedSeries;
}

export interface OutcomeSeries {
  outcome: InsightOutcome;
  series: AdjustedSeries;
  /** The smallest absolute effect that is reported. */
  minEffect: number;
}

export interface InsightRun {
  /** In descending order of absolute correlation. */
  findings: Finding[];
  /** How many pairs had enough data to be tested. */
  testedPairCount: number;
}

interface PairTest {
  finding: Finding;
  pValue: number;
  minEffect: number;
}

/** Counts the runs of consecutive tagged days that contain at least one of `taggedIndices`. */
function countTagRuns(
  values: DailyValues,
  taggedIndices: readonly number[],
): number {
  return taggedIndices.filter(
    (dayIndex, index) =>
      index === 0 ||
      values.slice(taggedIndices[index - 1], dayIndex).includes(0),
  ).length;
}

function testPair(
  {driver, series}: DriverSeries,
  {outcome, series: outcomeSeries, minEffect}: OutcomeSeries,
): PairTest | undefined {
  const association = measureAssociation(series, outcomeSeries);
  if (!association) {
    return undefined;
  }
  const {pairedIndices, slope, correlation, zScore} = association;
  let dayCount = pairedIndices.length;
  let driverChange = 2 * series.residualRms;
  if (driver.kind === 'tag') {
    const tagged = pairedIndices.filter(index => series.values[index] === 1);
    if (
      tagged.length < MIN_TAG_GROUP_DAYS ||
      pairedIndices.length - tagged.length < MIN_TAG_GROUP_DAYS ||
      countTagRuns(series.values, tagged) < MIN_TAG_RUNS
    ) {
      return undefined;
    }
    dayCount = tagged.length;
    driverChange = 1;
  }
  const effect = slope * driverChange;
  return {
    finding: {driver, outcome, correlation, driverChange, effect, dayCount},
    pValue: computePValue(zScore),
    minEffect,
  };
}

/** Tests every pair as one family, and keeps those that are both significant and large enough. */
export function runPairTests(
  drivers: readonly DriverSeries[],
  outcomes: readonly OutcomeSeries[],
): InsightRun {
  const tests = outcomes
    .flatMap(outcome =>
      drivers
        .filter(({driver}) => isTestedPair(driver, outcome.outcome))
        .map(driver => testPair(driver, outcome)),
    )
    .filter(isDefined);
  const findings = selectSignificant(tests)
    .filter(
      ({finding, minEffect}) =>
        Math.abs(finding.correlation) >= MIN_CORRELATION &&
        Math.abs(finding.effect) >= minEffect,
    )
    .map(({finding}) => finding)
    .sort((a, b) => Math.abs(b.correlation) - Math.abs(a.correlation));
  return {findings, testedPairCount: tests.length};
}

/** A finding is an early sign unless the previous run found the same pair with the same sign. */
export function markEarlySigns(
  current: readonly Finding[],
  previous: readonly Finding[],
): Insight[] {
  const previousSigns = new Map(
    previous.map(finding => [getPairKey(finding), Math.sign(finding.effect)]),
  );
  return current.map(finding => ({
    ...finding,
    isEarlySign:
      previousSigns.get(getPairKey(finding)) !== Math.sign(finding.effect),
  }));
}
