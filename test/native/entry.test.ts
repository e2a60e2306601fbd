import {
  afterEach,
  beforeAll,
  beforeEach,
  describe,
  expect,
  test,
  vi,
} from 'vitest';
import {storeGoal} from '../support/goals';
import {at, NOW, sample} from '../support/phone';
import {FOCUS_START, openOnboardedPhone} from '../support/surfaces';
import {bundleEntry, launchBundle} from './support/runtime';
import {captures, read} from './support/sources';

const [TASK_NAME] = captures(
  read('android/app/src/main/java/app/daykeel/health/RefreshWorker.kt'),
  /TASK_NAME = "(.+)"/g,
);
const LINK = 'daykeel://goals/steps-day';
const PRESS = {type: 1, detail: {notification: {data: {link: LINK}}}};

let bundle: string;
beforeAll(async () => {
  bundle = await bundleEntry();
});
beforeEach(() => {
  vi.useFakeTimers({
    now: at(NOW),
    toFake: ['Date', 'setTimeout', 'clearTimeout'],
  });
});
afterEach(() => {
  vi.useRealTimers();
});

/** At 18:00, with the water goal met and the steps goal half met. */
async function launchApp(platform: string, pendingLink?: string) {
  const phone = await openOnboardedPhone({
    conditions: {platform},
    samples: [
      sample('water', 2000, '2027-01-07T10:00', '2027-01-07T10:01'),
      sample('steps', 4000, '2027-01-07T10:00', '2027-01-07T10:30'),
      sample('steps', 2000, '2027-01-07T18:10', '2027-01-07T18:30'),
    ],
  });
  await storeGoal(phone, 'steps', 'day', 8000, FOCUS_START);
  await storeGoal(phone, 'water', 'day', 2000, FOCUS_START);
  return {phone, ...launchBundle(bundle, phone, pendingLink)};
}

/** Advances by less than the debounce, so that only `task` can have refreshed. */
async function finishTask(task: Promise<void>) {
  await vi.advanceTimersByTimeAsync(100);
  await task;
}

const readProgress = app =>
  JSON.parse(app.SnapshotPublisher.publishSnapshot.mock.lastCall[0]).goals[0]
    .progressText;

async function receiveLinks(app) {
  const links = [];
  app.appServices.links.subscribe(link => links.push(link));
  await vi.advanceTimersByTimeAsync(0);
  return links;
}

describe('the production entry on Android', () => {
  async function runHeadlessTask() {
    const app = await launchApp('android');
    const tasks = new Map(app.AppRegistry.registerHeadlessTask.mock.calls);
    await finishTask(tasks.get(TASK_NAME)()());
    return app;
  }

  test('publishes the snapshot from the worker’s headless task', async () => {
    expect(readProgress(await runHeadlessTask())).toBe('4,000 of 8,000 today');
  });

  test('refreshes on a notifee background event', async () => {
    const app = await launchApp('android');
    await finishTask(
      app.notifee.onBackgroundEvent.mock.lastCall[0]({type: 3, detail: {}}),
    );
    expect(readProgress(app)).toBe('4,000 of 8,000 today');
  });

  test('schedules reminders with an inexact alarm and the small icon', async () => {
    const {notifee} = await runHeadlessTask();
    expect(notifee.scheduled.get('checkIn/2027-01-11')).toMatchObject({
      notification: {
        android: {smallIcon: 'ic_notification', channelId: 'checkIn'},
      },
      trigger: {timestamp: at('2027-01-11T10:00'), alarmManager: {type: 1}},
    });
  });

  test('shows the live activity as an ongoing notification that times out at midnight', async () => {
    const {android} = (await runHeadlessTask()).notifee.displayed.get(
      'liveActivity',
    );
    expect(android).toMatchObject({
      ongoing: true,
      progress: {max: 100, current: 50},
    });
    expect(android.timeoutAfter / 3_600_000).toBeCloseTo(6);
  });

  test('opens the notification that launched the app', async () => {
    const app = await launchApp('android');
    app.notifee.getInitialNotification.mockResolvedValue(PRESS.detail);
    expect(await receiveLinks(app)).toEqual([LINK]);
  });
});

describe('the production entry on iOS', () => {
  async function launchAndRefresh() {
    const app = await launchApp('ios');
    await vi.runAllTimersAsync();
    return app;
  }

  test('refreshes on a HealthKit delivery, with no screen mounted', async () => {
    const app = await launchAndRefresh();
    await app.phone.setClock('2027-01-07T19:00');
    vi.setSystemTime(at('2027-01-07T19:00'));
    app.emitStoreChange(['HKQuantityTypeIdentifierStepCount']);
    await vi.runAllTimersAsync();
    expect(readProgress(app)).toBe('6,000 of 8,000 today');
  });

  test('makes a met goal time-sensitive, and the check-in not', async () => {
    const {displayed, scheduled} = (await launchAndRefresh()).notifee;
    expect(
      displayed.get('goalMet/water-day/2027-01-07').ios.interruptionLevel,
    ).toBe('timeSensitive');
    expect(
      scheduled.get('checkIn/2027-01-11').notification.ios.interruptionLevel,
    ).toBe('active');
  });

  test('starts the live activity through ActivityKit', async () => {
    const [json] = (await launchAndRefresh()).SurfacesIOS.startActivity.mock
      .lastCall;
    expect(JSON.parse(json).goals).toMatchObject([
      {id: 'steps-day', share: 0.5},
    ]);
  });

  test.each([
    [
      'a notification press',
      app => app.notifee.onForegroundEvent.mock.lastCall[0](PRESS),
    ],
    [
      'a widget’s link',
      app => app.Linking.addEventListener.mock.lastCall[1]({url: LINK}),
    ],
  ])('keeps %s until the navigator subscribes', async (_name, emit) => {
    const app = await launchApp('ios');
    emit(app);
    expect(await receiveLinks(app)).toEqual([LINK]);
  });

  test('opens the link that an intent left while the bundle loaded', async () => {
    expect(await receiveLinks(await launchApp('ios', LINK))).toEqual([LINK]);
  });
});
