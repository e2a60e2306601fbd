import ImageOff from 'lucide-react-native/icons/image-off';
import Video from 'lucide-react-native/icons/video';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../contexts/CoreContext';
import {useMediaImage} from '../../../hooks/workouts';
import type {MediaAsset} from '../../../models/workoutRecording';

const VARIANTS = {
  thumbnail: {sizePx: 480, resizeMode: 'cover', frame: 'h-24 w-28'},
  full: {sizePx: 1600, resizeMode: 'contain', frame: 'aspect-square w-full'},
} as const;

interface Props {
  asset: MediaAsset;
  variant?: keyof typeof VARIANTS;
}

/** Decorative: the control or sheet around it carries the name. */
export function MediaImage({
  asset,
  variant = 'thumbnail',
}: Props): ReactElement {
  const {t} = useTranslation('workouts');
  const format = useFormat();
  const {sizePx, resizeMode, frame} = VARIANTS[variant];
  const image = useMediaImage(asset, sizePx);
  return (
    <View
      aria-hidden
      className={`items-center justify-center gap-1 overflow-hidden rounded-lg bg-inset ${frame}`}>
      {image.state === 'ready' && (
        <Image
          accessibilityIgnoresInvertColors
          source={{uri: image.data}}
          resizeMode={resizeMode}
          style={StyleSheet.absoluteFill}
        />
      )}
      {image.state === 'failed' && (
        <>
          <Icon icon={ImageOff} color="muted" />
          <Text variant="caption" className="text-center">
            {t('media.unreadable')}
          </Text>
        </>
      )}
      {asset.kind === 'video' && (
        <View className="absolute bottom-1.5 left-1.5 flex-row items-center gap-1 rounded-full bg-card px-2 py-0.5">
          <Icon icon={Video} size={13} />
          {asset.durationS !== undefined && (
            <Text variant="caption" color="ink">
              {format.stopwatch(asset.durationS)}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}
