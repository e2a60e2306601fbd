import {DOMParser, onWarningStopParsing} from '@xmldom/xmldom';
import {buildDocumentFile} from '../../src/data/export/documentExport';
import {DAY_TAGS} from '../../src/data/tags/dayTags';
import {EMPTY_PERSON_DETAILS} from '../../src/models/document';
import type {DocumentExportOptions} from '../../src/models/reportExport';
import {phoneWith} from '../support/phone';

export const SPECIAL_TEXTS = [
  '=2+3',
  '<b>&amp;',
  'Отпуск',
  '夜勤',
  'صيام',
  'office',
];

export const DEFAULT_OPTIONS: DocumentExportOptions = {
  subject: 'reports',
  format: 'pdf',
  reportIds: ['activity'],
  period: '7d',
  person: EMPTY_PERSON_DETAILS,
};

export function openPremiumPhone(
  options: Parameters<typeof phoneWith>[0] = {},
) {
  return phoneWith({premium: true, ...options});
}

export async function buildContent(
  {core},
  options: Partial<DocumentExportOptions> = {},
) {
  return (await buildDocumentFile(core, {...DEFAULT_OPTIONS, ...options}))
    .content;
}

export async function buildJson(
  phone,
  options: Partial<DocumentExportOptions> = {},
) {
  return JSON.parse(
    (await buildContent(phone, {...options, format: 'json'})).data,
  );
}

export async function addTags({core}, tags: string[], date = '2027-01-05') {
  for (const tag of tags) {
    await core.records.put(DAY_TAGS, {date, tag});
  }
}

/** Returns the lines of text in `svg`, in drawing order. Throws if it is not well-formed. */
export function getTextLines(svg: string): string[] {
  const document = new DOMParser({
    onError: onWarningStopParsing,
  }).parseFromString(svg, 'image/svg+xml');
  return Array.from(
    document.getElementsByTagName('text'),
    ({textContent}) => textContent,
  );
}

/** Returns each page's lines joined by spaces, without rendering the PDF. */
export async function buildPageTexts(
  phone,
  options: Partial<DocumentExportOptions> = {},
) {
  const {pages} = await buildContent(phone, options);
  return pages.map(page => getTextLines(page).join(' '));
}
