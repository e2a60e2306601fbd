import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {LiveText} from './Announcements';
import {IconButton} from './IconButton';

interface Props {
  label: string;
  hasEarlier: boolean;
  hasLater: boolean;
  /** `step` is −1 for earlier and 1 for later. */
  onStep(step: -1 | 1): void;
}

export function RangeStepper({
  label,
  hasEarlier,
  hasLater,
  onStep,
}: Props): ReactElement {
  const {t} = useTranslation('reports');
  return (
    <View className="flex-row items-center">
      <IconButton
        icon={ChevronLeft}
        ground="none"
        label={t('period.earlier')}
        disabled={!hasEarlier}
        onPress={() => onStep(-1)}
      />
      <LiveText variant="smallLabel" className="flex-1 text-center">
        {label}
      </LiveText>
      <IconButton
        icon={ChevronRight}
        ground="none"
        label={t('period.later')}
        disabled={!hasLater}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
