import { useFormatters } from '../../store/index.js';

function formatMonth(month) {
  return new Date(`${month}-01`).toLocaleDateString(undefined, {
    month: 'long',
    year: 'numeric',
    timeZone: 'UTC',
    calendar: 'gregory',
  });
}

export function useReportFormatters(groupBy) {
  const { formatDate, formatMoney, formatQuantity } = useFormatters();
  const formatName = { day: formatDate, month: formatMonth }[groupBy] ?? String;
  return {
    formatRowName: ({ name }) => formatName(name),
    formatMeasure: (row, { key, isQuantity }) => (isQuantity ? formatQuantity(row[key]) : formatMoney(row[key])),
  };
}
