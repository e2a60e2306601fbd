import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {Figure} from '../lib/format/numbers';
import type {ColorName} from '../models/tone';
import {Text} from './Text';

interface FigureProps {
  figure: Figure;
  size?: 'cardTitle' | 'figure' | 'title' | 'hero';
  color?: ColorName;
}

/** A number with its unit smaller and muted. */
export function FigureText({
  figure,
  size = 'figure',
  color,
}: FigureProps): ReactElement {
  return (
    <Text variant={size} color={color}>
      {figure.value}
      {figure.unit !== '' && <Text variant="small"> {figure.unit}</Text>}
    </Text>
  );
}

export interface Stat extends Omit<FigureProps, 'size'> {
  label: string;
  /** What the figure covers, or why it is missing. */
  note?: string;
}

/** Figures side by side: three across where they fit, and four as two pairs. */
export function StatGrid({
  stats,
  size,
}: {
  stats: readonly Stat[];
  size?: FigureProps['size'];
}): ReactElement {
  const inPairs = stats.length <= 2 || stats.length === 4;
  return (
    <View className="-mr-2 flex-row flex-wrap gap-y-3">
      {stats.map(({label, note, figure, color}) => (
        <View
          key={label}
          accessible
          className={`max-w-full pr-2 ${inPairs ? 'min-w-[50%]' : 'min-w-[33.3%]'}`}>
          <FigureText figure={figure} color={color} size={size} />
          {/* The words wrap under their figure, and never widen its column. */}
          <View className="flex-row">
            <View className="w-0 grow">
              <Text variant="small">{label}</Text>
              {note !== undefined && <Text variant="caption">{note}</Text>}
            </View>
          </View>
        </View>
      ))}
    </View>
  );
}
