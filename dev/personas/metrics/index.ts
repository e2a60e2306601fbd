import type {MetricId} from '../../../src/models/catalogue';
import type {Draft, Generators} from '../draft';
import type {Daily} from '../life';
import {PREGNANCY_DAYS} from '../lifeStage';
import type {Kit, Traits} from '../traits';
import {wearsWatch} from '../workouts/schedule';
import {phoneActivity, watchActivity} from './activity';
import {ambient, headphones, mobility, nightSensors} from './background';
import {cuff, homeChecks, scale} from './body';
import {journal, mind} from './care';
import {fertility, menopause, periods, pregnancy} from './cycle';
import {heart} from './heart';
import {drinks, glucoseSensor, meals} from './intake';
import {sleep} from './sleep';
import {technique} from './technique';

const KITS: Record<Kit, Generators> = {
  phone: {...phoneActivity, sleep},
  watch: {
    ...watchActivity,
    ...heart,
    ...technique,
    ...nightSensors,
    ...ambient,
  },
  mobility,
  headphones,
  scale,
  cuff,
  homeChecks,
  glucoseSensor,
  meals,
  drinks,
  journal,
  mind,
  periods,
  fertility,
  pregnancy,
  menopause,
};

/** Made with the day of waking, so they may start the evening before. */
export const OVERNIGHT: readonly MetricId[] = [
  'sleep',
  'respiratoryRate',
  'oxygenSaturation',
];

/** How many days a sample can last beyond the one that it starts on. */
export const LASTING_DAYS: Partial<Record<MetricId, number>> = {
  menstrualPeriod: 6,
  pregnancy: PREGNANCY_DAYS,
};

export function generatorsOf(
  traits: Traits,
  metric: MetricId,
): Daily<Draft[]>[] {
  return traits.kit.flatMap((kit): Daily<Draft[]>[] => {
    const generate = KITS[kit][metric];
    if (!generate) {
      return [];
    }
    return [
      kit === 'watch'
        ? (life, day) => (wearsWatch(life, day) ? generate(life, day) : [])
        : generate,
    ];
  });
}
