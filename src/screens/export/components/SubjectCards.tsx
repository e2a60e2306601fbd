import {useNavigation} from '@react-navigation/native';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Tag from 'lucide-react-native/icons/tag';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Loaded} from '../../../components/Loaded';
import {Row} from '../../../components/Row';
import {useToday} from '../../../contexts/CoreContext';
import {useDiagnoses} from '../../../hooks/diagnoses';
import {useTagsByDay} from '../../../hooks/tags';
import {unique} from '../../../lib/collections';
import {EARLIEST_EXPORT_DATE} from '../../../lib/export/customRange';
import {getPeriodRange} from '../../../lib/reports/periods';
import {tagLabel} from '../../../lib/tags/tags';
import type {PeriodId} from '../../../models/report';
import type {DateRange} from '../../../models/time';

const SKELETON = [64];

export function TagsSummaryCard({
  period,
}: {
  period: PeriodId | DateRange;
}): ReactElement {
  const {t} = useTranslation('documents');
  const today = useToday();
  const load = useTagsByDay(
    typeof period === 'string'
      ? getPeriodRange(period, today, EARLIEST_EXPORT_DATE)
      : period,
  );
  return (
    <Loaded load={load} skeleton={SKELETON}>
      {days => (
        <Card padding="rows">
          <Row
            icon={Tag}
            title={t('tags.dayCount', {count: days.size})}
            subtitle={
              unique([...days.values()].flat())
                .map(tagLabel)
                .join(', ') || t('tags.hint')
            }
          />
        </Card>
      )}
    </Loaded>
  );
}

export function DiagnosesSummaryCard(): ReactElement {
  const {t} = useTranslation('documents');
  const navigation = useNavigation();
  const load = useDiagnoses();
  return (
    <Loaded load={load} skeleton={SKELETON}>
      {({diagnoses}) => (
        <Card padding="rows">
          <Row
            icon={Stethoscope}
            color="medication"
            title={t('diagnoses.count', {count: diagnoses.length})}
            subtitle={
              diagnoses.map(({name}) => name).join(', ') || t('diagnoses.hint')
            }
            onPress={() => navigation.navigate('Diagnoses')}
          />
        </Card>
      )}
    </Loaded>
  );
}
