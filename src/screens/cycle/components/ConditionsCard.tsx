import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AccessNote} from '../../../components/AccessNote';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Loaded} from '../../../components/Loaded';
import {Row} from '../../../components/Row';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../contexts/CoreContext';
import {useDiagnoses} from '../../../hooks/diagnoses';
import {isDefined} from '../../../lib/collections';
import {describeDiagnosis} from '../../../lib/diagnoses/describeDiagnosis';
import type {Condition, Diagnosis} from '../../../models/diagnosis';
import {ConditionSheet} from './ConditionSheet';

function DiagnosisRow({
  diagnosis,
  onEdit,
}: {
  diagnosis: Diagnosis;
  onEdit(condition: Condition): void;
}): ReactElement {
  const {t} = useTranslation('cycle');
  const {status, onset, origin} = describeDiagnosis(diagnosis, useFormat());
  const statusLine = onset
    ? t('condition.since', {status, date: onset})
    : status;
  return (
    <Row
      icon={diagnosis.origin === 'user' ? ClipboardList : Stethoscope}
      color="medication"
      title={diagnosis.name}
      subtitle={[statusLine, diagnosis.note, origin]
        .filter(isDefined)
        .join('\n')}
      onPress={
        diagnosis.origin === 'user' ? () => onEdit(diagnosis) : undefined
      }
    />
  );
}

/** The store's clinical records and the user's own conditions, which can be added and edited. */
export function ConditionsCard(): ReactElement {
  const {t} = useTranslation('cycle');
  const load = useDiagnoses();
  const [editor, setEditor] = useState<{condition?: Condition}>();
  return (
    <>
      <Loaded load={load}>
        {({diagnoses, readState}) => {
          const hasClinicalRecords = diagnoses.some(
            ({origin}) => origin === 'clinicalRecord',
          );
          return (
            <Card title={t('condition.title')}>
              <View>
                {diagnoses.length === 0 && (
                  <Text color="muted">{t('condition.empty')}</Text>
                )}
                {diagnoses.map(diagnosis => (
                  <DiagnosisRow
                    key={diagnosis.id}
                    diagnosis={diagnosis}
                    onEdit={condition => setEditor({condition})}
                  />
                ))}
              </View>
              <Button
                compact
                look="tinted"
                icon={Plus}
                label={t('condition.add')}
                onPress={() => setEditor({})}
              />
              {!hasClinicalRecords && readState.access !== 'unsupported' && (
                <View className="-mb-2">
                  <Text variant="small">{t('condition.clinicalRecords')}</Text>
                  <AccessNote state={readState} kind="condition" isEmpty />
                </View>
              )}
            </Card>
          );
        }}
      </Loaded>
      {editor && (
        <ConditionSheet
          condition={editor.condition}
          onClose={() => setEditor(undefined)}
        />
      )}
    </>
  );
}
