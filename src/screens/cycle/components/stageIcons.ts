import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Flower from 'lucide-react-native/icons/flower-2';
import Leaf from 'lucide-react-native/icons/leaf';
import Milk from 'lucide-react-native/icons/milk';
import Pill from 'lucide-react-native/icons/pill';
import type {Glyph} from '../../../components/Icon';
import type {IntervalKind, LifeStageId} from '../../../models/lifeStage';
import type {ColorName} from '../../../models/tone';

/** Pregnancy has no baby icon, because its row stays on screen after a loss. */
export const STAGE_ICONS: Record<
  IntervalKind | LifeStageId,
  {icon: Glyph; color: ColorName}
> = {
  cycling: {icon: Flower, color: 'cycle'},
  pregnancy: {icon: CalendarHeart, color: 'medication'},
  lactation: {icon: Milk, color: 'water'},
  perimenopause: {icon: Leaf, color: 'workout'},
  menopause: {icon: Leaf, color: 'workout'},
  contraception: {icon: Pill, color: 'sleep'},
};
