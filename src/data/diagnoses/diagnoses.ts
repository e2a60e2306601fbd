import {compareText, isDefined} from '../../lib/collections';
import {parseClinicalRecord} from '../../lib/diagnoses/clinicalRecord';
import type {ReadState} from '../../models/days';
import {
  conditionSchema,
  type Condition,
  type Diagnosis,
} from '../../models/diagnosis';
import type {Core} from '../core';
import {replaceRecord, type Undo} from '../cycle/entryChanges';
import type {Collection} from '../storage/collection';

export const CONDITIONS: Collection<Condition> = {
  name: 'conditions',
  version: 1,
  schema: conditionSchema,
  keyOf: ({id}) => id,
};

export interface DiagnosisList {
  /** Most recently recorded first. */
  diagnoses: Diagnosis[];
  /** Of the store's clinical records, which have their own permission sheet. */
  readState: ReadState;
}

export async function loadDiagnoses(core: Core): Promise<DiagnosisList> {
  const today = core.today();
  const from = (await core.health.firstDate(['condition'])) ?? today;
  const [{samples, ...readState}, conditions] = await Promise.all([
    core.health.samples('condition', core.calendar.spanOf({from, to: today})),
    core.records.list(CONDITIONS),
  ]);
  const diagnoses = [
    ...samples
      .map(sample => parseClinicalRecord(sample, core.calendar))
      .filter(isDefined),
    ...conditions.map((condition): Diagnosis => ({
      ...condition,
      origin: 'user',
    })),
  ].sort(
    (a, b) =>
      compareText(b.recordedDate, a.recordedDate) ||
      compareText(a.name, b.name),
  );
  return {diagnoses, readState};
}

export function saveCondition(core: Core, condition: Condition): Promise<Undo> {
  return replaceRecord(core, CONDITIONS, condition.id, condition);
}

export function deleteCondition(core: Core, id: string): Promise<Undo> {
  return replaceRecord(core, CONDITIONS, id, undefined);
}
