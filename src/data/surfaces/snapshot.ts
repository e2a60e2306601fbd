import {addDays} from '../../lib/calendar/dates';
import {
  buildSnapshotFocus,
  getGoalMeasure,
} from '../../lib/surfaces/snapshotFocus';
import {buildSnapshotGoal} from '../../lib/surfaces/snapshotGoals';
import {
  ANSWER_IDS,
  SNAPSHOT_VERSION,
  type Snapshot,
} from '../../models/snapshot';
import type {Core} from '../core';
import {loadFocus} from '../focus/focusPlan';
import {loadFocusHeadline} from '../focus/mainMeasure';
import {loadAnswer} from './answers';
import type {RefreshContext} from './refreshContext';

export async function loadSnapshot(
  core: Core,
  {today, calendar, cards, premium, syncedText}: RefreshContext,
): Promise<Snapshot> {
  const [focus, {measure}, answers] = await Promise.all([
    loadFocus(core),
    loadFocusHeadline(core),
    Promise.all(ANSWER_IDS.map(id => loadAnswer(core, id))),
  ]);
  const leadCard = cards.at(0);
  return {
    version: SNAPSHOT_VERSION,
    date: today,
    expiresAt: calendar.startOf(addDays(today, 1)),
    syncedText,
    isPremium: premium.isPremium,
    goals: cards.map(card => buildSnapshotGoal(card, core.format)),
    focus: buildSnapshotFocus(
      focus,
      measure ?? (leadCard && getGoalMeasure(leadCard, core.format)),
    ),
    answers,
  };
}

export async function updateSnapshot(
  core: Core,
  context: RefreshContext,
): Promise<void> {
  const json = JSON.stringify(await loadSnapshot(core, context));
  await core.services.snapshotPublisher.publishSnapshot(json);
}
