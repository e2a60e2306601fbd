import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useLeave} from '../../components/UnsavedGuard';
import type {EntryKind} from '../../models/entryKind';
import {localDateSchema, type LocalDate} from '../../models/time';
import {SymptomScreen} from '../symptoms/SymptomScreen';
import {KindForm} from './forms/KindForm';

/** The form for a new entry, for links and for screens outside the Log tab. */
export function LogEntryScreen({
  route,
}: StaticScreenProps<{kind: EntryKind; date?: LocalDate}>): ReactElement {
  const leave = useLeave();
  const {kind} = route.params;
  // A link can carry any text as `date`.
  const date = localDateSchema.safeParse(route.params.date).data;
  return kind === 'symptom' ? (
    <SymptomScreen />
  ) : (
    <KindForm
      key={kind}
      kind={kind}
      date={date}
      presentation="screen"
      onClose={leave}
    />
  );
}
