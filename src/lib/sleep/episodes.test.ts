import fc from 'fast-check';
import {expect, test} from 'vitest';
import {at, sample} from '../../../test/support/phone';
import {SLEEP_STATE} from '../../models/categories';
import {sum} from '../stats';
import {sleepEpisodes} from './episodes';

function createSleepSample(state, start, end, source = 'Watch') {
  return sample('sleep', SLEEP_STATE[state], start, end, {source});
}

test('overlapping sources count once', () => {
  const [episode] = sleepEpisodes([
    createSleepSample('unspecified', '2026-06-01T23:00', '2026-06-02T06:30'),
    createSleepSample(
      'unspecified',
      '2026-06-01T23:20',
      '2026-06-02T06:20',
      'Ring',
    ),
  ]);
  expect(episode.asleepMin).toBe(450);
});

test('an awake interval of a staged source overrides an unstaged source', () => {
  const [episode] = sleepEpisodes([
    createSleepSample(
      'unspecified',
      '2026-06-01T23:00',
      '2026-06-02T07:00',
      'Phone',
    ),
    createSleepSample('core', '2026-06-01T23:00', '2026-06-02T03:00'),
    createSleepSample('awake', '2026-06-02T03:00', '2026-06-02T03:30'),
    createSleepSample('rem', '2026-06-02T03:30', '2026-06-02T07:00'),
  ]);
  expect(episode.stageMin).toEqual({core: 240, awake: 30, rem: 210});
});

test('time in bed alone yields no episode', () => {
  expect(
    sleepEpisodes([
      createSleepSample('inBed', '2026-06-01T23:00', '2026-06-02T07:00'),
    ]),
  ).toEqual([]);
});

test('time asleep equals the number of distinct minutes that any source covers', () => {
  const origin = at('2026-06-01T20:00');
  const intervalArbitrary = fc.record({
    startMin: fc.nat(900),
    lengthMin: fc.integer({min: 1, max: 200}),
    state: fc.constantFrom('unspecified', 'core', 'deep', 'rem'),
    source: fc.constantFrom('Watch', 'Ring', 'Phone'),
  });
  fc.assert(
    fc.property(fc.array(intervalArbitrary), intervals => {
      const samples = intervals.map(({startMin, lengthMin, state, source}) => ({
        value: SLEEP_STATE[state],
        start: origin + startMin * 60_000,
        end: origin + (startMin + lengthMin) * 60_000,
        source,
      }));
      const coveredMinutes = new Set(
        intervals.flatMap(({startMin, lengthMin}) =>
          Array.from({length: lengthMin}, (_, index) => startMin + index),
        ),
      );
      expect(sum(sleepEpisodes(samples).map(({asleepMin}) => asleepMin))).toBe(
        coveredMinutes.size,
      );
    }),
  );
});
