import fc from 'fast-check';
import {strFromU8, unzipSync} from 'fflate';
import {expect, test} from 'vitest';
import {read, utils} from 'xlsx';
import {readRows, readWorkbook} from '../../../test/support/workbook';
import {toDateSerial, type Cell} from './sheet';
import {writeWorkbook} from './workbook';

function writeRows(rows: Cell[][], numberFormat?: string) {
  const columns = rows[0].map((_, index) => ({
    header: `Column ${index}`,
    numberFormat,
  }));
  return writeWorkbook([{name: 'Data', columns, rows}]);
}

const readPart = (bytes: Uint8Array, path: string) =>
  strFromU8(unzipSync(bytes)[path]);

test('a formula stays text and a negative number stays a number', async () => {
  const workbook = await readWorkbook(await writeRows([['=2+3', -4.5]]));
  expect(readRows(workbook, 'Data')[1]).toEqual(['=2+3', -4.5]);
});

test('a control character is escaped in the XML', async () => {
  const xml = readPart(await writeRows([['a\u000Bb']]), 'xl/sharedStrings.xml');
  expect(xml).toContain('>a_x000B_b<');
});

test('text that looks like an escape sequence reads back unchanged', async () => {
  const {Sheets} = read(await writeRows([['a_x000B_b']]));
  expect(Sheets.Data.A2.v).toBe('a_x000B_b');
});

test('a date serial reads back as that date and time', async () => {
  const bytes = await writeRows(
    [[toDateSerial('2027-01-07', 18 * 60)]],
    'd mmm yyyy hh:mm',
  );
  expect(readRows(await readWorkbook(bytes), 'Data')[1]).toEqual([
    new Date('2027-01-07T18:00Z'),
  ]);
});

test('the header row is frozen', async () => {
  const workbook = await readWorkbook(await writeRows([[1]]));
  expect(workbook.getWorksheet('Data').views[0]).toMatchObject({
    state: 'frozen',
    ySplit: 1,
  });
});

test('a number that is not finite leaves its cell empty', async () => {
  const {Sheets} = read(await writeRows([[NaN, 7]]));
  expect([Sheets.Data.A2, Sheets.Data.B2.v]).toEqual([undefined, 7]);
});

test('sheet names are made valid and unique', async () => {
  const names = ['A/B: [c]', 'x'.repeat(40), 'X'.repeat(40)];
  const bytes = await writeWorkbook(
    names.map(name => ({name, columns: [{header: 'H'}], rows: []})),
  );
  expect(read(bytes).SheetNames).toEqual([
    'A B   c',
    'x'.repeat(31),
    `${'X'.repeat(28)} 2`,
  ]);
});

test('a rejection from onProgress stops the writing', async () => {
  const sheet = {name: 'Data', columns: [{header: 'H'}], rows: [[1]]};
  await expect(
    writeWorkbook([sheet], () => Promise.reject(new Error('cancelled'))),
  ).rejects.toThrow('cancelled');
});

test('any rows of text, numbers and gaps read back equal in SheetJS', async () => {
  const cell = fc.oneof(
    fc.string({unit: 'grapheme', minLength: 1}),
    fc.string({unit: 'binary-ascii', minLength: 1}),
    fc.double({noNaN: true, noDefaultInfinity: true}).map(value => value + 0),
    fc.constant(undefined),
  );
  const table = fc.array(fc.array(cell, {minLength: 28, maxLength: 28}), {
    minLength: 1,
    maxLength: 4,
  });
  await fc.assert(
    fc.asyncProperty(table, async rows => {
      const {Sheets} = read(await writeRows(rows));
      const actual = rows.map((row, r) =>
        row.map((_, c) => Sheets.Data[utils.encode_cell({r: r + 1, c})]?.v),
      );
      expect(actual).toEqual(rows);
    }),
    {numRuns: 40},
  );
});
