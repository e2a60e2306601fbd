import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Chip, ChipGroup} from '../../../components/Chip';
import {DateField} from '../../../components/forms/DateField';
import {useFormat, useToday} from '../../../contexts/CoreContext';
import {earlierOf, laterOf} from '../../../lib/calendar/dates';
import {EARLIEST_EXPORT_DATE} from '../../../lib/export/customRange';
import {getPeriodName} from '../../../lib/reports/names';
import {getPeriodRange} from '../../../lib/reports/periods';
import {PERIOD_IDS, type PeriodId} from '../../../models/report';
import type {DateRange} from '../../../models/time';

interface Props {
  value: PeriodId | DateRange;
  onChange(value: PeriodId | DateRange): void;
}

export function PeriodCard({value, onChange}: Props): ReactElement {
  const {t} = useTranslation('documents');
  const format = useFormat();
  const today = useToday();
  const isCustom = typeof value !== 'string';
  const range = isCustom ? value : getPeriodRange(value, today);
  return (
    <Card
      title={t('period.title')}
      aside={
        value === 'all' ? t('period.all') : format.range(range, 'withYear')
      }>
      <ChipGroup>
        {PERIOD_IDS.map(id => (
          <Chip
            key={id}
            role="radio"
            label={getPeriodName(id)}
            selected={value === id}
            onPress={() => onChange(id)}
          />
        ))}
        <Chip
          role="radio"
          label={t('period.custom')}
          selected={isCustom}
          onPress={() => onChange(range)}
        />
      </ChipGroup>
      {isCustom && (
        <>
          <DateField
            label={t('period.from')}
            value={range.from}
            min={EARLIEST_EXPORT_DATE}
            max={today}
            onChange={from => onChange({from, to: laterOf(from, range.to)})}
          />
          <DateField
            label={t('period.to')}
            value={range.to}
            min={EARLIEST_EXPORT_DATE}
            max={today}
            onChange={to => onChange({from: earlierOf(range.from, to), to})}
          />
        </>
      )}
    </Card>
  );
}
