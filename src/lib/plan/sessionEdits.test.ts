import {expect, test} from 'vitest';
import {
  buildWeeks,
  createBreak,
  createInput,
} from '../../../test/support/trainingPlan';
import {findSessionOn} from './schedule';
import {listMoveOptions, moveSession, setSessionEasier} from './sessionEdits';

const [MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY, SATURDAY, SUNDAY] = [
  '04',
  '05',
  '06',
  '07',
  '08',
  '09',
  '10',
].map(day => `2027-01-${day}`);

const findItem = (options, date) => findSessionOn(buildWeeks(options), date);
const listOptions = (options, date) =>
  listMoveOptions(createInput(options), findItem(options, date));

function applyMove(options, from, to) {
  const edits = moveSession(findItem(options, from), to);
  return {...options, edits: new Map([[MONDAY, edits]])};
}

test('a planned session can move to the rest of its week, outside breaks', () => {
  const options = {today: WEDNESDAY, breaks: [createBreak(FRIDAY, FRIDAY)]};
  expect(listOptions(options, THURSDAY)).toEqual([
    {date: WEDNESDAY, effect: 'move'},
    {date: SATURDAY, effect: 'move'},
    {date: SUNDAY, effect: 'swap'},
  ]);
});

test('a done session cannot move', () => {
  expect(listOptions({workouts: [[MONDAY, 33]]}, MONDAY)).toEqual([]);
});

test('a past day is offered only if its workout completes the session', () => {
  const options = {
    today: '2027-01-11',
    workouts: [
      [FRIDAY, 20],
      [SATURDAY, 55],
    ],
  };
  expect(listOptions(options, SUNDAY)).toEqual([
    {date: SATURDAY, effect: 'match'},
  ]);
});

test('a moved session is matched on its new date', () => {
  const options = {today: SUNDAY, workouts: [[SATURDAY, 55]]};
  const moved = applyMove(options, SUNDAY, SATURDAY);
  expect(findItem(moved, SATURDAY).session.state).toBe('done');
});

test('moving onto another session swaps the two', () => {
  const [week] = buildWeeks(applyMove({}, SUNDAY, TUESDAY));
  expect(week.sessions.map(({kind}) => kind)).toEqual([
    'easy',
    'long',
    'quality',
    'easy',
  ]);
});

test('a paused session moved to before its break is no longer paused', () => {
  const options = {breaks: [createBreak(SATURDAY, SUNDAY)]};
  const moved = applyMove(options, SUNDAY, FRIDAY);
  expect(findItem(moved, FRIDAY).session).toMatchObject({
    kind: 'long',
    state: 'planned',
  });
});

test('a break added over a moved session pauses it', () => {
  const moved = applyMove({}, THURSDAY, FRIDAY);
  const options = {...moved, breaks: [createBreak(FRIDAY, FRIDAY)]};
  expect(findItem(options, FRIDAY).session.resumesOn).toBe(SUNDAY);
});

test('edits that put two sessions on one day are ignored', () => {
  const edit = {
    sessionId: MONDAY,
    move: {date: TUESDAY, role: 'easy' as const},
  };
  expect(buildWeeks({edits: new Map([[MONDAY, [edit]]])})).toEqual(
    buildWeeks(),
  );
});

test('an easier session is easy and 70% as long', () => {
  const edits = setSessionEasier(findItem({}, THURSDAY), true);
  const {session} = findItem({edits: new Map([[MONDAY, edits]])}, THURSDAY);
  expect(session).toMatchObject({
    kind: 'easy',
    durationMin: 23,
    targetValue: 122,
  });
});
