import {z} from 'zod';
import {zoneNamed} from '../../src/lib/calendar/zone';
import {DATA_KINDS} from '../../src/models/catalogue';
import {FOCUS_IDS} from '../../src/models/focus';
import {PERSONA_IDS} from '../personas';
import {LOCALES, type Region} from '../standIns/locales';
import type {StoreConditions} from '../store/conditions';
import type {Address} from './address';

export const STORE_SWITCHES = [
  'locked',
  'failing',
  'writesDenied',
  'historyLimited',
  'tokensExpired',
] as const satisfies (keyof StoreConditions)[];

function isZone(name: string): boolean {
  try {
    return Boolean(zoneNamed(name));
  } catch {
    return false;
  }
}

/** `2027-01-07T18:00`, with a space for the T or with seconds. */
export const localTimeSchema = z
  .string()
  .transform(text => text.trim().replace(/\s+/, 'T').toUpperCase())
  .pipe(z.iso.datetime({local: true}).regex(/\d$/));

const list = z.string().transform(text => text.split(','));
const permission = z
  .enum(['granted', 'limited', 'askable', 'blocked'])
  .default('granted');

const settingsSchema = z.object({
  persona: z.enum(PERSONA_IDS).default('everyday'),
  seed: z.coerce.number().int().optional(),
  file: z.string().optional(),
  focus: z.enum(FOCUS_IDS).optional(),
  since: z.coerce.number().int().min(0).max(3650).default(0),
  platform: z.enum(['ios', 'android']).default('ios'),
  region: z.enum(Object.keys(LOCALES) as Region[]).default('GB'),
  now: localTimeSchema.optional(),
  zone: z
    .string()
    .refine(isZone)
    .default(() => Intl.DateTimeFormat().resolvedOptions().timeZone),
  offline: z.stringbool().default(false),
  photos: permission,
  notifications: permission,
  deny: list.pipe(z.array(z.enum(DATA_KINDS))).default([]),
  store: list.pipe(z.array(z.enum(STORE_SWITCHES))).default([]),
  availability: z
    .enum(['available', 'outdated', 'missing'])
    .default('available'),
  routeConsent: z.enum(['notNeeded', 'given', 'refused']).default('notNeeded'),
  rateLimited: z.coerce.number().int().min(0).default(0),
  nextWriteTimesOut: z.stringbool().default(false),
});
export type Settings = z.infer<typeof settingsSchema>;

function parse(address: Address): z.ZodSafeParseResult<Settings> {
  const names = Object.keys(settingsSchema.shape);
  return settingsSchema.safeParse(
    Object.fromEntries(names.map(name => [name, address.get(name)])),
  );
}

/** A flag that cannot be read is reported and taken out of the address. */
export function readSettings(
  address: Address,
  report: (problem: string) => void,
): Settings {
  const result = parse(address);
  if (result.success) {
    return result.data;
  }
  const name = String(result.error.issues[0].path[0]);
  report(
    `The preview does not know ${name}=${address.get(name)}, and left it out.`,
  );
  address.set({[name]: undefined});
  return readSettings(address, report);
}

/** Those that last; `rateLimited` and `nextWriteTimesOut` are used up. */
export function lastingConditions(
  settings: Settings,
): Partial<StoreConditions> {
  return {
    platform: settings.platform,
    availability: settings.availability,
    routeConsent: settings.routeConsent,
    denied: settings.deny,
    ...Object.fromEntries(
      STORE_SWITCHES.map(name => [name, settings.store.includes(name)]),
    ),
  };
}
