import {joinSpans} from '../../src/lib/calendar/spans';
import {
  DAY_MS,
  HOUR_MS,
  type Instant,
  type TimeSpan,
} from '../../src/models/time';
import type {ChangeCursor, TypeChanges} from '../../src/services/healthStore';
import {appearsAt} from './contents';
import {workoutTypeName, type KnownType} from './knownTypes';
import type {StoreParts} from './parts';

const TOKEN_LIFE_MS = 30 * DAY_MS;
const LONGEST_WORKOUT_MS = 2 * DAY_MS;

/** What appeared since the moment or, with the clock moved back, vanished. */
function passedByClock(
  {contents, conditions, now}: StoreParts,
  type: KnownType,
  moment: Instant,
): TimeSpan[] {
  const from = Math.min(moment, now());
  const to = Math.max(moment, now());
  if (from === to) {
    return [];
  }
  const later = contents.at(to);
  const items =
    type.name === workoutTypeName(conditions.platform)
      ? later.workouts({start: from - LONGEST_WORKOUT_MS, end: to + 1})
      : later.samples(type, {start: from, end: to + 1});
  return items.filter(item => appearsAt(item) > from);
}

/** A token holds its moment, and how long both lists of changes were then. */
export function changesSince(
  parts: StoreParts,
  cursor: ChangeCursor,
): TypeChanges {
  const {conditions, access, state, lateChanges, now} = parts;
  const type = access.open(cursor.type);
  const none = {
    type: type.name,
    token: [now(), state.changes.length, lateChanges.length].join(':'),
    touched: [],
    deletedIds: [],
    expired: false,
  };
  if (cursor.token === '') {
    return none;
  }
  const [moment, ownSeen, lateSeen] = cursor.token.split(':').map(Number);
  const usable =
    Math.abs(now() - moment) <= TOKEN_LIFE_MS &&
    ownSeen <= state.changes.length &&
    lateSeen <= lateChanges.length;
  if (conditions.tokensExpired || !usable) {
    return {...none, expired: true};
  }
  const othersShow = access.shownFrom(type.name) < Infinity;
  const changes = [
    ...state.changes.slice(ownSeen),
    ...(othersShow ? lateChanges.slice(lateSeen) : []),
  ].filter(change => change.type === type.name);
  return {
    ...none,
    touched: joinSpans(
      [
        ...changes.flatMap(change => change.touched ?? []),
        ...passedByClock(parts, type, moment),
      ],
      HOUR_MS,
    ),
    deletedIds: changes.flatMap(change => change.deletedId ?? []),
  };
}
