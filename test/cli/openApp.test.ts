import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {expect, it, onTestFinished} from 'vitest';
import {openApp} from '../../dev/cli/openApp';
import {at, healthData, record} from '../importers/files';

it('opens a file just after its last sample', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'daykeel-'));
  onTestFinished(() => rmSync(folder, {recursive: true}));
  const store = join(folder, 'export.xml');
  writeFileSync(store, healthData(record('StepCount', 4000, 'count')));
  const core = await openApp({store});
  expect(core.now()).toBe(at('10:00:01'));
  expect(
    await core.health.samples('steps', {start: 0, end: core.now()}),
  ).toMatchObject({samples: [{value: 4000}]});
});

it.each(['2026-03-04T05:06', ' 2026-03-04 05:06:07'])(
  'takes %s as now',
  async now => {
    expect((await openApp({store: 'Empty', now})).today()).toBe('2026-03-04');
  },
);

it.each([
  [{now: '2026-02-30T10:00'}, /--now must be/],
  [{now: '03/04/2026'}, /--now must be/],
  [{store: 'nobody'}, /neither a file nor a persona/],
])('refuses %o', async (flags, line) => {
  await expect(openApp(flags)).rejects.toThrow(line);
});
