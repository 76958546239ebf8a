import { act, fireEvent, screen } from '@testing-library/react-native';
import { MemoryServer } from '../../../../test/support/MemoryServer.js';
import { fillField, pressButton } from '../../../test/interactions.js';
import { renderApp, settleRenders } from '../../../test/renderApp.js';

async function renderAsAdmin(screenName) {
  const server = new MemoryServer();
  const { company } = server;
  const { client } = await renderApp({
    server,
    userId: company.adminId,
    screenName,
    params: { userId: company.adminId },
  });
  return { company, syncNow: () => act(() => client.syncNow()) };
}

test('two quick taps in one row of the feature matrix both count', async () => {
  const { company, syncNow } = await renderAsAdmin('Features');

  fireEvent.press(screen.getByRole('checkbox', { name: 'Returns for Sales Rep' }));
  fireEvent.press(screen.getByRole('checkbox', { name: 'Returns for Manager' }));
  await settleRenders();
  await syncNow();

  expect(company.records.get('companies', company.id).featureRoles.returns).toEqual(['admin']);
});

test('a van’s new driver is assigned that van', async () => {
  const { company, syncNow } = await renderAsAdmin('WarehouseEditor');
  const driver = company.records.get('users', company.managerId);

  await fillField('Name', 'Van 9');
  await pressButton('Driver: No regular driver');
  fireEvent.press(await screen.findByText(driver.displayName));
  await pressButton('Save warehouse');
  await syncNow();

  const van = company.records.list('warehouses').find(({ name }) => name === 'Van 9');
  expect(company.records.get('users', driver.id).warehouseIds).toEqual([...driver.warehouseIds, van.id]);
});

test('the only Admin cannot step down', async () => {
  await renderAsAdmin('UserEditor');

  fireEvent.press(screen.getByRole('radio', { name: 'Manager' }));
  await pressButton('Save user');

  expect(screen.getByText(/^This is the only active Admin/)).toBeOnTheScreen();
});

test('the checklist goes away with the first sale', async () => {
  const { company, syncNow } = await renderAsAdmin('Admin');
  expect(screen.getByText('Get ready to sell')).toBeOnTheScreen();

  company.sell(company.buildOrderWithTotal(100));
  await syncNow();
  await settleRenders();

  expect(screen.queryByText('Get ready to sell')).toBeNull();
});
