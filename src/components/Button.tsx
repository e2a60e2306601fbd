import type {ReactElement} from 'react';
import {Icon, type Glyph} from './Icon';
import {Spinner} from './Spinner';
import {Text} from './Text';
import {Touchable} from './Touchable';

const LOOKS = {
  /** One a screen. */
  filled: {ground: 'bg-accent', color: 'onAccent'},
  /** On a card or sheet. */
  tinted: {ground: 'bg-tint', color: 'accent'},
  /** On the wash. */
  card: {ground: 'bg-card', color: 'accent'},
  quiet: {ground: '', color: 'ink'},
  danger: {ground: 'border border-line bg-card', color: 'bad'},
} as const;

interface Props {
  label: string;
  onPress(): void;
  look?: keyof typeof LOOKS;
  icon?: Glyph;
  /** 44 high, for use inside a card. */
  compact?: boolean;
  /** Ignores presses, and shows a spinner if it lasts. */
  busy?: boolean;
  disabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  look = 'filled',
  icon,
  compact,
  busy = false,
  disabled,
  className = '',
}: Props): ReactElement {
  const {ground, color} = LOOKS[look];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => !busy && onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-xl px-4 py-2 ${compact ? 'min-h-11' : 'min-h-13'} ${ground} ${className}`}>
      {icon && <Icon icon={icon} color={color} size={18} />}
      <Text variant="cardTitle" color={color} className="shrink text-center">
        {label}
      </Text>
      {busy && <Spinner color={color} />}
    </Touchable>
  );
}
