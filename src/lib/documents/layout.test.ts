import fc from 'fast-check';
import {expect, test} from 'vitest';
import {getTextLines} from '../../../test/export/support';
import {layoutBlocks} from './blocks';
import {layoutDocument} from './layout';
import {paginateFragments} from './paginate';
import {measureText, truncateText, wrapText} from './text';

const STYLE = {size: 12};
const COLUMNS = [{label: 'Key'}, {label: 'Text'}];
const removeWhitespace = (text: string) => text.replace(/\s/g, '');

/** Rows of up to 30 lines, whose words name their row. */
const tableRows = fc
  .array(fc.integer({min: 1, max: 30}), {
    minLength: 1,
    maxLength: 40,
    size: 'max',
  })
  .map(lineCounts =>
    lineCounts.map((count, index) => [
      `key${index}`,
      Array(count).fill(`text${index}`).join('\n'),
    ]),
  );

function layoutPages(blocks) {
  const {pages} = layoutDocument({
    title: 'Title',
    paper: 'a4',
    sections: [{title: 'Title', period: 'Period', blocks}],
  });
  return pages.map(getTextLines);
}

function checkTables(check: (rows: string[][], pages: string[][]) => void) {
  fc.assert(
    fc.property(tableRows, rows =>
      check(rows, layoutPages([{kind: 'table', columns: COLUMNS, rows}])),
    ),
    {numRuns: 8},
  );
}

test('a table loses, reorders and splits no row', () => {
  checkTables((rows, pages) => {
    const cellsByPage = pages.map(lines =>
      lines.filter(line => /^(key|text)\d/.test(line)),
    );
    expect(cellsByPage.flat()).toEqual(
      rows.flat().flatMap(cell => cell.split('\n')),
    );
    expect(cellsByPage.every(cells => cells[0].startsWith('key'))).toBe(true);
  });
});

test('a table repeats its header once on each page', () => {
  checkTables((_, pages) => {
    expect(
      pages.map(lines => lines.filter(line => line === 'Key').length),
    ).toEqual(pages.map(() => 1));
  });
});

test('no content runs past the bottom of a page', () => {
  const lines = fc.nat(150).map(count => 'line\n'.repeat(count));
  const block = lines.chain(text =>
    fc.constantFrom(
      {kind: 'heading', text: 'Heading'},
      {kind: 'paragraph', text},
      {
        kind: 'table',
        columns: COLUMNS,
        rows: [
          ['a', text],
          ['b', 'c'],
        ],
      },
      {kind: 'footnotes', items: [{label: 'Label', value: text}]},
      {kind: 'panel', side: [], main: [{kind: 'paragraph', text}]},
    ),
  );
  fc.assert(
    fc.property(fc.array(block), blocks => {
      const pages = paginateFragments(layoutBlocks(blocks, 700), 858);
      expect(Math.max(...pages.map(({height}) => height))).toBeLessThanOrEqual(
        858,
      );
    }),
    {numRuns: 40},
  );
});

test('a heading moves to the next page with its content', () => {
  const pages = layoutPages([
    {kind: 'svg', height: 850, markup: ''},
    {kind: 'heading', text: 'Heading'},
    {kind: 'svg', height: 200, markup: ''},
  ]);
  expect(pages.map(lines => lines.includes('Heading'))).toEqual([false, true]);
});

test('markup and control characters in user text stay text', () => {
  const [lines] = layoutPages([
    {kind: 'paragraph', text: '</text><script>a\u000Bb & "c"'},
  ]);
  expect(lines).toContain('</text><script>a b & "c"');
});

test('wrapping keeps every character within the width', () => {
  fc.assert(
    fc.property(
      fc.string({unit: 'grapheme', size: 'medium'}),
      fc.integer({min: 30, max: 300}),
      (text, width) => {
        const lines = wrapText(text, STYLE, width);
        expect(removeWhitespace(lines.join(''))).toBe(removeWhitespace(text));
        expect(
          Math.max(...lines.map(line => measureText(line, STYLE))),
        ).toBeLessThanOrEqual(width + 1e-6);
      },
    ),
  );
});

test('truncated text ends in an ellipsis and fits', () => {
  const text = truncateText('A rather long report summary', STYLE, 80);
  expect(text).toMatch(/^A rather.*…$/);
  expect(measureText(text, STYLE)).toBeLessThanOrEqual(80);
});
