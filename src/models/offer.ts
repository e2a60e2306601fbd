import {z} from 'zod';
import {localDateSchema} from './time';

const OFFER_KINDS = ['gentle', 'weight', 'fit', 'raise', 'ease'] as const;
export type OfferKind = (typeof OFFER_KINDS)[number];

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
