import {loadDayReadings, type DayReadings} from '../data/reports/dayReadings';
import {
  loadReportPage,
  type ReportPage,
  type ReportRequest,
} from '../data/reports/loadReport';
import {loadReportPreviews, type ReportPreview} from '../data/reports/previews';
import {loadTrends, type Trends} from '../data/trends/loadTrends';
import type {DataKind} from '../models/catalogue';
import type {PeriodId} from '../models/report';
import type {LocalDate} from '../models/time';
import {useCoreQuery, type Load} from './useCoreQuery';

/** These load quickly enough to replace the previous figures without a skeleton. */
const SHORT_PERIODS: readonly PeriodId[] = ['7d', '30d'];

export function useReportPage(request: ReportRequest): Load<ReportPage> {
  return useCoreQuery(
    ['report', request],
    (core, task) => loadReportPage(core, request, task),
    {keepsPrevious: SHORT_PERIODS.includes(request.period)},
  );
}

export function useReportPreviews(count?: number): Load<ReportPreview[]> {
  return useCoreQuery(['reportPreviews', count], (core, task) =>
    loadReportPreviews(core, count, task),
  );
}

export function useTrends(period: PeriodId): Load<Trends> {
  return useCoreQuery(
    ['trends', period],
    (core, task) => loadTrends(core, period, task),
    {
      keepsPrevious: SHORT_PERIODS.includes(period),
    },
  );
}

/** Its data is undefined for a date that needs premium. */
export function useDayReadings(
  kind: DataKind,
  date: LocalDate,
): Load<DayReadings | undefined> {
  return useCoreQuery(['dayReadings', kind, date], core =>
    loadDayReadings(core, kind, date),
  );
}
