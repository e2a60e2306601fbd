import {expect, onTestFinished, test, vi} from 'vitest';
import {DEFAULT_OPTIONS, openPremiumPhone} from '../../../test/export/support';
import {sample} from '../../../test/support/phone';
import {buildDocumentFile} from './documentExport';
import {deleteExpiredExports} from './exportFiles';
import {runExportJob} from './exportJob';

async function setUpJob(phoneOptions = {}) {
  const phone = await openPremiumPhone(phoneOptions);
  const input = {...DEFAULT_OPTIONS, kind: 'pdf'} as const;
  const runJob = ({delivery = 'share', ...options} = {}) =>
    runExportJob(
      phone.core,
      {build: buildDocumentFile, input, delivery},
      options,
    );
  return {phone, state: phone.services.documentState, runJob};
}

test('a job shares one file named after its report and period', async () => {
  const {state, runJob} = await setUpJob();
  expect(await runJob()).toMatchObject({kind: 'pdf', status: 'done'});
  expect(state.deliveredFiles).toMatchObject([
    {name: 'Daykeel-Activity-1-to-7-Jan-2027.pdf', mimeType: 'application/pdf'},
  ]);
});

test('progress rises from 0 to 1', async () => {
  const {runJob} = await setUpJob();
  const progress = [];
  await runJob({onUpdate: job => progress.push(job.progress)});
  expect(progress).toEqual([
    0,
    ...progress.slice(1, -1).sort((a, b) => a - b),
    1,
  ]);
});

test('a full disk fails the job, says why and leaves no partial file', async () => {
  const {state, runJob} = await setUpJob();
  state.isDiskFull = true;
  expect(await runJob()).toMatchObject({
    status: 'failed',
    message: expect.stringContaining('free space'),
  });
  expect(state.files.size).toBe(0);
});

test('a dismissed share sheet leaves no file', async () => {
  const {state, runJob} = await setUpJob();
  state.cancelsShare = true;
  expect([await runJob(), state.files.size]).toEqual([undefined, 0]);
});

test.each([0, 0.5, 0.9])(
  'a job cancelled at progress %d shares nothing and leaves no file',
  async threshold => {
    const {state, runJob} = await setUpJob();
    const controller = new AbortController();
    const job = await runJob({
      signal: controller.signal,
      onUpdate: ({progress}) => progress >= threshold && controller.abort(),
    });
    expect([job, state.files.size, state.deliveredFiles]).toEqual([
      undefined,
      0,
      [],
    ]);
  },
);

test('a printed file is deleted once printing ends', async () => {
  const {state, runJob} = await setUpJob();
  await runJob({delivery: 'print'});
  expect([state.deliveredFiles[0].delivery, state.files.size]).toEqual([
    'print',
    0,
  ]);
});

test.each([
  ['18:29', 1],
  ['18:31', 0],
])(
  'of a file shared at 18:00, the clean-up at %s keeps %d',
  async (time, expectedCount) => {
    const {phone, state, runJob} = await setUpJob();
    await runJob();
    await phone.setClock(`2027-01-07T${time}`);
    await deleteExpiredExports(phone.core);
    expect(state.files.size).toBe(expectedCount);
  },
);

test('concurrent jobs reach the PDF library one at a time', async () => {
  const events = [];
  async function renderPdf() {
    events.push('start');
    await new Promise(resolve => setTimeout(resolve, 50));
    events.push('end');
  }
  const {runJob} = await setUpJob({services: {renderer: {renderPdf}}});
  await Promise.all([runJob(), runJob()]);
  expect(events).toEqual(['start', 'end', 'start', 'end']);
});

test('a report file is refused without premium', async () => {
  const {runJob} = await setUpJob({premium: false});
  expect(await runJob()).toMatchObject({
    status: 'failed',
    message: 'Report files come with Premium.',
  });
});

test('a rate limit fails the job instead of sharing partial figures', async () => {
  const {phone, state, runJob} = await setUpJob({
    samples: [sample('steps', 6000, '2027-01-05T09:00')],
  });
  vi.spyOn(phone.store.bridge, 'aggregate').mockRejectedValue({
    code: 'rateLimited',
  });
  vi.useFakeTimers({toFake: ['setTimeout']});
  onTestFinished(() => void vi.useRealTimers());
  const job = runJob();
  await vi.runAllTimersAsync();
  expect((await job).message).toContain('Try again in 15 minutes');
  expect(state.deliveredFiles).toEqual([]);
});

test('a phone that locks in mid-export fails the job', async () => {
  const {phone, runJob} = await setUpJob({
    samples: [sample('steps', 6000, '2027-01-05T09:00')],
  });
  const job = await runJob({
    onUpdate: ({progress}) => phone.store.set({locked: progress > 0}),
  });
  expect(job.message).toContain('while the phone is locked');
});
