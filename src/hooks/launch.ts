import {useEffect, useState} from 'react';
import {useCore} from '../contexts/CoreContext';
import {sharedCore, type Core} from '../data/core';
import {FOCUS_PLAN} from '../data/focus/focusPlan';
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
      .then(core => core.records.get(FOCUS_PLAN).then(() => core))
      .then(
        core => setLaunch({state: 'ready', data: core}),
        () =>
          setLaunch({state: 'failed', retry: () => setAttempt(attempt + 1)}),
      );
  }, [services, attempt]);
  return launch;
}

/** Whether onboarding is done, or `undefined` for the moment that it takes to know. */
export function useHasPlan(): boolean | undefined {
  const {records} = useCore();
  const [hasPlan, setHasPlan] = useState<boolean>();
  useEffect(() => {
    const look = (): void =>
      void records.get(FOCUS_PLAN).then(plan => setHasPlan(plan !== undefined));
    look();
    return records.subscribe(look);
  }, [records]);
  return hasPlan;
}
