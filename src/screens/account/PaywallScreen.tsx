import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen';
import type {PremiumFeature} from '../../models/premium';
import {FeatureList} from './components/FeatureList';

type Props = StaticScreenProps<{feature?: PremiumFeature} | undefined>;

export function PaywallScreen({route}: Props): ReactElement {
  const {t} = useTranslation('premium');
  return (
    <Screen title={t('title')}>
      <FeatureList firstFeature={route.params?.feature} />
    </Screen>
  );
}
