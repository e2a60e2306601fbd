import {useNavigation} from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Row} from '../../../components/Row';
import {useCurrentCheckIn} from '../../../hooks/goals';

/** Leads to the focus screen while it has an offer to answer. */
export function OfferBanner(): ReactElement | null {
  const {t} = useTranslation('goals');
  const navigation = useNavigation();
  const count = useCurrentCheckIn().data?.offers.length ?? 0;
  return count === 0 ? null : (
    <Card padding="rows">
      <Row
        icon={Sparkles}
        title={t('offer.banner', {count})}
        subtitle={t('offer.bannerHint')}
        onPress={() => navigation.navigate('Focus')}
      />
    </Card>
  );
}
