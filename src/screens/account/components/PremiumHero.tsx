import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';
import {Text} from '../../../components/Text';
import {useLook} from '../../../contexts/ThemeContext';
import {FREE_DAY_COUNT} from '../../../models/premium';

const BAR_COUNT = 34;
const BAR_PITCH = 10;
const BAR_WIDTH = 6;
const CHART_HEIGHT = 52;

/** Decorative: a rising trend with a weekly rhythm. */
const BAR_HEIGHTS = Array.from(
  {length: BAR_COUNT},
  (_, index) =>
    15 + 0.9 * index + 5 * Math.sin(index * 0.9) + 2 * Math.sin(index * 2.3),
);

interface Props {
  title: string;
  body: string;
  isUnlocked: boolean;
}

/** A history whose last week is bright, and whose earlier days are dim until `isUnlocked`. */
export function PremiumHero({title, body, isUnlocked}: Props): ReactElement {
  const {t} = useTranslation('premium');
  const {colors} = useLook();
  const firstVisibleIndex = isUnlocked ? 0 : BAR_COUNT - FREE_DAY_COUNT;
  return (
    <View className="gap-1 rounded-card bg-accent p-4">
      <Text variant="title" color="onAccent" role="heading" aria-level={2}>
        {title}
      </Text>
      <Text color="onAccent">{body}</Text>
      <Svg
        aria-hidden
        width="100%"
        height={CHART_HEIGHT}
        preserveAspectRatio="none"
        viewBox={`0 0 ${(BAR_COUNT - 1) * BAR_PITCH + BAR_WIDTH} ${CHART_HEIGHT}`}>
        {BAR_HEIGHTS.map((height, index) => (
          <Rect
            key={index}
            x={index * BAR_PITCH}
            y={CHART_HEIGHT - height}
            width={BAR_WIDTH}
            height={height}
            rx={BAR_WIDTH / 2}
            fill={colors.onAccent}
            opacity={index < firstVisibleIndex ? 0.3 : 1}
          />
        ))}
      </Svg>
      {!isUnlocked && (
        <View className="flex-row flex-wrap justify-between gap-x-3 pt-0.5">
          <Text variant="caption" color="onAccent">
            {t('hero.premium')}
          </Text>
          <Text variant="caption" color="onAccent">
            {t('hero.free')}
          </Text>
        </View>
      )}
    </View>
  );
}
