import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {DateField} from '../../../components/forms/DateField';
import {useToday} from '../../../contexts/CoreContext';
import {addMonths} from '../../../lib/calendar/dates';
import type {LocalDate} from '../../../models/time';

const AGE_YEARS = {min: 1, initial: 35, max: 120};

interface Props {
  value: LocalDate | undefined;
  onChange(date: LocalDate): void;
  error?: string;
  hint?: string;
}

export function BirthDateField(props: Props): ReactElement {
  const {t} = useTranslation('focus');
  const today = useToday();
  const getBirthDate = (ageYears: number): LocalDate =>
    addMonths(today, -12 * ageYears);
  return (
    <DateField
      {...props}
      label={t('about.birthDate')}
      startAt={getBirthDate(AGE_YEARS.initial)}
      min={getBirthDate(AGE_YEARS.max)}
      max={getBirthDate(AGE_YEARS.min)}
    />
  );
}
