import { findFocusedRoute, getPathFromState, getStateFromPath } from '@react-navigation/native';

export const TABS_ROUTE = 'Tabs';

/**
 * Converts between addresses and `{ name, params }`. Addresses are flat: a screen has the same one as a tab and when
 * it is pushed above the tabs.
 */
export function createAddressCodec(screens, basePath) {
  const config = {
    ...(basePath && { path: basePath }),
    screens: Object.fromEntries(screens.map(({ name, path }) => [name, path])),
  };
  return {
    parseAddress(path) {
      const route = getStateFromPath(path, config)?.routes[0];
      return route && { name: route.name, params: route.params };
    },
    formatAddress({ name, params = {} }) {
      const definedParams = Object.entries(params).filter(([, value]) => value !== undefined && value !== null);
      return getPathFromState({ routes: [{ name, params: Object.fromEntries(definedParams) }] }, config);
    },
  };
}

/** Returns a navigation state that shows `route` with the tabs beneath it, so that Back always leads somewhere. */
export function buildSignedInState(route, tabNames) {
  if (tabNames.includes(route.name)) return { routes: [{ name: TABS_ROUTE, state: { routes: [route] } }] };
  return { index: 1, routes: [{ name: TABS_ROUTE }, route] };
}

/** Returns the visible route of `state`. The tabs have no state of their own until they are first used. */
export function findVisibleRoute(state, homeName) {
  const route = findFocusedRoute(state);
  return route.name === TABS_ROUTE ? { name: route.params?.screen ?? homeName, params: route.params?.params } : route;
}
