import {useNavigation} from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../components/IconButton';
import type {PeriodId, ReportId} from '../../../models/report';
import type {DateRange} from '../../../models/time';

/** `from` and `to` together override `period`. */
interface Props extends Partial<DateRange> {
  reportIds?: ReportId[];
  period?: PeriodId;
}

export function ExportButton(params: Props): ReactElement {
  const {t} = useTranslation('reports');
  const navigation = useNavigation();
  return (
    <IconButton
      icon={Share}
      label={t('export')}
      onPress={() => navigation.navigate('ExportReports', params)}
    />
  );
}
