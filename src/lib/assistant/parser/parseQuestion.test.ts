import fc from 'fast-check';
import {expect, test} from 'vitest';
import {formatterFor} from '../../../../test/support/phone';
import {METRIC_IDS} from '../../../models/catalogue';
import {FOCUS_IDS} from '../../../models/focus';
import {DERIVED_SUBJECT_IDS, querySchema} from '../../../models/query';
import {listSuggestions} from '../suggestions';
import {suggestQuestions} from '../wording/localReplies';
import {createLexicon} from './lexicon';
import {parseQuestion} from './parseQuestion';

const TODAY = '2027-01-07';
const CONTEXT = {
  today: TODAY,
  format: formatterFor(),
  customTags: [],
  previousQueries: [],
};

function parseQueries(question: string, overrides = {}) {
  const parsed = parseQuestion(question, {...CONTEXT, ...overrides});
  return parsed.kind === 'figures' ? parsed.queries : [];
}

const parseRanges = (question: string, overrides = {}) =>
  parseQueries(question, overrides)[0]?.ranges.map(
    ({from, to}) => `${from} ${to}`,
  );

test.each([
  ['last week', '2026-12-28 2027-01-03'],
  ['in the last week', '2027-01-01 2027-01-07'],
  ['over the past three months', '2026-10-08 2027-01-07'],
  ['in March', '2026-03-01 2026-03-31'],
  ['in February 2024', '2024-02-01 2024-02-29'],
  ['last Thursday', '2026-12-31 2026-12-31'],
  ['on Tuesday last week', '2026-12-29 2026-12-29'],
  ['the day before yesterday', '2027-01-05 2027-01-05'],
  ['on the 3rd of Dec', '2026-12-03 2026-12-03'],
  ['on 4/11', '2026-11-04 2026-11-04'],
  ['from November to January', '2026-11-01 2027-01-07'],
  ['between 1 and 15 June', '2026-06-01 2026-06-15'],
  ['on the 31st', '2026-12-31 2026-12-31'],
  ['in the new year', '2027-01-01 2027-01-07'],
  ['in the second half of November', '2026-11-16 2026-11-30'],
  ['in the week of 16 December', '2026-12-14 2026-12-20'],
  ['a year ago today', '2026-01-07 2026-01-07'],
  ['at the end of last month', '2026-12-25 2026-12-31'],
  ['since Christmas', '2026-12-25 2027-01-07'],
  ['in the last week of November', '2026-11-24 2026-11-30'],
  ['at the start of 2026', '2026-01-01 2026-01-07'],
])('reads the period "%s"', (period, expected) => {
  expect(parseRanges(`steps ${period}`)).toEqual([expected]);
});

test('reads "at the weekend" in the past tense as the last one', () => {
  expect(parseRanges('How far did I walk at the weekend?')).toEqual([
    '2027-01-02 2027-01-03',
  ]);
});

test.each([
  'How far did I run the other day?',
  'weight 70 kg',
  'headache today',
])('builds no query for "%s"', question => {
  expect(parseQueries(question)).toEqual([]);
});

test.each([
  ['My longest run', 'When was that?', {statistic: 'highest'}],
  ['How far did I run in May?', 'And walking?', {subject: {id: 'distance'}}],
  [
    'Steps in November',
    'And the month after?',
    {ranges: [{from: '2026-12-01', to: '2026-12-31'}]},
  ],
  [
    'Steps last week',
    'Is that more than usual?',
    {ranges: [{from: '2026-12-28', to: '2027-01-03'}, {to: '2026-12-27'}]},
  ],
])('after "%s", reads "%s"', (earlierQuestion, question, expected) => {
  const previousQueries = parseQueries(earlierQuestion);
  expect(parseQueries(question, {previousQueries})).toMatchObject([expected]);
});

test('reads a numeric date month first in the US', () => {
  expect(parseRanges('steps on 4/11', {format: formatterFor('US')})).toEqual([
    '2026-04-11 2026-04-11',
  ]);
});

test('this December and last December are a year apart', () => {
  expect(
    parseRanges('Did I sleep more this December than last December?'),
  ).toEqual(['2026-12-01 2026-12-31', '2025-12-01 2025-12-31']);
});

test('Monday’s bedtime belongs to the night that ends on Tuesday', () => {
  expect(parseRanges('What time did I go to bed on Monday?')).toEqual([
    '2027-01-05 2027-01-05',
  ]);
});

test('typos give the same query as clean text', () => {
  expect(
    parseQueries('whats my avrage restng hart rate lst mnth'),
  ).toMatchObject([
    {
      subject: {id: 'restingHeartRate'},
      statistic: 'average',
      ranges: [{from: '2026-12-01'}],
    },
  ]);
});

test('two subjects share one statistic and period', () => {
  const shared = {statistic: 'average', ranges: [{from: '2026-06-01'}]};
  expect(parseQueries('average steps and sleep in June')).toMatchObject([
    {...shared, subject: {id: 'steps'}},
    {...shared, subject: {id: 'sleep'}},
  ]);
});

test.each([
  'How many steps did my wife take?',
  'Steps in the rain',
  'Steps this morning',
  'Steps on 31 February',
  'Steps excluding December',
  'Steps before June',
  'How many steps on my worst sleep day?',
  'Steps next week',
  'My heart rate at night',
  'My heart rate while sleeping',
  'My fasting glucose',
  'How far were my last 5 runs?',
  'My fastest 5k run',
  'I was in Spain, how many steps did I do?',
  'I only care about weekends, how many steps last month?',
  'How long does it take me to fall asleep?',
  'How many times did I wake up last night?',
  'How much fat did I burn?',
  'How much did I drink?',
  'Days with over 10k steps and 8 hours of sleep',
])('asks instead of answering "%s"', question => {
  expect(parseQuestion(question, CONTEXT).kind).toBe('unclear');
});

test('a comma does not change a question', () => {
  expect(parseRanges('Hey, yesterday, how many steps, please?')).toEqual([
    '2027-01-06 2027-01-06',
  ]);
});

test('a comma separates subjects', () => {
  expect(
    parseQueries('steps, sleep and water last week').map(
      ({subject}) => subject.id,
    ),
  ).toEqual(['steps', 'sleep', 'water']);
});

test('exercise this week against last leads with the same weekdays', () => {
  expect(parseRanges('exercise this week vs last week')).toEqual([
    '2027-01-04 2027-01-06',
    '2026-12-28 2026-12-30',
  ]);
});

test('understands the suggestions of every focus', () => {
  const suggestions = FOCUS_IDS.flatMap(focus =>
    listSuggestions([], focus, TODAY),
  );
  expect(
    suggestions.filter(question => parseQueries(question).length === 0),
  ).toEqual([]);
});

test('understands every subject by the name that answers give it', () => {
  const answeredByOthers = [
    'runningSpeed',
    'cyclingDistance',
    'menstrualFlow',
    'menstrualPeriod',
    'workoutSpeed',
    'workoutPeakHeartRate',
  ];
  const unanswered = ['contraceptive', 'pregnancy', 'lactation', 'condition'];
  const ids = [...METRIC_IDS, ...DERIVED_SUBJECT_IDS].filter(
    id => ![...answeredByOthers, ...unanswered].includes(id),
  );
  expect(
    ids.filter(id =>
      suggestQuestions({id}).some(
        question => parseQueries(question)[0]?.subject.id !== id,
      ),
    ),
  ).toEqual([]);
});

test('any sequence of known words gives valid queries that end by today, or none', () => {
  const phrase = fc.oneof(
    fc.constantFrom(...createLexicon([]).keys()),
    fc.constantFrom(
      'steps',
      'sleep',
      'run',
      'vs',
      'and',
      'since',
      'to',
      'last week',
      'march',
      'monday',
      '2039',
      'ever',
      'the year before',
      'last 999 years',
      '10k',
      '11pm',
      'weekends',
    ),
  );
  fc.assert(
    fc.property(fc.array(phrase, {maxLength: 6}), phrases => {
      for (const query of parseQueries(phrases.join(' '))) {
        expect(
          querySchema
            .parse(query)
            .ranges.every(({from, to}) => from <= to && to <= TODAY),
        ).toBe(true);
      }
    }),
    {numRuns: 300},
  );
});
