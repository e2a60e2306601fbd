import {z} from 'zod';
import {FOCUS_IDS} from './focus';
import {localDateSchema} from './time';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MIN = 10;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email());

/** Spaces and hyphens between the digits are ignored. */
const codeSchema = z
  .string()
  .max(32)
  .transform(text => text.replace(/[\s-]/g, ''))
  .pipe(z.string().length(CODE_LENGTH).regex(/^\d*$/, 'Expected digits'));

/** Without `code`, asks for one by e-mail. With `code`, asks for a token. */
export const sessionRequestSchema = z.object({
  email: emailSchema,
  code: codeSchema.optional(),
});

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en-US', {timeZone}));
  } catch {
    return false;
  }
}

export const profileSchema = z.object({
  id: z.string(),
  email: z.string(),
  focus: z.enum(FOCUS_IDS).nullable(),
  timeZone: z.string(),
  premiumUntil: z.iso.datetime().nullable(),
  /** Daily credits that remain on `creditsDate`. Always 0 without premium. */
  creditsToday: z.int(),
  extraCredits: z.int(),
  /** Trial questions that remain. Always 0 with premium. */
  trialCredits: z.int(),
  creditsDate: localDateSchema,
});
export type Profile = z.infer<typeof profileSchema>;

/** The fields that a client may set. Any other field is ignored. */
export const profileUpdateSchema = z
  .object({
    focus: profileSchema.shape.focus,
    timeZone: z.string().max(64).refine(isTimeZone, 'Expected an IANA zone'),
  })
  .partial();
export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;

export const sessionSchema = z.object({
  token: z.string(),
  profile: profileSchema,
});
export type Session = z.infer<typeof sessionSchema>;

export const receiptRequestSchema = z.object({
  receipt: z.string().min(1).max(32_000),
});

/** Identifies one charged request. A retry repeats it, and is not charged again. */
export const requestKeySchema = z.string().regex(/^[\w-]{8,64}$/);
