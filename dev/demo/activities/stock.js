import { randomUUID } from 'node:crypto';
import { getStockLevel, STOCK_LEVELS_BY_WAREHOUSE, subtractDecimals, toLocalDate } from '@roadtill/core';
import { isFirstDayOfMonth } from 'date-fns/isFirstDayOfMonth';
import { isMonday } from 'date-fns/isMonday';
import { DEPOT_ID } from '../ids.js';
import { DEMO_PRODUCTS, DEPOT_ONLY_SKU } from '../products.js';
import { toMinuteOfDay } from '../workday.js';

const DEPOT_LEVELS = { reorderQty: 150, targetQty: 400 };
const VAN_LEVELS = { reorderQty: 25, targetQty: 40 };
const VAN_PRODUCTS = DEMO_PRODUCTS.filter(({ sku }) => sku !== DEPOT_ONLY_SKU);

function listShortages(records, warehouseId, products, { reorderQty, targetQty }) {
  return products.flatMap(({ id: productId }) => {
    const { qty } = getStockLevel(records, warehouseId, productId);
    return qty < reorderQty ? [{ productId, qty: subtractDecimals(targetQty, qty) }] : [];
  });
}

function postStockDocument(day, type, fields) {
  if (fields.lines.length > 0) day.submit(day.users.manager, [[type, { id: randomUUID(), ...fields }]]);
}

function restockDepot(day) {
  const lines = listShortages(day.records, DEPOT_ID, DEMO_PRODUCTS, DEPOT_LEVELS);
  const note = `Delivery note ${day.random.nextInteger(40_000, 49_999)}`;
  postStockDocument(day, 'stock.receive', { warehouseId: DEPOT_ID, lines, note });
}

function loadVan(day, vanId) {
  const lines = listShortages(day.records, vanId, VAN_PRODUCTS, VAN_LEVELS);
  postStockDocument(day, 'stock.transfer', {
    warehouseId: DEPOT_ID,
    toWarehouseId: vanId,
    lines,
    note: 'Morning load',
  });
}

function writeOffUnsellableStock(day, warehouseId) {
  const lines = day.records
    .find(STOCK_LEVELS_BY_WAREHOUSE, warehouseId)
    .filter(({ unsellableQty }) => unsellableQty > 0)
    .map(({ productId, unsellableQty }) => ({ productId, qty: unsellableQty, unsellable: true }));
  postStockDocument(day, 'stock.writeOff', { warehouseId, lines, reason: 'Damaged and expired returns' });
}

export function scheduleEvents(day) {
  const localDate = toLocalDate(day.date);
  const isLoadingDay = isMonday(localDate) || day.daysAgo === 0;
  if (isLoadingDay) day.schedule(toMinuteOfDay('07:00'), () => restockDepot(day));
  day.rounds.forEach(({ warehouseId }, roundIndex) => {
    const minute = toMinuteOfDay('07:30') + roundIndex * 15;
    if (isLoadingDay) day.schedule(minute, () => loadVan(day, warehouseId));
    if (isFirstDayOfMonth(localDate)) day.schedule(minute + 5, () => writeOffUnsellableStock(day, warehouseId));
  });
}
