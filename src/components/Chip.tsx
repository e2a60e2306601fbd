import Check from 'lucide-react-native/icons/check';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import type {ColorName} from '../models/tone';
import {Icon, type Glyph} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface BadgeProps {
  label: string;
  icon?: Glyph;
  /** Defaults to `color`. */
  iconColor?: ColorName;
  color?: Extract<
    ColorName,
    'accent' | 'ink' | 'muted' | 'good' | 'caution' | 'bad'
  >;
}

/** A small pill that only tells. */
export function Badge({
  label,
  icon,
  color = 'accent',
  iconColor = color,
}: BadgeProps): ReactElement {
  return (
    <View
      className={`min-h-8 max-w-full flex-row items-center gap-1.5 rounded-full px-3 py-1 ${color === 'accent' ? 'bg-tint' : 'bg-inset'}`}>
      {icon && <Icon icon={icon} color={iconColor} size={14} />}
      <Text
        variant={color === 'ink' ? 'small' : 'smallLabel'}
        color={color}
        className="shrink">
        {label}
      </Text>
    </View>
  );
}

interface ChipProps extends BadgeProps {
  onPress(): void;
  /** Given, the chip is a choice; left out, it is a small button. */
  selected?: boolean;
  role?: 'checkbox' | 'radio';
  /** What a screen reader says, if the label alone is not enough. */
  name?: string;
}

export function Chip({
  onPress,
  selected,
  role = 'checkbox',
  name,
  label,
  icon,
  iconColor,
  color,
}: ChipProps): ReactElement {
  return (
    <Touchable
      role={selected === undefined ? 'button' : role}
      aria-checked={selected}
      aria-label={name ?? label}
      onPress={() => onPress()}
      className="min-h-11 min-w-11 max-w-full justify-center">
      <Badge
        label={label}
        icon={selected ? Check : icon}
        iconColor={iconColor}
        color={color ?? (selected === false ? 'ink' : 'accent')}
      />
    </Touchable>
  );
}

/** Chips that wrap, with an optional label above them. */
export function ChipGroup({
  label,
  children,
}: {
  label?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View
      role="group"
      aria-label={label}
      className={label ? '-mb-1.5' : '-my-1.5'}>
      {label !== undefined && (
        <Text variant="smallLabel" color="muted">
          {label}
        </Text>
      )}
      <View className="flex-row flex-wrap items-center gap-x-2">
        {children}
      </View>
    </View>
  );
}
