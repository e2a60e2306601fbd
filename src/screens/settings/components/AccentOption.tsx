import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {Wash} from '../../../components/Wash';
import {Themed, useLook} from '../../../contexts/ThemeContext';
import type {Accent} from '../../../models/preferences';

interface Props {
  accent: Accent;
  isSelected: boolean;
  onPress(): void;
}

/** A miniature screen in the colours of the surrounding theme. */
function ThemePreview(): ReactElement {
  return (
    <View className="flex-1">
      <Wash />
      <View className="flex-1 justify-center gap-1.5 px-3">
        <View className="mb-0.5 h-2 w-10 rounded-full bg-ink" />
        <View className="flex-row items-center gap-2 rounded-md bg-card p-2">
          <View className="h-7 w-7 rounded-full border-4 border-accent" />
          <View className="flex-1 gap-1.5">
            <View className="h-1.5 w-4/5 rounded-full bg-line" />
            <View className="h-1.5 w-1/2 rounded-full bg-line" />
          </View>
        </View>
        <View className="h-5 rounded-md bg-accent" />
      </View>
    </View>
  );
}

export function AccentOption({
  accent,
  isSelected,
  onPress,
}: Props): ReactElement {
  const {t} = useTranslation('settings');
  const {scheme} = useLook();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className="min-w-[45%] grow gap-1">
      <View
        className={`rounded-card border-2 p-1 ${isSelected ? 'border-accent' : 'border-accent/0'}`}>
        <View className="h-28 overflow-hidden rounded-lg">
          <Themed accent={accent} scheme={scheme}>
            <ThemePreview />
          </Themed>
        </View>
      </View>
      <View className="flex-row items-center justify-center gap-1">
        {isSelected && <Icon icon={Check} color="accent" size={16} />}
        <Text variant="label" color={isSelected ? 'accent' : 'ink'}>
          {t(`appearance.accent.${accent}`)}
        </Text>
      </View>
    </Touchable>
  );
}
