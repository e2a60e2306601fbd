import NativeSlider from '@react-native-community/slider';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useLook} from '../../contexts/ThemeContext';
import {clamp, roundTo} from '../../lib/stats';
import type {ValueRange} from '../../models/measure';
import {IconButton} from '../IconButton';

const styles = StyleSheet.create({track: {flex: 1, height: 44}});

interface Props extends ValueRange {
  name: string;
  value: number;
  step: number;
  onChange(value: number): void;
}

/** The buttons at its ends reach an exact value, and work without dragging. */
export function Slider({
  name,
  value,
  min,
  max,
  step,
  onChange,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {colors} = useLook();
  const move = (to: number): void =>
    onChange(clamp(roundTo(to, step), min, max));
  return (
    <View className="-mx-2 flex-row items-center">
      <IconButton
        icon={Minus}
        ground="none"
        label={t('stepper.less', {name})}
        disabled={value <= min}
        onPress={() => move(value - step)}
      />
      <NativeSlider
        // The native view does not read `aria-label`.
        accessibilityLabel={name}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(((value - min) / (max - min)) * 100)}
        style={styles.track}
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={step}
        onValueChange={move}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.line}
        thumbTintColor={colors.accent}
      />
      <IconButton
        icon={Plus}
        ground="none"
        label={t('stepper.more', {name})}
        disabled={value >= max}
        onPress={() => move(value + step)}
      />
    </View>
  );
}
