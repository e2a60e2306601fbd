import {useNavigation} from '@react-navigation/native';
import Coins from 'lucide-react-native/icons/coins';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {StatGrid, type Stat} from '../../../components/Figures';
import {Row} from '../../../components/Row';
import {Spinner} from '../../../components/Spinner';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import type {PremiumStatus} from '../../../data/premium/premium';
import {useBuyCredits, usePrices} from '../../../hooks/premium';
import {
  CREDIT_PACKS,
  CREDITS_PER_PACK,
  type CreditPack,
} from '../../../models/premium';

function CreditPacks({
  prices,
}: {
  prices: Record<CreditPack, string>;
}): ReactElement {
  const {t} = useTranslation('premium');
  const purchase = useBuyCredits();
  return (
    <View className="gap-1.5">
      <Text variant="smallLabel" color="muted">
        {t('credits.buyTitle')}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {CREDIT_PACKS.map(pack => {
          const count = CREDITS_PER_PACK[pack];
          const isBusy = purchase.isPending && purchase.variables === pack;
          return (
            <Touchable
              key={pack}
              aria-label={t('credits.buy', {count, price: prices[pack]})}
              aria-busy={isBusy}
              disabled={purchase.isPending}
              onPress={() => purchase.mutate(pack)}
              className="min-w-[30%] grow items-center rounded-lg bg-tint p-2.5">
              <Text variant="figure">{count}</Text>
              <Text variant="caption" color="ink">
                {t('credits.unit')}
              </Text>
              <View className="flex-row items-center gap-1 pt-1">
                <Text variant="label" color="accent">
                  {prices[pack]}
                </Text>
                {isBusy && <Spinner />}
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

function createStat(label: string, count: number): Stat {
  return {label, figure: {value: String(count), unit: ''}};
}

/** The balance and the packs on sale. Credits belong to an account, so without one it leads to sign-in. */
export function CreditsCard({
  status: {isPremium, credits},
}: {
  status: PremiumStatus;
}): ReactElement {
  const {t} = useTranslation('premium');
  const navigation = useNavigation();
  const prices = usePrices().data;
  if (!credits) {
    return (
      <Card padding="rows">
        <Row
          icon={Coins}
          title={t('credits.signInTitle')}
          subtitle={t(
            isPremium ? 'feature.credits.title' : 'credits.signInBody',
          )}
          onPress={() => navigation.navigate('SignIn')}
        />
      </Card>
    );
  }
  const allowance = isPremium
    ? createStat(t('credits.today'), credits.creditsToday)
    : createStat(t('credits.trial'), credits.trialCredits);
  return (
    <Card title={t('credits.title')} icon={Coins}>
      <StatGrid
        stats={[
          allowance,
          createStat(t('credits.extra'), credits.extraCredits),
        ]}
      />
      <Text variant="small">{t('credits.rule')}</Text>
      {prices && <CreditPacks prices={prices} />}
    </Card>
  );
}
