import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useHoldRepeat} from '../../hooks/useHoldRepeat';
import {LiveText} from '../Announcements';
import {IconButton} from '../IconButton';

interface Props {
  /** What is being changed, for the buttons' names. */
  name: string;
  shown: string;
  /** Left out at a limit. */
  onLess?(): void;
  onMore?(): void;
}

export function Stepper({name, shown, onLess, onMore}: Props): ReactElement {
  const {t} = useTranslation();
  const lessHoldHandlers = useHoldRepeat(onLess);
  const moreHoldHandlers = useHoldRepeat(onMore);
  return (
    <View className="flex-row items-center gap-1">
      <IconButton
        icon={Minus}
        ground="inset"
        label={t('stepper.less', {name})}
        disabled={!onLess}
        onPress={() => onLess?.()}
        {...lessHoldHandlers}
      />
      <LiveText variant="cardTitle" className="min-w-16 shrink text-center">
        {shown}
      </LiveText>
      <IconButton
        icon={Plus}
        ground="inset"
        label={t('stepper.more', {name})}
        disabled={!onMore}
        onPress={() => onMore?.()}
        {...moreHoldHandlers}
      />
    </View>
  );
}
