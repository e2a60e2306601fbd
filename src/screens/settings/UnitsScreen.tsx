import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../components/Card';
import {Screen} from '../../components/Screen';
import {Segmented} from '../../components/Segmented';
import {Text} from '../../components/Text';
import {useFormat, usePreferences} from '../../contexts/CoreContext';
import {useSavePreferences} from '../../hooks/settings';
import {unitLabel} from '../../lib/format/numbers';
import {unitsSchema, type Units} from '../../models/preferences';
import type {Weekday} from '../../models/time';

const WEEK_START_OPTIONS: readonly Weekday[] = [6, 0, 1];

function UnitRow({quantity}: {quantity: keyof Units}): ReactElement {
  const {t} = useTranslation('settings');
  const {units} = usePreferences();
  const {mutate: savePreferences} = useSavePreferences();
  const label = t(`units.quantity.${quantity}`);
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
      <Text variant="label">{label}</Text>
      <View className="min-w-[150px]">
        <Segmented
          label={label}
          segments={unitsSchema.shape[quantity].options.map(unit => ({
            value: unit,
            label: unitLabel(unit),
          }))}
          value={units[quantity]}
          onChange={unit => savePreferences({units: {[quantity]: unit}})}
        />
      </View>
    </View>
  );
}

export function UnitsScreen(): ReactElement {
  const {t} = useTranslation('settings');
  const format = useFormat();
  const preferences = usePreferences();
  const {mutate: savePreferences} = useSavePreferences();
  return (
    <Screen title={t('units.screenTitle')}>
      <Card title={t('units.title')}>
        {unitsSchema.keyof().options.map(quantity => (
          <UnitRow key={quantity} quantity={quantity} />
        ))}
        <Text variant="small">{t('units.note')}</Text>
      </Card>
      <Card title={t('units.weekStart')}>
        <Segmented
          label={t('units.weekStart')}
          segments={WEEK_START_OPTIONS.map(weekday => ({
            value: weekday,
            label: format.weekday(weekday),
            name: format.weekday(weekday, 'long'),
          }))}
          value={preferences.weekStart}
          onChange={weekStart => savePreferences({weekStart})}
        />
        <Text variant="small">{t('units.weekStartNote')}</Text>
      </Card>
    </Screen>
  );
}
