import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createCartFromOrder, setLineQuantity, setProductQuantity } from './cart.js';
import { rebaseCart } from './rebaseCart.js';

function buildOrder(qtyByProduct) {
  return { lines: Object.entries(qtyByProduct).map(([id, qty]) => ({ id, productId: id, qty, foc: false })) };
}

const openCart = () => createCartFromOrder(buildOrder({ tea: 2, rice: 2 }), []);
const listQuantities = ({ lines }) => lines.map(({ productId, qty }) => `${qty} ${productId}`);

test('changes to different lines are both kept', () => {
  const cart = rebaseCart(setLineQuantity(openCart(), 'tea', 3), buildOrder({ tea: 2, rice: 7 }));
  assert.deepEqual(listQuantities(cart), ['3 tea', '7 rice']);
});

test('lines added to and removed from the order are merged', () => {
  const cart = rebaseCart(openCart(), buildOrder({ tea: 2, soap: 1 }));
  assert.deepEqual(listQuantities(cart), ['2 tea', '1 soap']);
});

test('the cart wins where both changed a line', () => {
  const cart = rebaseCart(setLineQuantity(openCart(), 'tea', 0), buildOrder({ tea: 9, rice: 2 }));
  assert.deepEqual(listQuantities(cart), ['2 rice']);
});

test('a product added by both stays on one line', () => {
  const editedCart = setProductQuantity(openCart(), { id: 'new', productId: 'soap', qty: 4, foc: false });
  const cart = rebaseCart(editedCart, buildOrder({ tea: 2, rice: 2, soap: 1 }));
  assert.deepEqual(listQuantities(cart), ['2 tea', '2 rice', '4 soap']);
});

test('saving the cart itself does not set isRebased', () => {
  const cart = rebaseCart(setLineQuantity(openCart(), 'tea', 3), buildOrder({ tea: 3, rice: 2 }));
  assert.equal(cart.isRebased, false);
});
