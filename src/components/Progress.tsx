import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {AnimatedCircularProgress} from 'react-native-circular-progress';
import {useLook} from '../contexts/ThemeContext';
import {useReducedMotion} from '../hooks/useReducedMotion';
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
  const reducedMotion = useReducedMotion();
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="items-center justify-center">
      <AnimatedCircularProgress
        size={size}
        width={Math.max(5, Math.round(size / 9))}
        fill={percentOf(share)}
        rotation={0}
        lineCap="round"
        duration={reducedMotion ? 0 : 500}
        tintColor={colors[color]}
        backgroundColor={colors.inset}
      />
      <View className="absolute items-center">{children}</View>
    </View>
  );
}

export function Meter({share, label, color = 'accent'}: Props): ReactElement {
  const {colors} = useLook();
  return (
    <View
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
