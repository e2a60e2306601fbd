import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {Ring} from '../../../components/Progress';
import {Text} from '../../../components/Text';
import type {ColorName} from '../../../models/tone';

interface CountRingProps {
  caption: string;
  count: number;
  /** The count at which the ring is full. */
  total: number;
  color: ColorName;
}

export function CountRing({
  caption,
  count,
  total,
  color,
}: CountRingProps): ReactElement {
  return (
    <Ring
      size={84}
      color={color}
      share={count / total}
      label={`${caption} ${count}`}>
      <Text variant="caption" maxFontSizeMultiplier={1.2}>
        {caption}
      </Text>
      <Text variant="figure" maxFontSizeMultiplier={1.2} className="-mt-0.5">
        {count}
      </Text>
    </Ring>
  );
}

interface HeadlineProps {
  graphic: ReactNode;
  title: string;
  body?: string;
  trailing?: ReactNode;
}

/** The lead of a screen: a ring or icon beside one statement. */
export function Headline({
  graphic,
  title,
  body,
  trailing,
}: HeadlineProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      {graphic}
      <View className="flex-1 gap-0.5">
        <Text variant="cardTitle">{title}</Text>
        {body !== undefined && <Text variant="small">{body}</Text>}
      </View>
      {trailing}
    </View>
  );
}
