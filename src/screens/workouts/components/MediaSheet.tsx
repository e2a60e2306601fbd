import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../contexts/CoreContext';
import {figureText} from '../../../lib/format/numbers';
import {describeMedia} from '../../../lib/workouts/names';
import {formatDistance} from '../../../lib/workouts/units';
import type {Workout} from '../../../models/workout';
import type {WorkoutMedia} from '../../../models/workoutRecording';
import {MediaImage} from './MediaImage';

interface Props {
  workout: Workout;
  media: readonly WorkoutMedia[];
  item: WorkoutMedia;
  /** `undefined` closes the sheet. */
  onChange(item: WorkoutMedia | undefined): void;
}

export function MediaSheet({
  workout,
  media,
  item,
  onChange,
}: Props): ReactElement {
  const {t} = useTranslation('workouts');
  const format = useFormat();
  const index = media.findIndex(({uri}) => uri === item.uri);
  const footer = (
    <View className="flex-row items-center gap-3">
      <IconButton
        icon={ChevronLeft}
        ground="inset"
        label={t('media.previous')}
        disabled={index <= 0}
        onPress={() => onChange(media[index - 1])}
      />
      <View className="flex-1 items-center">
        {item.distanceM !== undefined && (
          <Text variant="label">
            {figureText(formatDistance(item.distanceM, workout, format))}
          </Text>
        )}
        <Text variant="small">
          {t('media.caption', {index: index + 1, count: media.length})}
        </Text>
      </View>
      <IconButton
        icon={ChevronRight}
        ground="inset"
        label={t('media.next')}
        disabled={index >= media.length - 1}
        onPress={() => onChange(media[index + 1])}
      />
    </View>
  );
  return (
    <Sheet
      title={describeMedia(item, workout, format)}
      footer={footer}
      onClose={() => onChange(undefined)}>
      <MediaImage asset={item} variant="full" />
    </Sheet>
  );
}
