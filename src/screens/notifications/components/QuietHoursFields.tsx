import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {TimeField} from '../../../components/forms/DateField';
import type {NotificationSettings} from '../../../models/notification';

interface Props {
  settings: NotificationSettings;
  onChange(changes: Partial<NotificationSettings>): void;
}

export function QuietHoursFields({
  settings: {quietFromMinute: from, quietToMinute: to},
  onChange,
}: Props): ReactElement {
  const {t} = useTranslation('notifications');
  return (
    <View className="gap-3 pb-2.5 pt-1.5">
      <TimeField
        label={t('quiet.from')}
        value={from}
        onChange={quietFromMinute => onChange({quietFromMinute})}
      />
      <TimeField
        label={t('quiet.to')}
        value={to}
        error={from === to ? t('quiet.sameTime') : undefined}
        onChange={quietToMinute => onChange({quietToMinute})}
      />
    </View>
  );
}
