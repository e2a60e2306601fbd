import {useNavigation} from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Flame from 'lucide-react-native/icons/flame';
import Flower from 'lucide-react-native/icons/flower-2';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Target from 'lucide-react-native/icons/target';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Emblem} from './components/Illustration';
import {SystemPermissionStep} from './components/SystemPermissionStep';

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
  const reasons = REASONS.map(({id, icon}) => ({
    icon,
    ...t(`notifications.${id}`, {returnObjects: true}),
  }));
  return (
    <SystemPermissionStep
      kind="notifications"
      emblems={EMBLEMS}
      reasons={reasons}
      onDone={() => navigation.navigate('ChooseFocus')}
    />
  );
}
