import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Touchable} from '../../../components/Touchable';
import {useFormat} from '../../../contexts/CoreContext';
import {showToast} from '../../../contexts/toast';
import type {ExportSelection} from '../../../lib/workouts/export/selection';
import {describeMedia} from '../../../lib/workouts/names';
import {MAX_MEMORY_PHOTOS} from '../../../models/workoutExport';
import type {WorkoutMedia} from '../../../models/workoutRecording';
import {MediaImage} from './MediaImage';
import {MediaStrip} from './MediaStrip';

interface Props {
  selection: ExportSelection;
  onChange(photoUris: string[]): void;
}

export function PhotoPicker({
  selection: {source, availableMedia},
  onChange,
}: Props): ReactElement {
  const {t} = useTranslation('workouts');
  const format = useFormat();
  const chosenUris = source.media.map(({uri}) => uri);

  function togglePhoto(uri: string): void {
    if (chosenUris.includes(uri)) {
      onChange(chosenUris.filter(chosenUri => chosenUri !== uri));
    } else if (chosenUris.length < MAX_MEMORY_PHOTOS) {
      onChange([...chosenUris, uri]);
    } else {
      showToast({text: t('export.photoLimit', {count: MAX_MEMORY_PHOTOS})});
    }
  }

  function renderItem(item: WorkoutMedia): ReactElement {
    const isChosen = chosenUris.includes(item.uri);
    return (
      <Touchable
        role="checkbox"
        aria-checked={isChosen}
        aria-label={describeMedia(item, source.analysis.workout, format)}
        onPress={() => togglePhoto(item.uri)}>
        <MediaImage asset={item} />
        <View
          className={`absolute right-1.5 top-1.5 h-7 w-7 items-center justify-center rounded-full border-2 border-card ${isChosen ? 'bg-accent' : 'bg-card/40'}`}>
          {isChosen && <Icon icon={Check} color="onAccent" size={16} />}
        </View>
      </Touchable>
    );
  }

  return (
    <Card
      title={t('export.photos')}
      aside={t('export.photoCount', {
        count: chosenUris.length,
        max: MAX_MEMORY_PHOTOS,
      })}>
      <MediaStrip media={availableMedia} renderItem={renderItem} />
    </Card>
  );
}
