import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Watch from 'lucide-react-native/icons/watch';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {Loaded} from '../../components/Loaded';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {useStorePlatform} from '../../hooks/onboarding';
import {useSnapshot} from '../../hooks/surfaces';
import {VoicePhrasesCard} from './components/VoicePhrasesCard';
import {WidgetExamples} from './components/WidgetExamples';

export function SurfacesScreen(): ReactElement {
  const {t} = useTranslation('surfaces');
  const platform = useStorePlatform();
  return (
    <Screen title={t('title')}>
      <Loaded load={useSnapshot()} skeleton={[300]}>
        {snapshot => (
          <Card icon={LayoutGrid} title={t('widgets.title')}>
            <WidgetExamples snapshot={snapshot} />
            <Text variant="small">{t(`widgets.hint_${platform}`)}</Text>
          </Card>
        )}
      </Loaded>
      <VoicePhrasesCard />
      <Card icon={Watch} title={t(`watch.title_${platform}`)}>
        <Text variant="small">{t(`watch.hint_${platform}`)}</Text>
      </Card>
    </Screen>
  );
}
