import {expect, test} from 'vitest';
import {sum} from '../../src/lib/stats';
import {REPORT_IDS} from '../../src/models/report';
import {buildContent, buildJson} from '../export/support';
import {readWorkbook} from '../support/workbook';
import {realFiles, realPhone} from './data';

const ALL_REPORTS = {reportIds: REPORT_IDS, period: 'all'} as const;

test('the JSON export of two years of steps matches an independent count', async () => {
  const phone = await realPhone(
    'apple-health/v7-iphone-two-years-us-units.zip',
    {premium: true},
  );
  const {reports} = await buildJson(phone, {period: 'all'});
  const {days} = reports[0].metrics.find(({id}) => id === 'steps');
  expect([days.length, Math.round(sum(days.map(({value}) => value)))]).toEqual([
    772, 1_856_210,
  ]);
});

test.each(realFiles('apple-health', /^(?!2015).*\.(xml|zip)$/))(
  '%s exports in every format with no invalid figure',
  async path => {
    const phone = await realPhone(path, {premium: true});
    const {pages} = await buildContent(phone, ALL_REPORTS);
    const json = await buildContent(phone, {...ALL_REPORTS, format: 'json'});
    const xlsx = await buildContent(phone, {...ALL_REPORTS, format: 'xlsx'});
    expect(pages.join('') + json.data).not.toMatch(
      /NaN|undefined|Infinity|:null/,
    );
    expect((await readWorkbook(xlsx.data)).worksheets.length).toBeGreaterThan(
      REPORT_IDS.length,
    );
  },
);
