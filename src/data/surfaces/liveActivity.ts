import {
  buildLiveActivity,
  getLiveActivityAction,
} from '../../lib/surfaces/liveActivity';
import type {LiveActivityState} from '../../models/snapshot';
import type {Core} from '../core';
import type {RefreshContext} from './refreshContext';

const CACHE_NAMESPACE = 'surfaces';
const CACHE_KEY = 'liveActivity';

function saveState(core: Core, value: LiveActivityState): Promise<void> {
  return core.cache.write([{folder: CACHE_NAMESPACE, name: CACHE_KEY, value}]);
}

export async function updateLiveActivity(
  core: Core,
  context: RefreshContext,
): Promise<void> {
  const host = core.services.liveActivity;
  const next = buildLiveActivity(context, core.format);
  const [[previous], exists] = await Promise.all([
    core.cache.read<LiveActivityState>(CACHE_NAMESPACE, [CACHE_KEY]),
    host.exists(),
  ]);
  const action =
    next && getLiveActivityAction(previous, next, exists, context.now);
  if (action === 'none') {
    return;
  }
  if (action === 'update' && previous && next) {
    const updated = {...next, startAt: previous.startAt};
    await host.update(updated);
    return saveState(core, updated);
  }
  if (previous) {
    await core.cache.remove(CACHE_NAMESPACE, [CACHE_KEY]);
  }
  if (exists) {
    await host.end();
  }
  if (next && (await host.start(next))) {
    await saveState(core, next);
  }
}
