import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {Card} from '../../../components/Card';
import {Chip} from '../../../components/Chip';
import {Icon, IconDisc} from '../../../components/Icon';
import {REPORT_ICONS} from '../../../components/metricIcons';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {getReportName} from '../../../lib/reports/names';
import {REPORT_TONES, type ReportId} from '../../../models/report';

/** The window width, in points at normal text size, from which the longest name fits half a row. */
const MIN_TWO_COLUMN_WIDTH = 355;

interface TileProps {
  id: ReportId;
  isSelected: boolean;
  onPress(): void;
}

function ReportTile({id, isSelected, onPress}: TileProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      onPress={onPress}
      className={`min-h-12 grow flex-row items-center gap-2 rounded-xl border-2 px-1.5 py-1 ${isSelected ? 'border-accent bg-tint' : 'border-inset bg-inset'}`}>
      <View>
        <IconDisc icon={REPORT_ICONS[id]} color={REPORT_TONES[id]} size={30} />
        {isSelected && (
          <View className="absolute -bottom-1 -right-1 h-4 w-4 items-center justify-center rounded-full bg-accent">
            <Icon icon={Check} color="onAccent" size={12} />
          </View>
        )}
      </View>
      <Text variant="smallLabel" className="flex-1">
        {getReportName(id)}
      </Text>
    </Touchable>
  );
}

interface Props {
  order: readonly ReportId[];
  selectedIds: readonly ReportId[];
  onChange(selectedIds: readonly ReportId[]): void;
}

export function ReportSelectionCard({
  order,
  selectedIds,
  onChange,
}: Props): ReactElement {
  const {t} = useTranslation('documents');
  const {width, fontScale} = useWindowDimensions();
  const tileWidth =
    width / fontScale >= MIN_TWO_COLUMN_WIDTH ? 'w-1/2' : 'w-full';
  const isAllSelected = selectedIds.length === order.length;
  const toggleAllButton = (
    <View className="-my-2">
      <Chip
        label={t(isAllSelected ? 'screen.selectNone' : 'screen.selectAll')}
        onPress={() => onChange(isAllSelected ? [] : order)}
      />
    </View>
  );

  function toggleReport(id: ReportId): void {
    onChange(
      selectedIds.includes(id)
        ? selectedIds.filter(each => each !== id)
        : [...selectedIds, id],
    );
  }

  return (
    <Card
      title={t('screen.selection', {count: selectedIds.length})}
      aside={toggleAllButton}>
      <View
        role="group"
        aria-label={t('subject.reports')}
        className="-m-1 flex-row flex-wrap">
        {order.map(id => (
          <View key={id} className={`p-1 ${tileWidth}`}>
            <ReportTile
              id={id}
              isSelected={selectedIds.includes(id)}
              onPress={() => toggleReport(id)}
            />
          </View>
        ))}
      </View>
      <Text variant="small">{t('screen.selectionHint')}</Text>
    </Card>
  );
}
