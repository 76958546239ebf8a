import { buildRepeatLines, createCart, createCartFromOrder } from '@roadtill/core';

const MAX_NAMED_PRODUCTS = 3;

function getDefaultWarehouseId(records, { id: userId, warehouseIds }) {
  const vans = warehouseIds.map((id) => records.get('warehouses', id)).filter(({ type }) => type === 'van');
  return (vans.find(({ ownerUserId }) => ownerUserId === userId) ?? vans[0])?.id ?? warehouseIds[0];
}

function describeReducedProducts(products) {
  const names = products.slice(0, MAX_NAMED_PRODUCTS).map(({ name }) => name);
  const others = products.length > names.length ? ` and ${products.length - names.length} more` : '';
  return {
    tone: 'attention',
    title: 'Less than last time',
    message: `Short of stock or no longer sold: ${names.join(', ')}${others}.`,
  };
}

/** Returns the `cart` that the editor opens with, and the Banner props of a `notice` about it, if any. */
export function buildInitialCart(params, { records, company, user, createId, fixOperation }) {
  const promotions = records.list('promotions');
  if (fixOperation) {
    const notice = fixOperation.error && {
      tone: 'danger',
      title: 'The office refused this order',
      message: fixOperation.error.message,
    };
    return { cart: createCartFromOrder(fixOperation.payload, promotions), notice };
  }
  if (params.orderId) {
    const order = records.get('orders', params.orderId);
    const deliverLater = order.state === 'confirmed' && params.mode !== 'deliver';
    return { cart: { ...createCartFromOrder(order, promotions), deliverLater } };
  }
  const warehouseId = getDefaultWarehouseId(records, user);
  const cart = createCart({ id: createId(), customerId: params.customerId, warehouseId });
  const repeatedOrder = params.repeatOrderId && records.get('orders', params.repeatOrderId);
  if (!repeatedOrder) return { cart };
  const { lines, reducedProducts } = buildRepeatLines(repeatedOrder, { records, company, warehouseId, createId });
  return { cart: { ...cart, lines }, notice: reducedProducts.length > 0 && describeReducedProducts(reducedProducts) };
}
