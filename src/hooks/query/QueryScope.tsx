import {QueryClientProvider} from '@tanstack/react-query';
import {useEffect, useState, type ReactElement, type ReactNode} from 'react';
import {useCore} from '../../contexts/CoreContext';
import {startPlanUpdates} from '../../data/plan/updatePlan';
import {createQueryClient, reloadOnChange} from './client';
import {startForegroundRefresh} from './foreground';
import {persistServerQueries} from './persistence';

export function QueryScope({children}: {children: ReactNode}): ReactElement {
  const core = useCore();
  const [client] = useState(createQueryClient);
  useEffect(() => reloadOnChange(client, core), [client, core]);
  useEffect(() => persistServerQueries(client, core), [client, core]);
  useEffect(() => startForegroundRefresh(core), [core]);
  useEffect(() => startPlanUpdates(core), [core]);
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
