import { useFormatters, useToday } from '../store/index.js';

/** Returns `formatDocumentTime(document)`: the time of day for today's documents, and the date for the others. */
export function useDocumentTimeFormatter() {
  const { formatDate, formatShortDate, formatTime } = useFormatters();
  const today = useToday();
  return function formatDocumentTime({ date, createdAt }) {
    if (date === today) return formatTime(createdAt);
    const isThisYear = date.slice(0, 4) === today.slice(0, 4);
    return isThisYear ? formatShortDate(date) : formatDate(date);
  };
}
