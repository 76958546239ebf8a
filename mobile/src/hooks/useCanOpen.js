import { createContext, useContext } from 'react';

/** Maps the name of each screen that the user may open right now to its definition. */
export const AllowedScreensContext = createContext(new Map());

export function useAllowedScreens() {
  return useContext(AllowedScreensContext);
}

/** Tells whether `screenName` is allowed by the session's state, the user's role and the feature flags. */
export function useCanOpen(screenName) {
  return useAllowedScreens().has(screenName);
}
