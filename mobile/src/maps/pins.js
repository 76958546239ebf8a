// A pin is `{ id, lat, lng, title, label, state }`. Its `state` is a stop's, "next", or "other" for a plain dot.
// The sketch does not frame a pin with `isMovable`, so moving it leaves the view still.

export function getPinColor(colors, state) {
  const colorsByState = {
    visited: colors.primary,
    next: colors.mapPinNext,
    planned: colors.mapPin,
    skipped: colors.placeholder,
    other: colors.placeholder,
  };
  return colorsByState[state];
}

export function buildCustomerPin({ id, name, lat, lng }, state = 'other', label = '') {
  return { id, lat, lng, title: name, state, label: String(label) };
}

export function buildChosenPin({ lat, lng }) {
  return buildCustomerPin({ id: 'chosen', name: 'The pin', lat, lng }, 'next');
}
