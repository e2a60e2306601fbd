import {expect, test} from 'vitest';
import {createImageServices} from '../../../dev/standIns/imagePicker';
import {createMealItem, drawBlankImage} from '../../../test/support/meals';
import {at, phoneWith} from '../../../test/support/phone';
import {buildJournalFile, restoreJournal} from '../journal/backup';
import {loadOwnEntries} from '../log/ownEntries';
import {addDraftItems, confirmDraft, loadDraft} from './draft';
import {loadVegetableServings} from './foodGoals';
import {buildMealChanges, listMealRecords} from './mealRecords';
import {deleteMeal, loadMeal, loadServingDays, saveMeal} from './meals';
import {pickPhotos} from './photos';

const WEEK = {from: '2027-01-01', to: '2027-01-07'};
const createMeal = (time = '2027-01-07T12:00', overrides = {}) => ({
  id: time,
  eatenAt: at(time),
  items: [createMealItem(overrides)],
});

async function loadTotals(core, metric = 'dietaryEnergy') {
  const {days} = await core.health.days(metric, WEEK);
  return Object.fromEntries([...days].map(([date, {value}]) => [date, value]));
}

test('a draft survives a restart without reaching the health store', async () => {
  const phone = await phoneWith();
  await addDraftItems(phone.core, [createMealItem()]);
  const core = await phone.restart();
  expect((await loadDraft(core)).items).toHaveLength(1);
  expect(await loadTotals(core)).toEqual({});
});

test.each(['ios', 'android'])(
  'confirming twice saves one meal on %s',
  async platform => {
    const {core} = await phoneWith({conditions: {platform}});
    await addDraftItems(core, [createMealItem(), createMealItem()]);
    const draft = await loadDraft(core);
    await confirmDraft(core, draft);
    await confirmDraft(core, draft);
    expect(await loadTotals(core)).toEqual({'2027-01-07': 250});
  },
);

test('an unknown nutrient is not written as zero', async () => {
  const {core} = await phoneWith();
  await saveMeal(core, createMeal());
  expect(await loadTotals(core, 'fat')).toEqual({});
});

test('an edit moves energy and servings to the new day', async () => {
  const {core} = await phoneWith();
  const meal = createMeal();
  await saveMeal(core, meal);
  await saveMeal(core, {...meal, eatenAt: at('2027-01-06T20:00')}, meal);
  expect(await loadTotals(core)).toEqual({'2027-01-06': 125});
  expect([...(await loadServingDays(core))]).toEqual([
    ['2027-01-06', {vegetables: 2}],
  ]);
});

test('cached servings follow an edit, also after a restart', async () => {
  const phone = await phoneWith();
  await saveMeal(phone.core, createMeal());
  await loadServingDays(phone.core);
  await saveMeal(
    phone.core,
    createMeal(undefined, {servings: 5}),
    createMeal(),
  );
  expect([...(await loadServingDays(await phone.restart())).values()]).toEqual([
    {vegetables: 5},
  ]);
});

test('a day that spans two UTC months adds up', async () => {
  const {core} = await phoneWith();
  await saveMeal(core, createMeal('2027-01-01T00:30'));
  await saveMeal(core, createMeal('2027-01-01T12:00'));
  expect([...(await loadServingDays(core))]).toEqual([
    ['2027-01-01', {vegetables: 4}],
  ]);
});

test('deleting removes energy and servings', async () => {
  const {core} = await phoneWith();
  await saveMeal(core, createMeal());
  await deleteMeal(core, createMeal());
  expect(await loadTotals(core)).toEqual({});
  expect((await loadServingDays(core)).size).toBe(0);
});

test('an entry without its record opens as one item', async () => {
  const {core} = await phoneWith();
  await saveMeal(core, createMeal());
  const [entry] = (await loadOwnEntries(core, WEEK)).entries;
  await core.records.apply(buildMealChanges(core, 'delete', createMeal()));
  expect((await loadMeal(core, entry)).items).toMatchObject([
    {name: 'Peas', kcal: 125, nutrients: {protein: 8}},
  ]);
});

test('the journal file carries meals to another phone', async () => {
  const [first, second] = [await phoneWith(), await phoneWith()];
  await saveMeal(first.core, createMeal());
  await restoreJournal(
    second.core,
    (await buildJournalFile(first.core)).content.data,
  );
  expect(await listMealRecords(second.core)).toEqual([createMeal()]);
});

test('the vegetable signal averages completed days with a meal', async () => {
  const {core} = await phoneWith();
  await saveMeal(core, createMeal('2027-01-03T12:00', {servings: 3}));
  await saveMeal(core, createMeal('2027-01-05T12:00', {foodGroup: 'dairy'}));
  await saveMeal(core, createMeal('2027-01-07T12:00', {servings: 9}));
  expect((await loadVegetableServings(core)).summarise(WEEK)).toBe(1.5);
});

async function pickImages(images) {
  const {core} = await phoneWith({
    services: createImageServices(async () => images),
  });
  return [
    await pickPhotos(core, 'library'),
    (await loadDraft(core)).photos.length,
  ];
}

test('a sixth photo is refused, and five are kept', async () => {
  const photo = await drawBlankImage().jpeg().toBuffer();
  expect(await pickImages(Array(6).fill(photo))).toEqual(['tooMany', 5]);
});

test.each([
  ['unsupported', 100],
  ['tooLarge', 10_000_001],
])('a file is refused on the phone as %s', async (refusal, byteCount) => {
  expect(await pickImages([new Uint8Array(byteCount)])).toEqual([refusal, 0]);
});
