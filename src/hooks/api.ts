import {useIsFocused} from '@react-navigation/native';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useCore} from '../contexts/CoreContext';
import {navigationRef} from '../contexts/navigationRef';
import {loadAccount} from '../data/account/account';
import type {Core} from '../data/core';
import {getApiFailure} from '../lib/account/apiError';
import type {PremiumFeature} from '../models/premium';
import {useCoreAction, useCoreQuery, type Action} from './useCoreQuery';

/** The first element of the key of every server query. */
export const SERVER_KEY = 'server';

/** Opens sign-in after a 401, and the Paywall after a 402 or 403. Onboarding has neither route. */
export function redirectOnRefusal(
  error: unknown,
  feature?: PremiumFeature,
): void {
  if (
    !navigationRef.isReady() ||
    !navigationRef.getRootState()?.routeNames.includes('SignIn')
  ) {
    return;
  }
  const failure = getApiFailure(error);
  if (failure === 'unauthorized') {
    navigationRef.navigate('SignIn');
  } else if (failure === 'paymentRequired') {
    navigationRef.navigate('Paywall', feature && {feature});
  }
}

/** Runs a function from data/ that calls the server. Show its `error` with `<RequestFailure>`. */
export function useApiAction<Input = void, Output = void>(
  act: (core: Core, input: Input) => Promise<Output>,
  paywallFeature?: PremiumFeature,
): Action<Input, Output> {
  return useCoreAction(act, error => redirectOnRefusal(error, paywallFeature));
}

interface ServerQueryOptions {
  /** Keeps the response across restarts, for offline use. It must be small JSON. */
  isPersisted?: boolean;
}

/** Loads from the server, cached per account. It stays pending while there is no account. */
export function useServerQuery<Data>(
  key: readonly unknown[],
  load: (core: Core) => Promise<Data>,
  {isPersisted = false}: ServerQueryOptions = {},
): UseQueryResult<Data> {
  const core = useCore();
  const account = useCoreQuery(['account'], loadAccount).data;
  return useQuery({
    queryKey: [SERVER_KEY, ...key, account?.profile.id],
    queryFn: () =>
      load(core).catch((error: unknown) => {
        redirectOnRefusal(error);
        throw error;
      }),
    enabled: Boolean(account?.sessionId),
    subscribed: useIsFocused(),
    networkMode: 'always',
    refetchOnReconnect: true,
    retry: false,
    gcTime: isPersisted ? Infinity : 0,
    meta: {isPersisted},
  });
}
