export { FormJournalField, JournalField } from './JournalField.js';
export { useOwnJournals } from './useOwnJournals.js';

export const paymentScreens = [];
