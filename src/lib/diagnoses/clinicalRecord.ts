import {z} from 'zod';
import {textOf} from '../../i18n';
import type {ClinicalDiagnosis} from '../../models/diagnosis';
import type {Sample} from '../../models/sample';
import {localDateSchema} from '../../models/time';
import type {Calendar} from '../calendar/calendar';

const t = textOf('cycle');

const optionalText = z.string().optional();
const conceptSchema = z.object({
  text: optionalText,
  coding: z
    .array(
      z.object({
        system: optionalText,
        code: optionalText,
        display: optionalText,
      }),
    )
    .default([]),
});
/** A plain code in FHIR DSTU2, and a CodeableConcept in R4. */
const statusSchema = z.union([
  z.string(),
  conceptSchema.transform(({coding}) => coding.at(0)?.code),
]);
const partialDateSchema = z
  .string()
  .transform(dateTime => dateTime.slice(0, 10))
  .pipe(
    z.union([localDateSchema, z.string().regex(/^\d{4}(-(0[1-9]|1[0-2]))?$/)]),
  );

/** A malformed field is dropped on its own, so the rest of the record is kept. */
const resourceSchema = z.object({
  code: conceptSchema.optional().catch(undefined),
  clinicalStatus: statusSchema.optional().catch(undefined),
  verificationStatus: statusSchema.optional().catch(undefined),
  onsetDateTime: partialDateSchema.optional().catch(undefined),
  onsetPeriod: z.object({start: partialDateSchema}).optional().catch(undefined),
  recordedDate: partialDateSchema.optional().catch(undefined),
  dateRecorded: partialDateSchema.optional().catch(undefined),
  note: z
    .array(z.object({text: z.string()}))
    .optional()
    .catch(undefined),
});
type ConditionResource = Partial<z.infer<typeof resourceSchema>>;

const STATUSES = new Map<string | undefined, ClinicalDiagnosis['status']>([
  ['active', 'active'],
  ['recurrence', 'active'],
  ['relapse', 'active'],
  ['inactive', 'inactive'],
  ['remission', 'remission'],
  ['resolved', 'resolved'],
]);
const WITHDRAWN_STATUSES = ['refuted', 'entered-in-error'];
const UNCONFIRMED_STATUSES = ['unconfirmed', 'provisional', 'differential'];

function parseResource(json = '{}'): ConditionResource {
  try {
    return resourceSchema.parse(JSON.parse(json));
  } catch {
    // The sample's display name and date still identify the record.
    return {};
  }
}

/** `undefined` for a record that its provider refuted or entered in error. */
export function parseClinicalRecord(
  {id, start, source, detail}: Sample,
  calendar: Calendar,
): ClinicalDiagnosis | undefined {
  const resource = parseResource(detail?.fhir);
  const {code, verificationStatus = ''} = resource;
  if (WITHDRAWN_STATUSES.includes(verificationStatus)) {
    return undefined;
  }
  const coding = code?.coding.at(0);
  return {
    origin: 'clinicalRecord',
    id,
    name:
      [code?.text, coding?.display, detail?.name].find(name => name?.trim()) ??
      t('condition.unnamed'),
    source,
    status: STATUSES.get(resource.clinicalStatus) ?? 'unknown',
    isUnconfirmed: UNCONFIRMED_STATUSES.includes(verificationStatus),
    onsetDate: resource.onsetDateTime ?? resource.onsetPeriod?.start,
    recordedDate:
      localDateSchema.safeParse(resource.recordedDate ?? resource.dateRecorded)
        .data ?? calendar.dateOf(start),
    code:
      coding?.system && coding.code
        ? {system: coding.system, code: coding.code}
        : undefined,
    note: resource.note?.map(({text}) => text).join('\n'),
  };
}
