import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../contexts/toast';
import {getFocusName} from '../../lib/focus/focusText';
import type {FocusId} from '../../models/focus';
import {PlanEditor} from './components/PlanEditor';

type Props = StaticScreenProps<{
  focusId: FocusId;
  /** Opened directly for the current focus, without the focus choice beneath it. */
  isRefit?: boolean;
}>;

export function ReviewPlanScreen({route}: Props): ReactElement {
  const {t} = useTranslation('focus');
  const navigation = useNavigation();
  const {focusId, isRefit} = route.params;

  function closeFlow(): void {
    showToast({
      text: t(isRefit ? 'plan.refitted' : 'plan.switched', {
        name: getFocusName(focusId),
      }),
    });
    navigation.dispatch(StackActions.pop(isRefit ? 1 : 2));
  }

  return (
    <PlanEditor
      focus={focusId}
      submitLabel={t('plan.use')}
      onStarted={closeFlow}
    />
  );
}
