import Sparkles from 'lucide-react-native/icons/sparkles';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {IconDisc} from '../../../components/Icon';
import {getMetricIcon} from '../../../components/metricIcons';
import {Text} from '../../../components/Text';
import {useAnswerOffer, useCurrentCheckIn} from '../../../hooks/goals';
import {getGoalName} from '../../../lib/goals/goalText';
import type {Offer} from '../../../lib/goals/offers';
import {METRICS} from '../../../models/catalogue';

export function OfferPrompt({offer}: {offer: Offer}): ReactElement {
  const {t} = useTranslation('goals');
  const answer = useAnswerOffer(offer);
  const {metric} = offer.goal;
  return (
    <View role="group" aria-label={getGoalName(offer.goal)} className="gap-2.5">
      <View className="flex-row items-center gap-2.5 pt-1">
        <IconDisc icon={getMetricIcon(metric)} color={METRICS[metric].tone} />
        <Text className="flex-1">{offer.text}</Text>
      </View>
      <View className="flex-row gap-2.5">
        <Button
          compact
          className="flex-1"
          label={t(`offer.accept.${offer.kind}`)}
          busy={answer.isPending}
          onPress={() => answer.mutate(true)}
        />
        <Button
          compact
          className="flex-1"
          look="tinted"
          label={t('offer.decline')}
          busy={answer.isPending}
          onPress={() => answer.mutate(false)}
        />
      </View>
    </View>
  );
}

/** The open offers of one kind that does not wait for a weekly check-in. */
export function GoalOffers({
  kind,
}: {
  kind: 'gentle' | 'weight' | 'fit';
}): ReactElement | null {
  const {t} = useTranslation('goals');
  const offers = (useCurrentCheckIn().data?.offers ?? []).filter(
    offer => offer.kind === kind,
  );
  return offers.length === 0 ? null : (
    <Card icon={Sparkles} title={t(`offer.title.${kind}`)}>
      {offers.map(offer => (
        <OfferPrompt key={offer.id} offer={offer} />
      ))}
    </Card>
  );
}
