import {readFileSync} from 'node:fs';
import {parse} from 'csv-parse/sync';
import sharp from 'sharp';
import {afterAll, expect, test} from 'vitest';
import {readLabels} from '../../server/meals/analyzePhotos';
import {createOcrPool} from '../../server/meals/labels/ocrPool';
import {analyzeText} from '../../server/meals/text/analyzeText';
import {sum} from '../../src/lib/stats';
import {realPath} from './data';

const OCR_TIMEOUT_MS = 300_000;
const pool = createOcrPool();
afterAll(pool.close);

const readTable = (path: string) =>
  parse(readFileSync(realPath(path)), {
    delimiter: '\t',
    columns: true,
    quote: false,
  });

async function readLabelSet(getAngle: (index: number) => number) {
  const results = await Promise.all(
    readTable('labels/truth.tsv').map(async (truth, index) => {
      const upload = await sharp(realPath(`labels/${truth.file}`))
        .autoOrient()
        .rotate(getAngle(index))
        .png()
        .toBuffer();
      const [item] = (
        await readLabels([upload], pool, AbortSignal.timeout(OCR_TIMEOUT_MS))
      ).items;
      const isCorrect =
        item?.grams === Number(truth.serving_size || 100) &&
        Math.abs(
          item.kcal - Number(truth.kcal_per_serving || truth.kcal_per_100g),
        ) <= 1;
      return {file: truth.file, item, isCorrect};
    }),
  );
  const misses = results.filter(({isCorrect}) => !isCorrect);
  console.log(
    `${results.length - misses.length} of ${results.length} model-labelled labels`,
    JSON.stringify(misses),
  );
  return {
    correctCount: results.length - misses.length,
    unmarkedErrors: misses.filter(({item}) => item && !item.doubt),
  };
}

test.each([
  ['upright', () => 0],
  ['rotated', index => [90, 180, 270][index % 3]],
])(
  'at least 12 of the 16 labels are read %s, and no error goes unmarked',
  async (_name, getAngle) => {
    const {correctCount, unmarkedErrors} = await readLabelSet(getAngle);
    expect(correctCount).toBeGreaterThanOrEqual(12);
    expect(unmarkedErrors).toEqual([]);
  },
  OCR_TIMEOUT_MS,
);

test('energy densities agree with FNDDS for its plainly named foods', () => {
  const kcalByCode = new Map(
    readTable('foods/nutrients_per_100g.tsv').map(row => [
      row.food_code,
      Number(row.kcal),
    ]),
  );
  const results = readTable('foods/foods.tsv')
    .map(row => ({
      name: row.description.replace(/, (NFS|raw|plain)$/, ''),
      expectedKcal: kcalByCode.get(row.food_code),
    }))
    .filter(({name}) => /^\w+( \w+){0,2}$/.test(name) && !/ or /.test(name))
    .map(({name, expectedKcal}) => {
      const {items} = analyzeText(name, 'american');
      const kcal =
        (100 * sum(items.map(item => item.kcal))) /
        sum(items.map(item => item.grams));
      return {
        isMatched: items.length > 0,
        isConfident: items.length > 0 && items.every(({doubt}) => !doubt),
        isClose: Math.abs(kcal - expectedKcal) <= 0.25 * expectedKcal + 10,
      };
    });
  const confident = results.filter(({isConfident}) => isConfident);
  const matchedShare =
    results.filter(({isMatched}) => isMatched).length / results.length;
  const closeShare =
    confident.filter(({isClose}) => isClose).length / confident.length;
  console.log({
    foodCount: results.length,
    matchedShare,
    confidentCount: confident.length,
    closeShare,
  });
  expect(matchedShare).toBeGreaterThan(0.85);
  expect(closeShare).toBeGreaterThan(0.75);
});
