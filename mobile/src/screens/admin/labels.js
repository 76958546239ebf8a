export const WAREHOUSE_TYPES = {
  van: { label: 'Van', icon: 'bus' },
  main: { label: 'Main warehouse', icon: 'business' },
};

export const JOURNAL_KINDS = {
  cash: { label: 'Cash', icon: 'cash' },
  bank: { label: 'Bank', icon: 'card' },
};

export function listOptions(choicesByValue) {
  return Object.entries(choicesByValue).map(([value, { label }]) => ({ value, label }));
}

/** Names the active `users` whose `field`, warehouseIds or journalIds, includes `id`. */
export function describeAssignees(users, field, id) {
  const names = users.filter((user) => user.active && user[field].includes(id)).map((user) => user.displayName);
  return names.join(', ') || 'Not assigned to anyone';
}
