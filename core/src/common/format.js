import { isolateRightToLeft } from './bidi.js';
import { getCurrencyDecimals } from './currency.js';
import { PRICE_DECIMALS, QUANTITY_DECIMALS } from './limits.js';
import { resolveTimeZone } from './timeZones.js';

const METERS_PER_KILOMETER = 1000;

function createLazyFormat(Format, locale, options) {
  let formatter;
  return (value) => isolateRightToLeft((formatter ??= new Format(locale, options)).format(value));
}

/** Builds the display formatters for a company. An undefined `locale` means the device's own. */
export function createFormatters({ currency, timeZone }, locale) {
  const decimals = getCurrencyDecimals(currency);
  const fixedDecimals = { minimumFractionDigits: decimals, maximumFractionDigits: decimals };
  const moneyOptions = { style: 'currency', currency, ...fixedDecimals };
  const dayOptions = { day: 'numeric', month: 'short' };
  const clockOptions = { hour: 'numeric', minute: '2-digit' };

  const createNumberFormat = (options) => createLazyFormat(Intl.NumberFormat, locale, options);
  const createTimeFormat = (options) => {
    const format = createLazyFormat(Intl.DateTimeFormat, locale, { timeZone: resolveTimeZone(timeZone), ...options });
    return (time) => format(new Date(time));
  };
  // `new Date('YYYY-MM-DD')` is midnight UTC, so dates are formatted in UTC.
  const createDateFormat = (options) => createTimeFormat({ ...options, timeZone: 'UTC' });
  const formatOneDecimal = createNumberFormat({ maximumFractionDigits: 1 });

  return {
    formatMoney: createNumberFormat(moneyOptions),
    formatAmount: createNumberFormat(fixedDecimals),
    formatPrice: createNumberFormat({ ...moneyOptions, maximumFractionDigits: PRICE_DECIMALS }),
    formatQuantity: createNumberFormat({ maximumFractionDigits: QUANTITY_DECIMALS }),
    formatPercent: createNumberFormat({ style: 'percent', maximumFractionDigits: 4 }),
    formatDate: createDateFormat({ ...dayOptions, year: 'numeric' }),
    formatShortDate: createDateFormat(dayOptions),
    formatWeekdayDate: createDateFormat({ ...dayOptions, weekday: 'short' }),
    formatTime: createTimeFormat(clockOptions),
    formatDateTime: createTimeFormat({ ...dayOptions, year: 'numeric', ...clockOptions }),
    formatDistance: (meters) =>
      Math.round(meters) < METERS_PER_KILOMETER
        ? `${formatOneDecimal(Math.round(meters))} m`
        : `${formatOneDecimal(meters / METERS_PER_KILOMETER)} km`,
  };
}

/** Returns "1 line" or "3 lines". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count.toLocaleString()} ${count === 1 ? singular : plural}`;
}
