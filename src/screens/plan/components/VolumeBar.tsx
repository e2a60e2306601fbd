import type {ReactElement} from 'react';
import {View} from 'react-native';

const MAX_HEIGHT = 52;
const MIN_HEIGHT = 3;

interface Props {
  minutes: number;
  /** The part of `minutes` that is drawn solid. */
  filledMinutes: number;
  /** The minutes of a full-height bar. */
  maxMinutes: number;
}

export function VolumeBar({
  minutes,
  filledMinutes,
  maxMinutes,
}: Props): ReactElement {
  const scale = MAX_HEIGHT / Math.max(1, maxMinutes);
  return (
    <View
      className="w-full max-w-8 justify-end overflow-hidden rounded-sm bg-workout/30"
      style={{height: Math.max(MIN_HEIGHT, minutes * scale)}}>
      <View className="bg-workout" style={{height: filledMinutes * scale}} />
    </View>
  );
}
