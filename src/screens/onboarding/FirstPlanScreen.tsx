import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {FocusId} from '../../models/focus';
import {PlanEditor} from '../focus/components/PlanEditor';
import {StepHeader} from './components/StepHeader';

const renderHeader = (title: string): ReactElement => (
  <StepHeader step="plan" title={title} />
);

/** Saving the plan ends onboarding: the navigator then swaps these screens for the tabs. */
export function FirstPlanScreen({
  route,
}: StaticScreenProps<{focusId: FocusId}>): ReactElement {
  const {t} = useTranslation('focus');
  return (
    <PlanEditor
      focus={route.params.focusId}
      renderHeader={renderHeader}
      submitLabel={t('plan.start')}
    />
  );
}
