import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useLook} from '../../../contexts/ThemeContext';
import type {Tone} from '../../../models/tone';

interface Props {
  fraction: number;
  color: Tone;
  opacity: number;
}

/** A decorative bar that fills the free width of a row, beside the figure that it shows. */
export function Bar({fraction, color, opacity}: Props): ReactElement {
  const {colors} = useLook();
  return (
    <View className="h-2.5 min-w-6 flex-1 overflow-hidden rounded-full bg-inset">
      <View
        className="h-2.5 rounded-full"
        style={{
          width: `${100 * fraction}%`,
          backgroundColor: colors[color],
          opacity,
        }}
      />
    </View>
  );
}
