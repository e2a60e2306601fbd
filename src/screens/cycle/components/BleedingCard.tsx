import Droplet from 'lucide-react-native/icons/droplet';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {Chip, ChipGroup} from '../../../components/Chip';
import {SwitchRow} from '../../../components/Row';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useLook} from '../../../contexts/ThemeContext';
import type {CycleDayForm} from '../../../data/cycle/cycleDay';
import {
  SPOTTING_VALUE,
  type BleedingMetric,
  type DayValues,
} from '../../../lib/cycle/cycleDay';
import {getFlowName} from '../../../lib/cycle/cycleText';
import {FLOW} from '../../../models/categories';

const FLOW_LEVELS = [FLOW.light, FLOW.medium, FLOW.heavy];

interface TileProps {
  label: string;
  /** Filled drops. With 0 the tile shows one outline. */
  dropCount: number;
  isSelected: boolean;
  onPress(): void;
}

function BleedingTile({
  label,
  dropCount,
  isSelected,
  onPress,
}: TileProps): ReactElement {
  const {colors} = useLook();
  const dropColor = isSelected ? colors.card : colors.cycle;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={label}
      onPress={onPress}
      className={`min-h-16 min-w-[22%] grow items-center justify-center gap-1.5 rounded-lg px-0.5 py-2.5 ${isSelected ? 'bg-cycle' : 'bg-inset'}`}>
      <View aria-hidden className="flex-row">
        {Array.from({length: Math.max(1, dropCount)}, (_, index) => (
          <Droplet
            key={index}
            size={16}
            color={dropColor}
            fill={dropCount > 0 ? dropColor : 'none'}
          />
        ))}
      </View>
      <Text
        variant={isSelected ? 'smallLabel' : 'small'}
        color={isSelected ? 'card' : 'ink'}>
        {label}
      </Text>
    </Touchable>
  );
}

interface Props {
  cycleDay?: number;
  metric: BleedingMetric;
  form: CycleDayForm;
  onChange(changes: DayValues): void;
  onStartChange(isStart: boolean): void;
}

export function BleedingCard({
  cycleDay,
  metric,
  form: {values, isStart},
  onChange,
  onStartChange,
}: Props): ReactElement {
  const {t} = useTranslation('cycle');
  const hasSpotting = values.spotting !== undefined;

  function toggleFlow(flow: number): void {
    onChange({
      [metric]: values[metric] === flow ? undefined : flow,
      spotting: undefined,
    });
  }

  function toggleSpotting(): void {
    onChange(
      hasSpotting
        ? {spotting: undefined}
        : {spotting: SPOTTING_VALUE, [metric]: undefined},
    );
  }

  return (
    <Card
      title={t('day.bleeding')}
      aside={cycleDay !== undefined && t('summary.cycleDay', {day: cycleDay})}>
      <View
        role="group"
        aria-label={t('day.bleeding')}
        className="flex-row flex-wrap gap-2">
        <BleedingTile
          label={t('calendar.spotting')}
          dropCount={0}
          isSelected={hasSpotting}
          onPress={toggleSpotting}
        />
        {FLOW_LEVELS.map((flow, index) => (
          <BleedingTile
            key={flow}
            label={getFlowName(flow)}
            dropCount={index + 1}
            isSelected={values[metric] === flow}
            onPress={() => toggleFlow(flow)}
          />
        ))}
      </View>
      {values[metric] === FLOW.unspecified && (
        <ChipGroup>
          <Chip
            selected
            label={t('day.unspecifiedFlow')}
            onPress={() => toggleFlow(FLOW.unspecified)}
          />
        </ChipGroup>
      )}
      {values.menstrualFlow !== undefined && (
        <View className="-mb-2 -mt-1">
          <SwitchRow
            title={t('day.firstDay')}
            subtitle={t('day.firstDayHint')}
            value={isStart}
            onChange={onStartChange}
          />
        </View>
      )}
    </Card>
  );
}
