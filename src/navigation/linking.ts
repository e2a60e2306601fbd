import {
  CommonActions,
  findFocusedRoute,
  getStateFromPath,
  StackActions,
  type NavigationAction,
} from '@react-navigation/native';
import {
  FALLBACK_TARGET,
  validateLinkTarget,
  type LinkTarget,
} from '../lib/links/linkParams';
import type {LocalDate} from '../models/time';
import {Tabs} from './Tabs';

export type PathConfig = Parameters<typeof getStateFromPath>[1];

function isTab({name}: LinkTarget): boolean {
  return name in (Tabs.config.screens ?? {});
}

/** The screen that `path` opens. An unknown path or an invalid parameter gives Today. */
export function resolvePath(
  path: string,
  config: PathConfig,
  today: LocalDate,
): LinkTarget {
  let route: LinkTarget | undefined;
  try {
    const state = getStateFromPath(path, config);
    route = state && findFocusedRoute(state);
  } catch {
    // The path has a malformed percent-encoding.
  }
  return route && route.name !== 'Tabs'
    ? validateLinkTarget(route, today)
    : FALLBACK_TARGET;
}

/** The state for a cold start: `target` over the tabs. */
export function createLinkState(
  target: LinkTarget,
): ReturnType<typeof getStateFromPath> {
  return isTab(target)
    ? {routes: [{name: 'Tabs', state: {routes: [target]}}]}
    : {index: 1, routes: [{name: 'Tabs'}, target]};
}

/** The action for a running app, or `undefined` if `current` already is `target`. */
export function createLinkAction(
  target: LinkTarget,
  current: LinkTarget | undefined,
): NavigationAction | undefined {
  const {name, params} = target;
  if (isTab(target)) {
    return CommonActions.navigate('Tabs', {screen: name, params}, {pop: true});
  }
  const isOpen =
    current?.name === name &&
    JSON.stringify(current.params ?? {}) === JSON.stringify(params ?? {});
  return isOpen ? undefined : StackActions.push(name, params);
}
