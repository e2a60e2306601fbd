import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

export interface Segment<Value> {
  value: Value;
  label: string;
  /** The label in full, for a screen reader. */
  name?: string;
  /** Shows a lock. It can still be pressed, and the caller decides where that leads. */
  locked?: boolean;
}

interface Props<Value> {
  label: string;
  segments: readonly Segment<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
  /** `card` on the wash, `inset` on a card. */
  ground?: 'card' | 'inset';
}

export function Segmented<Value extends string | number>({
  label,
  segments,
  value,
  onChange,
  ground = 'inset',
}: Props<Value>): ReactElement {
  const {t} = useTranslation();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row flex-wrap rounded-sheet px-1 ${ground === 'card' ? 'bg-card' : 'bg-inset'}`}>
      {segments.map(segment => {
        const chosen = segment.value === value;
        const name = segment.name ?? segment.label;
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-checked={chosen}
            aria-label={segment.locked ? t('locked', {name}) : name}
            onPress={() => onChange(segment.value)}
            className="min-h-11 min-w-11 grow py-1">
            <View
              className={`grow flex-row items-center justify-center gap-0.5 rounded-full px-1 ${chosen ? 'bg-accent' : 'bg-accent/0'}`}>
              {segment.locked && <Icon icon={Lock} color="muted" size={11} />}
              <Text
                variant={chosen ? 'smallLabel' : 'small'}
                color={chosen ? 'onAccent' : 'muted'}>
                {segment.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
