import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import type {ColorName} from '../models/tone';
import {Icon, IconDisc, type Glyph} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const LAYOUT = 'min-h-13 flex-row items-center gap-2.5 py-1.5';

interface Words {
  title: string;
  subtitle?: string;
  icon?: Glyph;
  color?: ColorName;
}

/** `valueText` wraps below the title when both do not fit on one line. */
function Lead({
  title,
  subtitle,
  icon,
  color,
  valueText,
}: Words & {valueText?: string}): ReactElement {
  return (
    <>
      {icon && <IconDisc icon={icon} color={color} />}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-2.5">
          <Text variant="cardTitle" className="shrink">
            {title}
          </Text>
          {valueText !== undefined && (
            <Text color="muted" className="shrink">
              {valueText}
            </Text>
          )}
        </View>
        {subtitle !== undefined && <Text variant="small">{subtitle}</Text>}
      </View>
    </>
  );
}

interface RowProps extends Words {
  /** A few words, a figure or a sparkline; or a control, if the row itself has no `onPress`. */
  trailing?: ReactNode;
  onPress?(): void;
}

/** A line of a list, or the head of a card. With `onPress` it is a button with a chevron. */
export function Row({trailing, onPress, ...words}: RowProps): ReactElement {
  const content =
    typeof trailing === 'string' ? (
      <Lead {...words} valueText={trailing} />
    ) : (
      <>
        <Lead {...words} />
        {trailing}
      </>
    );
  return onPress ? (
    <Touchable className={LAYOUT} onPress={() => onPress()}>
      {content}
      <Icon icon={ChevronRight} color="muted" size={18} />
    </Touchable>
  ) : (
    <View className={LAYOUT}>{content}</View>
  );
}

interface SwitchRowProps extends Words {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, so that a thumb cannot miss it. */
export function SwitchRow({
  value,
  onChange,
  ...words
}: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      className={LAYOUT}
      onPress={() => onChange(!value)}>
      <Lead {...words} />
      <View
        className={`h-7 w-12 justify-center rounded-full px-0.5 ${value ? 'items-end bg-accent' : 'items-start bg-muted/50'}`}>
        <View className="h-6 w-6 rounded-full bg-card" />
      </View>
    </Touchable>
  );
}
