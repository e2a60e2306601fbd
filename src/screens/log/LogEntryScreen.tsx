import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useLeave} from '../../components/UnsavedGuard';
import type {EntryKind} from '../../models/entryKind';
import {SymptomScreen} from '../symptoms/SymptomScreen';
import {KindForm} from './forms/KindForm';

/** The form for a new entry, for links and for screens outside the Log tab. */
export function LogEntryScreen({
  route,
}: StaticScreenProps<{kind: EntryKind}>): ReactElement {
  const leave = useLeave();
  const {kind} = route.params;
  return kind === 'symptom' ? (
    <SymptomScreen />
  ) : (
    <KindForm key={kind} kind={kind} presentation="screen" onClose={leave} />
  );
}
