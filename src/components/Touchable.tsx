import type {ReactElement} from 'react';
import {Pressable, type PressableProps} from 'react-native';

/** What every control is built on: a button by default, that shows when it is pressed. */
export function Touchable({
  className = '',
  disabled,
  ...rest
}: PressableProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      className={`active:opacity-60 ${disabled ? 'opacity-40' : ''} ${className}`}
      {...rest}
    />
  );
}
