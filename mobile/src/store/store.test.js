import { act, renderHook, waitFor } from '@testing-library/react-native';
import { SyncFixture } from '../../../test/support/SyncFixture.js';
import { createSignedInDevice, settleRenders } from '../../test/renderApp.js';
import { createTestServices } from '../../test/testServices.js';
import {
  StoreProvider,
  useClient,
  useDocument,
  useDocumentSyncState,
  useRecords,
  useServerQuery,
  useToday,
} from './index.js';

async function renderStoreHook(fixture, useValue) {
  const device = await createSignedInDevice(fixture.server);
  const services = createTestServices(device);
  const wrapper = ({ children }) => <StoreProvider services={services}>{children}</StoreProvider>;
  const { result } = renderHook(() => ({ client: useClient(), value: useValue() }), { wrapper });
  await settleRenders();
  return { device, client: result.current.client, getValue: () => result.current.value };
}

async function runAndSettle(task) {
  await act(async () => task());
  await settleRenders();
}

it('useRecords keeps its array while other collections change', async () => {
  const fixture = new SyncFixture();
  const { client, getValue } = await renderStoreHook(fixture, function useProducts() {
    return useRecords('products');
  });
  const products = getValue();
  await runAndSettle(() => client.commit(fixture.buildSale(5)));
  expect(products).toHaveLength(1);
  expect(getValue()).toBe(products);
});

it('useDocumentSyncState follows the invoice of a queued sale', async () => {
  const fixture = new SyncFixture();
  const sale = fixture.buildSale(5);
  const { client, device, getValue } = await renderStoreHook(fixture, function useInvoiceState() {
    return useDocumentSyncState('invoices', sale[1].payload.id);
  });
  await runAndSettle(() => device.setOnline(false));
  await runAndSettle(() => client.commit(sale));
  expect(getValue()).toBe('pending');
  await runAndSettle(() => device.setOnline(true));
  expect(getValue()).toBe('synced');
});

it('useToday changes when the app returns on the next day', async () => {
  const fixture = new SyncFixture();
  const { device, getValue } = await renderStoreHook(fixture, useToday);
  fixture.company.advanceDays(1);
  await runAndSettle(() => device.bringToForeground());
  expect(getValue()).toBe('2027-03-11');
});

it('useDocument reads an old invoice and its order from the server', async () => {
  const fixture = new SyncFixture();
  const { company } = fixture;
  const invoiceId = company.sell(company.buildOrderWithTotal(100));
  company.submit(company.repId, 'payment.record', company.buildPayment(100));
  company.advanceDays(500);
  const { getValue } = await renderStoreHook(fixture, function useInvoice() {
    return useDocument('invoices', invoiceId);
  });
  await waitFor(() => expect(getValue().record).toBeDefined());
  const { record, records } = getValue();
  expect(records.get('orders', record.orderId).total).toBe(100);
});

it('useServerQuery runs again after a sync that brings changes', async () => {
  const fixture = new SyncFixture();
  const { client, getValue } = await renderStoreHook(fixture, function useCustomerCount() {
    return useServerQuery('/sync/pull').data?.changes.customers.length;
  });
  await waitFor(() => expect(getValue()).toBe(1));
  fixture.company.addCustomer();
  await runAndSettle(client.syncNow);
  await waitFor(() => expect(getValue()).toBe(2));
});
