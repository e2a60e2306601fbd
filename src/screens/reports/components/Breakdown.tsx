import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Text} from '../../../components/Text';
import {useLook} from '../../../contexts/ThemeContext';
import type {BreakdownRow} from '../../../models/report';

export function Breakdown({
  rows,
}: {
  rows: readonly BreakdownRow[];
}): ReactElement {
  const {colors} = useLook();
  return (
    <View className="gap-2.5">
      {rows.map(({label, text, share, color, opacity}) => (
        <View key={label} accessible className="gap-1">
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <Text variant="smallLabel" className="shrink">
              {label}
            </Text>
            <Text variant="small" className="shrink">
              {text}
            </Text>
          </View>
          <View className="h-2 overflow-hidden rounded-full bg-inset">
            {share > 0 && (
              <View
                className="h-2 min-w-2 rounded-full"
                style={{
                  width: `${100 * share}%`,
                  backgroundColor: colors[color],
                  opacity,
                }}
              />
            )}
          </View>
        </View>
      ))}
    </View>
  );
}
