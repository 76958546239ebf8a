import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { MemoryServer } from '../../../../test/support/MemoryServer.js';
import { pressButton } from '../../../test/interactions.js';
import { createSignedInDevice, renderApp } from '../../../test/renderApp.js';

/** Queues a signed sale on an offline phone, and opens its invoice for sharing. */
async function openQueuedInvoice() {
  const server = new MemoryServer();
  const { company } = server;
  company.saveSignature(company.repId, randomUUID(), Uint8Array.of(1, 2, 3));
  const order = company.buildOrderWithTotal(45);
  const invoiceId = randomUUID();
  const device = await createSignedInDevice(server);
  device.setOnline(false);
  const { client } = await device.launch();
  await client.commit([
    { type: 'order.confirm', payload: order },
    { type: 'order.invoice', payload: { id: invoiceId, orderId: order.id } },
  ]);
  await device.shutDown();
  const app = await renderApp({ device, screenName: 'Document', params: { collection: 'invoices', id: invoiceId } });
  await screen.findByLabelText('Invoice preview');
  return { ...app, orderId: order.id };
}

test('offline, a phone makes a queued invoice’s PDF with its signature inlined', async () => {
  const { services } = await openQueuedInvoice();

  await pressButton('Share');

  const [[{ html }]] = services.print.createPdf.mock.calls;
  expect(html.match(/(src|href)="[^"]*"/g)).toEqual(['src="data:image/png;base64,AQID"']);
  expect(services.share.shareFile.mock.calls).toMatchObject([
    [{ name: expect.stringMatching(/^Invoice TMP-.+\.pdf$/) }],
  ]);
});

test.each(['Share', 'Download', 'Print'])('after %s, a queued invoice cannot be withdrawn', async (title) => {
  const { client, orderId } = await openQueuedInvoice();
  expect(client.getWithdrawableInvoice(orderId).operation).toBeDefined();

  await pressButton(title);

  expect(client.getWithdrawableInvoice(orderId).operation).toBeUndefined();
});

test('offline, a phone makes the PDF of a statement of 120 invoices', async () => {
  const server = new MemoryServer();
  const { company } = server;
  const productId = company.addProduct();
  for (let index = 0; index < 120; index += 1) company.sell(company.buildOrder([company.buildLine(productId, 1)]));
  const device = await createSignedInDevice(server);
  device.setOnline(false);
  const { services } = await renderApp({ device, screenName: 'Statement', params: { customerId: company.customerId } });

  await pressButton('Share');

  const [[{ html }]] = services.print.createPdf.mock.calls;
  expect(html.match(/INV-\d{6}/g)).toHaveLength(120);
  expect(html).toMatch(/As of last sync[^]*Closing balance.*\$1,200\.00/);
});
