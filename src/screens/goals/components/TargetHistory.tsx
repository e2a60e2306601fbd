import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Row} from '../../../components/Row';
import {useFormat} from '../../../contexts/CoreContext';
import {formatAmount} from '../../../lib/goals/goalText';
import type {Goal} from '../../../models/goal';

const MAX_ROW_COUNT = 6;

export function TargetHistory({goal}: {goal: Goal}): ReactElement {
  const {t} = useTranslation('goals');
  const format = useFormat();
  return (
    <Card title={t('detail.targets')} padding="rows">
      {goal.targets
        .slice(-MAX_ROW_COUNT)
        .reverse()
        .map(({from, value}) => (
          <Row
            key={from}
            title={formatAmount(goal.metric, value, format)}
            trailing={t('detail.targetFrom', {
              date: format.date(from, 'withYear'),
            })}
          />
        ))}
    </Card>
  );
}
