import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from './Sheet';

/**
 * Asks before the user goes back from a screen with unsaved changes. A screen
 * that has saved leaves with `useLeave`, which is never asked about.
 */
export function UnsavedGuard({when}: {when: boolean}): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(when, ({data: {action}}) =>
    isFinished(action) ? navigation.dispatch(action) : setLeaving(action),
  );
  return leaving ? (
    <ConfirmSheet
      destructive
      title={t('unsaved.title')}
      body={t('unsaved.body')}
      confirmLabel={t('unsaved.discard')}
      onConfirm={() => navigation.dispatch(leaving)}
      onClose={() => setLeaving(undefined)}
    />
  ) : null;
}

const isFinished = ({payload}: NavigationAction): boolean =>
  payload !== undefined && 'finished' in payload;

export function useLeave(): () => void {
  const navigation = useNavigation();
  return () =>
    navigation.dispatch({type: 'GO_BACK', payload: {finished: true}});
}
