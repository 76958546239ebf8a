import { useMemo, useRef } from 'react';
import { useServices } from '../store/index.js';
import { buildSignedInState, createAddressCodec, findVisibleRoute } from './linking.js';
import { SCREENS } from './screens.js';

/** Builds NavigationContainer's `linking`. `tabNames` is empty until the user has passed every gate. */
export function useLinking(allowedScreens, tabNames) {
  const { prefixes, basePath } = useServices().linking;
  const { parseAddress, formatAddress } = useMemo(() => createAddressCodec(SCREENS, basePath), [basePath]);
  // The address that the app was opened at is kept until the first sign-in completes.
  const launchRef = useRef({ route: undefined, isUsed: false });
  const isAllowed = (route) => allowedScreens.has(route?.name);

  function getGateState(route) {
    launchRef.current.route ??= route;
    if (!isAllowed(route)) return undefined;
    const [firstName] = allowedScreens.keys();
    return { routes: route.name === firstName ? [route] : [{ name: firstName }, route] };
  }

  function getSignedInState(route) {
    const launch = launchRef.current;
    const target = [route, !launch.isUsed && launch.route].find(isAllowed);
    launch.isUsed = true;
    return buildSignedInState(target ?? { name: tabNames[0] }, allowedScreens, tabNames);
  }

  return {
    prefixes,
    getStateFromPath: (path) => (tabNames.length > 0 ? getSignedInState : getGateState)(parseAddress(path)),
    getPathFromState: (state) => formatAddress(findVisibleRoute(state, tabNames[0])),
  };
}
