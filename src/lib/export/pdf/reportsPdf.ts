import {textOf} from '../../../i18n';
import type {DocumentBlock} from '../../../models/document';
import type {PdfContent} from '../../../models/export';
import type {
  ExportedReport,
  ExportMetadata,
} from '../../../models/reportExport';
import {
  assemblePdf,
  countPages,
  formatPersonLine,
  paginateSection,
  type PageBody,
  type PageSetup,
} from '../../documents/layout';
import {getContentWidth, getPaper} from '../../documents/paper';
import type {Formatter} from '../../format/formatter';
import {sum} from '../../stats';
import {buildCoverBlocks} from './cover';
import {buildNoteBlocks, buildReportBlocks} from './reportBlocks';

const FIRST_PAGE_AFTER_COVER = 2;

const t = textOf('documents');

export function getPageSetup(
  {person}: ExportMetadata,
  format: Formatter,
): PageSetup {
  return {
    paper: getPaper(format.locale.region),
    personLine: formatPersonLine(person, format),
  };
}

export function getReportsTitle(reports: readonly ExportedReport[]): string {
  return reports.length === 1 ? reports[0].title : t('report.title');
}

/** Several reports get a one-page cover with a contents list. */
export function buildReportsPdf(
  reports: readonly ExportedReport[],
  metadata: ExportMetadata,
  format: Formatter,
): PdfContent {
  const {range, person} = metadata;
  const setup = getPageSetup(metadata, format);
  const title = getReportsTitle(reports);
  const period = format.range(range, 'withYear');

  function paginateReports(firstReportNote: string): PageBody[][] {
    return reports.map((report, index) => {
      const blocks = buildReportBlocks(
        report,
        metadata,
        index === 0 ? firstReportNote : '',
        format,
      );
      return paginateSection({title: report.title, period, blocks}, setup);
    });
  }

  function buildCover(
    pageCounts: readonly number[],
    note: string,
  ): DocumentBlock[] {
    const entries = reports.map((report, index) => ({
      ...report,
      pageNumber: FIRST_PAGE_AFTER_COVER + sum(pageCounts.slice(0, index)),
    }));
    return [
      ...buildCoverBlocks(
        format.range(range, 'long'),
        entries,
        getContentWidth(setup.paper),
      ),
      ...buildNoteBlocks(note),
    ];
  }

  if (reports.length === 1) {
    return assemblePdf(title, paginateReports(person.note).flat(), setup);
  }
  const fitsCover = countPages(buildCover([], person.note), setup) === 1;
  const reportPages = paginateReports(fitsCover ? '' : person.note);
  const blocks = buildCover(
    reportPages.map(({length}) => length),
    fitsCover ? person.note : '',
  );
  return assemblePdf(
    title,
    [...paginateSection({title, period, blocks}, setup), ...reportPages.flat()],
    setup,
  );
}
