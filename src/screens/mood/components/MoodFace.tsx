import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {useLook} from '../../../contexts/ThemeContext';
import {classifyValence} from '../../../lib/mood/mood';
import type {MoodClass} from '../../../models/mood';
import type {Tone} from '../../../models/tone';

const CLASS_TONES: Record<MoodClass, Tone> = {
  veryUnpleasant: 'medication',
  unpleasant: 'sleep',
  slightlyUnpleasant: 'sleep',
  neutral: 'water',
  slightlyPleasant: 'workout',
  pleasant: 'workout',
  veryPleasant: 'nutrition',
};

/** A decorative face whose mouth curves with `valence`. */
export function MoodFace({
  valence,
  size,
}: {
  valence: number;
  size: number;
}): ReactElement {
  const color = useLook().colors[CLASS_TONES[classifyValence(valence)]];
  const cornerY = 65 - 5 * valence;
  const controlY = 65 + 17 * valence;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Circle cx={50} cy={50} r={50} fill={color} fillOpacity={0.16} />
        <Circle cx={36} cy={41} r={4.5} fill={color} />
        <Circle cx={64} cy={41} r={4.5} fill={color} />
        <Path
          d={`M33 ${cornerY}Q50 ${controlY} 67 ${cornerY}`}
          fill="none"
          stroke={color}
          strokeWidth={5}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
