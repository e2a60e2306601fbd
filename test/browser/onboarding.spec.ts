import {
  expect,
  expectAccessible,
  open,
  settled,
  tap,
  test,
} from './support/app';
import {findText, pickDate} from './support/forms';

async function openFreshInstall(page, flags) {
  await open(page, '/', {
    focus: undefined,
    photos: 'askable',
    notifications: 'askable',
    ...flags,
  });
}

async function allowEverything(page) {
  await tap(page, 'I understand, continue');
  await tap(page, /^Continue/);
  await expect(findText(page, 'See photos on your routes')).toBeVisible();
  await tap(page, /^Continue/);
  await tap(page, 'Allow notifications');
}

async function chooseFocus(page, name) {
  await tap(page, name, 'radio');
  await tap(page, 'Fit my plan');
}

test('acceptance 1: a fresh install with no data reaches Today’s empty state', async ({
  page,
}) => {
  await openFreshInstall(page, {persona: 'empty'});
  await expect(findText(page, 'not a medical device')).toBeVisible();
  await allowEverything(page);
  await chooseFocus(page, /^Fitness/);
  await expect(page.getByText('Starting point', {exact: true})).toHaveCount(3);
  await tap(page, 'Start my plan');
  await expect(findText(page, 'No health data yet')).toBeVisible();
  await expect(
    page.getByRole('button', {name: 'Log', exact: true}),
  ).toBeVisible();
});

test('the suggested plan can be adjusted before it starts', async ({page}) => {
  await openFreshInstall(page, {});
  await allowEverything(page);
  await expect(page.getByRole('radio', {name: /Suggested/})).toBeChecked();
  await expectAccessible(page);
  await tap(page, 'Fit my plan');

  const evidence = findText(page, /You usually sleep/);
  const steadyText = await evidence.textContent();
  await tap(page, 'Gentle', 'radio');
  await expect(evidence).not.toHaveText(steadyText);
  const gentleText = await evidence.textContent();
  await page.getByRole('button', {name: 'Raise Sleep'}).click({clickCount: 8});
  await expect(evidence).not.toHaveText(gentleText);

  await tap(page, 'Leave out Steps');
  await tap(page, 'Add Water');
  await expect(findText(page, /You usually log/)).toBeVisible();
  await settled(page);
  await expectAccessible(page);
  await tap(page, 'Start my plan');
  await tap(page, 'Goals', 'tab');
  await expect(
    page.getByRole('button', {name: /^(Sleep|Steps|Exercise|Water): /}),
  ).toContainText(['Sleep', 'Exercise', 'Water']);
});

test('refusing every permission still leads to Today', async ({page}) => {
  await openFreshInstall(page, {platform: 'android', photos: 'blocked'});
  await tap(page, 'I understand, continue');
  await expectAccessible(page);
  await tap(page, 'Not now');
  await tap(page, 'Allow photo access');
  await expect(
    page.getByRole('button', {name: 'Allow notifications'}),
  ).toBeVisible();
  await tap(page, 'Not now');
  await chooseFocus(page, /^Stress/);
  await expect(findText(page, /cannot read this just now/)).toHaveCount(2);
  await tap(page, 'Start my plan');
  await expect(page.getByRole('tab', {name: 'Today'})).toBeVisible();
});

test('an outdated Health Connect is explained, with the way to get it', async ({
  page,
}) => {
  await openFreshInstall(page, {platform: 'android', availability: 'outdated'});
  await tap(page, 'I understand, continue');
  await expect(findText(page, 'Health Connect needs setting up')).toBeVisible();
  await expect(
    page.getByRole('button', {name: 'Get Health Connect'}),
  ).toBeVisible();
});

test('with no health store, a weight plan asks for its details in place', async ({
  page,
}) => {
  await openFreshInstall(page, {platform: 'android', availability: 'missing'});
  await tap(page, 'I understand, continue');
  await expect(findText(page, 'This phone has no health store')).toBeVisible();
  for (const label of [
    'Continue',
    'Allow photo access',
    'Allow notifications',
  ]) {
    await tap(page, label);
  }
  await chooseFocus(page, /^Lose weight/);
  await page.getByLabel('Weight today').fill('100,0');
  await page.getByLabel('Height').fill('180');
  await pickDate(page, 'Date of birth', '1990-01-01');
  await tap(page, 'Work out my target');
  await expect(
    findText(page, /brings it to 98.9 kg by 31 Jan, and to 95.0 kg/),
  ).toBeVisible();
});
