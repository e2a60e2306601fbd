import type {ReactElement} from 'react';
import Svg, {Path, Rect} from 'react-native-svg';
import {LOGO} from '../themes/logo';

export function Logo({size}: {size: number}): ReactElement {
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${LOGO.size} ${LOGO.size}`}>
      <Rect
        width={LOGO.size}
        height={LOGO.size}
        rx={LOGO.radius}
        fill={LOGO.ground}
      />
      {LOGO.parts.map(part => (
        <Path key={part.fill} {...part} />
      ))}
    </Svg>
  );
}
