import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../components/Card';
import {Screen} from '../../components/Screen';
import {Segmented} from '../../components/Segmented';
import {usePreferences} from '../../contexts/CoreContext';
import {useSavePreferences} from '../../hooks/settings';
import {ACCENTS, SCHEME_CHOICES} from '../../models/preferences';
import {AccentOption} from './components/AccentOption';

export function AppearanceScreen(): ReactElement {
  const {t} = useTranslation('settings');
  const preferences = usePreferences();
  const {mutate: savePreferences} = useSavePreferences();
  return (
    <Screen title={t('appearance.title')}>
      <Card title={t('appearance.schemeTitle')}>
        <Segmented
          label={t('appearance.schemeTitle')}
          segments={SCHEME_CHOICES.map(scheme => ({
            value: scheme,
            label: t(`appearance.scheme.${scheme}`),
          }))}
          value={preferences.scheme}
          onChange={scheme => savePreferences({scheme})}
        />
      </Card>
      <Card title={t('appearance.accentTitle')}>
        <View
          role="radiogroup"
          aria-label={t('appearance.accentTitle')}
          className="flex-row flex-wrap gap-x-2 gap-y-3">
          {ACCENTS.map(accent => (
            <AccentOption
              key={accent}
              accent={accent}
              isSelected={accent === preferences.accent}
              onPress={() => savePreferences({accent})}
            />
          ))}
        </View>
      </Card>
    </Screen>
  );
}
