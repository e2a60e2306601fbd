import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {Loaded} from '../../../components/Loaded';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../contexts/CoreContext';
import type {WeeklyComparison} from '../../../data/today/weeklyComparison';
import {useWeeklyComparison} from '../../../hooks/today';
import {weekdayOf} from '../../../lib/calendar/dates';
import {ChangeText, MetricComparisonBars} from './MetricComparisonBars';

function ComparisonSummary({weeks, metrics}: WeeklyComparison): ReactNode {
  const {t} = useTranslation('today');
  const format = useFormat();
  const [isSheetOpen, setSheetOpen] = useState(false);
  if (metrics.every(({current, previous}) => !current && !previous)) {
    return null;
  }
  const title = t(
    weeks.isThisWeek ? 'comparison.thisWeek' : 'comparison.lastWeek',
  );
  const hasBothWeeks = metrics.some(
    ({current, previous}) => current && previous,
  );
  const firstWeekday = weekdayOf(weeks.current.from);
  const lastWeekday = weekdayOf(weeks.current.to);
  const weekdays =
    firstWeekday === lastWeekday
      ? format.weekday(firstWeekday, 'long')
      : t('comparison.weekdays', {
          from: format.weekday(firstWeekday),
          to: format.weekday(lastWeekday),
        });
  return (
    <>
      <Card title={title} aside={weekdays} onPress={() => setSheetOpen(true)}>
        <View className="-mr-2 flex-row flex-wrap gap-y-3">
          {metrics.map(comparison => (
            <View key={comparison.metric} className="min-w-[22%] grow pr-2">
              <ChangeText comparison={comparison} variant="figure" />
              <Text variant="small">
                {t(`comparison.metric.${comparison.metric}`)}
              </Text>
            </View>
          ))}
        </View>
        {!hasBothWeeks && (
          <Text variant="caption">{t('comparison.needsBothWeeks')}</Text>
        )}
      </Card>
      {isSheetOpen && (
        <Sheet title={title} onClose={() => setSheetOpen(false)}>
          <Text variant="small">{t('comparison.explanation', {weekdays})}</Text>
          {metrics.map(comparison => (
            <MetricComparisonBars
              key={comparison.metric}
              comparison={comparison}
              weeks={weeks}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}

/** Renders nothing if neither week has a record. */
export function WeeklyComparisonCard(): ReactElement {
  return (
    <Loaded load={useWeeklyComparison()} skeleton={[112]}>
      {comparison => <ComparisonSummary {...comparison} />}
    </Loaded>
  );
}
