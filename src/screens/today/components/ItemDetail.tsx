import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chart} from '../../../components/charts/Chart';
import {Legend} from '../../../components/charts/Legend';
import {FigureText} from '../../../components/Figures';
import {IconButton} from '../../../components/IconButton';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../contexts/CoreContext';
import {createHypnogram, formatTimeSpan} from '../../../lib/sleep/hypnogram';
import {describeItem} from '../../../lib/today/describeTimeline';
import type {TimelineItem} from '../../../models/timeline';

interface Props {
  item: TimelineItem;
  index: number;
  itemCount: number;
  onIndexChange(index: number): void;
}

export function ItemDetail({
  item,
  index,
  itemCount,
  onIndexChange,
}: Props): ReactElement {
  const {t} = useTranslation('today');
  const format = useFormat();
  const {figure, label, source, stages = []} = describeItem(item, format);
  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-2 rounded-xl bg-inset p-3">
        {itemCount > 1 && (
          <IconButton
            icon={ChevronLeft}
            label={t('item.previous')}
            disabled={index === 0}
            onPress={() => onIndexChange(index - 1)}
          />
        )}
        <View accessible aria-live="polite" className="flex-1 items-center">
          <Text variant="small" className="text-center">
            {formatTimeSpan(item, format)}
          </Text>
          <FigureText figure={figure} size="title" />
          {label !== undefined && <Text className="text-center">{label}</Text>}
          {source !== undefined && (
            <Text variant="caption" className="text-center">
              {t('item.source', {source})}
            </Text>
          )}
        </View>
        {itemCount > 1 && (
          <IconButton
            icon={ChevronRight}
            label={t('item.next')}
            disabled={index === itemCount - 1}
            onPress={() => onIndexChange(index + 1)}
          />
        )}
      </View>
      {item.type === 'sleep' && stages.length > 0 && (
        <>
          <Chart chart={createHypnogram(item, format)} height={120} />
          <Legend items={stages} />
        </>
      )}
    </View>
  );
}
