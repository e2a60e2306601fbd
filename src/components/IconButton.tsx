import type {ReactElement} from 'react';
import {Icon, type Glyph} from './Icon';
import {Touchable} from './Touchable';

const GROUNDS = {
  card: 'bg-card',
  inset: 'bg-inset',
  accent: 'bg-accent',
  none: '',
};

interface Props {
  icon: Glyph;
  label: string;
  onPress(): void;
  onLongPress?(): void;
  onPressOut?(): void;
  ground?: keyof typeof GROUNDS;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  ground = 'card',
  ...rest
}: Props): ReactElement {
  return (
    <Touchable
      aria-label={label}
      {...rest}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full ${GROUNDS[ground]}`}>
      <Icon icon={icon} color={ground === 'accent' ? 'onAccent' : 'ink'} />
    </Touchable>
  );
}
