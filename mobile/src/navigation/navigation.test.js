import { act, screen } from '@testing-library/react-native';
import { MemoryServer } from '../../../test/support/MemoryServer.js';
import { pressButton } from '../../test/interactions.js';
import { renderApp } from '../../test/renderApp.js';
import { createAddressCodec } from './linking.js';
import { SCREENS } from './screens.js';

const listTabLabels = () => screen.getAllByRole('tab').map((tab) => tab.props.accessibilityLabel);

test('every screen’s address parses back to that screen', () => {
  const { formatAddress, parseAddress } = createAddressCodec(SCREENS, 'portal');

  const parsedNames = SCREENS.map(({ name, path }) => {
    const params = Object.fromEntries([...path.matchAll(/:(\w+)/g)].map(([, param]) => [param, 'a1']));
    return parseAddress(formatAddress({ name, params }))?.name;
  });

  expect(parsedNames).toEqual(SCREENS.map(({ name }) => name));
});

test('the Sell tab goes when orders are turned off for reps', async () => {
  const server = new MemoryServer();
  const { client } = await renderApp({ server });
  expect(listTabLabels()).toEqual(['Today', 'Customers', 'Sell', 'Orders', 'More']);

  server.company.submit(server.company.adminId, 'feature.set', { feature: 'orders', roles: ['manager'] });
  await act(() => client.syncNow());

  expect(listTabLabels()).not.toContain('Sell');
});

test('a screen closes when its feature is turned off', async () => {
  const server = new MemoryServer();
  const { client } = await renderApp({ server, screenName: 'CustomerEditor' });

  server.company.submit(server.company.adminId, 'feature.set', { feature: 'customerEdit', roles: ['manager'] });
  await act(() => client.syncNow());

  expect(screen.getByRole('heading', { name: 'Customers' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /(New|Save) customer/ })).toBeNull();
});

test('a link to a screen that the role may not open leads home', async () => {
  await renderApp({ screenName: 'ProductEditor' });

  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
});

test('a CSR starts on Cases', async () => {
  const server = new MemoryServer();
  const { adminId, managerId } = server.company;
  server.company.submit(adminId, 'user.update', { id: managerId, csr: true });

  await renderApp({ server, userId: managerId });

  expect(screen.getByRole('tab', { name: 'Cases' })).toBeSelected();
});

async function renameCustomerUnderTopScreen(name) {
  const server = new MemoryServer();
  const { company } = server;
  const { client } = await renderApp({ server, screenName: 'Customer', params: { customerId: company.customerId } });
  company.submit(company.managerId, 'customer.save', { id: company.customerId, name });
  await act(() => client.syncNow());
}

test('a covered screen does not render a change', async () => {
  await renameCustomerUnderTopScreen('Quay Deli');

  const visibleCount = screen.getAllByText('Quay Deli').length;
  expect(screen.getAllByText('Quay Deli', { includeHiddenElements: true })).toHaveLength(visibleCount);
});

test('a covered screen shows a change once it is uncovered', async () => {
  await renameCustomerUnderTopScreen('Quay Deli');

  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Customers' })).toBeOnTheScreen();
  expect(screen.getByText('Quay Deli')).toBeOnTheScreen();
});
