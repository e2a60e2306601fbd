import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useLook} from '../../contexts/ThemeContext';
import type {LegendItem} from '../../models/chart';
import {Text} from '../Text';

function Swatch({color, opacity, dashed}: LegendItem): ReactElement {
  const {colors} = useLook();
  const style = {backgroundColor: colors[color], opacity};
  return dashed ? (
    <View className="flex-row gap-0.5">
      <View className="h-0.5 w-1.5" style={style} />
      <View className="h-0.5 w-1.5" style={style} />
    </View>
  ) : (
    <View className="h-2.5 w-2.5 rounded-full" style={style} />
  );
}

export function Legend({items}: {items: readonly LegendItem[]}): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-1">
      {items.map(item => (
        <View
          key={item.label}
          className="max-w-full flex-row items-center gap-1.5">
          <Swatch {...item} />
          <Text variant="caption" className="shrink">
            {item.label}
          </Text>
        </View>
      ))}
    </View>
  );
}
