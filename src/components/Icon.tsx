import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useLook} from '../contexts/ThemeContext';
import type {ColorName} from '../models/tone';

export type Glyph = LucideIcon;

interface Props {
  icon: Glyph;
  color?: ColorName;
  size?: number;
}

export function Icon({
  icon: Drawn,
  color = 'ink',
  size = 20,
}: Props): ReactElement {
  const {colors} = useLook();
  return (
    <View aria-hidden>
      <Drawn color={colors[color]} size={size} strokeWidth={1.9} />
    </View>
  );
}

/** An icon on a disc tinted with its own colour. */
export function IconDisc({
  icon,
  color = 'accent',
  size = 36,
}: Props): ReactElement {
  const {colors} = useLook();
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{
        width: size,
        height: size,
        backgroundColor: `${colors[color]}26`,
      }}>
      <Icon icon={icon} color={color} size={Math.round(size * 0.53)} />
    </View>
  );
}
