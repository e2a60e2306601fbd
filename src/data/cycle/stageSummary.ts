import {textOf} from '../../i18n';
import {describePrediction, getStageName} from '../../lib/cycle/cycleText';
import {describeLastFeed} from '../../lib/lactation/feeds';
import {
  formatGestationalAge,
  formatTimeUntilDue,
} from '../../lib/pregnancy/pregnancyText';
import type {LifeStageId} from '../../models/lifeStage';
import type {Core} from '../core';
import {loadFocus} from '../focus/focusPlan';
import {loadFeedLog} from '../lactation/lactation';
import {loadCurrentCycle} from './cycle';
import {loadLifeStage} from './lifeStage';

const t = textOf('cycle');

export interface StageSummary {
  /** Perimenopause counts as `cycling` while a cycle is running, and as `menopause` otherwise. */
  stage: Exclude<LifeStageId, 'perimenopause'>;
  title: string;
  body?: string;
}

async function loadCycleSummary(core: Core): Promise<StageSummary | undefined> {
  const {cycleDay, prediction} = await loadCurrentCycle(core);
  return cycleDay === undefined
    ? undefined
    : {
        stage: 'cycling',
        title: t('summary.cycleDay', {day: cycleDay}),
        body: describePrediction(prediction, core.format).title,
      };
}

/** The life stage's line on Today. Outside the Women's health focus only lactation has one, as feeds are logged many times a day. */
export async function loadStageSummary(
  core: Core,
): Promise<StageSummary | undefined> {
  const today = core.today();
  const [focus, {stage, pregnancy, menopause, tracksMenopause}] =
    await Promise.all([loadFocus(core), loadLifeStage(core)]);
  if (stage === 'lactation') {
    const feedLog = await loadFeedLog(core, today);
    return {stage, ...describeLastFeed(feedLog, today, core.format)};
  }
  if (focus !== 'womensHealth') {
    return undefined;
  }
  if (pregnancy) {
    return {
      stage: 'pregnancy',
      title: formatGestationalAge(pregnancy),
      body: formatTimeUntilDue(pregnancy),
    };
  }
  const cycleSummary = await loadCycleSummary(core);
  if (cycleSummary || !tracksMenopause) {
    return cycleSummary;
  }
  return {
    stage: 'menopause',
    title: getStageName(menopause?.kind ?? 'menopause'),
    body: t('actions.menopauseHint'),
  };
}
