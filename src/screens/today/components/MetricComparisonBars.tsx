import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AccessNote} from '../../../components/AccessNote';
import {IconDisc} from '../../../components/Icon';
import {getMetricIcon} from '../../../components/metricIcons';
import {Meter} from '../../../components/Progress';
import {Text, type TextVariant} from '../../../components/Text';
import {useFormat} from '../../../contexts/CoreContext';
import type {MetricComparison} from '../../../data/today/weeklyComparison';
import {dayCount} from '../../../lib/calendar/ranges';
import {metricName} from '../../../lib/health/names';
import {isImprovement} from '../../../lib/today/comparedMetrics';
import type {ComparedWeeks} from '../../../lib/today/compareWeeks';
import {METRICS} from '../../../models/catalogue';

interface Props {
  comparison: MetricComparison;
  weeks: ComparedWeeks;
}

export function ChangeText({
  comparison: {metric, changePercent},
  variant,
}: Pick<Props, 'comparison'> & {variant: TextVariant}): ReactElement {
  const format = useFormat();
  // Weight rarely changes by a whole per cent in a week.
  const decimals = metric === 'weight' ? 1 : 0;
  return (
    <Text
      variant={variant}
      color={isImprovement(metric, changePercent) ? 'good' : 'ink'}>
      {format.signed('percent', changePercent, decimals)}
    </Text>
  );
}

function WeekBar({
  comparison,
  weeks,
  week,
}: Props & {week: 'current' | 'previous'}): ReactElement {
  const {t} = useTranslation('today');
  const format = useFormat();
  const {measure, tone} = METRICS[comparison.metric];
  const average = comparison[week];
  const maxValue = Math.max(
    comparison.current?.value ?? 0,
    comparison.previous?.value ?? 0,
  );
  const range = format.range(weeks[week], 'short');
  const total = dayCount(weeks[week]);
  const label =
    average && average.dayCount < total
      ? t('comparison.recordedDays', {range, recorded: average.dayCount, total})
      : range;
  return (
    <View accessible className="gap-0.5">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="small">{label}</Text>
        <Text variant={week === 'current' ? 'smallLabel' : 'small'}>
          {average
            ? format.amount(measure, average.value)
            : t('timeline.nothing')}
        </Text>
      </View>
      <View aria-hidden>
        <Meter
          label={label}
          share={average && maxValue > 0 ? average.value / maxValue : 0}
          color={week === 'current' ? tone : 'line'}
        />
      </View>
    </View>
  );
}

export function MetricComparisonBars(props: Props): ReactElement {
  const {metric, state, current, previous} = props.comparison;
  return (
    <View className="flex-row items-start gap-2.5">
      <IconDisc icon={getMetricIcon(metric)} color={METRICS[metric].tone} />
      <View className="flex-1 gap-1.5 pt-1.5">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="cardTitle" className="shrink">
            {metricName(metric)}
          </Text>
          <ChangeText comparison={props.comparison} variant="cardTitle" />
        </View>
        <WeekBar {...props} week="current" />
        <WeekBar {...props} week="previous" />
        <AccessNote
          state={state}
          isEmpty={!current && !previous}
          kind={metric}
        />
      </View>
    </View>
  );
}
