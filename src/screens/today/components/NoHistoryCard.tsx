import {useNavigation} from '@react-navigation/native';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AccessNote} from '../../../components/AccessNote';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {IconDisc} from '../../../components/Icon';
import {TONE_ICONS} from '../../../components/metricIcons';
import {Text} from '../../../components/Text';
import type {ReadState} from '../../../models/days';

export function NoHistoryCard({state}: {state: ReadState}): ReactElement {
  const {t} = useTranslation(['today', 'common']);
  const navigation = useNavigation();
  return (
    <Card>
      <View className="flex-row items-center justify-center gap-2.5 pt-2">
        <IconDisc icon={TONE_ICONS.sleep} color="sleep" size={48} />
        <IconDisc icon={HeartPulse} color="heart" size={72} />
        <IconDisc icon={TONE_ICONS.activity} color="activity" size={48} />
      </View>
      <View className="gap-1.5 px-2">
        <Text
          variant="heading"
          role="heading"
          aria-level={2}
          className="text-center">
          {t('empty.title')}
        </Text>
        <Text color="muted" className="text-center">
          {t('empty.body')}
        </Text>
      </View>
      <View>
        <Button
          label={t('common:action.log')}
          onPress={() => navigation.navigate('Tabs', {screen: 'Log'})}
        />
        <View className="items-center">
          <AccessNote state={state} isEmpty />
        </View>
      </View>
    </Card>
  );
}
