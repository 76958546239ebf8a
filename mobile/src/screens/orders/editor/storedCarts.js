// A cart is stored as it is typed, so that it survives the app being killed.

const LAST_CART_KEY = 'lastCart';

/** An edit is stored by order, and a new order by customer. */
export function getCartKey({ orderId, customerId }) {
  return orderId ? `cart.order.${orderId}` : `cart.customer.${customerId}`;
}

/** Stores `cart`, or removes it when it has no lines. With `isNewOrder`, it becomes the one that `loadLastCart` finds. */
export async function storeCart(client, cartKey, cart, { isNewOrder }) {
  await (cart.lines.length > 0 ? client.drafts.save(cartKey, cart) : client.drafts.remove(cartKey));
  if (isNewOrder) await client.drafts.save(LAST_CART_KEY, cartKey);
}

/** Resolves with the new order that was being typed last, or undefined. */
export async function loadLastCart(client) {
  const cartKey = await client.drafts.load(LAST_CART_KEY);
  return cartKey && client.drafts.load(cartKey);
}
