/** Programs write a credit as a negative amount, as a positive amount of that type, or as both. */
export function isCreditRow({ type, amount }) {
  return type === 'credit' || amount < 0;
}
