import {healthData, record} from '../importers/files';
import {
  expect,
  expectAccessible,
  open,
  settled,
  tap,
  test,
} from './support/app';
import {findText, pickDate} from './support/forms';

/** Leaves out the control panel, whose widgets repeat a goal's progress. */
const findAppText = (page, text) => findText(page.locator('#root'), text);

/** Opens Goals on a phone with these step counts from Monday 1 June on, and a goal of 8,000 set that day. */
async function openWithStepGoal(page, dailySteps) {
  const rows = dailySteps.map((steps, index) => {
    const time = `2026-06-0${index + 1} 10:00:00 +0200`;
    return record('StepCount', steps, 'count', {
      startDate: time,
      endDate: time,
    });
  });
  await page.setViewportSize({width: 1280, height: 900});
  await open(page, '/', {persona: 'empty', focus: undefined});
  const reloaded = page.waitForEvent('load');
  await page.getByLabel('Drop in a file').setInputFiles({
    name: 'export.xml',
    mimeType: 'text/xml',
    buffer: Buffer.from(healthData(...rows)),
  });
  await reloaded;
  await settled(page);
  await open(page, '/goals', {
    file: 'export.xml',
    focus: 'stress',
    now: '2026-06-01T18:00',
  });
  await tap(page, 'New goal');
  await tap(page, 'Steps', 'radio');
  await page.getByRole('textbox', {name: 'Target'}).fill('8 000');
  await tap(page, 'Save goal');
  await expect(findAppText(page, 'of 8,000 today')).toBeVisible();
}

async function advanceDays(page, dayCount) {
  for (let day = 0; day < dayCount; day++) {
    await tap(page, '+1 day');
  }
}

test('acceptance 3: a break for tomorrow shows as scheduled and keeps a 3-day streak', async ({
  page,
}) => {
  const streak = page.getByRole('img', {name: /^Streak/});
  await openWithStepGoal(page, [8200, 9100, 8000, 300, 1200]);
  await advanceDays(page, 2);
  await expect(streak).toHaveText('3 days');

  await tap(page, 'Add break');
  await pickDate(page, 'Start date', '2026-06-04');
  await tap(page, 'Save break');
  await expect(findText(page, 'Break scheduled')).toBeVisible();

  await advanceDays(page, 1);
  await expect(findAppText(page, 'On a break')).toBeVisible();
  await advanceDays(page, 1);
  await page.reload();
  await expect(findAppText(page, '1,200 of 8,000 today')).toBeVisible();
  await expect(streak).toHaveText('3 days');
});

test('a check-in raises a target, and can be reread', async ({page}) => {
  await openWithStepGoal(page, [9000, 9000, 9000, 2000, 9000, 9000, 9000, 700]);
  await advanceDays(page, 7);
  await tap(page, /A new target is on offer/);
  await expect(
    findText(page, 'on 6 of 7 days. Raise it from 8,000 to 8,800?'),
  ).toBeVisible();
  await tap(page, 'Raise it');
  await expect(findAppText(page, '700 of 8,800 today')).toBeVisible();
  await tap(page, 'Past check-ins', 'link');
  await page.reload();
  await expect(
    findText(page, 'Target changed from 8,000 to 8,800'),
  ).toBeVisible();
});

test('an absurd target gets an error and stays as typed', async ({page}) => {
  await open(page, '/goals/steps-day');
  await tap(page, 'Edit goal');
  const field = page.getByRole('textbox', {name: 'Target'});
  await field.fill('900000');
  await tap(page, 'Save goal');
  await expect(page.getByRole('alert')).toHaveText(
    'Enter a value from 100 steps to 50,000 steps.',
  );
  await expect(field).toHaveValue('900000');
  await expectAccessible(page);
});

test('a break that ends before it starts is not saved', async ({page}) => {
  await open(page, '/breaks');
  await tap(page, 'Add break');
  await pickDate(page, 'End date', '2027-01-05');
  await tap(page, 'Save break');
  await expect(page.getByRole('alert')).toHaveText(
    'A break cannot end before it starts.',
  );
  await tap(page, 'Back');
  await tap(page, 'Discard');
  await expect(findText(page, 'No breaks yet')).toBeVisible();
});

test('a goal can be retired and restored', async ({page}) => {
  await open(page, '/goals', {since: 30});
  await expectAccessible(page);
  await tap(page, /^Exercise:/);
  await settled(page);
  await expectAccessible(page);
  await tap(page, 'Retire goal');
  await expect(
    page.getByRole('heading', {name: 'Retired goals'}),
  ).toBeVisible();
  await tap(page, /^Exercise/);
  await tap(page, 'Restore goal');
  await expect(page.getByRole('button', {name: 'Log exercise'})).toBeVisible();
});
