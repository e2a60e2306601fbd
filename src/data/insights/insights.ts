import {addMonths, startOfMonth} from '../../lib/calendar/dates';
import {markEarlySigns} from '../../lib/insights/findings';
import {analyseWindow, getRunWindow} from '../../lib/insights/monthlyRuns';
import {FOCUS_OUTCOMES} from '../../lib/insights/pairs';
import type {ReadState} from '../../models/days';
import type {Insight} from '../../models/insight';
import type {LocalDate} from '../../models/time';
import type {Core} from '../core';
import {loadFocus} from '../focus/focusPlan';
import {isPremium} from '../premium/premium';
import {breathe, type TaskOptions} from '../tasks';
import {loadInsightInputs} from './inputs';

export interface InsightAnalysis {
  status: 'ready';
  /** In descending order of absolute correlation. */
  insights: Insight[];
  testedPairCount: number;
  lastAnalysedDate: LocalDate;
  nextRunDate: LocalDate;
  /** Nearly every pair includes sleep, so its state explains an empty result. */
  sleepState: ReadState;
}

export type InsightResult = InsightAnalysis | {status: 'locked'};

/** Recomputes this month's and last month's runs from cached days, so no result is stored. */
export async function loadInsights(
  core: Core,
  task: TaskOptions = {},
): Promise<InsightResult> {
  if (!(await isPremium(core))) {
    return {status: 'locked'};
  }
  const today = core.today();
  const currentWindow = getRunWindow(today, 0);
  const previousWindow = getRunWindow(today, 1);
  const inputs = await loadInsightInputs(
    core,
    {from: previousWindow.from, to: currentWindow.to},
    FOCUS_OUTCOMES[await loadFocus(core)],
    task,
  );
  await breathe(task.signal);
  const {findings, testedPairCount} = analyseWindow(inputs, currentWindow);
  await breathe(task.signal);
  const previousFindings =
    findings.length > 0 ? analyseWindow(inputs, previousWindow).findings : [];
  return {
    status: 'ready',
    insights: markEarlySigns(findings, previousFindings),
    testedPairCount,
    lastAnalysedDate: currentWindow.to,
    nextRunDate: addMonths(startOfMonth(today), 1),
    sleepState: await core.health.stateOf('sleep'),
  };
}
