import {focusPlanSchema, type FocusId} from '../../models/focus';
import type {Core} from '../core';
import {singleRecord} from '../storage/collection';

/** Onboarding is done once this exists. */
export const FOCUS_PLAN = singleRecord('focusPlan', 1, focusPlanSchema);

/** Starts a focus just as it is proposed, with nothing adjusted. */
export async function startProposedPlan(
  core: Core,
  focus: FocusId,
): Promise<void> {
  await core.records.put(FOCUS_PLAN, {
    focus,
    effort: 'steady',
    startedOn: core.today(),
  });
}

/** The current focus. Without a plan, as on the command line, it is `fitness`. */
export async function loadFocus(core: Core): Promise<FocusId> {
  return (await core.records.get(FOCUS_PLAN))?.focus ?? 'fitness';
}
