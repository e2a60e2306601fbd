import {useNavigation} from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Flame from 'lucide-react-native/icons/flame';
import Flower from 'lucide-react-native/icons/flower';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Target from 'lucide-react-native/icons/target';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {Row} from '../../components/Row';
import {useRequestPermission} from '../../hooks/onboarding';
import type {Emblem} from './components/Illustration';
import {PermissionStep} from './components/PermissionStep';

const EMBLEMS: Emblem[] = [
  {icon: Flame, color: 'heart'},
  {icon: Target, color: 'activity'},
  {icon: Bell, color: 'sleep'},
  {icon: Sunrise, color: 'body'},
  {icon: Flower, color: 'cycle'},
];

const REASONS = [
  {id: 'goals', icon: Target},
  {id: 'readiness', icon: Sunrise},
  {id: 'cycle', icon: Flower},
] as const;

export function NotificationAccessScreen(): ReactElement {
  const {t} = useTranslation('onboarding');
  const navigation = useNavigation();
  const permission = useRequestPermission('notifications');
  const openNextStep = (): void => navigation.navigate('ChooseFocus');
  return (
    <PermissionStep
      step="notifications"
      subtitle={t('notifications.subtitle')}
      emblems={EMBLEMS}
      request={{
        label: t('notifications.allow'),
        busy: permission.isPending,
        onPress: () => permission.mutate(undefined, {onSettled: openNextStep}),
      }}
      onSkip={openNextStep}>
      <Card padding="rows">
        {REASONS.map(({id, icon}) => (
          <Row
            key={id}
            icon={icon}
            title={t(`notifications.${id}.title`)}
            subtitle={t(`notifications.${id}.body`)}
          />
        ))}
      </Card>
    </PermissionStep>
  );
}
