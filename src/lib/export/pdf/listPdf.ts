import type {DocumentBlock} from '../../../models/document';
import type {PdfContent} from '../../../models/export';
import type {ExportList, ExportMetadata} from '../../../models/reportExport';
import {layoutDocument} from '../../documents/layout';
import type {Formatter} from '../../format/formatter';
import {describeCreation} from '../provenance';
import {buildNoteBlocks} from './reportBlocks';
import {getPageSetup} from './reportsPdf';

export function buildListPdf(
  {title, period, emptyText, limitations, pdfBlocks, table}: ExportList,
  metadata: ExportMetadata,
  format: Formatter,
): PdfContent {
  const blocks: DocumentBlock[] = [
    {
      kind: 'title',
      text: title,
      subtitle: table.rows.length === 0 ? emptyText : undefined,
    },
    ...limitations.map((text): DocumentBlock => ({kind: 'paragraph', text})),
    ...buildNoteBlocks(metadata.person.note),
    ...pdfBlocks,
    {kind: 'footnotes', items: describeCreation(metadata, format)},
  ];
  return layoutDocument({
    title,
    ...getPageSetup(metadata, format),
    sections: [{title, period, blocks}],
  });
}
