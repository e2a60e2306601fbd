import {z} from 'zod';

/** The HTTP status of each error code. */
export const ERROR_STATUSES = {
  invalidRequest: 400,
  invalidCode: 401,
  unauthorized: 401,
  noCredits: 402,
  premiumRequired: 403,
  notFound: 404,
  conflict: 409,
  quotaExceeded: 409,
  tooLarge: 413,
  unsupportedMediaType: 415,
  invalidReceipt: 422,
  rateLimited: 429,
  internal: 500,
  unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUSES;

export const errorBodySchema = z.object({
  error: z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]),
  message: z.string(),
  /** The path of the invalid field, such as `goals.0.value.target`. */
  field: z.string().optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
