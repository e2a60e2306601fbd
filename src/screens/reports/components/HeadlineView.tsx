import type {ReactElement} from 'react';
import {View} from 'react-native';
import {FigureText} from '../../../components/Figures';
import {Text} from '../../../components/Text';
import type {Headline} from '../../../models/report';
import {ChangeBadge} from './ChangeBadge';

export function HeadlineView({
  headline: {figure, caption, change},
  size,
}: {
  headline: Headline;
  size: 'title' | 'figure';
}): ReactElement {
  return (
    <View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <FigureText figure={figure} size={size} />
        {change && <ChangeBadge change={change} />}
      </View>
      <Text variant="small">{caption}</Text>
    </View>
  );
}
