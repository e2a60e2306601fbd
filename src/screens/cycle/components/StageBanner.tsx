import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Card} from '../../../components/Card';
import {Row} from '../../../components/Row';
import {useStageSummary} from '../../../hooks/cycle';
import {STAGE_ICONS} from './stageIcons';

const STAGE_ROUTES = {
  cycling: 'Cycle',
  pregnancy: 'Pregnancy',
  lactation: 'Lactation',
  menopause: 'Menopause',
} as const;

export function StageBanner(): ReactElement | null {
  const navigation = useNavigation();
  const summary = useStageSummary().data;
  return summary ? (
    <Card padding="rows">
      <Row
        {...STAGE_ICONS[summary.stage]}
        title={summary.title}
        subtitle={summary.body}
        onPress={() => navigation.navigate(STAGE_ROUTES[summary.stage])}
      />
    </Card>
  ) : null;
}
