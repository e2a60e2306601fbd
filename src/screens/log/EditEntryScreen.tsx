import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useLeave} from '../../components/UnsavedGuard';
import {getEntryKind} from '../../lib/log/entryKinds';
import {isSymptom} from '../../lib/symptoms/symptoms';
import type {Entry} from '../../models/sample';
import type {FormProps} from './forms/FormFrame';
import {KindForm} from './forms/KindForm';
import {SymptomForm} from './forms/SymptomForm';
import {TimeForm} from './forms/TimeForm';

export function EditEntryScreen({
  route,
}: StaticScreenProps<{entry: Entry}>): ReactElement {
  const {entry} = route.params;
  const props: FormProps = {
    original: entry,
    presentation: 'screen',
    onClose: useLeave(),
  };
  const kind = getEntryKind(entry);
  const [{metric}] = entry.readings;
  if (kind && kind !== 'symptom') {
    return <KindForm {...props} kind={kind} />;
  }
  return kind && isSymptom(metric) ? (
    <SymptomForm {...props} symptom={metric} />
  ) : (
    <TimeForm {...props} original={entry} />
  );
}
