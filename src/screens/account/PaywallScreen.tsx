import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import Store from 'lucide-react-native/icons/store';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Loaded} from '../../components/Loaded';
import {Row} from '../../components/Row';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {usePremiumStatus, usePrices, useSubscribe} from '../../hooks/premium';
import {
  PREMIUM_FEATURES,
  type PremiumFeature,
  type SubscriptionPlan,
} from '../../models/premium';
import {CreditsCard} from './components/CreditsCard';
import {FeatureList} from './components/FeatureList';
import {PlanPicker} from './components/PlanPicker';
import {PremiumHero} from './components/PremiumHero';
import {TermsCard} from './components/TermsCard';
import {SubscriptionDetails} from './components/SubscriptionDetails';

function SubscribeButton({
  plan,
  price,
}: {
  plan: SubscriptionPlan;
  price: string;
}): ReactElement {
  const {t} = useTranslation('premium');
  const navigation = useNavigation();
  const subscribe = useSubscribe();

  // `mutate`'s callbacks would not run, as gaining premium unmounts this button.
  async function startPurchase(): Promise<void> {
    const result = await subscribe.mutateAsync(plan).catch(() => undefined);
    if (result === 'subscribed' && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <View className="gap-1.5">
      <Button
        label={t(`plan.${plan}.subscribe`, {price})}
        busy={subscribe.isPending}
        onPress={() => void startPurchase()}
      />
      <Text
        variant="caption"
        color="ink"
        maxFontSizeMultiplier={1.4}
        className="text-center">
        {t(`plan.${plan}.renewal`)}
      </Text>
    </View>
  );
}

type Props = StaticScreenProps<{feature?: PremiumFeature} | undefined>;

export function PaywallScreen({route}: Props): ReactElement {
  const {t} = useTranslation('premium');
  const status = usePremiumStatus().data;
  const prices = usePrices();
  const [plan, setPlan] = useState<SubscriptionPlan>('yearly');
  // A link can carry any text as the parameter.
  const feature = PREMIUM_FEATURES.find(id => id === route.params?.feature);

  if (!status || status.isPremium) {
    return (
      <Screen title={t('title')}>
        <SubscriptionDetails />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('title')}
      footer={
        prices.data && <SubscribeButton plan={plan} price={prices.data[plan]} />
      }>
      <PremiumHero
        title={t('hero.title')}
        body={t('hero.body')}
        isUnlocked={false}
      />
      <Loaded load={prices} skeleton={[76]}>
        {planPrices =>
          planPrices ? (
            <PlanPicker prices={planPrices} value={plan} onChange={setPlan} />
          ) : (
            <Card padding="rows">
              <Row
                icon={Store}
                color="caution"
                title={t('unavailable.title')}
                subtitle={t('unavailable.body')}
              />
            </Card>
          )
        }
      </Loaded>
      {feature === 'credits' && <CreditsCard status={status} />}
      <FeatureList firstFeature={feature} />
      {prices.data && <TermsCard />}
    </Screen>
  );
}
