import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {REPORT_ICONS} from '../../../components/metricIcons';
import {Row} from '../../../components/Row';
import {REPORT_TONES, type ReportId} from '../../../models/report';

const ROUTES = {
  workouts: 'Workouts',
  cycle: 'Cycle',
  menopause: 'Menopause',
} as const;

/** Leads to the screen where the report's subject is browsed or logged, if it has one. */
export function RelatedScreenLink({id}: {id: ReportId}): ReactNode {
  const {t} = useTranslation('reports');
  const navigation = useNavigation();
  if (id !== 'workouts' && id !== 'cycle' && id !== 'menopause') {
    return null;
  }
  return (
    <Card padding="rows">
      <Row
        icon={REPORT_ICONS[id]}
        color={REPORT_TONES[id]}
        title={t(`related.${id}.title`)}
        subtitle={t(`related.${id}.subtitle`)}
        onPress={() => navigation.navigate(ROUTES[id])}
      />
    </Card>
  );
}
