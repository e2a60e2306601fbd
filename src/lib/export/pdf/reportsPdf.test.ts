import {expect, test} from 'vitest';
import {getTextLines} from '../../../../test/export/support';
import {at, formatterFor, NOW} from '../../../../test/support/phone';
import {EMPTY_PERSON_DETAILS} from '../../../models/document';
import {adaptForGreyscale} from './greyscale';
import {buildReportsPdf} from './reportsPdf';

const RANGE = {from: '2026-12-09', to: '2027-01-07'};

/** 50 rows of 23 px take two pages. */
function createTwoPageReport(id: string, title: string) {
  const rows = Array.from({length: 50}, () => ['row']);
  const records = [
    {
      id: 'rows',
      title: 'Rows',
      columns: [{id: 'text', label: 'Text', type: 'text'}],
      rows,
    },
  ];
  return {
    id,
    title,
    summary: 'Summary',
    range: RANGE,
    sections: [],
    series: [],
    tags: new Map(),
    states: [],
    sources: [],
    areSourcesSampled: false,
    records,
  };
}

const PAGES = buildReportsPdf(
  [
    createTwoPageReport('sleep', 'Sleep'),
    createTwoPageReport('heart', 'Heart'),
    createTwoPageReport('activity', 'Activity'),
  ],
  {createdAt: at(NOW), range: RANGE, person: EMPTY_PERSON_DETAILS},
  formatterFor(),
).pages.map(getTextLines);

test('three reports of two pages make seven pages, each with its title, period and number', () => {
  const titles = [
    'Health reports',
    'Sleep',
    'Sleep',
    'Heart',
    'Heart',
    'Activity',
    'Activity',
  ];
  expect(PAGES.map(lines => [lines[0], lines[1], lines.at(-1)])).toEqual(
    titles.map((title, index) => [
      title,
      '9 Dec 2026 to 7 Jan 2027',
      `Page ${index + 1} of 7`,
    ]),
  );
});

test('their contents list points to pages 2, 4 and 6', () => {
  expect(PAGES[0].filter(line => /^\d+$/.test(line))).toEqual(['2', '4', '6']);
});

test('a second line and its legend item are lighter than the first', () => {
  const colors = ['activity', 'workout'];
  const [{chart, legend}] = adaptForGreyscale([
    {
      kind: 'chart',
      chart: {layers: colors.map(color => ({kind: 'line', color, points: []}))},
      legend: colors.map(color => ({color, label: color})),
    },
  ]);
  expect([...chart.layers, ...legend].map(({opacity = 1}) => opacity)).toEqual([
    1, 0.55, 1, 0.55,
  ]);
});
