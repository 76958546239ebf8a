import { randomUUID } from 'node:crypto';
import { act, screen } from '@testing-library/react-native';
import { MemoryServer } from '../../../../test/support/MemoryServer.js';
import { fillField, pressButton } from '../../../test/interactions.js';
import { renderApp } from '../../../test/renderApp.js';

const renderAsManager = (server, screenName) => renderApp({ server, screenName, userId: server.company.managerId });

test('a product is saved with a price of four decimals', async () => {
  const server = new MemoryServer();
  const { client } = await renderAsManager(server, 'ProductEditor');

  await fillField('Name', 'Paper straw');
  await fillField('SKU', '00417');
  await fillField('Unit', 'piece');
  await fillField('Price', '0.0125');
  await pressButton('Save product');
  await act(() => client.syncNow());

  expect(server.company.records.list('products')).toMatchObject([{ sku: '00417', price: 0.0125, active: true }]);
});

test('a promotion gives the bought product unless another is chosen', async () => {
  const server = new MemoryServer();
  const productId = server.company.addProduct({ name: 'Still water' });
  const { client } = await renderAsManager(server, 'PromotionEditor');

  await fillField('Name', 'Water week');
  await fillField('For every', '10');
  await pressButton(/Product bought/);
  await screen.findByText('Still water');
  await pressButton('Still water');
  await pressButton('Save promotion');
  await act(() => client.syncNow());

  expect(server.company.records.list('promotions')).toMatchObject([
    { productId, buyQty: 10, freeProductId: productId, freeQty: 1 },
  ]);
});

test('a listed group moves up past another with the same sortOrder', async () => {
  const server = new MemoryServer();
  const { company } = server;
  for (const name of ['Drinks', 'Snacks'])
    company.submit(company.managerId, 'listedGroup.save', { id: randomUUID(), name });
  const { client } = await renderAsManager(server, 'ListedGroups');

  await pressButton('Move Snacks up');
  await act(() => client.syncNow());

  const sortOrders = company.records.list('listedGroups').map(({ name, sortOrder }) => [name, sortOrder]);
  expect(Object.fromEntries(sortOrders)).toEqual({ Snacks: 0, Drinks: 1 });
});
