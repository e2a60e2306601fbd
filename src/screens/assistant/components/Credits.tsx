import {useNavigation} from '@react-navigation/native';
import Coins from 'lucide-react-native/icons/coins';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Chip} from '../../../components/Chip';
import {Text} from '../../../components/Text';
import {useIsSignedIn} from '../../../hooks/account';
import {usePremiumStatus} from '../../../hooks/premium';
import {DAILY_CREDITS} from '../../../models/premium';

/** Below this width, in points at the default text size, the header has room only for the total. */
const MIN_FULL_COUNTER_WIDTH = 350;

export function CreditCounter(): ReactElement | null {
  const {t} = useTranslation('assistant');
  const navigation = useNavigation();
  const {width, fontScale} = useWindowDimensions();
  const isSignedIn = useIsSignedIn();
  const {credits, isPremium} = usePremiumStatus().data ?? {};
  if (isSignedIn === false) {
    return (
      <Chip
        label={t('credits.signIn')}
        onPress={() => navigation.navigate('SignIn')}
      />
    );
  }
  if (!credits) {
    return null;
  }
  const {creditsToday, trialCredits, extraCredits} = credits;
  const parts = [
    isPremium && t('credits.today', {count: creditsToday}),
    trialCredits > 0 && t('credits.trial', {count: trialCredits}),
    extraCredits > 0 && t('credits.extra', {count: extraCredits}),
  ];
  const balance = parts.filter(Boolean).join(' · ') || t('credits.none');
  return (
    <View className="max-w-[46%] shrink">
      <Chip
        icon={Coins}
        label={
          width / fontScale < MIN_FULL_COUNTER_WIDTH
            ? String(creditsToday + trialCredits + extraCredits)
            : balance
        }
        name={t('credits.label', {balance})}
        onPress={() => navigation.navigate('Subscription')}
      />
    </View>
  );
}

export function OutOfCreditsCard(): ReactElement | null {
  const {t} = useTranslation('assistant');
  const navigation = useNavigation();
  const {credits, isPremium} = usePremiumStatus().data ?? {};
  if (
    !credits ||
    credits.creditsToday + credits.trialCredits + credits.extraCredits > 0
  ) {
    return null;
  }
  return (
    <View className="flex-row flex-wrap items-center gap-3 rounded-card bg-card py-3 pl-4 pr-3">
      <View className="min-w-32 flex-1">
        <Text variant="label">{t('credits.outTitle')}</Text>
        <Text variant="small">
          {isPremium
            ? t('credits.outPremium')
            : t('credits.outFree', {count: DAILY_CREDITS})}
        </Text>
      </View>
      <Button
        compact
        label={t('credits.buy')}
        onPress={() => navigation.navigate('Paywall', {feature: 'credits'})}
      />
    </View>
  );
}
