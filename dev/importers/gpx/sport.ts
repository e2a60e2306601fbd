import type {Sport} from '../../../src/models/sport';
import type {Track} from './track';

const WORDS: [Sport, RegExp][] = [
  ['run', /\b(run(ning)?|jog(ging)?)\b/],
  ['ride', /\b(ride|cycling|bike|biking|mtb)\b/],
  ['swim', /\bswim(ming)?\b/],
  ['hike', /\b(hike|hiking)\b/],
  ['walk', /\bwalk(ing)?\b/],
  ['ski', /\bski(ing)?\b/],
  ['row', /^row$|\browing\b/],
  ['paddle', /\b(paddle|paddling|kayaking|canoeing)\b/],
];
const SLOWEST_RUN_MPS = 2;
const SLOWEST_RIDE_MPS = 5;

/** From the track's type or its name and, failing those, its speed. */
export function sportOf({type, name}: Track, speedMps: number): Sport {
  for (const text of [type, name]) {
    const words = text?.toLowerCase().replaceAll('_', ' ') ?? '';
    const match = WORDS.find(([, pattern]) => pattern.test(words));
    if (match) {
      return match[0];
    }
  }
  if (speedMps >= SLOWEST_RIDE_MPS) {
    return 'ride';
  }
  return speedMps >= SLOWEST_RUN_MPS ? 'run' : 'walk';
}
