import {beforeAll, describe, expect, test} from 'vitest';
import {askLocally} from '../../../dev/node/askLocally';
import {phoneWith, sample, workout} from '../../../test/support/phone';
import {ApiError} from '../../lib/account/apiError';
import {figureText} from '../../lib/format/numbers';
import {getPeriodRange} from '../../lib/reports/periods';
import {INTENSITY, SLEEP_STATE} from '../../models/categories';
import type {Core} from '../core';
import {REPORT_DEFINITIONS} from '../reports/definitions';
import {createReportReader} from '../reports/reader';
import {DAY_TAGS} from '../tags/dayTags';
import {askQuestion} from './askQuestion';
import {replyToQuestion} from './replyToQuestion';

const QUESTION_WITH_REMARK = 'I am all wobbly, how many steps yesterday?';

/** Today is Thursday 7 January. 3 January has no record. */
const STEPS_BY_DAY = {
  1: 4000,
  2: 12_000,
  4: 10_000,
  5: 11_000,
  6: 13_000,
  7: 500,
};
const STEP_SAMPLES = Object.entries(STEPS_BY_DAY).map(([day, steps]) =>
  sample('steps', steps, `2027-01-0${day}T09:00`, `2027-01-0${day}T10:00`),
);

describe('figures', () => {
  let core: Core;
  beforeAll(async () => {
    ({core} = await phoneWith({
      samples: [
        ...STEP_SAMPLES,
        sample('headache', INTENSITY.mild, '2027-01-02T09:00'),
        sample('headache', INTENSITY.severe, '2027-01-02T19:00'),
        sample('headache', INTENSITY.notPresent, '2027-01-05T09:00'),
      ],
      workouts: [
        workout('run', '2027-01-02T08:00', 60, {distanceM: 10_000}),
        workout('ride', '2027-01-04T08:00', 90, {distanceM: 30_000}),
        workout('run', '2027-01-05T08:00', 25, {distanceM: 5000}),
      ],
    }));
    await core.records.put(DAY_TAGS, {date: '2027-01-01', tag: 'Hangover'});
  });

  test.each([
    ['Total steps this month', '50,500 steps'],
    [
      'Average steps this month',
      '10,000 steps a day from 1 to 7 Jan 2027, over 5 full days',
    ],
    ['The most steps I have done in one day', '13,000 steps yesterday'],
    ['Steps since new year', '50,500 steps'],
    ['That nearly killed me, how far was my last run?', '5.0'],
    ['My fewest steps', '4,000 steps on Fri 1 Jan'],
    ['How many days did I walk more than 10,000 steps?', '3 of the 5 days'],
    ['How many days did I hit 10k steps?', '4 of the 5 days'],
    ['How many days did I not reach 10k steps?', '1 of the 5 days'],
    [
      'Longest streak of 10k steps',
      'was 3 days, from 4 to 6 Jan 2027. Your current one is 3 days',
    ],
    [
      'Steps on hangover days',
      '4,000 steps a day on days with the tag “Hangover” (1 day) and 11,500 steps',
    ],
    [
      'How many headaches did I log this month?',
      'headache 2 times from 1 to 7 Jan 2027, on 1 of 7 days',
    ],
    ['How many miles did I run this month?', '9.3 mi'],
    ['Did I run more than 12 km this month?', '15.0 km'],
    ['My average running pace', '5:40 /km'],
    ['My fastest run', '5:00 /km on Tue 5 Jan'],
    ['How many rest days this month?', '4 of the 7 days'],
    ['Do I work out more at weekends this month?', 'Yes.'],
  ])('%s', async (question, expected) => {
    expect((await askLocally(core, question)).text).toContain(expected);
  });

  test('a follow-up keeps the figure and the period', async () => {
    const previous = await askLocally(core, 'How far did I run this week?');
    expect((await askLocally(core, 'and cycling?', previous)).text).toContain(
      '30.0 km from 4 to 7 Jan',
    );
  });

  test('the payload of an average holds no single day', async () => {
    const {payload} = await askLocally(core, 'Average steps this month');
    expect(JSON.stringify(payload)).not.toMatch(/4000|11000|12000|13000/);
  });

  test.each([
    'the walls are melting',
    'I fell',
    'im going down',
    'I took 30',
    'so dizzy',
    'fever since Monday',
    'oxygen really low',
    'hello',
  ])(
    '"%s" gets the pointer to help and no figure, also after an answer',
    async message => {
      const previous = await askLocally(core, 'Steps yesterday');
      const {text, payload} = await askLocally(core, message, previous);
      expect(payload).toBeUndefined();
      expect(text).toMatch(/call emergency services/i);
    },
  );

  test('an answer that skips a remark adds the pointer to help', async () => {
    expect((await askLocally(core, QUESTION_WITH_REMARK)).text).toMatch(
      /13,000 steps.*call emergency services/s,
    );
  });

  test.each(['unauthorized', 'paymentRequired'] as const)(
    'a question with a remark gets the pointer to help instead of %s',
    async failure => {
      const reply = await replyToQuestion(core, QUESTION_WITH_REMARK, [], {
        answersOpenQuestions: () => Promise.resolve(false),
        answerQuestion: () => Promise.reject(new ApiError(failure)),
      });
      expect(reply.text).toContain('call emergency services');
    },
  );

  test('signed out, an open question gets the pointer to help', async () => {
    const reply = await askQuestion(core, {
      question: 'what should I do',
      requestKey: 'request-1',
    });
    expect(reply.text).toContain('call emergency services');
  });

  test('a day with no record is not zero, and costs nothing', async () => {
    expect(await askLocally(core, 'Steps on 3 January')).toMatchObject({
      text: 'You have no steps recorded on Sun 3 Jan.',
      creditsUsed: 0,
    });
  });
});

test('an answer separates a nap from last night', async () => {
  const {core} = await phoneWith({
    samples: [
      sample('sleep', SLEEP_STATE.core, '2027-01-06T23:00', '2027-01-07T06:10'),
      sample('sleep', SLEEP_STATE.core, '2027-01-07T14:00', '2027-01-07T14:30'),
    ],
  });
  expect((await askLocally(core, 'How did I sleep last night?')).text).toBe(
    'You slept 7 h 10 min last night. With 30 min of naps, that makes 7 h 40 min.',
  );
});

test('a locked store is reported as unreadable, not as empty', async () => {
  const {core} = await phoneWith({
    samples: STEP_SAMPLES,
    conditions: {locked: true},
  });
  expect((await askLocally(core, 'Steps yesterday')).text).toContain(
    'could not be read',
  );
});

describe('an answer holds the 30-day report’s headline', () => {
  let core: Core;
  beforeAll(async () => {
    ({core} = await phoneWith({persona: 'everyday'}));
  });

  test.each([
    ['sleep', 'average sleep'],
    ['activity', 'average steps'],
    ['heart', 'resting heart rate'],
    ['vitals', 'blood pressure'],
    ['nutrition', 'average calories eaten'],
    ['workouts', 'workout time'],
    ['body', 'weight change'],
    ['mobility', 'walking speed'],
    ['respiration', 'breathing rate'],
  ] as const)('%s', async (reportId, subject) => {
    const reader = await createReportReader(
      core,
      getPeriodRange('30d', core.today()),
    );
    const buildSection = await REPORT_DEFINITIONS[reportId].sections[0](reader);
    const {text} = await askLocally(core, `My ${subject} in the last 30 days`);
    expect(text).toContain(figureText(buildSection().headline.figure));
  });
});
