import {execFileSync} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {afterAll, expect, test} from 'vitest';
import {read, utils} from 'xlsx';
import {renderPdf} from '../../../dev/node/renderFile';
import {REPORT_IDS} from '../../../src/models/report';
import {
  addTags,
  buildContent,
  openPremiumPhone,
  SPECIAL_TEXTS,
} from '../support';

const directory = mkdtempSync(join(tmpdir(), 'daykeel-'));
afterAll(() => rmSync(directory, {recursive: true}));

/** A headless conversion fails for a file that would need repair. */
function resaveInLibreOffice(workbook: Uint8Array) {
  writeFileSync(join(directory, 'workbook.xlsx'), workbook);
  rmSync(join(directory, 'saved'), {recursive: true, force: true});
  execFileSync(
    'soffice',
    [
      `-env:UserInstallation=file://${directory}/profile`,
      '--headless',
      '--convert-to',
      'xlsx',
      '--outdir',
      'saved',
      'workbook.xlsx',
    ],
    {cwd: directory, stdio: 'pipe'},
  );
  return readFileSync(join(directory, 'saved/workbook.xlsx'));
}

/** Returns each sheet's rows, with numbers rounded to the 12 digits that survive a resave. */
function readSheets(workbook: Uint8Array) {
  const roundCell = cell =>
    typeof cell === 'number' ? Number(cell.toPrecision(12)) : cell;
  return Object.entries(read(workbook).Sheets).map(([name, sheet]) => ({
    name,
    rows: utils
      .sheet_to_json(sheet, {header: 1})
      .map(row => row.map(roundCell)),
  }));
}

async function openTaggedPhone(tags: string[]) {
  const phone = await openPremiumPhone();
  await addTags(phone, tags);
  return phone;
}

test('LibreOffice reads every cell of a year of all reports as written', async () => {
  const phone = await openPremiumPhone({persona: 'everyday'});
  const {data} = await buildContent(phone, {
    format: 'xlsx',
    reportIds: REPORT_IDS,
    period: '1y',
  });
  expect(readSheets(resaveInLibreOffice(data))).toEqual(readSheets(data));
});

test('LibreOffice keeps formulas, markup and control characters as text', async () => {
  const tags = [...SPECIAL_TEXTS, 'a\u000Bb'];
  const {data} = await buildContent(await openTaggedPhone(tags), {
    subject: 'tags',
    format: 'xlsx',
  });
  const [{rows}] = readSheets(resaveInLibreOffice(data));
  expect(
    rows
      .slice(1)
      .map(([, tag]) => tag)
      .sort(),
  ).toEqual(tags.sort());
});

test('Poppler finds text of every script in a PDF', async () => {
  const pdf = await renderPdf(
    await buildContent(await openTaggedPhone(SPECIAL_TEXTS), {subject: 'tags'}),
  );
  const text = execFileSync('pdftotext', ['-', '-'], {input: pdf}).toString();
  expect(SPECIAL_TEXTS.filter(tag => !text.includes(tag))).toEqual([]);
});
