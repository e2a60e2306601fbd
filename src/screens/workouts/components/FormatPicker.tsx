import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {Chip} from '../../../components/Chip';
import {Segmented} from '../../../components/Segmented';
import {Text} from '../../../components/Text';
import {
  MEMORY_LAYOUTS,
  WORKOUT_FORMATS,
  type WorkoutExportOptions,
} from '../../../models/workoutExport';
import type {WorkoutRecording} from '../../../models/workoutRecording';
import {RouteConsentNote} from './RouteConsentNote';

interface Props {
  options: WorkoutExportOptions;
  recording: WorkoutRecording;
  onChange(change: Partial<WorkoutExportOptions>): void;
}

export function FormatPicker({
  options,
  recording,
  onChange,
}: Props): ReactElement {
  const {t} = useTranslation('workouts');
  return (
    <Card>
      <View
        role="radiogroup"
        aria-label={t('export.formatLabel')}
        className="-my-1.5 flex-row flex-wrap gap-x-2">
        {WORKOUT_FORMATS.filter(
          format => recording.points.length > 0 || format !== 'gpx',
        ).map(format => (
          <Chip
            key={format}
            role="radio"
            label={t(`export.format.${format}`)}
            selected={format === options.format}
            onPress={() => onChange({format})}
          />
        ))}
      </View>
      {options.format === 'memory' ? (
        <Segmented
          label={t('export.layoutLabel')}
          segments={MEMORY_LAYOUTS.map(value => ({
            value,
            label: t(`export.layout.${value}`),
          }))}
          value={options.layout}
          onChange={layout => onChange({layout})}
        />
      ) : (
        <Text variant="small">{t(`export.description.${options.format}`)}</Text>
      )}
      <RouteConsentNote recording={recording} />
    </Card>
  );
}
