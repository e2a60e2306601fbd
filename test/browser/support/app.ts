import AxeBuilder from '@axe-core/playwright';
import {test as base, expect, type Page} from '@playwright/test';

export {expect};

/** Fails a test whose page threw an error. */
export const test = base.extend({
  async page({page}, run) {
    const errors = [];
    page.on('pageerror', error => errors.push(error.stack));
    await run(page);
    expect(errors).toEqual([]);
  },
});

export async function settled(page: Page) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.locator('[aria-busy=true]:visible')).toHaveCount(0);
}

const USUAL = {persona: 'everyday', focus: 'fitness', now: '2027-01-07T18:00'};

/** Opens a path with the preview's flags. A flag set to `undefined` is left out. */
export async function open(
  page: Page,
  path: string,
  flags: Record<string, string | number | undefined> = {},
) {
  const given = Object.entries({...USUAL, ...flags}).filter(
    ([, value]) => value !== undefined,
  );
  await page.goto(`${path}?${new URLSearchParams(given)}`);
  await settled(page);
}

export const tap = (
  page: Page,
  name: string | RegExp,
  role: Parameters<Page['getByRole']>[0] = 'button',
) => page.getByRole(role, {name}).last().click();

export async function expectAccessible(page: Page) {
  const {violations} = await new AxeBuilder({page}).analyze();
  const serious = violations.filter(
    ({impact}) => impact === 'serious' || impact === 'critical',
  );
  expect(
    serious.map(({id, nodes}) => `${id}: ${nodes[0].html.slice(0, 200)}`),
  ).toEqual([]);
}
