import {beforeAll, expect, test} from 'vitest';
import {z} from 'zod';
import schema from '../../docs/export.schema.json';
import {REPORT_IDS} from '../../src/models/report';
import {EXPORT_SUBJECTS} from '../../src/models/reportExport';
import {readRows, readWorkbook} from '../support/workbook';
import {
  addTags,
  buildContent,
  buildJson,
  buildPageTexts,
  openPremiumPhone,
} from './support';

/** Shared, because the first read of twelve reports takes most of each test's time. */
let phone;

beforeAll(async () => {
  phone = await openPremiumPhone({persona: 'everyday'});
  await addTags(phone, ['travel']);
});

test.each(EXPORT_SUBJECTS)(
  'the export of %s is valid against the documented schema',
  async subject => {
    const json = await buildJson(phone, {subject, reportIds: REPORT_IDS});
    expect(json[subject === 'tags' ? 'days' : subject]).not.toHaveLength(0);
    expect(z.fromJSONSchema(schema).safeParse(json).error).toBeUndefined();
  },
);

test('no sheet has an empty column', async () => {
  const workbook = await readWorkbook(
    (await buildContent(phone, {format: 'xlsx', reportIds: REPORT_IDS})).data,
  );
  const emptyColumns = workbook.worksheets.flatMap(({name}) => {
    const [headers, ...rows] = readRows(workbook, name);
    return headers.filter((_, index) =>
      rows.every(row => row[index] === undefined),
    );
  });
  expect(workbook.worksheets.length).toBeGreaterThan(REPORT_IDS.length);
  expect(emptyColumns).toEqual([]);
});

test('a usual range is explained as personal, not clinical', async () => {
  const pages = await buildPageTexts(phone, {reportIds: ['body']});
  expect(pages.join(' ')).toContain('not a clinical reference range');
});
