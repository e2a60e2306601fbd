import type {MetricId} from '../../../src/models/catalogue';
import type {Draft, Generators} from '../draft';
import type {Daily} from '../life';
import type {Kit, Traits} from '../traits';
import {wearsWatch} from '../workouts/schedule';
import {phoneActivity, watchActivity} from './activity';
import {sleep} from './sleep';

const KITS: Record<Kit, Generators> = {
  phone: {...phoneActivity, sleep},
  watch: watchActivity,
};

/** Made with the day of waking, so they may start the evening before. */
export const OVERNIGHT: readonly MetricId[] = ['sleep'];

/** How many days a sample can last beyond the one that it starts on. */
export const LASTING_DAYS: Partial<Record<MetricId, number>> = {};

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
