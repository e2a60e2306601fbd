import {buildDocumentFile} from '../../../src/data/export/documentExport';
import {EMPTY_PERSON_DETAILS} from '../../../src/models/document';
import {
  PERIOD_IDS,
  REPORT_IDS,
  type ReportId,
} from '../../../src/models/report';
import {DOCUMENT_FORMATS} from '../../../src/models/reportExport';
import {renderFile} from '../../node/renderFile';
import {choice, type Command, type Flags} from '../command';

function parseReportIds(flag: Flags[string]): readonly ReportId[] {
  const ids = String(flag)
    .replace(/,\s*$/, '')
    .split(',')
    .map(id => choice('report', id, [...REPORT_IDS, 'all']));
  return REPORT_IDS.filter(id => ids.includes('all') || ids.includes(id));
}

export const command: Command = {
  usage: `reports --report ID,ID|all --period ${PERIOD_IDS.join('|')} --format json|xlsx|pdf`,
  options: {
    report: {type: 'string', default: 'all'},
    period: {type: 'string', default: '30d'},
    format: {type: 'string', default: 'json'},
  },
  async run({flags, openApp}) {
    const options = {
      subject: 'reports',
      reportIds: parseReportIds(flags.report),
      period: choice('period', flags.period, PERIOD_IDS),
      format: choice('format', flags.format, DOCUMENT_FORMATS),
      person: EMPTY_PERSON_DETAILS,
    } as const;
    const {content} = await buildDocumentFile(await openApp(), options);
    return renderFile(content);
  },
};
