import type {ReactElement} from 'react';
import {Text as NativeText, type TextProps} from 'react-native';
import {useLook} from '../contexts/ThemeContext';
import type {ColorName} from '../models/tone';

const VARIANTS = {
  hero: 'font-semibold text-hero',
  title: 'font-semibold text-title',
  figure: 'font-semibold text-figure',
  heading: 'font-semibold text-heading',
  cardTitle: 'font-medium text-lead',
  lead: 'font-regular text-lead',
  label: 'font-medium text-body',
  body: 'font-regular text-body',
  smallLabel: 'font-medium text-small',
  small: 'font-regular text-small',
  caption: 'font-regular text-caption',
};

export type TextVariant = keyof typeof VARIANTS;

interface Props extends TextProps {
  variant?: TextVariant;
  /** Small text is muted unless a colour is given. */
  color?: ColorName;
}

export function Text({
  variant = 'body',
  color,
  className = '',
  style,
  ...rest
}: Props): ReactElement {
  const {colors} = useLook();
  const shown =
    colors[
      color ?? (variant === 'small' || variant === 'caption' ? 'muted' : 'ink')
    ];
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      className={`${VARIANTS[variant]} ${className}`}
      style={[{color: shown}, style]}
      {...rest}
    />
  );
}
