import {useNavigation} from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Note} from '../../../components/AccessNote';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {useFormat, useToday} from '../../../contexts/CoreContext';
import type {CurrentCheckIn} from '../../../data/goals/checkIns';
import {getNextCheckInDate} from '../../../lib/goals/checkIn';
import {OfferPrompt} from '../../goals/components/GoalOffers';
import {CheckInLines} from './CheckInLines';

export function CheckInCard({
  week,
  lines,
  offers,
  hasBreak,
}: CurrentCheckIn): ReactElement {
  const {t} = useTranslation('goals');
  const navigation = useNavigation();
  const format = useFormat();
  const date = format.date(
    getNextCheckInDate(useToday(), format.calendar),
    'spoken',
  );
  if (lines.length === 0) {
    return (
      <Card icon={Sparkles} title={t('checkIn.title')}>
        <Text variant="small">{t('checkIn.first', {date})}</Text>
      </Card>
    );
  }
  const adjustments = offers.filter(
    ({kind}) => kind === 'raise' || kind === 'ease',
  );
  return (
    <Card
      icon={Sparkles}
      title={t('checkIn.title')}
      aside={format.range(week, 'short')}>
      <CheckInLines lines={lines} />
      {adjustments.map(offer => (
        <OfferPrompt key={offer.id} offer={offer} />
      ))}
      {adjustments.length === 0 && (
        <Text variant="small">
          {t(hasBreak ? 'checkIn.hadBreak' : 'checkIn.next', {date})}
        </Text>
      )}
      <View className="-my-2.5">
        <Note
          icon={History}
          link={t('checkIn.past')}
          onPress={() => navigation.navigate('CheckIns')}
        />
      </View>
    </Card>
  );
}
