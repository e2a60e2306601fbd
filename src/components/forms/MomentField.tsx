import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat, useToday} from '../../contexts/CoreContext';
import type {Instant} from '../../models/time';
import {Grid} from '../Grid';
import {DateField, TimeField} from './DateField';

interface Props {
  value: Instant;
  onChange(value: Instant): void;
  dateLabel?: string;
  timeLabel?: string;
  error?: string;
}

/** A date up to today and a time of day, side by side. */
export function MomentField({
  value,
  onChange,
  dateLabel,
  timeLabel,
  error,
}: Props): ReactElement {
  const {t} = useTranslation('log');
  const {calendar} = useFormat();
  const today = useToday();
  const date = calendar.dateOf(value);
  const minute = calendar.clockMinuteOf(value);
  return (
    <Grid maxColumnCount={2} minCellDigits={14}>
      <DateField
        label={dateLabel ?? t('field.date')}
        value={date}
        max={today}
        onChange={newDate => onChange(calendar.instantAt(newDate, minute))}
      />
      <TimeField
        label={timeLabel ?? t('field.time')}
        value={minute}
        error={error}
        onChange={newMinute => onChange(calendar.instantAt(date, newMinute))}
      />
    </Grid>
  );
}
