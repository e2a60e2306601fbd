import {useNavigation} from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Row} from '../../../components/Row';
import {useRestorePurchases} from '../../../hooks/premium';

/** What both app stores require beside a subscription: renewal terms, privacy and restore. */
export function TermsCard(): ReactElement {
  const {t} = useTranslation(['premium', 'account']);
  const navigation = useNavigation();
  const restore = useRestorePurchases();
  return (
    <Card padding="rows">
      <Row
        icon={RefreshCw}
        title={t('terms.renewalTitle')}
        subtitle={t('terms.renewalBody')}
      />
      <Row
        icon={Archive}
        title={t('terms.endTitle')}
        subtitle={t('terms.endBody')}
      />
      <Row
        icon={ShieldCheck}
        title={t('account:privacy.title')}
        onPress={() => navigation.navigate('Privacy')}
      />
      <Button
        compact
        look="tinted"
        className="mb-2.5 mt-1"
        label={t('restore')}
        busy={restore.isPending}
        onPress={() => restore.mutate()}
      />
    </Card>
  );
}
