import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {IconDisc} from '../../../components/Icon';
import {getMetricIcon} from '../../../components/metricIcons';
import {Text} from '../../../components/Text';
import {getFitName, type GoalFit} from '../../../lib/goals/goalFit';
import {describeFrequency} from '../../../lib/goals/goalText';
import {METRICS} from '../../../models/catalogue';

interface Props {
  fit: GoalFit;
  subtitle?: string;
  /** A control at the right, which wraps below the name on a narrow screen. */
  children?: ReactNode;
}

export function FitHeader({
  fit,
  subtitle = describeFrequency(fit),
  children,
}: Props): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-center gap-x-1 gap-y-2">
      <View className="max-w-full grow flex-row items-center gap-2.5">
        <IconDisc
          icon={getMetricIcon(fit.metric)}
          color={METRICS[fit.metric].tone}
        />
        <View className="shrink">
          <Text variant="cardTitle" role="heading" aria-level={2}>
            {getFitName(fit)}
          </Text>
          <Text variant="small">{subtitle}</Text>
        </View>
      </View>
      {children}
    </View>
  );
}
