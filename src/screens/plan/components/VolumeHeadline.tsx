import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Badge} from '../../../components/Chip';
import {FigureText} from '../../../components/Figures';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../contexts/CoreContext';

interface Props {
  minutes: number;
  caption: string;
  badge: string;
}

export function VolumeHeadline({minutes, caption, badge}: Props): ReactElement {
  const format = useFormat();
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      <View accessible className="max-w-full">
        <FigureText size="title" figure={format.figure('minutes', minutes)} />
        <Text variant="small">{caption}</Text>
      </View>
      <Badge label={badge} />
    </View>
  );
}
