import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type ViewStyle} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../contexts/CoreContext';
import {useLook} from '../../../contexts/ThemeContext';
import type {GoalCard} from '../../../lib/goals/goalCard';
import {abbreviatePeriod, formatPeriodCount} from '../../../lib/goals/goalText';
import {
  countMet,
  isCounted,
  type GoalPeriod,
  type PeriodStatus,
} from '../../../lib/goals/periods';
import type {CalendarUnit} from '../../../models/time';
import type {Colors, Tone} from '../../../models/tone';

// The cells have a fixed size, so their labels do too.
const styles = StyleSheet.create({label: {fontSize: 11, lineHeight: 14}});

function getCellStyle(
  status: PeriodStatus,
  tone: Tone,
  colors: Colors,
): ViewStyle {
  switch (status) {
    case 'met':
      return {backgroundColor: colors[tone], borderColor: colors[tone]};
    case 'missed':
      return {backgroundColor: colors.inset, borderColor: colors.inset};
    case 'paused':
      return {backgroundColor: colors.tint, borderColor: colors.tint};
    case 'open':
      return {borderColor: colors[tone], borderWidth: 1.5};
    default:
      return {borderColor: colors.line};
  }
}

function CellContent({
  status,
  label,
}: {
  status: PeriodStatus;
  label: string;
}): ReactElement {
  if (status === 'met') {
    return <Icon icon={Check} color="card" size={14} />;
  }
  if (status === 'paused') {
    return <Icon icon={Pause} color="accent" size={12} />;
  }
  return (
    <Text
      variant="caption"
      color={status === 'open' ? 'ink' : 'muted'}
      numberOfLines={1}
      allowFontScaling={false}
      style={styles.label}>
      {label}
    </Text>
  );
}

interface PeriodCellsProps {
  periods: readonly GoalPeriod[];
  unit: CalendarUnit;
  color: Tone;
  /** What a screen reader says. */
  summary: string;
}

export function PeriodCells({
  periods,
  unit,
  color,
  summary,
}: PeriodCellsProps): ReactElement {
  const {colors} = useLook();
  const format = useFormat();
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      className="flex-row gap-[3px]">
      {periods.map(({range, status}) => (
        <View
          key={range.from}
          className="h-6 flex-1 items-center justify-center overflow-hidden rounded-[7px] border"
          style={getCellStyle(status, color, colors)}>
          <CellContent
            status={status}
            label={abbreviatePeriod(range, unit, format)}
          />
        </View>
      ))}
    </View>
  );
}

/** One cell per recent period, ending in any break that is about to start. */
export function PeriodStrip({card}: {card: GoalCard}): ReactElement {
  const {t} = useTranslation('goals');
  const {goal, color, recentPeriods} = card;
  const countedCount = recentPeriods.filter(isCounted).length;
  const summary = t(
    countedCount > 0 ? 'progress.recent' : 'progress.recentNone',
    {
      met: countMet(recentPeriods),
      total: formatPeriodCount(goal.metric, goal.period, countedCount),
    },
  );
  return (
    <PeriodCells
      periods={recentPeriods}
      unit={goal.period}
      color={color}
      summary={summary}
    />
  );
}
