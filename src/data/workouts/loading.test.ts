import {describe, expect, it, vi} from 'vitest';
import {memorySource} from '../../../dev/store/memorySource';
import {phoneWith, sample, workout} from '../../../test/support/phone';
import {
  createNumberedRoute,
  createRun,
  createSequence,
  createSpan,
  START_TIME,
} from '../../../test/support/workouts';
import {countPoints} from '../../lib/workouts/trimRoute';
import {saveAboutYou} from '../focus/aboutYou';
import {loadWorkout} from './detail';
import {loadFitness} from './fitness';
import {loadWorkoutHistory} from './history';
import {saveWorkoutTrim} from './privacy';
import {requestRouteConsent} from './recording';
import {loadWorkoutSummaries} from './summaries';

const RUN = createRun(600);
const KEY = {id: RUN.id, date: '2027-01-06'};
const RANGE = {from: '2027-01-01', to: '2027-01-07'};
const STORE_DATA = {
  person: {birthDate: '1986-06-01', sex: 'male'},
  workouts: [RUN],
  routes: {[RUN.id]: createNumberedRoute(createSequence(21))},
  samples: createSequence(60).map(index =>
    sample(
      'heartRate',
      150,
      START_TIME,
      START_TIME,
      createSpan(index * 10, index * 10),
    ),
  ),
};

const loadSummary = async ({core}) =>
  (await loadWorkoutSummaries(core, RANGE)).workouts[0];

describe('summaries', () => {
  it('reads no route', async () => {
    const phone = await phoneWith(STORE_DATA);
    const readRoute = vi.spyOn(phone.store.bridge, 'readRoute');
    await loadWorkoutHistory(phone.core);
    await loadSummary(phone);
    expect(readRoute).not.toHaveBeenCalled();
  });

  it('does not read a heart rate series again after a restart', async () => {
    const phone = await phoneWith(STORE_DATA);
    await loadSummary(phone);
    await phone.restart();
    const readSeries = vi.spyOn(phone.store.bridge, 'readWorkoutSeries');
    expect((await loadSummary(phone)).peakHeartRate).toBe(150);
    expect(readSeries).not.toHaveBeenCalled();
  });

  it('picks up heart rate that becomes readable later', async () => {
    const phone = await phoneWith({
      source: memorySource(STORE_DATA),
      conditions: {denied: ['heartRate']},
    });
    expect((await loadSummary(phone)).load.isEstimated).toBe(true);
    phone.store.set({denied: []});
    await phone.core.refresh();
    expect((await loadSummary(phone)).load).toEqual({
      value: expect.closeTo(20.3, 1),
      isEstimated: false,
    });
  });

  it("counts a reading at the workout's last instant towards the peak", async () => {
    const samples = [sample('heartRate', 171, '2027-01-06T08:10')];
    const phone = await phoneWith({...STORE_DATA, samples});
    expect((await loadSummary(phone)).peakHeartRate).toBe(171);
  });

  it('follows an entered maximum heart rate', async () => {
    const phone = await phoneWith(STORE_DATA);
    expect((await loadSummary(phone)).zones.zoneS).toEqual([0, 0, 0, 600, 0]);
    await saveAboutYou(phone.core, {maxHeartRate: 200});
    expect((await loadSummary(phone)).zones.zoneS).toEqual([0, 0, 600, 0, 0]);
  });

  it('counts training before the requested range towards fitness', async () => {
    const phone = await phoneWith({
      person: {sex: 'male'},
      workouts: [workout('run', '2026-11-26T08:00', 40)],
    });
    const {days, isLearning} = await loadFitness(phone.core, RANGE);
    // Load 58.0 × (1 − e^(−1/42)), decayed for 42 days.
    expect(days.at(-1).fitness).toBeCloseTo(0.502, 2);
    expect(isLearning).toBe(false);
  });
});

describe('a failed heart rate read', () => {
  async function openFailingPhone() {
    const phone = await phoneWith({
      ...STORE_DATA,
      workouts: [workout('walk', '2027-01-04T08:00', 30), RUN],
    });
    await loadWorkoutSummaries(phone.core, {...RANGE, to: '2027-01-04'});
    vi.spyOn(phone.store.bridge, 'readWorkoutSeries').mockRejectedValueOnce(
      new Error('failed'),
    );
    return phone;
  }

  it("marks the workout's day as unreadable", async () => {
    const {core} = await openFailingPhone();
    expect((await loadWorkoutSummaries(core, RANGE)).unreadable).toEqual(
      new Set([KEY.date]),
    );
  });

  it('ends fitness on the day before', async () => {
    const {core} = await openFailingPhone();
    expect((await loadFitness(core, RANGE)).days.at(-1).date).toBe(
      '2027-01-05',
    );
  });

  it('fails the workout instead of estimating its load', async () => {
    const {core} = await openFailingPhone();
    await expect(loadWorkout(core, KEY)).rejects.toMatchObject({
      fault: 'failed',
    });
  });
});

describe('one workout', () => {
  it('is locked after seven days without premium', async () => {
    const {core} = await phoneWith({...STORE_DATA, now: '2027-01-13T08:00'});
    expect((await loadWorkout(core, KEY)).status).toBe('locked');
  });

  it('is open on its seventh day without premium', async () => {
    const {core} = await phoneWith({...STORE_DATA, now: '2027-01-12T23:00'});
    expect((await loadWorkout(core, KEY)).status).toBe('ready');
  });

  it.each([{id: 'unknown'}, {date: 'yesterday'}])(
    'is missing for a link with %o',
    async change => {
      const {core} = await phoneWith(STORE_DATA);
      expect((await loadWorkout(core, {...KEY, ...change})).status).toBe(
        'missing',
      );
    },
  );

  it('has a whole map until it is given a trim', async () => {
    const {core} = await phoneWith(STORE_DATA);
    await saveWorkoutTrim(core, 'another-workout', 500);
    expect(countPoints((await loadWorkout(core, KEY)).value.mapRoute)).toBe(21);
    await saveWorkoutTrim(core, RUN.id, 500);
    expect(
      countPoints((await loadWorkout(core, KEY)).value.mapRoute),
    ).toBeLessThanOrEqual(11);
  });

  it("gets another app's route on Android only after consent", async () => {
    const {core} = await phoneWith({
      ...STORE_DATA,
      conditions: {platform: 'android', routeConsent: 'given'},
    });
    expect((await loadWorkout(core, KEY)).value.recording.points).toEqual([]);
    await requestRouteConsent(core, RUN);
    expect((await loadWorkout(core, KEY)).value.recording.points).toHaveLength(
      21,
    );
  });

  it('loads when the photo library fails', async () => {
    const photoLibrary = {
      listAssets: () => Promise.reject(new Error('Unavailable')),
    };
    const {core} = await phoneWith({...STORE_DATA, services: {photoLibrary}});
    expect((await loadWorkout(core, KEY)).value).toMatchObject({
      photoAccess: 'failed',
      media: [],
    });
  });
});
