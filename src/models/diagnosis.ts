import {z} from 'zod';
import {localDateSchema, type LocalDate} from './time';

export const MAX_CONDITION_NAME_LENGTH = 80;
export const MAX_CONDITION_NOTE_LENGTH = 500;

/** A condition that the user added by hand. */
export const conditionSchema = z.object({
  id: z.string().min(1).max(64),
  name: z.string().min(1).max(MAX_CONDITION_NAME_LENGTH),
  status: z.enum(['active', 'resolved']),
  onsetDate: localDateSchema.optional(),
  recordedDate: localDateSchema,
  note: z.string().max(MAX_CONDITION_NOTE_LENGTH).optional(),
});
export type Condition = z.infer<typeof conditionSchema>;

export interface UserDiagnosis extends Condition {
  origin: 'user';
}

export interface ClinicalDiagnosis {
  origin: 'clinicalRecord';
  id: string;
  name: string;
  /** The provider, as the health store names it. */
  source: string;
  status: Condition['status'] | 'inactive' | 'remission' | 'unknown';
  /** The record calls it provisional, differential or unconfirmed. */
  isUnconfirmed: boolean;
  /** `YYYY`, `YYYY-MM` or `YYYY-MM-DD`, since FHIR allows partial dates. */
  onsetDate?: string;
  recordedDate: LocalDate;
  code?: {system: string; code: string};
  note?: string;
}

export type Diagnosis = UserDiagnosis | ClinicalDiagnosis;
