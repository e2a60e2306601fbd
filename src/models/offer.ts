import {z} from 'zod';
import {localDateSchema} from './time';

export type OfferKind = 'gentle' | 'weight' | 'fit' | 'raise' | 'ease';

/** The user's answer to an offer to change a goal. An answered offer is not shown again. */
export const offerAnswerSchema = z.object({
  offerId: z.string(),
  goalId: z.string(),
  answeredOn: localDateSchema,
  targetBefore: z.number(),
  /** Equal to `targetBefore` if declined. */
  targetAfter: z.number(),
});
export type OfferAnswer = z.infer<typeof offerAnswerSchema>;
