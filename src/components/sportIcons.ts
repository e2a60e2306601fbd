import Activity from 'lucide-react-native/icons/activity';
import Basketball from 'lucide-react-native/icons/basketball';
import Bike from 'lucide-react-native/icons/bike';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flower from 'lucide-react-native/icons/flower';
import GolfBall from 'lucide-react-native/icons/golf-ball';
import Kayak from 'lucide-react-native/icons/kayak';
import Mountain from 'lucide-react-native/icons/mountain';
import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import Music from 'lucide-react-native/icons/music';
import Orbit from 'lucide-react-native/icons/orbit';
import PersonArmsSpread from 'lucide-react-native/icons/person-arms-spread';
import PersonRunning from 'lucide-react-native/icons/person-running';
import PersonSwimming from 'lucide-react-native/icons/person-swimming';
import PersonWalking from 'lucide-react-native/icons/person-walking';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Stairs from 'lucide-react-native/icons/stairs-arrow-up-right';
import TennisBall from 'lucide-react-native/icons/tennis-ball';
import Volleyball from 'lucide-react-native/icons/volleyball';
import Zap from 'lucide-react-native/icons/zap';
import type {Sport} from '../models/sport';
import type {Glyph} from './Icon';

export const SPORT_ICONS: Record<Sport, Glyph> = {
  run: PersonRunning,
  walk: PersonWalking,
  hike: Mountain,
  ride: Bike,
  swim: PersonSwimming,
  strength: Dumbbell,
  intervals: Zap,
  yoga: Flower,
  pilates: PersonArmsSpread,
  row: Kayak,
  elliptical: Orbit,
  stairs: Stairs,
  dance: Music,
  ski: Snowflake,
  climb: MountainSnow,
  paddle: Kayak,
  tennis: TennisBall,
  football: Volleyball,
  basketball: Basketball,
  golf: GolfBall,
  other: Activity,
};
