import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {PeriodSelection} from '../hooks/period';
import {getPeriodName} from '../lib/reports/names';
import {PERIOD_IDS} from '../models/report';
import {Segmented} from './Segmented';

/** `selection` comes from `usePeriod`. */
export function PeriodSelector({
  selection,
}: {
  selection: PeriodSelection;
}): ReactElement {
  const {t} = useTranslation('reports');
  return (
    <Segmented
      ground="card"
      label={t('period.label')}
      value={selection.period}
      onChange={period => selection.select(period)}
      segments={PERIOD_IDS.map(period => ({
        value: period,
        label: getPeriodName(period, 'short'),
        name: getPeriodName(period),
        locked: selection.showsLocks && period !== '7d',
      }))}
    />
  );
}
