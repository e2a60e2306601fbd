import Pause from 'lucide-react-native/icons/pause';
import Plane from 'lucide-react-native/icons/plane';
import Thermometer from 'lucide-react-native/icons/thermometer';
import type {Glyph} from '../../../components/Icon';
import type {BreakReason} from '../../../models/break';

export const BREAK_ICONS: Record<BreakReason, Glyph> = {
  ill: Thermometer,
  away: Plane,
  other: Pause,
};
