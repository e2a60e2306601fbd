import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {getMetricIcon} from '../../../components/metricIcons';
import {Text} from '../../../components/Text';
import type {CheckInLine} from '../../../lib/goals/checkIn';
import {METRICS} from '../../../models/catalogue';

export function CheckInLines({
  lines,
}: {
  lines: readonly CheckInLine[];
}): ReactElement {
  return (
    <View className="gap-2 rounded-lg bg-inset p-3">
      {lines.map(({goal, name, result, decisions}) => (
        <View key={goal.id} accessible className="flex-row gap-2">
          <Icon
            icon={getMetricIcon(goal.metric)}
            color={METRICS[goal.metric].tone}
            size={17}
          />
          <View className="flex-1">
            <View className="flex-row flex-wrap justify-between gap-x-3">
              <Text variant="smallLabel">{name}</Text>
              <Text variant="small" color="ink" className="shrink">
                {result}
              </Text>
            </View>
            {decisions.length > 0 && (
              <Text variant="caption">{decisions.join('\n')}</Text>
            )}
          </View>
        </View>
      ))}
    </View>
  );
}
