import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen';
import {SubscriptionDetails} from './components/SubscriptionDetails';

export function SubscriptionScreen(): ReactElement {
  const {t} = useTranslation('premium');
  return (
    <Screen title={t('subscription.title')}>
      <SubscriptionDetails />
    </Screen>
  );
}
