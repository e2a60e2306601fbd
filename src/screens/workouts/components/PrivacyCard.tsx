import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {LiveText} from '../../../components/Announcements';
import {Card} from '../../../components/Card';
import {Slider} from '../../../components/forms/Slider';
import {SwitchRow} from '../../../components/Row';
import {Text} from '../../../components/Text';
import {formatTrim} from '../../../lib/workouts/units';
import {
  MAX_TRIM_M,
  type WorkoutExportOptions,
} from '../../../models/workoutExport';

const TRIM_STEP_M = 50;

interface Props {
  options: WorkoutExportOptions;
  hiddenPhotoCount: number;
  onChange(change: Partial<WorkoutExportOptions>): void;
}

export function PrivacyCard({
  options: {format, trimM, includesMap},
  hiddenPhotoCount,
  onChange,
}: Props): ReactElement {
  const {t} = useTranslation('workouts');
  const isTrimmed = trimM > 0;
  const trimText = isTrimmed
    ? t('privacy.atLeast', {distance: formatTrim(trimM)})
    : t('privacy.off');
  return (
    <Card
      title={t('privacy.title')}
      aside={
        <LiveText variant="smallLabel" color="accent">
          {trimText}
        </LiveText>
      }>
      <View className="-mt-2">
        <Slider
          name={t('privacy.title')}
          min={0}
          max={MAX_TRIM_M}
          step={TRIM_STEP_M}
          value={trimM}
          onChange={value => onChange({trimM: value})}
        />
        <Text variant="small" color={isTrimmed ? 'muted' : 'caution'}>
          {t(isTrimmed ? 'privacy.explanation' : 'privacy.offExplanation')}
          {format === 'memory' &&
            hiddenPhotoCount > 0 &&
            ` ${t('privacy.hiddenPhotos', {count: hiddenPhotoCount})}`}
        </Text>
      </View>
      {format !== 'gpx' && (
        <View className="-mb-2.5 border-t border-line pt-1">
          <SwitchRow
            title={t(
              format === 'csv'
                ? 'export.includeCoordinates'
                : 'export.includeMap',
            )}
            subtitle={
              isTrimmed && format !== 'csv'
                ? t('export.roundedTotals')
                : undefined
            }
            value={includesMap}
            onChange={value => onChange({includesMap: value})}
          />
        </View>
      )}
    </Card>
  );
}
