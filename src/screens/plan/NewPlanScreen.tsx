import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PlanSetupView} from './components/PlanSetupView';

export function NewPlanScreen(): ReactElement {
  const {t} = useTranslation('plan');
  const navigation = useNavigation();
  return (
    <PlanSetupView title={t('setup.title')} onReplaced={navigation.goBack} />
  );
}
