import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import ChartLine from 'lucide-react-native/icons/chart-line';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Sun from 'lucide-react-native/icons/sun';
import Target from 'lucide-react-native/icons/target';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../components/Icon';
import {Text} from '../components/Text';
import {Touchable} from '../components/Touchable';

const ICONS = {Today: Sun, Trends: ChartLine, Goals: Target, Log: CirclePlus};

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View
      role="tablist"
      className="absolute h-[62px] w-[92%] max-w-[480px] flex-row self-center rounded-full border border-line bg-card px-1"
      style={{bottom: Math.max(insets.bottom, 12)}}>
      {state.routes.map(({key, name}, index) => {
        const tab = name as keyof typeof ICONS;
        const selected = index === state.index;
        const color = selected ? 'accent' : 'muted';
        return (
          <Touchable
            key={key}
            role="tab"
            aria-selected={selected}
            onPress={() => navigation.navigate(name)}
            className="flex-1 items-center justify-center gap-0.5">
            <Icon icon={ICONS[tab]} color={color} size={22} />
            <Text
              variant={selected ? 'smallLabel' : 'small'}
              color={color}
              maxFontSizeMultiplier={1.2}
              numberOfLines={1}>
              {t(`tab.${tab}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
