import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { TestCompany } from '../../test/TestCompany.js';
import { createCart, createCartFromOrder, setProductQuantity, setPromotionDeclined, toggleLineFoc } from './cart.js';
import { priceCart } from './priceCart.js';
import { buildRepeatLines, listUsualProductIds } from './purchaseHistory.js';

function setUpPromotion({ stock, qty }) {
  const company = new TestCompany();
  const productId = company.addProduct({ stock });
  const dates = { startDate: '2027-03-01', endDate: '2027-03-31' };
  const promotion = {
    id: randomUUID(),
    name: '10 + 1',
    productId,
    buyQty: 10,
    freeProductId: productId,
    freeQty: 1,
    active: true,
    ...dates,
  };
  company.submit(company.managerId, 'promotion.save', promotion);
  const emptyCart = createCart({ id: randomUUID(), customerId: company.customerId, warehouseId: company.warehouseId });
  const cart = setProductQuantity(emptyCart, { id: randomUUID(), productId, qty, foc: false });
  const options = {
    records: company.records,
    company: company.records.get('companies', company.id),
    promotions: [promotion],
    today: '2027-03-10',
  };
  return { company, productId, promotion, cart, options };
}

const listQuantities = ({ lines }) => lines.map(({ qty }) => qty);

test('a promotion adds one free unit per full multiple', () => {
  const { cart, options } = setUpPromotion({ stock: 100, qty: 29 });
  assert.deepEqual(listQuantities(priceCart(cart, options)), [29, 2]);
});

test('promotion units are limited to the stock that is left', () => {
  const { cart, options } = setUpPromotion({ stock: 31, qty: 30 });
  assert.deepEqual(listQuantities(priceCart(cart, options)), [30, 1]);
});

test('a promotion gives nothing after its end date', () => {
  const { cart, options } = setUpPromotion({ stock: 100, qty: 10 });
  assert.deepEqual(listQuantities(priceCart(cart, { ...options, today: '2027-04-01' })), [10]);
});

test('a declined promotion stays declined when the order is reopened', () => {
  const { cart, options, promotion } = setUpPromotion({ stock: 100, qty: 10 });
  const { lines } = priceCart(setPromotionDeclined(cart, promotion.id, true), options);
  assert.deepEqual(listQuantities(priceCart(createCartFromOrder({ ...cart, lines }, [promotion]), options)), [10]);
});

test('the server keeps the promotion on an earned line', () => {
  const { company, cart, options, promotion } = setUpPromotion({ stock: 100, qty: 10 });
  const order = company.buildOrder(priceCart(cart, options).lines);
  company.sell(order);
  assert.equal(company.records.get('orders', order.id).lines[1].promotionId, promotion.id);
});

test('the server counts unearned promotion units as manual FOC', () => {
  const { company, productId, promotion } = setUpPromotion({ stock: 100, qty: 10 });
  const lines = [
    company.buildLine(productId, 10),
    company.buildLine(productId, 11, { foc: true, promotionId: promotion.id }),
  ];
  assert.deepEqual(company.submit(company.repId, 'order.confirm', company.buildOrder(lines)).flags, ['foc']);
});

test('an edited order keeps its signed price and can reuse its own stock', () => {
  const { company, productId, cart, options } = setUpPromotion({ stock: 5, qty: 5 });
  company.submit(company.repId, 'order.confirm', company.buildOrder(priceCart(cart, options).lines, { id: cart.id }));
  company.submit(company.managerId, 'product.save', { id: productId, price: 99 });
  const priced = priceCart(cart, { ...options, confirmedOrder: company.records.get('orders', cart.id) });
  assert.equal(priced.total, 50);
  assert.equal(priced.isShortOfStock(productId), false);
});

test('toggling FOC merges into the other line of the product', () => {
  const { cart, productId } = setUpPromotion({ stock: 100, qty: 3 });
  const withFreeUnit = setProductQuantity(cart, { id: 'free', productId, qty: 1, foc: true });
  assert.deepEqual(toggleLineFoc(withFreeUnit, 'free').lines, [{ ...cart.lines[0], qty: 4 }]);
});

test('a repeated order is cut to the stock and omits FOC lines', () => {
  const { company, productId, options } = setUpPromotion({ stock: 4, qty: 1 });
  const order = company.buildOrder([company.buildLine(productId, 6), company.buildLine(productId, 1, { foc: true })]);
  const repeat = buildRepeatLines(order, { ...options, warehouseId: company.warehouseId, createId: randomUUID });
  assert.deepEqual(listQuantities(repeat), [4]);
  assert.equal(repeat.reducedProducts[0].id, productId);
});

test('usual products are ordered by how often they were bought', () => {
  const company = new TestCompany();
  const [rareId, frequentId] = [company.addProduct(), company.addProduct()];
  company.sell(company.buildOrder([company.buildLine(frequentId, 1)]));
  company.sell(company.buildOrder([company.buildLine(rareId, 50), company.buildLine(frequentId, 1)]));
  assert.deepEqual(listUsualProductIds(company.records.list('orders')), [frequentId, rareId]);
});
