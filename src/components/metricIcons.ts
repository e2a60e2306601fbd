import Activity from 'lucide-react-native/icons/activity';
import Bed from 'lucide-react-native/icons/bed';
import Brain from 'lucide-react-native/icons/brain';
import Coffee from 'lucide-react-native/icons/coffee';
import Droplet from 'lucide-react-native/icons/droplet';
import Ear from 'lucide-react-native/icons/ear';
import Flame from 'lucide-react-native/icons/flame';
import Flower from 'lucide-react-native/icons/flower-2';
import Footprints from 'lucide-react-native/icons/footprints';
import Gauge from 'lucide-react-native/icons/gauge';
import GlassWater from 'lucide-react-native/icons/glass-water';
import Heart from 'lucide-react-native/icons/heart';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Moon from 'lucide-react-native/icons/moon';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Pill from 'lucide-react-native/icons/pill';
import Scale from 'lucide-react-native/icons/scale';
import Smile from 'lucide-react-native/icons/smile';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Thermometer from 'lucide-react-native/icons/thermometer';
import ThermometerSun from 'lucide-react-native/icons/thermometer-sun';
import Timer from 'lucide-react-native/icons/timer';
import Utensils from 'lucide-react-native/icons/utensils';
import Wind from 'lucide-react-native/icons/wind';
import Wine from 'lucide-react-native/icons/wine';
import {METRICS, type DataKind} from '../models/catalogue';
import {SYMPTOM_IDS} from '../models/catalogue/symptoms';
import type {ReportId} from '../models/report';
import type {Tone} from '../models/tone';
import type {Glyph} from './Icon';

export const REPORT_ICONS: Record<ReportId, Glyph> = {
  sleep: Moon,
  activity: Footprints,
  heart: Heart,
  vitals: Gauge,
  nutrition: Utensils,
  workouts: Timer,
  body: Scale,
  mobility: PersonStanding,
  respiration: Wind,
  medication: Pill,
  cycle: Flower,
  menopause: ThermometerSun,
};

export const TONE_ICONS: Record<Tone, Glyph> = {
  sleep: Moon,
  activity: Footprints,
  heart: Heart,
  water: GlassWater,
  nutrition: Utensils,
  medication: Pill,
  workout: Timer,
  body: Scale,
  cycle: Flower,
};

/** Kinds whose icon differs from that of their tone. */
const KIND_ICONS: Partial<Record<DataKind, Glyph>> = {
  ...Object.fromEntries(SYMPTOM_IDS.map(id => [id, Stethoscope])),
  activeEnergy: Flame,
  standHours: PersonStanding,
  walkingSpeed: PersonStanding,
  timeInBed: Bed,
  hrv: Activity,
  cardioFitness: HeartPulse,
  heartRateRecovery: HeartPulse,
  systolic: Gauge,
  diastolic: Gauge,
  glucose: Droplet,
  temperature: Thermometer,
  basalTemperature: Thermometer,
  wristTemperature: Thermometer,
  respiratoryRate: Wind,
  oxygenSaturation: Wind,
  breathingDisturbances: Wind,
  peakFlow: Wind,
  inhalerUse: Wind,
  caffeine: Coffee,
  alcohol: Wine,
  mood: Smile,
  mindfulMinutes: Brain,
  phq9: Brain,
  gad7: Brain,
  condition: Stethoscope,
  headphoneSound: Ear,
  surroundingSound: Ear,
};

export function getMetricIcon(kind: DataKind): Glyph {
  return (
    KIND_ICONS[kind] ??
    TONE_ICONS[kind === 'workouts' ? 'workout' : METRICS[kind].tone]
  );
}
