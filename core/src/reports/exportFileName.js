/** Returns a name such as "invoice-lines-2027-03-01-to-2027-03-31.csv". */
export function buildExportFileName(name, { groupBy, from, to }, today) {
  const words = name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
  const lastDate = to ?? today;
  const period = from && from !== lastDate ? `${from}-to-${lastDate}` : lastDate;
  return `${words}${groupBy ? `-by-${groupBy}` : ''}-${period}.csv`;
}
