import {textOf} from '../../i18n';
import type {PeriodId, ReportId} from '../../models/report';

const t = textOf('reports');

export function getReportName(id: ReportId): string {
  return t(`name.${id}`);
}

/** `3 months`, or `3 mo` when `length` is `short`. */
export function getPeriodName(
  period: PeriodId,
  length: 'long' | 'short' = 'long',
): string {
  return t(`period.${length}.${period}`);
}
