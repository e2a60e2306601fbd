import type {ReactElement} from 'react';
import {View} from 'react-native';
import {IconDisc, type Glyph} from '../../../components/Icon';
import type {ColorName} from '../../../models/tone';

export interface Emblem {
  icon: Glyph;
  color: ColorName;
}

const DISC_SIZES = [40, 56, 80, 56, 40];

/** Five icon discs that grow towards the middle. */
export function Illustration({
  emblems,
}: {
  emblems: readonly Emblem[];
}): ReactElement {
  return (
    <View className="flex-row items-center justify-center py-5">
      {emblems.map((emblem, index) => (
        <View
          key={index}
          className="-mx-1.5 rounded-full bg-card p-1.5"
          style={{zIndex: DISC_SIZES[index]}}>
          <IconDisc {...emblem} size={DISC_SIZES[index]} />
        </View>
      ))}
    </View>
  );
}
