import { act, screen } from '@testing-library/react-native';
import { MemoryServer } from '../../../../test/support/MemoryServer.js';
import { fillField, pressButton } from '../../../test/interactions.js';
import { renderApp } from '../../../test/renderApp.js';

function renderCustomerScreen(server, screenName) {
  return renderApp({ server, screenName, params: { customerId: server.company.customerId } });
}

test('a rep cannot edit an existing customer’s credit limit or terms', async () => {
  await renderCustomerScreen(new MemoryServer(), 'CustomerEditor');

  expect(screen.getByLabelText('Credit limit')).toBeDisabled();
  expect(screen.getByLabelText('Payment terms')).toBeDisabled();
});

test('an edit keeps a change that synced in while the form was open', async () => {
  const server = new MemoryServer();
  const { company } = server;
  const { client } = await renderCustomerScreen(server, 'CustomerEditor');

  await fillField('Phone', '555-0100');
  company.submit(company.managerId, 'customer.save', { id: company.customerId, address: '2 New Street' });
  await act(() => client.syncNow());
  await pressButton('Save customer');
  await act(() => client.syncNow());

  expect(company.customer).toMatchObject({ phone: '555-0100', address: '2 New Street' });
});

test('credit on account is applied to an open invoice', async () => {
  const server = new MemoryServer();
  const { company } = server;
  company.submit(company.repId, 'payment.record', company.buildPayment(40));
  company.sell(company.buildOrderWithTotal(100));
  const { client } = await renderCustomerScreen(server, 'Customer');

  await pressButton('Apply credit');
  await screen.findByText('Apply credit?');
  await pressButton('Apply $40.00');
  await act(() => client.syncNow());

  expect(company.records.list('invoices')).toMatchObject([{ state: 'partial', residual: 60 }]);
  expect(screen.queryByText(/credit on account/)).toBeNull();
});

test('a customer added while starting an order becomes that order’s customer', async () => {
  await renderApp({ server: new MemoryServer(), screenName: 'OrderEditor' });

  await pressButton('New customer');
  await fillField('Name', 'Quay Kiosk');
  await pressButton('Save customer');

  expect(await screen.findByRole('heading', { name: 'Add products' })).toBeOnTheScreen();
});
