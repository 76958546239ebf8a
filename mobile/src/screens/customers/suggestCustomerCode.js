const CODE_PATTERN = /^(\D*)(\d{1,12})(?!\d)/;
const FIRST_SERIES = { prefix: 'C-', highestNumber: 0, digitCount: 4, size: 0 };

/** Returns the code after the highest one in the series that most `customers` use, such as "C-0143". */
export function suggestCustomerCode(customers) {
  const seriesByKey = new Map();
  let largestSeries = FIRST_SERIES;
  for (const { code } of customers) {
    const [, prefix, digits] = code.match(CODE_PATTERN) ?? [];
    if (!digits) continue;
    const key = prefix.toLowerCase();
    const series = seriesByKey.get(key) ?? { prefix, highestNumber: -1, size: 0 };
    series.size += 1;
    if (Number(digits) > series.highestNumber)
      Object.assign(series, { highestNumber: Number(digits), digitCount: digits.length });
    seriesByKey.set(key, series);
    if (series.size > largestSeries.size) largestSeries = series;
  }
  const { prefix, highestNumber, digitCount } = largestSeries;
  return `${prefix}${String(highestNumber + 1).padStart(digitCount, '0')}`;
}
