import {useNavigation} from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Info from 'lucide-react-native/icons/info';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {TONE_ICONS} from '../../components/metricIcons';
import {Text} from '../../components/Text';
import {
  useOpenHealthSettings,
  useRequestHealthAccess,
} from '../../hooks/health';
import {useStoreAvailability, useStorePlatform} from '../../hooks/onboarding';
import {PermissionStep} from './components/PermissionStep';
import {ReasonsCard} from './components/ReasonsCard';

const EMBLEMS = (['water', 'sleep', 'heart', 'activity', 'body'] as const).map(
  color => ({color, icon: TONE_ICONS[color]}),
);

const REASONS = [
  {id: 'read', icon: BookOpen},
  {id: 'write', icon: Pencil},
  {id: 'control', icon: ShieldCheck},
] as const;

export function HealthAccessScreen(): ReactElement {
  const {t} = useTranslation('onboarding');
  const navigation = useNavigation();
  const store = t(`health.store.${useStorePlatform()}`);
  const availability = useStoreAvailability().data;
  const access = useRequestHealthAccess();
  const installation = useOpenHealthSettings();
  const openNextStep = (): void => navigation.navigate('PhotoAccess');

  const request =
    availability === 'outdated'
      ? {
          label: t('health.install', {store}),
          busy: installation.isPending,
          onPress: () => installation.mutate(),
        }
      : {
          label: t('health.allow'),
          busy: access.isPending,
          onPress: () => access.mutate(undefined, {onSettled: openNextStep}),
        };
  return (
    <PermissionStep
      step="health"
      subtitle={t('health.subtitle', {store})}
      emblems={EMBLEMS}
      request={availability === 'missing' ? undefined : request}
      onSkip={openNextStep}>
      {availability === 'outdated' || availability === 'missing' ? (
        <Card icon={Info} title={t(`health.${availability}.title`, {store})}>
          <Text color="muted">{t(`health.${availability}.body`, {store})}</Text>
        </Card>
      ) : (
        <ReasonsCard
          reasons={REASONS.map(({id, icon}) => ({
            icon,
            ...t(`health.${id}`, {returnObjects: true}),
          }))}
        />
      )}
    </PermissionStep>
  );
}
