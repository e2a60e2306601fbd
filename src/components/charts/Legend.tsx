import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useLook} from '../../contexts/ThemeContext';
import type {LegendItem} from '../../models/chart';
import {Text} from '../Text';

export function Legend({items}: {items: readonly LegendItem[]}): ReactElement {
  const {colors} = useLook();
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-1">
      {items.map(({label, color, opacity}) => (
        <View key={label} className="flex-row items-center gap-1.5">
          <View
            className="h-2.5 w-2.5 rounded-full"
            style={{backgroundColor: colors[color], opacity}}
          />
          <Text variant="caption">{label}</Text>
        </View>
      ))}
    </View>
  );
}
