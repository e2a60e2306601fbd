import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {Legend} from '../../../components/charts/Legend';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useFormat} from '../../../contexts/CoreContext';
import type {ActivePlan} from '../../../data/plan/loadPlan';
import {
  describeWeekPosition,
  explainVolume,
  getWeekName,
} from '../../../lib/plan/planText';
import {getWeekTotals} from '../../../lib/plan/volume';
import {getBlockStartIndex} from '../../../lib/plan/weeks';
import type {ScheduledWeek} from '../../../models/planSchedule';
import type {LocalDate} from '../../../models/time';
import {VolumeBar} from './VolumeBar';
import {VolumeHeadline} from './VolumeHeadline';

export interface WeekSelectionProps {
  overview: ActivePlan;
  week: ScheduledWeek;
  /** Selects the week that holds `date`. */
  onSelect(date: LocalDate): void;
}

function BlockChart({
  overview,
  week,
  onSelect,
}: WeekSelectionProps): ReactElement {
  const {t} = useTranslation('plan');
  const format = useFormat();
  const blockStartIndex = getBlockStartIndex(week.index);
  const bars = overview.weeks
    .filter(({index}) => getBlockStartIndex(index) === blockStartIndex)
    .map(({index, range, sessions}) => ({
      index,
      range,
      ...getWeekTotals(sessions),
    }));
  const maxMinutes = Math.max(...bars.map(({plannedMin}) => plannedMin));
  return (
    <View className="gap-1">
      <View
        role="radiogroup"
        aria-label={t('block.bars')}
        className="-mx-2 flex-row">
        {bars.map(({index, range, plannedMin, doneMin}) => (
          <Touchable
            key={index}
            role="radio"
            aria-checked={index === week.index}
            aria-label={t('block.bar', {
              number: index - blockStartIndex + 1,
              range: format.range(range),
              planned: format.amount('minutes', plannedMin),
              done: format.amount('minutes', doneMin),
            })}
            onPress={() => onSelect(range.from)}
            className={`min-h-16 flex-1 items-center justify-end rounded-md border-2 p-1 ${index === week.index ? 'border-accent' : 'border-accent/0'}`}>
            <VolumeBar
              minutes={plannedMin}
              filledMinutes={doneMin}
              maxMinutes={maxMinutes}
            />
          </Touchable>
        ))}
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="caption">
          {format.range(
            {from: bars[0].range.from, to: bars[bars.length - 1].range.to},
            'short',
          )}
        </Text>
        <Legend
          items={[
            {label: t('block.done'), color: 'workout'},
            {label: t('block.planned'), color: 'workout', opacity: 0.3},
          ]}
        />
      </View>
    </View>
  );
}

export function BlockCard(props: WeekSelectionProps): ReactElement {
  const format = useFormat();
  const {week} = props;
  const {plan, today} = props.overview.input;
  return (
    <Card>
      <VolumeHeadline
        minutes={getWeekTotals(week.sessions).plannedMin}
        caption={getWeekName(week, today, format)}
        badge={describeWeekPosition(week)}
      />
      <BlockChart {...props} />
      <Text variant="small">{explainVolume(plan, week, today, format)}</Text>
    </Card>
  );
}
