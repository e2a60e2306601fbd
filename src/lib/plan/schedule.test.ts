import {describe, expect, test} from 'vitest';
import {
  buildWeeks,
  createBreak,
  createPlan,
} from '../../../test/support/trainingPlan';
import type {ScheduledWeek} from '../../models/planSchedule';
import {addDays} from '../calendar/dates';
import {findSessionOn, toPlanWeek} from './schedule';
import {buildStructure} from './steps';

type WorkoutRow = [date: string, minutes: number];

const SECOND_MONDAY = '2027-01-11';
const FIRST_WEEK_DONE: WorkoutRow[] = [
  ['2027-01-04', 33],
  ['2027-01-05', 33],
  ['2027-01-07', 33],
  ['2027-01-10', 51],
];

const getSession = (weeks: ScheduledWeek[], date: string) =>
  findSessionOn(weeks, date)?.session;
const listSessions = (week: ScheduledWeek) =>
  week.sessions.map(({kind, durationMin}) => `${kind} ${durationMin}`);

/** The week after `weekCount` weeks in which every session was done as planned. */
function completeWeeks(plan, weekCount: number) {
  const workouts: WorkoutRow[] = [];
  for (let index = 0; ; index++) {
    const today = addDays(plan.startsOn, 7 * index);
    const week = buildWeeks({plan, workouts, today})[index];
    if (index === weekCount) {
      return week;
    }
    week.sessions.forEach(item => workouts.push([item.date, item.durationMin]));
  }
}

describe('sessions', () => {
  test('150 minutes on four days split into 33, 33, 33 and 51', () => {
    expect(listSessions(buildWeeks()[0])).toEqual([
      'easy 33',
      'easy 33',
      'quality 33',
      'long 51',
    ]);
  });

  test('a week under 120 minutes has no quality session', () => {
    const [week] = buildWeeks({plan: createPlan({volumeMin: 119})});
    expect(week.sessions.map(({kind}) => kind)).not.toContain('quality');
  });

  test('a week of two sessions has no quality session', () => {
    const [week] = buildWeeks({plan: createPlan({weekdays: [3, 0]})});
    expect(listSessions(week)).toEqual(['easy 60', 'long 90']);
  });

  test('heart rate targets are 68% and 85% of the current maximum', () => {
    const [week] = buildWeeks({maxBpm: 200});
    expect(week.sessions.map(({targetValue}) => targetValue)).toEqual([
      136, 136, 170, 136,
    ]);
  });

  test('a quality target applies to the middle half of its session', () => {
    const weeks = buildWeeks({plan: createPlan({volumeMin: 180})});
    expect(buildStructure(getSession(weeks, '2027-01-07'))).toMatchObject({
      warmup: {durationS: 600, targetValue: 122},
      steps: [{durationS: 1200, targetValue: 153}],
      cooldown: {durationS: 600, targetValue: 122},
    });
  });

  test('a plan started midweek has no earlier sessions', () => {
    const [week] = buildWeeks({plan: createPlan({startsOn: '2027-01-06'})});
    expect(listSessions(week)).toEqual(['quality 33', 'long 51']);
  });

  test.each([
    [280, 364],
    [340, 390],
  ])(
    'a 5 km pace of %i s before a block gives a plan based on 300 s an easy pace of %i s',
    (paceS, expected) => {
      const weeks = buildWeeks({
        plan: createPlan({targetType: 'pace', targetBasis: 300}),
        today: '2027-03-01',
        blockPaces: new Map([['2027-03-01', paceS]]),
      });
      expect(getSession(weeks, '2027-03-08').targetValue).toBe(expected);
    },
  );
});

describe('matching a 40-minute session', () => {
  const getMondaySession = options =>
    buildWeeks({
      plan: createPlan({volumeMin: 180}),
      today: '2027-01-05',
      ...options,
    })[0].sessions[0];

  test.each([
    [27, 'missed'],
    [28, 'done'],
    [45, 'done'],
    [52, 'done'],
    [53, 'missed'],
  ])('a run of %i minutes leaves it %s', (minutes, state) => {
    expect(
      getMondaySession({workouts: [['2027-01-04', minutes]]}),
    ).toMatchObject({durationMin: 40, state});
  });

  test('the closest of two runs is matched', () => {
    const workouts = [
      ['2027-01-04', 30],
      ['2027-01-04', 43],
    ];
    expect(getMondaySession({workouts}).matchedWorkoutId).toBe('2027-01-04/43');
  });

  test('a run on the next day does not match', () => {
    const session = getMondaySession({workouts: [['2027-01-05', 40]]});
    expect(session.state).toBe('missed');
  });

  test('it stays planned until its day ends', () => {
    expect(getMondaySession({today: '2027-01-04'}).state).toBe('planned');
  });

  test('it is not missed if its day could not be read', () => {
    expect(getMondaySession({isReadable: () => false}).state).toBe('unread');
  });

  test('missed is never saved', () => {
    const [week] = buildWeeks({today: SECOND_MONDAY});
    const states = toPlanWeek('plan', week).sessions.map(({state}) => state);
    expect(states).toEqual(['planned', 'planned', 'planned', 'planned']);
  });
});

describe('adapting', () => {
  test.each([
    [2, 135, 'lowered'],
    [3, 150, 'held'],
    [4, 157, 'raised'],
  ])('%i of 4 done gives %i minutes', (doneCount, volumeMin, reason) => {
    const workouts = FIRST_WEEK_DONE.slice(0, doneCount);
    expect(buildWeeks({workouts, today: SECOND_MONDAY})[1]).toMatchObject({
      volumeMin,
      change: {reason},
    });
  });

  test('exactly 60% holds the volume', () => {
    const weeks = buildWeeks({
      plan: createPlan({weekdays: [1, 2, 4, 5, 0]}),
      workouts: FIRST_WEEK_DONE.slice(0, 3),
      today: SECOND_MONDAY,
    });
    expect(weeks[1]).toMatchObject({
      volumeMin: 150,
      change: {doneCount: 3, dueCount: 5},
    });
  });

  test('a week with a session still to do changes nothing yet', () => {
    expect(buildWeeks({today: '2027-01-10'})[1].volumeMin).toBe(150);
  });

  test('an unreadable week holds the volume', () => {
    const weeks = buildWeeks({today: SECOND_MONDAY, isReadable: () => false});
    expect(weeks[1].volumeMin).toBe(150);
  });

  test('missed weeks lower the volume as far as 20 minutes a session', () => {
    const weeks = buildWeeks({today: '2027-02-22'}).slice(0, 8);
    expect(weeks.map(({volumeMin}) => volumeMin)).toEqual([
      150, 135, 122, 110, 99, 89, 80, 80,
    ]);
  });

  test('rises stop at twice the first volume', () => {
    expect(completeWeeks(createPlan(), 20).volumeMin).toBe(300);
  });
});

describe('the running starter', () => {
  const plan = createPlan({
    isStarter: true,
    volumeMin: 75,
    weekdays: [1, 3, 6],
  });
  const getStructureAfter = (weekCount: number) =>
    buildStructure(completeWeeks(plan, weekCount).sessions[0]);

  test('begins with a 5-minute walk and 8 runs of 60 s at 65%', () => {
    expect(getStructureAfter(0)).toMatchObject({
      warmup: {durationS: 300},
      steps: [{durationS: 60, targetValue: 117}, {durationS: 90}],
      repeatCount: 8,
      cooldown: undefined,
    });
  });

  test('moves 15 s from walking to running after a fully done week', () => {
    expect(getStructureAfter(1).steps).toMatchObject([
      {durationS: 75},
      {durationS: 75},
    ]);
  });

  test('becomes a continuous run after six such weeks', () => {
    expect(completeWeeks(plan, 6).sessions[0].kind).toBe('easy');
  });
});

describe('breaks', () => {
  const buildWithBreaks = (...breaks) =>
    buildWeeks({
      today: '2027-01-08',
      workouts: FIRST_WEEK_DONE.slice(0, 3),
      breaks,
    });
  const away = createBreak('2027-01-09', SECOND_MONDAY);
  const ill = createBreak('2027-01-09', SECOND_MONDAY, 'ill');

  test('paused sessions move in order to the first training days after the break', () => {
    const weeks = buildWithBreaks(away);
    expect([
      getSession(weeks, '2027-01-10'),
      getSession(weeks, SECOND_MONDAY),
    ]).toMatchObject([
      {state: 'paused', resumesOn: '2027-01-12'},
      {state: 'paused', resumesOn: '2027-01-14'},
    ]);
  });

  test('moved sessions push later ones back', () => {
    const resumed = buildWithBreaks(away)[1].sessions.slice(1);
    expect(resumed.map(({kind}) => kind)).toEqual(['long', 'easy', 'easy']);
  });

  test('the long session is back on its weekday once all paused sessions are placed', () => {
    expect(getSession(buildWithBreaks(away), '2027-01-24').kind).toBe('long');
  });

  test('ill from Saturday to Monday puts Sunday’s session on Tuesday, at 36 minutes', () => {
    expect(getSession(buildWithBreaks(ill), '2027-01-12')).toMatchObject({
      kind: 'easy',
      durationMin: 36,
      pausedDates: ['2027-01-10'],
    });
  });

  test('the volume does not rise while easing back', () => {
    expect(buildWithBreaks(ill)[1]).toMatchObject({
      volumeMin: 150,
      change: {reason: 'afterBreak'},
    });
  });

  test.each([
    ['ill', 7, [23, 33, 33]],
    ['ill', 8, [23, 28, 33]],
    ['away', 13, [33, 33, 33]],
    ['away', 14, [23, 28, 33]],
  ] as const)(
    'after being %s for %i days, the next Mondays last %j minutes',
    (reason, dayCount, expected) => {
      const start = addDays('2027-01-04', -dayCount);
      const weeks = buildWeeks({
        breaks: [createBreak(start, '2027-01-03', reason)],
      });
      expect(
        weeks.slice(0, 3).map(({sessions}) => sessions[0].durationMin),
      ).toEqual(expected);
    },
  );

  test('adjacent breaks count as one', () => {
    const weeks = buildWeeks({
      breaks: [
        createBreak('2026-12-28', '2027-01-03'),
        createBreak('2026-12-21', '2026-12-27'),
      ],
    });
    expect(weeks[0].sessions[0].reduction).toBe('afterBreak');
  });

  test('a session done on a break’s first day stays done', () => {
    const weeks = buildWithBreaks(createBreak('2027-01-07', '2027-01-08'));
    expect(getSession(weeks, '2027-01-07').state).toBe('done');
  });

  test('a week inside a break holds the volume', () => {
    const weeks = buildWeeks({
      today: SECOND_MONDAY,
      breaks: [createBreak('2027-01-04', '2027-01-10')],
    });
    expect(weeks[1].volumeMin).toBe(150);
  });

  test('a session paused past the end of the block still gets a date', () => {
    const weeks = buildWithBreaks(createBreak('2027-02-27', '2027-06-30'));
    expect(getSession(weeks, '2027-02-28').resumesOn).toBe('2027-07-01');
  });
});

describe('pregnancy', () => {
  const createPregnancies = (end?: string) => [
    {id: 'p', kind: 'pregnancy' as const, start: '2026-06-01', end},
  ];

  test('stops rises', () => {
    const weeks = buildWeeks({
      pregnancies: createPregnancies(),
      workouts: FIRST_WEEK_DONE,
      today: SECOND_MONDAY,
    });
    expect(weeks[1].volumeMin).toBe(150);
  });

  test('removes quality sessions until 12 weeks after its end', () => {
    const weeks = buildWeeks({pregnancies: createPregnancies('2026-10-20')});
    expect(weeks.slice(0, 2).map(({sessions}) => sessions[2].kind)).toEqual([
      'easy',
      'quality',
    ]);
  });
});
