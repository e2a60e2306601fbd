import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {useLook} from '../contexts/ThemeContext';
import {useAnimatedNumber} from '../hooks/useAnimatedNumber';
import {clamp} from '../lib/stats';
import type {ColorName} from '../models/tone';

interface Props {
  /** From 0 to 1; more shows as full. */
  share: number;
  label: string;
  color?: ColorName;
}

const percentOf = (share: number): number => clamp(share, 0, 1) * 100;

export function Ring({
  share,
  label,
  color = 'accent',
  size = 60,
  children,
}: Props & {size?: number; children?: ReactNode}): ReactElement {
  const {colors} = useLook();
  const drawnShare = useAnimatedNumber(clamp(share, 0, 1));
  const strokeWidth = Math.max(5, Math.round(size / 9));
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = {cx: center, cy: center, r: radius, strokeWidth, fill: 'none'};
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="items-center justify-center">
      <Svg width={size} height={size}>
        <Circle {...circle} stroke={colors.inset} />
        {drawnShare > 0 && (
          <Circle
            {...circle}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[drawnShare * circumference, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      <View className="absolute items-center">{children}</View>
    </View>
  );
}

export function Meter({share, label, color = 'accent'}: Props): ReactElement {
  const {colors} = useLook();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percentOf(share))}
      className="h-2 overflow-hidden rounded-full bg-inset">
      <View
        className="h-2 rounded-full"
        style={{width: `${percentOf(share)}%`, backgroundColor: colors[color]}}
      />
    </View>
  );
}
