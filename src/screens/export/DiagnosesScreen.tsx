import {useNavigation} from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import Share from 'lucide-react-native/icons/share';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Note} from '../../components/AccessNote';
import {Card} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {ConditionsCard} from '../cycle/components/ConditionsCard';

export function DiagnosesScreen(): ReactElement {
  const {t} = useTranslation('documents');
  const navigation = useNavigation();
  const exportButton = (
    <IconButton
      icon={Share}
      label={t('diagnoses.export')}
      onPress={() =>
        navigation.navigate('ExportReports', {subject: 'diagnoses'})
      }
    />
  );
  return (
    <Screen
      title={t('subject.diagnoses')}
      actions={exportButton}
      pullsToRefresh>
      <ConditionsCard />
      <Card>
        <Note icon={Info} text={t('diagnoses.disclaimer')} />
      </Card>
    </Screen>
  );
}
