import {useNavigation} from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {PremiumFeature} from '../models/premium';
import {Button} from './Button';
import {Card} from './Card';
import {Notice} from './Notice';
import {Row} from './Row';

interface Props {
  feature: PremiumFeature;
  /** One row, for a lock among other cards. */
  compact?: boolean;
  /** Override the feature's default wording. */
  title?: string;
  body?: string;
}

/** Replaces content that needs premium, and opens the Paywall. */
export function PremiumLock({
  feature,
  compact,
  ...wording
}: Props): ReactElement {
  const {t} = useTranslation('premium');
  const navigation = useNavigation();
  const title = wording.title ?? t(`feature.${feature}.locked`);
  const body = wording.body ?? t(`feature.${feature}.body`);
  const openPaywall = (): void => navigation.navigate('Paywall', {feature});
  return compact ? (
    <Card padding="rows">
      <Row icon={Lock} title={title} subtitle={body} onPress={openPaywall} />
    </Card>
  ) : (
    <Notice
      icon={Lock}
      title={title}
      body={body}
      action={{label: t('seePremium'), onPress: openPaywall}}
    />
  );
}

/** The footer of a screen that previews a locked `feature`. */
export function PaywallButton({feature}: Pick<Props, 'feature'>): ReactElement {
  const {t} = useTranslation('premium');
  const navigation = useNavigation();
  return (
    <Button
      label={t('seePremium')}
      onPress={() => navigation.navigate('Paywall', {feature})}
    />
  );
}
