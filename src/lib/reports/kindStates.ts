import type {DataKind} from '../../models/catalogue';
import type {DaySeries} from '../../models/days';
import type {KindState} from '../../models/report';
import type {DateRange} from '../../models/time';
import {isLogged} from '../health/accessRequest';

/** `series` may start before `range`. Hidden history is noted only if it cuts into the range or leaves nothing before it. */
export function describeRead(
  kind: DataKind,
  {days, access, fault, cachedAt, readableFrom}: DaySeries<unknown>,
  range: DateRange,
): KindState {
  const dates = [...days.keys()];
  const hasEarlierDays = dates.some(date => date < range.from);
  return {
    kind,
    state: {
      access,
      fault,
      cachedAt,
      readableFrom: hasEarlierDays ? undefined : readableFrom,
    },
    isEmpty: dates.every(date => date < range.from),
  };
}

export function isDenied({state}: KindState): boolean {
  return state.access === 'denied' || state.fault === 'denied';
}

/** The phone has no such type, and the user cannot log it either. */
function isUnsupported({kind, state}: KindState): boolean {
  return state.access === 'unsupported' && !isLogged(kind);
}

export interface StateGroups {
  /** A kind whose fault or hidden history stands for all of them. */
  limited?: KindState;
  /** Kinds that the user may grant access to. */
  restricted: KindState[];
  unsupported: KindState[];
  unrecorded: KindState[];
}

export function groupStates(states: readonly KindState[]): StateGroups {
  const restricted = states.filter(
    each => isDenied(each) || each.state.access === 'notAsked',
  );
  const others = states.filter(each => !restricted.includes(each));
  const empty = others.filter(({isEmpty, state}) => isEmpty && !state.fault);
  return {
    limited:
      others.find(({state}) => state.fault) ??
      others.find(({state}) => state.readableFrom),
    restricted,
    unsupported: empty.filter(isUnsupported),
    unrecorded: empty.filter(each => !isUnsupported(each)),
  };
}

export type EmptyReason =
  'denied' | 'unreadable' | 'unsupported' | 'noRecentData' | 'noData';

/** Why a report with these `states` is empty. `hasHistory` says whether it has records outside its range. */
export function getEmptyReason(
  states: readonly KindState[],
  hasHistory: boolean,
): EmptyReason {
  if (states.some(isDenied)) {
    return 'denied';
  }
  if (states.some(({state}) => state.fault)) {
    return 'unreadable';
  }
  if (states.every(isUnsupported)) {
    return 'unsupported';
  }
  return hasHistory ? 'noRecentData' : 'noData';
}
