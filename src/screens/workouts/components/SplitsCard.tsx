import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../contexts/CoreContext';
import {figureText, NO_VALUE} from '../../../lib/format/numbers';
import type {WorkoutAnalysis} from '../../../lib/workouts/analysis';
import {
  describeSplitUnit,
  listSplitRows,
} from '../../../lib/workouts/splitRows';
import {Bar} from './Bar';

const COLLAPSED_ROW_COUNT = 10;
const MAX_UNCOLLAPSED_ROW_COUNT = 13;

export function SplitsCard({
  analysis,
}: {
  analysis: WorkoutAnalysis;
}): ReactElement | null {
  const {t} = useTranslation('workouts');
  const format = useFormat();
  const [isExpanded, setIsExpanded] = useState(false);
  const rows = listSplitRows(analysis, format);
  if (!analysis.splits.some(split => split.isWhole)) {
    return null;
  }
  const isCollapsible = rows.length > MAX_UNCOLLAPSED_ROW_COUNT;
  const visibleRows =
    isCollapsible && !isExpanded ? rows.slice(0, COLLAPSED_ROW_COUNT) : rows;
  const hasHeartRate = rows.some(row => row.heartRate !== undefined);
  return (
    <Card title={t('splits.title')} aside={describeSplitUnit(analysis, format)}>
      <View role="list" className="gap-2">
        {visibleRows.map(({label, speed, fraction, isFastest, heartRate}) => (
          <View
            key={label}
            accessible
            role="listitem"
            aria-label={[
              `${t('splits.split')} ${label}`,
              figureText(speed),
              isFastest && t('splits.fastest'),
              heartRate,
            ]
              .filter(Boolean)
              .join(', ')}
            className="flex-row flex-wrap items-center justify-end gap-x-2">
            <Text variant="small" className="min-w-7">
              {label}
            </Text>
            <Bar
              fraction={fraction}
              color="workout"
              opacity={isFastest ? 1 : 0.6}
            />
            <Text
              variant={isFastest ? 'label' : 'body'}
              className="min-w-11 text-right">
              {speed.value}
            </Text>
            {hasHeartRate && (
              <Text variant="small" className="min-w-14 text-right">
                {heartRate ?? NO_VALUE}
              </Text>
            )}
          </View>
        ))}
      </View>
      {isCollapsible && (
        <Button
          compact
          look="tinted"
          label={
            isExpanded
              ? t('splits.showFewer')
              : t('splits.showAll', {count: rows.length})
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}
