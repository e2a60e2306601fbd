import {useNavigation} from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Loaded} from '../../../components/Loaded';
import {Row} from '../../../components/Row';
import {useFormat} from '../../../contexts/CoreContext';
import type {PremiumStatus} from '../../../data/premium/premium';
import {usePremiumStatus, usePrices} from '../../../hooks/premium';
import {CreditsCard} from './CreditsCard';
import {FeatureList} from './FeatureList';
import {PremiumHero} from './PremiumHero';
import {TermsCard} from './TermsCard';

function StatusCard({isPremium, endsOn}: PremiumStatus): ReactElement {
  const {t} = useTranslation('premium');
  const navigation = useNavigation();
  const format = useFormat();
  const date = endsOn && format.date(endsOn, 'long');
  return isPremium ? (
    <PremiumHero
      isUnlocked
      title={t('hero.activeTitle')}
      body={t('hero.activeBody', {date})}
    />
  ) : (
    <Card>
      <Row
        icon={Sparkles}
        title={t('subscription.free')}
        subtitle={
          date ? t('subscription.ended', {date}) : t('subscription.freeBody')
        }
      />
      <Button
        label={t('seePremium')}
        onPress={() => navigation.navigate('Paywall')}
      />
    </Card>
  );
}

export function SubscriptionDetails(): ReactElement {
  const hasStore = usePrices().data !== undefined;
  return (
    <Loaded load={usePremiumStatus()} skeleton={[150, 240]}>
      {status => (
        <>
          <StatusCard {...status} />
          <CreditsCard status={status} />
          {status.isPremium && <FeatureList />}
          {hasStore && <TermsCard />}
        </>
      )}
    </Loaded>
  );
}
