import {getEmptyReason, type EmptyReason} from '../../lib/reports/kindStates';
import {getPeriodRange} from '../../lib/reports/periods';
import type {ReportId, ReportSection} from '../../models/report';
import type {Core} from '../core';
import {loadReportOrder} from '../focus/reportOrder';
import type {TaskOptions} from '../tasks';
import {
  listSections,
  listStates,
  loadFirstDate,
  loadLeadSection,
} from './loadReport';
import {createReportReader, type ReportReader} from './reader';

/** A report's lead section over the last 7 days, or why it has none. */
export type ReportPreview = {id: ReportId} & (
  | {lead: ReportSection; emptyReason?: undefined}
  | {lead?: undefined; emptyReason: EmptyReason}
);

async function loadPreview(
  reader: ReportReader,
  id: ReportId,
): Promise<ReportPreview> {
  const lead = await loadLeadSection(reader, await listSections(reader, id));
  if (lead) {
    return {id, lead};
  }
  const firstDate = await loadFirstDate(reader.core, [id]);
  return {
    id,
    emptyReason: getEmptyReason(
      listStates(reader, id),
      firstDate !== undefined,
    ),
  };
}

/** The first `count` reports in the user's order, or all of them. */
export async function loadReportPreviews(
  core: Core,
  count?: number,
  task?: TaskOptions,
): Promise<ReportPreview[]> {
  const [order, reader] = await Promise.all([
    loadReportOrder(core),
    createReportReader(core, getPeriodRange('7d', core.today()), task),
  ]);
  return Promise.all(order.slice(0, count).map(id => loadPreview(reader, id)));
}
