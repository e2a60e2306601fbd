import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../../contexts/CoreContext';
import {
  MENOPAUSE_MONTHS,
  type PeriodGap,
} from '../../../lib/menopause/menopause';
import {CountRing, Headline} from './Headline';

interface Props {
  gap: PeriodGap;
  trailing?: ReactNode;
}

export function PeriodGapHeadline({gap, trailing}: Props): ReactElement {
  const {t} = useTranslation('cycle');
  const format = useFormat();
  const count = gap.monthCount;
  return (
    <Headline
      graphic={
        <CountRing
          color="cycle"
          caption={t('menopause.months')}
          count={count}
          total={MENOPAUSE_MONTHS}
        />
      }
      title={
        gap.meetsDefinition
          ? t('menopause.definition')
          : t('menopause.gap', {count})
      }
      body={t('menopause.lastFlow', {
        date: format.date(gap.lastFlowDate, 'withYear'),
      })}
      trailing={trailing}
    />
  );
}
