import Images from 'lucide-react-native/icons/images';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Note} from '../../../components/AccessNote';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useFormat} from '../../../contexts/CoreContext';
import type {LoadedWorkout} from '../../../data/workouts/detail';
import type {PhotoAccess} from '../../../data/workouts/media';
import {useExtendPhotoAccess} from '../../../hooks/workouts';
import {figureText} from '../../../lib/format/numbers';
import {describeMedia, formatWorkoutTime} from '../../../lib/workouts/names';
import {formatDistance} from '../../../lib/workouts/units';
import type {WorkoutMedia} from '../../../models/workoutRecording';
import {MediaImage} from './MediaImage';
import {MediaStrip} from './MediaStrip';

const ACCESS_TEXTS = {
  askable: {text: 'media.ask', link: 'media.allow'},
  blocked: {text: 'media.ask', link: 'common:access.allow'},
  limited: {text: 'media.limited', link: 'media.select'},
  failed: {text: 'media.failed', link: 'common:action.retry'},
} as const;

function PhotoAccessNote({
  photoAccess,
}: {
  photoAccess: Exclude<PhotoAccess, 'granted'>;
}): ReactElement {
  const {t} = useTranslation(['workouts', 'common']);
  const {mutate: extendAccess} = useExtendPhotoAccess();
  const {text, link} = ACCESS_TEXTS[photoAccess];
  return (
    <Note
      icon={Images}
      text={t(text)}
      link={t(link)}
      onPress={() => extendAccess(photoAccess)}
    />
  );
}

interface Props {
  detail: LoadedWorkout;
  onOpenMedia(item: WorkoutMedia): void;
}

export function MediaCard({
  detail: {
    analysis: {workout},
    media,
    photoAccess,
  },
  onOpenMedia,
}: Props): ReactElement | null {
  const {t} = useTranslation('workouts');
  const format = useFormat();
  if (
    media.length === 0 &&
    (photoAccess === 'granted' || workout.route === 'absent')
  ) {
    return null;
  }
  const renderItem = (item: WorkoutMedia): ReactElement => (
    <Touchable
      aria-label={describeMedia(item, workout, format)}
      onPress={() => onOpenMedia(item)}
      className="w-28 gap-1">
      <MediaImage asset={item} />
      <View className="flex-row flex-wrap gap-x-1.5 px-0.5">
        <Text variant="smallLabel">
          {formatWorkoutTime(workout, item.takenAt, format)}
        </Text>
        {item.distanceM !== undefined && (
          <Text variant="small">
            {figureText(formatDistance(item.distanceM, workout, format, 1))}
          </Text>
        )}
      </View>
    </Touchable>
  );
  return (
    <Card title={t('media.title')}>
      {media.length > 0 && <MediaStrip media={media} renderItem={renderItem} />}
      {photoAccess !== 'granted' && (
        <PhotoAccessNote photoAccess={photoAccess} />
      )}
    </Card>
  );
}
