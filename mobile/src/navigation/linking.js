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

/** Returns the screen whose whole path is the first segment of `screen`'s, such as Customers for a customer. */
function findParentScreen(screen, screens) {
  const [firstSegment] = screen.path.split('/');
  return screens.find((other) => other !== screen && other.path === firstSegment);
}

/** Returns a navigation state that shows `route` above its list and the tabs, so that Back always leads somewhere. */
export function buildSignedInState(route, allowedScreens, tabNames) {
  const isTab = ({ name }) => tabNames.includes(name);
  const parent = !isTab(route) && findParentScreen(allowedScreens.get(route.name), [...allowedScreens.values()]);
  const [baseRoute, ...pushedRoutes] = parent ? [{ name: parent.name }, route] : [route];
  const baseRoutes = isTab(baseRoute)
    ? [{ name: TABS_ROUTE, state: { routes: [baseRoute] } }]
    : [{ name: TABS_ROUTE }, baseRoute];
  return { routes: [...baseRoutes, ...pushedRoutes] };
}

/** Returns the visible route of `state`. The tabs have no state of their own until they are first used. */
export function findVisibleRoute(state, homeName) {
  const route = findFocusedRoute(state);
  return route.name === TABS_ROUTE ? { name: route.params?.screen ?? homeName, params: route.params?.params } : route;
}
