import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {Icon, type Glyph} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const PADDINGS = {regular: 'gap-3 p-4', rows: 'px-4 py-1.5', none: ''};

interface Props {
  title?: string;
  icon?: Glyph;
  /** At the title's right: a few words, or a small control. */
  aside?: ReactNode;
  /** `rows` suits a list of `Row`s, which bring their own height. */
  padding?: keyof typeof PADDINGS;
  /** Makes the whole card one button, so it must hold no other control. */
  onPress?(): void;
  className?: string;
  children?: ReactNode;
}

export function Card({
  title,
  icon,
  aside,
  padding = 'regular',
  onPress,
  className = '',
  children,
}: Props): ReactElement {
  const classes = `rounded-card bg-card ${PADDINGS[padding]} ${className}`;
  const content = (
    <>
      {title !== undefined && (
        <View
          className={`flex-row flex-wrap items-center justify-between gap-x-3 ${padding === 'rows' ? 'pb-1 pt-2.5' : ''}`}>
          <View className="shrink flex-row items-center gap-2.5">
            {icon && <Icon icon={icon} color="accent" />}
            <Text
              variant="cardTitle"
              role="heading"
              aria-level={2}
              className="shrink">
              {title}
            </Text>
          </View>
          {typeof aside === 'string' ? (
            <Text variant="small">{aside}</Text>
          ) : (
            aside
          )}
        </View>
      )}
      {children}
    </>
  );
  return onPress ? (
    <Touchable className={classes} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View className={classes}>{content}</View>
  );
}
