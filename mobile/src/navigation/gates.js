import { isManager } from '@roadtill/core';

/** Returns which set of screens the session shows: its status, or "signature" for a rep who has none yet. */
export function getGate(status, user) {
  return status === 'ready' && !isManager(user) && !user.signatureUrl ? 'signature' : status;
}

/** Returns a Map by name of the `screens` that belong to `gate` and that `user` may open. */
export function selectAllowedScreens(screens, { gate, user, company }) {
  const isOpen = ({ gates = ['ready'], isAllowed }) =>
    gates.includes(gate) && (gate !== 'ready' || !isAllowed || isAllowed({ user, company }));
  return new Map(screens.filter(isOpen).map((screen) => [screen.name, screen]));
}
