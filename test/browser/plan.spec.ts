import {addDays} from '../../src/lib/calendar/dates';
import {healthData, run, tag} from '../importers/files';
import {
  expect,
  expectAccessible,
  open,
  settled,
  tap,
  test,
} from './support/app';

const PANEL_VIEWPORT = {width: 1280, height: 900};
/** In week 5 of a plan with runs on Tuesday, Wednesday, Friday and Sunday. */
const RUNNER = {persona: 'runner', focus: 'sport', premium: 1, training: 31};

const getSession = (page, weekday: string) =>
  page.getByRole('button', {name: new RegExp(`^${weekday} .* min`)});

async function chooseDate(page, label: string, date: string) {
  await tap(page, new RegExp(`^${label}`));
  await page.getByLabel(label, {exact: true}).fill(date);
}

/** Six weeks of 40 minutes on Thursday and 60 on Sunday, then 45 minutes on Thursday 7 January at 19:00. */
function createRunningExport() {
  const createRun = (date: string, endTime: string) =>
    run({
      startDate: `${date} 19:00:00 +0100`,
      endDate: `${date} ${endTime}:00 +0100`,
    });
  const history = [0, 7, 14, 21, 28, 35].flatMap(dayOffset => [
    createRun(addDays('2026-11-26', dayOffset), '19:40'),
    createRun(addDays('2026-11-29', dayOffset), '20:00'),
  ]);
  return Buffer.from(
    healthData(
      tag('Me', {HKCharacteristicTypeIdentifierDateOfBirth: '1986-06-01'}),
      ...history,
      createRun('2027-01-07', '19:45'),
    ),
  );
}

test('acceptance 11: a 45-minute run marks that day’s 40-minute session done', async ({
  page,
}) => {
  await page.setViewportSize(PANEL_VIEWPORT);
  await open(page, '/today', {persona: 'empty'});
  await page.getByLabel('Drop in a file').setInputFiles({
    name: 'export.xml',
    mimeType: 'text/xml',
    buffer: createRunningExport(),
  });
  await expect(page).toHaveURL(/file=export\.xml/);
  await settled(page);
  const flags = {file: 'export.xml', premium: 1};
  await open(page, '/plan', flags);
  await tap(page, 'Start this plan');
  await expect(getSession(page, 'Thu')).toHaveText(/Easy run, 40 min.*Today/);

  await open(page, '/plan', {...flags, now: '2027-01-07T20:00'});
  await expect(getSession(page, 'Thu')).toHaveText(
    /Matched your 45 min run.*Done/,
  );
});

test('a free user sees the proposed week, then the Paywall', async ({page}) => {
  await open(page, '/today', {persona: 'runner'});
  await tap(page, /^Plan$/);
  await expect(page.getByText(/^Long run, \d+ min$/)).toBeVisible();
  await tap(page, 'See Premium');
  await expect(page).toHaveURL(/\/paywall/);
});

test('a beginner gives a birth date and starts running on their own days', async ({
  page,
}) => {
  await open(page, '/plan', {persona: 'empty', premium: 1});
  await tap(page, 'Run', 'radio');
  await tap(page, 'Friday', 'checkbox');
  await tap(page, 'Start this plan');
  await expect(page.getByRole('alert').first()).toHaveText(/date of birth/);
  await chooseDate(page, 'Date of birth', '1986-06-01');
  await expect(page.getByText('Heart rate 117 bpm')).toHaveCount(4);
  await expectAccessible(page);
  await tap(page, 'Start this plan');
  await expect(getSession(page, 'Fri')).toHaveText(/Run and walk, 25 min/);
});

test('a scheduled break pauses and moves a session until it is deleted', async ({
  page,
}) => {
  await open(page, '/plan', RUNNER);
  await tap(page, 'Add break');
  await chooseDate(page, 'Start date', '2027-01-10');
  await tap(page, 'Save break');
  await expect(getSession(page, 'Sun')).toHaveText(
    /Moves to Tue 12 Jan.*Paused/,
  );
  await tap(page, /^Break scheduled/);
  await tap(page, 'Delete break');
  await expect(getSession(page, 'Sun')).toHaveText(/Long run.*Pace/);
});

test('a session can be moved, and the move undone', async ({page}) => {
  await open(page, '/plan', RUNNER);
  await expectAccessible(page);
  await getSession(page, 'Sun').click();
  await expectAccessible(page);
  await tap(page, 'Sat 9 Jan');
  await expect(getSession(page, 'Sat')).toHaveText(
    /Long run.*Moved from Sun 10 Jan/,
  );
  await tap(page, 'Undo');
  await expect(getSession(page, 'Sun')).toHaveText(/Long run/);
});

test('a done session and its workout link to each other', async ({page}) => {
  await open(page, '/plan', RUNNER);
  await getSession(page, 'Wed').click();
  await tap(page, 'Open workout');
  await expect(page).toHaveURL(/\/workouts\/2027-01-06\//);
  await tap(page, /Done in your training plan/);
  await expect(page.getByRole('dialog')).toHaveText(
    /Tempo run.*Wednesday 6 January/,
  );
});

test('the watch receives the next 7 days and follows a later change', async ({
  page,
}) => {
  await page.setViewportSize(PANEL_VIEWPORT);
  await open(page, '/plan', RUNNER);
  const receivedDates = page.getByTestId('watch-workouts').locator('dt');
  await tap(page, 'Send next 7 days to watch');
  await expect(receivedDates).toHaveText([/08$/, /10$/, /12$/, /13$/]);
  await getSession(page, 'Sun').click();
  await tap(page, 'Sat 9 Jan');
  await expect(receivedDates).toHaveText([/08$/, /09$/, /12$/, /13$/]);
});

test('sending without a watch says so', async ({page}) => {
  await open(page, '/focus', {...RUNNER, watch: 'unavailable'});
  await tap(page, /^Training plan/);
  await tap(page, 'Send next 7 days to watch');
  await expect(
    page.getByRole('heading', {name: 'No watch found'}),
  ).toBeVisible();
});

test('on a low morning, Today offers an easier session', async ({page}) => {
  await open(page, '/plan', RUNNER);
  // The first visit anchors the persona's data, in which 6 January is a low morning.
  await open(page, '/today', {...RUNNER, now: '2027-01-06T08:00'});
  await expect(page.getByRole('button', {name: /^Tempo run/})).toBeVisible();
  await tap(page, /^Make it an easy/);
  await expect(page.getByRole('button', {name: /^Easy run/})).toBeVisible();
});

test('a new plan replaces the current one after confirmation', async ({
  page,
}) => {
  await open(page, '/plan', RUNNER);
  await tap(page, 'Plan options');
  await tap(page, /^Start a new plan/);
  await tap(page, 'Ride', 'radio');
  await tap(page, 'Start this plan');
  await tap(page, 'Replace plan');
  await expect(getSession(page, 'Sat')).toHaveText(/Long ride/);
});
