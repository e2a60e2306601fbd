import {useNavigation} from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Ear from 'lucide-react-native/icons/ear';
import FileChartColumn from 'lucide-react-native/icons/file-chart-column';
import Flower from 'lucide-react-native/icons/flower-2';
import Route from 'lucide-react-native/icons/route';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';

/** Each route's label is `shortcut.<route>` in today.json. */
const SHORTCUTS = [
  {route: 'Reports', icon: FileChartColumn},
  {route: 'Workouts', icon: Route},
  {route: 'Plan', icon: CalendarCheck},
  {route: 'Cycle', icon: Flower},
  {route: 'Hearing', icon: Ear},
] as const;

/** From this window width, the longest label fits an equal share of the line. */
const MIN_EQUAL_TILES_WIDTH = 375;

export function ShortcutRow(): ReactElement {
  const {t} = useTranslation('today');
  const navigation = useNavigation();
  // Only a minimum is set, so that large text makes the tiles wider and they wrap.
  const minWidth =
    useWindowDimensions().width >= MIN_EQUAL_TILES_WIDTH ? '18.5%' : '16.8%';
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {SHORTCUTS.map(({route, icon}) => (
        <Touchable
          key={route}
          onPress={() => navigation.navigate(route)}
          className="grow items-center gap-1 rounded-xl bg-card px-1 pb-2 pt-2.5"
          style={{minWidth}}>
          <Icon icon={icon} color="accent" />
          <Text variant="caption" color="ink" className="text-center">
            {t(`shortcut.${route}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
