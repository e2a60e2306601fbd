import Droplet from 'lucide-react-native/icons/droplet';
import Flower from 'lucide-react-native/icons/flower-2';
import Footprints from 'lucide-react-native/icons/footprints';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Leaf from 'lucide-react-native/icons/leaf';
import Moon from 'lucide-react-native/icons/moon';
import Scale from 'lucide-react-native/icons/scale';
import Trophy from 'lucide-react-native/icons/trophy';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {IconDisc, type Glyph} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {getFocusName} from '../../../lib/focus/focusText';
import type {FocusId} from '../../../models/focus';
import type {Tone} from '../../../models/tone';

const FOCUS_ICONS: Record<FocusId, {icon: Glyph; color: Tone}> = {
  loseWeight: {icon: Scale, color: 'body'},
  sleep: {icon: Moon, color: 'sleep'},
  sport: {icon: Trophy, color: 'workout'},
  heart: {icon: HeartPulse, color: 'heart'},
  glucose: {icon: Droplet, color: 'water'},
  stress: {icon: Leaf, color: 'nutrition'},
  womensHealth: {icon: Flower, color: 'cycle'},
  fitness: {icon: Footprints, color: 'activity'},
};

interface Props {
  focus: FocusId;
  /** The user's own figure. Absent while it loads. */
  figure?: string;
  badge?: string;
  isSelected: boolean;
  onPress(): void;
}

export function FocusTile({
  focus,
  figure,
  badge,
  isSelected,
  onPress,
}: Props): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={`flex-1 gap-2 rounded-card border-2 bg-card p-3 ${isSelected ? 'border-accent' : 'border-card'}`}>
      <View className="flex-row flex-wrap items-center justify-between gap-y-1">
        <IconDisc {...FOCUS_ICONS[focus]} />
        {badge !== undefined && (
          <View className="max-w-full rounded-full bg-tint px-2 py-1">
            <Text variant="caption" color="accent" maxFontSizeMultiplier={1.5}>
              {badge}
            </Text>
          </View>
        )}
      </View>
      <View>
        <Text variant="cardTitle" maxFontSizeMultiplier={1.6}>
          {getFocusName(focus)}
        </Text>
        {figure === undefined ? (
          <View className="mb-0.5 mt-1 h-3 w-20 rounded-full bg-inset" />
        ) : (
          <Text variant="small" maxFontSizeMultiplier={1.6}>
            {figure}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
