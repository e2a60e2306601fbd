import {expect, test} from 'vitest';
import {command} from '../../dev/cli/commands/reports';
import {sample} from '../support/phone';
import {buildJson, openPremiumPhone} from './support';

const STEPS = [sample('steps', 8123, '2027-01-01T09:00', '2027-01-01T10:00')];

async function runCommand(flags) {
  const openApp = async () => (await openPremiumPhone({samples: STEPS})).core;
  return JSON.parse(
    await command.run({
      flags: {period: '7d', format: 'json', ...flags},
      words: [],
      openApp,
    }),
  );
}

test('the reports command prints the documented shape, without unrecorded days', async () => {
  expect(await runCommand({report: 'activity'})).toMatchObject({
    format: 'daykeel-reports',
    version: 1,
    timeZone: 'Europe/Berlin',
    from: '2027-01-01',
    to: '2027-01-07',
    reports: [
      {
        id: 'activity',
        metrics: [
          {
            id: 'steps',
            unit: 'count',
            days: [{date: '2027-01-01', value: 8123}],
          },
        ],
      },
    ],
  });
});

test('the reports command accepts ids in any case, with spaces and repeats', async () => {
  const {reports} = await runCommand({report: 'Sleep, activity,SLEEP,'});
  expect(reports.map(({id}) => id).sort()).toEqual(['activity', 'sleep']);
});

test('the reports command names the valid ids when given an unknown one', async () => {
  await expect(runCommand({report: 'steps'})).rejects.toThrow(
    '--report must be one of: sleep, activity',
  );
});

test('units do not follow the display settings', async () => {
  const phone = await openPremiumPhone({
    region: 'US',
    samples: [sample('weight', 72.4, '2027-01-05T07:00')],
  });
  const {reports} = await buildJson(phone, {reportIds: ['body']});
  expect(reports[0].metrics[0]).toMatchObject({
    id: 'weight',
    unit: 'kg',
    days: [{value: 72.4}],
  });
});

test('a custom period includes both of its ends and nothing else', async () => {
  const samples = [1, 2, 3, 4].map(day =>
    sample('steps', day, `2026-03-0${day}T09:00`, `2026-03-0${day}T10:00`),
  );
  const period = {from: '2026-03-02', to: '2026-03-03'};
  const {reports} = await buildJson(await openPremiumPhone({samples}), {
    period,
  });
  expect(reports[0].metrics[0].days.map(({value}) => value)).toEqual([2, 3]);
});

test('a period with travel names each time zone', async () => {
  const phone = await openPremiumPhone({now: '2027-01-02T12:00'});
  await phone.setClock('2027-01-04T12:00', 'Asia/Tokyo');
  await phone.setClock('2027-01-07T12:00');
  expect((await buildJson(phone)).timeZones).toEqual([
    'Europe/Berlin',
    'Asia/Tokyo',
  ]);
});
