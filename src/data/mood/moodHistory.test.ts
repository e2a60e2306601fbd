import {expect, test} from 'vitest';
import {phoneWith, sample} from '../../../test/support/phone';
import {listAnswers} from '../../lib/mood/assessments';
import {loadAssessments, loadMoodHistory} from './moodHistory';

const createSample = (metric, value, time, detail) =>
  sample(metric, value, time, time, {detail});

const CHECK_INS = [
  createSample('mood', 1, '2027-01-05T09:00', {labels: [17]}),
  createSample('mood', 0.6, '2027-01-05T20:00', {labels: [7, 17]}),
  createSample('mood', -0.4, '2027-01-07T09:00', {labels: []}),
];

test('the average weighs each recorded day equally', async () => {
  const {core} = await phoneWith({samples: CHECK_INS});
  expect((await loadMoodHistory(core, '7d')).average).toEqual({
    value: expect.closeTo(0.2),
    dayCount: 2,
  });
});

test('labels are ranked by frequency', async () => {
  const {core} = await phoneWith({samples: CHECK_INS});
  expect((await loadMoodHistory(core, '7d')).frequentLabels).toEqual([
    {id: 'happy', count: 2},
    {id: 'calm', count: 1},
  ]);
});

const RESULTS = [
  createSample('phq9', 3, '2025-03-01T10:00', {
    answers: [1, 2, 0, 0, 0, 0, 0, 0, 4],
  }),
  createSample('gad7', 3, '2026-11-01T10:00', {answers: [0, 0, 0, 3, 0, 0, 0]}),
];

test('questionnaire results of any age are listed newest first', async () => {
  const {core} = await phoneWith({samples: RESULTS});
  expect(
    (await loadAssessments(core)).results.map(({metric}) => metric),
  ).toEqual(['gad7', 'phq9']);
});

test('each answer is paired with its question', async () => {
  const {core} = await phoneWith({samples: RESULTS});
  const [gad7] = (await loadAssessments(core)).results;
  expect(listAnswers(gad7)[3]).toEqual({
    question: 'Trouble relaxing',
    answer: 'Nearly every day',
  });
});
