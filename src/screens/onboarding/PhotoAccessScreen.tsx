import {useNavigation} from '@react-navigation/native';
import Bike from 'lucide-react-native/icons/bike';
import Clock from 'lucide-react-native/icons/clock';
import Images from 'lucide-react-native/icons/images';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Mountain from 'lucide-react-native/icons/mountain';
import Route from 'lucide-react-native/icons/route';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Emblem} from './components/Illustration';
import {SystemPermissionStep} from './components/SystemPermissionStep';

const EMBLEMS: Emblem[] = [
  {icon: Bike, color: 'sleep'},
  {icon: Route, color: 'activity'},
  {icon: Images, color: 'workout'},
  {icon: MapPin, color: 'heart'},
  {icon: Mountain, color: 'nutrition'},
];

const REASONS = [
  {id: 'match', icon: Clock},
  {id: 'private', icon: ShieldCheck},
  {id: 'location', icon: MapPinOff},
] as const;

export function PhotoAccessScreen(): ReactElement {
  const {t} = useTranslation('onboarding');
  const navigation = useNavigation();
  const reasons = REASONS.map(({id, icon}) => ({
    icon,
    ...t(`photos.${id}`, {returnObjects: true}),
  }));
  return (
    <SystemPermissionStep
      kind="photos"
      emblems={EMBLEMS}
      reasons={reasons}
      onDone={() => navigation.navigate('NotificationAccess')}
    />
  );
}
