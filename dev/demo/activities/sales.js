import { buildOrder, buildSaleOperations } from '../trade.js';

// Trade grows through the year, and every stop made today has a sale to show.
function getSalePercent({ daysAgo }) {
  return daysAgo === 0 ? 100 : Math.max(18, 55 - daysAgo / 3);
}

function sell(day, round, shop) {
  const order = day.random.nextBoolean(getSalePercent(day)) && buildOrder(day, round, shop);
  if (order) day.submit(round.rep, buildSaleOperations(day, round, shop, order));
}

export function scheduleEvents(day) {
  for (const round of day.rounds) {
    for (const { shop, arrivalMinute } of round.stops) day.schedule(arrivalMinute + 6, () => sell(day, round, shop));
  }
}
