import {useEffect, useState} from 'react';
import {useCore} from '../contexts/CoreContext';
import {sharedCore, type Core} from '../data/core';
import {FOCUS_PLAN} from '../data/focus/focusPlan';
import {SIGN_OUT_MARK} from '../data/sync/ownership';
import type {Services} from '../services';
import type {Load} from './useCoreQuery';

export function useLaunch(services: Services): Load<Core> {
  const [attempt, setAttempt] = useState(0);
  const [launch, setLaunch] = useState<Load<Core>>({
    state: 'loading',
    progress: 0,
  });
  useEffect(() => {
    sharedCore(services)
      .then(core => loadSetupStage(core).then(() => core))
      .then(
        core => setLaunch({state: 'ready', data: core}),
        () =>
          setLaunch({state: 'failed', retry: () => setAttempt(attempt + 1)}),
      );
  }, [services, attempt]);
  return launch;
}

/** `signedOut`: the focus plan left with its account, so only a new focus is needed. */
export type SetupStage = 'firstRun' | 'signedOut' | 'done';

async function loadSetupStage({records}: Core): Promise<SetupStage> {
  if (await records.get(FOCUS_PLAN)) {
    return 'done';
  }
  return (await records.get(SIGN_OUT_MARK)) ? 'signedOut' : 'firstRun';
}

/** `undefined` until the first load finishes. */
export function useSetupStage(): SetupStage | undefined {
  const core = useCore();
  const [stage, setStage] = useState<SetupStage>();
  useEffect(() => {
    const updateStage = (): void => void loadSetupStage(core).then(setStage);
    updateStage();
    return core.records.subscribe(updateStage);
  }, [core]);
  return stage;
}
