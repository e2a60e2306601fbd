import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Logo} from '../../../components/Logo';
import {Text} from '../../../components/Text';

export function CycleReminderExample({
  isDiscreet,
}: {
  isDiscreet: boolean;
}): ReactElement {
  const {t} = useTranslation('notifications');
  const variant = isDiscreet ? 'discreet' : 'due';
  return (
    <View
      accessible
      className="mb-2.5 mt-1.5 flex-row items-center gap-2.5 rounded-card bg-inset p-3">
      <Logo size={36} />
      <View className="flex-1">
        <Text variant="caption">{t('example')}</Text>
        <Text variant="label">{t(`cycle.${variant}.title`)}</Text>
        <Text variant="small">{t(`cycle.${variant}.body`)}</Text>
      </View>
    </View>
  );
}
