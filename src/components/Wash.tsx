import {useId, type ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {useLook} from '../contexts/ThemeContext';
import type {Theme} from '../themes/theme';

/** Fills its parent with the accent's gradient, or with another theme's. */
export function Wash({theme}: {theme?: Theme}): ReactElement {
  const current = useLook();
  const id = `wash${useId().replace(/\W/g, '')}`;
  return (
    <View aria-hidden className="absolute inset-0">
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={id} x1="0.42" y1="0" x2="0.58" y2="1">
            {(theme ?? current).wash.map(({offset, color}) => (
              <Stop key={offset} offset={offset} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}
