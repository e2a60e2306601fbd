import {textOf} from '../../i18n';
import type {Diagnosis} from '../../models/diagnosis';
import type {Formatter} from '../format/formatter';

const t = textOf('cycle');

export interface DiagnosisText {
  status: string;
  /** As precise as the record is: `2019`, `May 2019` or `3 May 2019`. */
  onset?: string;
  origin: string;
}

function formatPartialDate(date: string, format: Formatter): string {
  switch (date.length) {
    case 'YYYY'.length:
      return date;
    case 'YYYY-MM'.length:
      return format.date(`${date}-01`, 'shortMonth');
    default:
      return format.date(date, 'withYear');
  }
}

export function describeDiagnosis(
  diagnosis: Diagnosis,
  format: Formatter,
): DiagnosisText {
  const status = t(`condition.status.${diagnosis.status}`);
  const onset =
    diagnosis.onsetDate && formatPartialDate(diagnosis.onsetDate, format);
  if (diagnosis.origin === 'user') {
    return {status, onset, origin: t('condition.origin.user')};
  }
  return {
    status: diagnosis.isUnconfirmed
      ? t('condition.unconfirmed', {status})
      : status,
    onset,
    origin: t('condition.origin.clinicalRecord', {source: diagnosis.source}),
  };
}
