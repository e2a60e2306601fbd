import {readFileSync} from 'node:fs';
import {expect, test} from 'vitest';
import {loadDayReadings} from '../../src/data/reports/dayReadings';
import {PERIOD_IDS, REPORT_IDS} from '../../src/models/report';
import {findBrokenTexts, readReport} from '../support/reports';
import {realFiles, realPath, realPhone} from './data';

const EXPORTS = realFiles('apple-health', /^(?!2015).*\.(xml|zip)$/);
const TWO_YEARS = 'apple-health/v7-iphone-two-years-us-units.zip';

test.each(EXPORTS)(
  'every report of %s has clean text for every period',
  async path => {
    const {core} = await realPhone(path);
    for (const id of REPORT_IDS) {
      for (const period of PERIOD_IDS) {
        expect(
          findBrokenTexts(await readReport(core, id, period)),
          `${id} ${period}`,
        ).toEqual([]);
      }
    }
  },
);

test.each(EXPORTS)(
  'each section of %s leads to a day that has records',
  async path => {
    const {core} = await realPhone(path, {premium: true});
    for (const id of REPORT_IDS) {
      const {sections} = await readReport(core, id, 'all');
      for (const {readings} of sections.filter(section => section.readings)) {
        const {rows} = await loadDayReadings(
          core,
          readings.kind,
          readings.date,
        );
        expect(rows.length, readings.kind).toBeGreaterThan(0);
      }
    }
  },
);

test('two years of steps equal the independent count', async () => {
  const {byId, series} = await readReport(
    (await realPhone(TWO_YEARS)).core,
    'activity',
    'all',
  );
  expect([byId.steps.stats.Total, series[0].days.size]).toEqual([
    '1,856,210',
    772,
  ]);
});

test('the lowest and highest heart rate equal those in the XML', async () => {
  const path = 'apple-health/v3-25-sources-2017.xml';
  const records = readFileSync(realPath(path), 'utf8').matchAll(
    /type="HKQuantityTypeIdentifierHeartRate".*? value="([\d.]+)"/g,
  );
  const rates = [...records].map(([, value]) => Math.round(Number(value)));
  const {byId} = await readReport((await realPhone(path)).core, 'heart', 'all');
  expect(byId.heartRate.stats).toEqual({
    Lowest: `${Math.min(...rates)} bpm`,
    Highest: `${Math.max(...rates)} bpm`,
  });
});
