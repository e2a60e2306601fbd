import Sunrise from 'lucide-react-native/icons/sunrise';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconDisc} from '../../../components/Icon';
import {Ring} from '../../../components/Progress';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../contexts/CoreContext';
import {explainReadiness} from '../../../lib/plan/readinessText';
import type {Readiness} from '../../../lib/readiness/readiness';

const RING_SIZE = 56;
const LEVEL_COLORS = {
  below: 'caution',
  usual: 'accent',
  above: 'good',
} as const;

interface Props {
  readiness: Readiness;
  /** Shown above the level. */
  caption?: string;
}

export function ReadinessSummary({readiness, caption}: Props): ReactElement {
  const {t} = useTranslation('plan');
  const format = useFormat();
  return (
    <View className="shrink grow flex-row items-center gap-3">
      {readiness.level === 'learning' ? (
        <IconDisc icon={Sunrise} size={RING_SIZE} />
      ) : (
        <Ring
          size={RING_SIZE}
          share={readiness.score / 100}
          color={LEVEL_COLORS[readiness.level]}
          label={t('readiness.score', {score: readiness.score})}>
          <Text variant="cardTitle" maxFontSizeMultiplier={1.3}>
            {format.number(readiness.score)}
          </Text>
        </Ring>
      )}
      <View className="flex-1">
        {caption !== undefined && <Text variant="caption">{caption}</Text>}
        <Text variant="cardTitle">
          {t(`readiness.level.${readiness.level}`)}
        </Text>
        <Text variant="small">{explainReadiness(readiness, format)}</Text>
      </View>
    </View>
  );
}
