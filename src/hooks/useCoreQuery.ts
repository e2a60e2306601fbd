import {useIsFocused} from '@react-navigation/native';
import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseMutationResult,
} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useCore} from '../contexts/CoreContext';
import {showToast} from '../contexts/toast';
import type {Core} from '../data/core';
import type {TaskOptions} from '../data/tasks';

/** Every key of what is worked out on the phone starts with this. */
export const CORE_KEY = 'core';

const PROGRESS_AFTER_MS = 400;
const PROGRESS_STEPS = 20;

export type Load<Data> =
  | {state: 'loading'; data?: undefined; progress: number}
  | {state: 'failed'; data?: undefined; retry(): void}
  | {state: 'ready'; data: Data};

interface Options {
  /** Shows the last key's data until the new key's has loaded. For quick loads. */
  keepsPrevious?: boolean;
}

/** Runs a function from data/, and again after any change, while its screen is in front. */
export function useCoreQuery<Data>(
  key: readonly unknown[],
  load: (core: Core, task: TaskOptions) => Promise<Data>,
  {keepsPrevious}: Options = {},
): Load<Data> {
  const core = useCore();
  const [progress, setProgress] = useState(0);
  const query = useQuery({
    queryKey: [CORE_KEY, ...key],
    async queryFn({signal}) {
      const startedAt = performance.now();
      const onProgress = (share: number): void => {
        if (performance.now() - startedAt > PROGRESS_AFTER_MS) {
          setProgress(Math.ceil(share * PROGRESS_STEPS) / PROGRESS_STEPS);
        }
      };
      // Boxed, since react-query takes no `undefined` as data.
      return {
        loaded: await load(core, {signal, onProgress}).finally(() =>
          setProgress(0),
        ),
      };
    },
    subscribed: useIsFocused(),
    placeholderData: keepsPrevious ? keepPreviousData : undefined,
  });
  if (query.isError) {
    return {state: 'failed', retry: () => void query.refetch()};
  }
  return query.data
    ? {state: 'ready', data: query.data.loaded}
    : {state: 'loading', progress};
}

export type Action<Input = void, Output = void> = UseMutationResult<
  Output,
  Error,
  Input
>;

/** Runs a function from data/ that changes something. A failure shows as a toast, unless `onError` takes it. */
export function useCoreAction<Input = void, Output = void>(
  act: (core: Core, input: Input) => Promise<Output>,
  onError?: (error: Error) => void,
): Action<Input, Output> {
  const core = useCore();
  const {t} = useTranslation();
  return useMutation({
    mutationFn: (input: Input) => act(core, input),
    onError:
      onError ?? (() => showToast({text: t('failure.save'), failed: true})),
  });
}
