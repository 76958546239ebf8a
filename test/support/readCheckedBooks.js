import { COLLECTIONS } from '@roadtill/core';
import { selectStoredRecords } from '@roadtill/server';
import { checkBooks } from '../simulation/checks/checkBooks.js';

const CURRENCY_DECIMALS = 2;

/** Returns a company's records by collection, after asserting that its balances, stock and numbers are consistent. */
export async function readCheckedBooks(database, companyId) {
  const books = {};
  for (const collection of Object.keys(COLLECTIONS)) {
    books[collection] = await selectStoredRecords(database, { companyId, collection });
  }
  checkBooks(books, CURRENCY_DECIMALS);
  return books;
}
