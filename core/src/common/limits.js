const MEGABYTE = 1024 * 1024;

/** The limits published in docs/api.md. `amount` is exclusive; the others are inclusive. */
export const LIMITS = {
  pushOperations: 1000,
  pushBytes: 8 * MEGABYTE,
  documentLines: 2000,
  quantity: 1_000_000,
  amount: 1e12,
  signatureBytes: MEGABYTE,
  importBytes: 20 * MEGABYTE,
  importRows: 100_000,
};

export const QUANTITY_DECIMALS = 3;
export const PRICE_DECIMALS = 4;
export const MAX_CURRENCY_DECIMALS = 3;
