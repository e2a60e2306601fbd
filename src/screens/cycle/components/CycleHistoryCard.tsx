import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {StatGrid} from '../../../components/Figures';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../contexts/CoreContext';
import type {CycleOverview} from '../../../data/cycle/cycle';
import {unique} from '../../../lib/collections';
import {hasUsableLength} from '../../../lib/cycle/cycles';
import {RECENT_CYCLE_COUNT} from '../../../lib/cycle/prediction';
import {computeCycleStatistics} from '../../../lib/cycle/statistics';
import type {Cycle} from '../../../models/cycle';

const LISTED_CYCLE_COUNT = 6;

function CycleBar({
  cycle,
  maxLengthDays,
}: {
  cycle: Required<Cycle>;
  maxLengthDays: number;
}): ReactElement {
  const {t} = useTranslation('cycle');
  const format = useFormat();
  const {lengthDays, periodDays} = cycle;
  return (
    <View accessible className="gap-1">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="small">
          {t('history.period', {
            date: format.date(cycle.start, 'withYear'),
            days: periodDays,
          })}
        </Text>
        <Text variant="smallLabel">
          {t('history.cycle', {days: lengthDays})}
        </Text>
      </View>
      <View
        className="h-2.5 rounded-full bg-cycle/20"
        style={{width: `${(100 * lengthDays) / maxLengthDays}%`}}>
        <View
          className="h-2.5 rounded-full bg-cycle"
          style={{width: `${(100 * periodDays) / lengthDays}%`}}
        />
      </View>
    </View>
  );
}

export function CycleHistoryCard({
  cycle,
}: {
  cycle: CycleOverview;
}): ReactElement | null {
  const {t} = useTranslation('cycle');
  const format = useFormat();
  const recent = cycle.cycles
    .filter(hasUsableLength)
    .slice(-RECENT_CYCLE_COUNT);
  const statistics = computeCycleStatistics(recent);
  if (!statistics) {
    return null;
  }
  const {cycleCount, medianLengthDays, medianPeriodDays, lengthRange} =
    statistics;
  const listed = recent.slice(-LISTED_CYCLE_COUNT).reverse();
  const maxLengthDays = Math.max(...listed.map(({lengthDays}) => lengthDays));
  const stats = [
    {
      label: t('history.cycleLength'),
      count: medianLengthDays,
      value: format.number(medianLengthDays),
    },
    {
      label: t('history.periodLength'),
      count: medianPeriodDays,
      value: format.number(medianPeriodDays),
    },
    {
      label: t('history.range'),
      count: lengthRange.max,
      value: unique([lengthRange.min, lengthRange.max]).join('–'),
    },
  ];
  return (
    <Card
      title={t('history.title')}
      aside={t('history.aside', {count: cycleCount})}>
      <StatGrid
        stats={stats.map(({label, count, value}) => ({
          label,
          figure: {value, unit: t('history.dayUnit', {count})},
        }))}
      />
      {listed.map(listedCycle => (
        <CycleBar
          key={listedCycle.start}
          cycle={listedCycle}
          maxLengthDays={maxLengthDays}
        />
      ))}
    </Card>
  );
}
