import {openCore} from '../../src/data/core';
import {FOCUS_PLAN, startProposedPlan} from '../../src/data/focus/focusPlan';
import {DAY_TAGS} from '../../src/data/tags/dayTags';
import {daysEnding} from '../../src/lib/calendar/ranges';
import type {Services} from '../../src/services';
import type {Preview} from './preview';

const TAGGED_DAYS = 400;

/**
 * Starts the plan that the address's `focus` proposed `since` days ago. Each value of
 * `focus` is applied once, so that a reload keeps a change of focus made in the app.
 */
export async function skipOnboarding(
  {settings: {focus, since}, persona, store, surroundings, daysAgo}: Preview,
  services: Services,
): Promise<void> {
  if (!focus) {
    return;
  }
  const core = await openCore(services);
  const storage = surroundings.openStorage('preview');
  const plan = await core.records.get(FOCUS_PLAN);
  const {appliedFocus} = await storage.getMany(['appliedFocus']);
  await storage.setMany({appliedFocus: focus});
  if (plan && (appliedFocus === focus || plan.focus === focus)) {
    return;
  }
  if (!plan) {
    const tags = persona?.tags(daysEnding(core.today(), TAGGED_DAYS)) ?? [];
    await core.records.put(DAY_TAGS, ...tags);
  }
  // Passing faults are meant for the screens, so the plan is fitted without them.
  const {locked, failing, rateLimited} = store.conditions;
  store.set({locked: false, failing: false, rateLimited: 0});
  await daysAgo(since, () => startProposedPlan(core, focus));
  store.set({locked, failing, rateLimited});
}
