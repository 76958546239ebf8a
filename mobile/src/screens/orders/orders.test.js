import { act, screen } from '@testing-library/react-native';
import { MemoryServer } from '../../../../test/support/MemoryServer.js';
import { pressButton } from '../../../test/interactions.js';
import { renderApp } from '../../../test/renderApp.js';

test('an edit keeps a line change that synced in while the editor was open', async () => {
  const server = new MemoryServer();
  const { company } = server;
  const [teaLine, riceLine] = ['Tea', 'Rice'].map((name) => company.buildLine(company.addProduct({ name }), 2));
  const order = company.buildOrder([teaLine, riceLine]);
  company.submit(company.repId, 'order.confirm', order);
  const { client } = await renderApp({ server, screenName: 'OrderEditor', params: { orderId: order.id } });
  await screen.findByText('Tea');

  await pressButton('Increase Tea');
  company.submit(company.managerId, 'order.confirm', { ...order, lines: [teaLine, { ...riceLine, qty: 7 }] });
  await act(() => client.syncNow());
  await pressButton('Save changes');
  await act(() => client.syncNow());

  expect(company.records.get('orders', order.id).lines).toMatchObject([{ qty: 3 }, { qty: 7 }]);
});

test('the credit limit sheet does not count the edited order as awaiting delivery', async () => {
  const server = new MemoryServer();
  const { company } = server;
  company.submit(company.managerId, 'customer.save', { id: company.customerId, creditLimit: 150 });
  const order = company.buildOrder([company.buildLine(company.addProduct({ name: 'Tea', price: 100 }), 1)]);
  company.submit(company.repId, 'order.confirm', order);
  await renderApp({ server, screenName: 'OrderEditor', params: { orderId: order.id } });
  await screen.findByText('Tea');

  await pressButton('Increase Tea');
  await pressButton('Save changes');

  expect(await screen.findByText('Over by')).toBeOnTheScreen();
  expect(screen.queryByText('Awaiting delivery')).toBeNull();
});
