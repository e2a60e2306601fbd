import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {StatGrid} from '../../../components/Figures';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../contexts/CoreContext';
import {computeAllowedMinutes} from '../../../lib/hearing/soundDose';

const EXAMPLE_LEVELS_DB = [80, 90, 100];

export function AllowanceCard(): ReactElement {
  const {t} = useTranslation('hearing');
  const format = useFormat();
  return (
    <Card title={t('allowance.title')}>
      <StatGrid
        stats={EXAMPLE_LEVELS_DB.map(levelDb => ({
          figure: format.figure('duration', computeAllowedMinutes(levelDb)),
          label: t('allowance.at', {level: format.amount('decibels', levelDb)}),
        }))}
      />
      <Text variant="small">{t('allowance.source')}</Text>
    </Card>
  );
}
