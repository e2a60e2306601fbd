import type {ReactElement} from 'react';
import type {EntryKind} from '../../../models/entryKind';
import {AmountForm} from './AmountForm';
import {DoseForm} from './DoseForm';
import type {FormProps} from './FormFrame';
import {MoodForm} from './MoodForm';
import {PressureForm} from './PressureForm';
import {SleepForm} from './SleepForm';

/** A symptom's form also needs the symptom, so its callers render `SymptomForm`. */
export type FormKind = Exclude<EntryKind, 'symptom'>;

export function KindForm({
  kind,
  ...props
}: FormProps & {kind: FormKind}): ReactElement {
  switch (kind) {
    case 'pressure':
      return <PressureForm {...props} />;
    case 'dose':
      return <DoseForm {...props} />;
    case 'sleep':
      return <SleepForm {...props} />;
    case 'mood':
      return <MoodForm {...props} />;
    default:
      return <AmountForm {...props} kind={kind} />;
  }
}
