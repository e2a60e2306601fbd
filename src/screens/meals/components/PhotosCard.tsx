import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import ScanLine from 'lucide-react-native/icons/scan-line';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, View} from 'react-native';
import {ErrorText} from '../../../components/Announcements';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Icon, IconDisc} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {
  useOpenAppSettings,
  usePickPhotos,
  useRemovePhoto,
} from '../../../hooks/meals';
import {
  MAX_MEAL_PHOTOS,
  MAX_PHOTO_MB,
  MAX_PHOTO_MEGAPIXELS,
} from '../../../models/meal';
import {ConsentNote} from './ConsentNote';

const LIMITS = {
  maxCount: MAX_MEAL_PHOTOS,
  megabytes: MAX_PHOTO_MB,
  megapixels: MAX_PHOTO_MEGAPIXELS,
};

function Thumbnail({uri, number}: {uri: string; number: number}): ReactElement {
  const {t} = useTranslation('meals');
  const {mutate: removePhoto} = useRemovePhoto();
  return (
    <View className="h-24 w-24 overflow-hidden rounded-lg border border-line bg-inset">
      <Image
        accessible
        aria-label={t('photos.photo', {number})}
        source={{uri}}
        resizeMethod="resize"
        className="h-full w-full"
      />
      <Touchable
        aria-label={t('photos.remove', {number})}
        className="absolute right-0 top-0 h-11 w-11 items-end p-1"
        onPress={() => removePhoto(uri)}>
        <View className="rounded-full bg-ink p-1">
          <Icon icon={X} color="card" size={14} />
        </View>
      </Touchable>
    </View>
  );
}

export function PhotosCard({
  photos,
  error,
}: {
  photos: readonly string[];
  error?: string;
}): ReactElement {
  const {t} = useTranslation(['meals', 'common']);
  const {mutate: pickPhotos, data: refusal} = usePickPhotos();
  const {mutate: openSettings} = useOpenAppSettings();
  const message = refusal ? t(`photos.refusal.${refusal}`, LIMITS) : error;
  return (
    <Card
      title={t('photos.title')}
      aside={t('photos.count', {count: photos.length, max: MAX_MEAL_PHOTOS})}>
      {photos.length === 0 ? (
        <View className="flex-row items-center gap-3 rounded-lg bg-inset p-4">
          <IconDisc icon={ScanLine} color="nutrition" size={56} />
          <View className="flex-1">
            <Text variant="label">
              {t('photos.emptyTitle', {max: MAX_MEAL_PHOTOS})}
            </Text>
            <Text variant="small">{t('photos.emptyBody')}</Text>
          </View>
        </View>
      ) : (
        <View className="flex-row flex-wrap gap-2">
          {photos.map((uri, index) => (
            <Thumbnail key={index} uri={uri} number={index + 1} />
          ))}
        </View>
      )}
      {message !== undefined && <ErrorText>{message}</ErrorText>}
      {refusal === 'denied' && (
        <Button
          compact
          look="tinted"
          label={t('common:access.allow')}
          onPress={openSettings}
        />
      )}
      <View className="flex-row flex-wrap gap-2.5">
        <Button
          compact
          look="tinted"
          icon={Camera}
          label={t('photos.camera')}
          className="grow"
          onPress={() => pickPhotos('camera')}
        />
        <Button
          compact
          look="tinted"
          icon={Images}
          label={t('photos.library')}
          className="grow"
          onPress={() => pickPhotos('library')}
        />
      </View>
      <ConsentNote text={t('input.consent.photos')} />
    </Card>
  );
}
