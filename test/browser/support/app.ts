import {randomBytes} from 'node:crypto';
import AxeBuilder from '@axe-core/playwright';
import {test as base, expect, type Page} from '@playwright/test';

export {expect};

/** An address in its own /64 of the IPv6 documentation range. */
function createClientAddress() {
  const groups = randomBytes(4).toString('hex').match(/.{4}/g);
  return `2001:db8:${groups.join(':')}::1`;
}

export const test = base.extend({
  // Each test is its own client, so the suite does not share one sign-in rate limit.
  async context({context}, run) {
    await context.setExtraHTTPHeaders({
      'x-forwarded-for': createClientAddress(),
    });
    await run(context);
  },
  // Fails a test whose page threw an error or called any host but the preview's.
  async page({page, context, baseURL}, run) {
    const errors = [];
    const foreignUrls = [];
    const checkUrl = (url: string) => {
      const {host} = new URL(url);
      if (host !== '' && host !== new URL(baseURL).host) {
        foreignUrls.push(url);
      }
    };
    page.on('pageerror', error => errors.push(error.stack));
    page.on('websocket', socket => checkUrl(socket.url()));
    context.on('request', request => checkUrl(request.url()));
    await run(page);
    expect(errors).toEqual([]);
    expect(foreignUrls).toEqual([]);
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

async function listSeriousViolations(page: Page) {
  const {violations} = await new AxeBuilder({page}).analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .map(({id, nodes}) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}

/** Polls, because a toast or sheet has low contrast while it fades. */
export async function expectAccessible(page: Page) {
  await expect
    .poll(() => listSeriousViolations(page), {timeout: 40_000})
    .toEqual([]);
}
