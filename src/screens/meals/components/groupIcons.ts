import Apple from 'lucide-react-native/icons/apple';
import Carrot from 'lucide-react-native/icons/carrot';
import Cookie from 'lucide-react-native/icons/cookie';
import CupSoda from 'lucide-react-native/icons/cup-soda';
import Droplet from 'lucide-react-native/icons/droplet';
import EggFried from 'lucide-react-native/icons/egg-fried';
import Milk from 'lucide-react-native/icons/milk';
import Utensils from 'lucide-react-native/icons/utensils';
import Wheat from 'lucide-react-native/icons/wheat';
import Wine from 'lucide-react-native/icons/wine';
import type {Glyph} from '../../../components/Icon';
import type {FoodGroup} from '../../../models/meal';

export const GROUP_ICONS: Record<FoodGroup, Glyph> = {
  vegetables: Carrot,
  fruit: Apple,
  grains: Wheat,
  protein: EggFried,
  dairy: Milk,
  fats: Droplet,
  sweets: Cookie,
  softDrinks: CupSoda,
  alcohol: Wine,
  other: Utensils,
};
