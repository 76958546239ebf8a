import { act, screen } from '@testing-library/react-native';
import { MemoryServer } from '../../../../test/support/MemoryServer.js';
import { fillField, pressButton } from '../../../test/interactions.js';
import { renderApp } from '../../../test/renderApp.js';

test('a split that was opened but not changed follows the amount typed afterwards', async () => {
  const server = new MemoryServer();
  const { company } = server;
  const invoiceId = company.sell(company.buildOrderWithTotal(100));
  const { client } = await renderApp({
    server,
    screenName: 'PaymentEditor',
    params: { customerId: company.customerId },
  });

  await pressButton('Change what it settles');
  await screen.findByText('What it settles');
  await pressButton('Done');
  await fillField('Amount', '40');
  await pressButton('Record $40.00');
  await act(() => client.syncNow());

  expect(company.records.get('invoices', invoiceId).residual).toBe(60);
});
