import Briefcase from 'lucide-react-native/icons/briefcase';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Plane from 'lucide-react-native/icons/plane';
import Tag from 'lucide-react-native/icons/tag';
import Thermometer from 'lucide-react-native/icons/thermometer';
import UtensilsCrossed from 'lucide-react-native/icons/utensils-crossed';
import {isPreset} from '../lib/tags/tags';
import type {PresetTag} from '../models/dayTag';
import type {Glyph} from './Icon';

const PRESET_ICONS: Record<PresetTag, Glyph> = {
  nightShift: MoonStar,
  businessTrip: Briefcase,
  sickLeave: Thermometer,
  travel: Plane,
  fasting: UtensilsCrossed,
};

export function getTagIcon(tag: string): Glyph {
  return isPreset(tag) ? PRESET_ICONS[tag] : Tag;
}
