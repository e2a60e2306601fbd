import {readdirSync, readFileSync} from 'node:fs';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {createParamSchemas, validateLinkTarget} from './linkParams';

const TODAY = '2027-01-07';
const ROUTE_NAMES = Object.keys(createParamSchemas(TODAY));

test('every route with a parameter in its path has a schema', () => {
  const source = readdirSync('src/screens', {recursive: true})
    .filter(path => path.endsWith('routes.ts'))
    .map(path => readFileSync(`src/screens/${path}`, 'utf8'))
    .join();
  const names = [...source.matchAll(/(\w+): \{\s*screen:[^}]*\/:\w/g)].map(
    ([, name]) => name,
  );
  expect(names).toContain('WorkoutExport');
  expect(names.filter(name => !ROUTE_NAMES.includes(name))).toEqual([]);
});

test.each([
  ['Answer', {id: 'constructor'}],
  ['CycleDay', {date: '2027-02-30'}],
  ['CycleDay', {date: '2027-01-08'}],
  ['DayReadings', {metric: '__proto__', date: TODAY}],
  ['DayReadings', {metric: 'steps', date: '0001-01-01'}],
  ['ExportReports', {reportIds: 'sleep,other'}],
  ['ExportReports', {subject: 'other'}],
  ['ExportReports', {from: TODAY}],
  ['ExportReports', {from: TODAY, to: '2027-01-01'}],
  ['Goal', {id: 'steps-year'}],
  ['LogEntry', {kind: 'other'}],
  ['Meal', {mode: 'other'}],
  ['Paywall', {feature: 'other'}],
  ['Plan', {date: 'tomorrow'}],
  ['Report', {id: 'sleep', period: '2w'}],
  ['Trends', {period: ['7d', '30d']}],
  ['Workout', {id: 'a'.repeat(201), date: TODAY}],
  ['WorkoutExport', {id: 'a', date: 'today'}],
])('%s with %j opens Today', (name, params) => {
  expect(validateLinkTarget({name, params}, TODAY)).toEqual({name: 'Today'});
});

test('unknown parameters are removed, and lists are parsed', () => {
  const params = {reportIds: 'heart,sleep,heart', source: 'mail'};
  expect(
    validateLinkTarget({name: 'ExportReports', params}, TODAY).params,
  ).toEqual({reportIds: ['sleep', 'heart']});
});

test('a route without a schema receives no parameters', () => {
  const target = {name: 'SignIn', params: {email: 'a@example.com'}};
  expect(validateLinkTarget(target, TODAY)).toEqual({name: 'SignIn'});
});

test('any parameters give the route itself or Today', () => {
  const keys = fc.constantFrom(
    'id',
    'date',
    'metric',
    'period',
    'from',
    'to',
    'reportIds',
  );
  fc.assert(
    fc.property(
      fc.constantFrom(...ROUTE_NAMES),
      fc.dictionary(keys, fc.jsonValue()),
      (name, params) => {
        expect([name, 'Today']).toContain(
          validateLinkTarget({name, params}, TODAY).name,
        );
      },
    ),
  );
});
