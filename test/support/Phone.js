import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import WebSocket from 'ws';
import { drawSignature } from '../../dev/demo/drawSignature.js';
import { PASSWORD } from './passwords.js';
import { TestDevice } from './TestDevice.js';

const PUBLIC_URL = 'http://roadtill.test';
const SIGNATURE_BASE64 = drawSignature('Phone').toString('base64');

/** The real sync engine on real servers. As a load balancer does, `getServerUrl()` picks one for each connection. */
export class Phone {
  constructor({ clock, getServerUrl }) {
    const resolveUrl = (url) => Object.assign(new URL(url), { host: new URL(getServerUrl()).host });
    this.device = new TestDevice({
      url: PUBLIC_URL,
      clock,
      fetch: (url, init) => fetch(resolveUrl(url), init),
      createWebSocket: (url) => new WebSocket(resolveUrl(url)),
    });
  }

  get state() {
    return this.app.state;
  }

  get user() {
    return this.app.view.get('users', this.state.session.userId);
  }

  async launch() {
    this.app = await this.device.launch();
  }

  async signIn({ email }) {
    await this.app.client.signIn({ email, password: PASSWORD });
    await this.sync();
  }

  /** Launches the app, signs `user` in and stores their signature. */
  async setUp(user) {
    await this.launch();
    await this.signIn(user);
    await this.app.client.saveSignature(SIGNATURE_BASE64);
    await this.sync();
    assert.equal(this.state.sync.error, null);
  }

  sync() {
    return this.app.client.syncNow();
  }

  goOffline() {
    this.device.setOnline(false);
    return this.sync();
  }

  goOnline() {
    this.device.setOnline(true);
    return this.sync();
  }

  /** Queues one operation and returns the id of its record. */
  async save(type, fields) {
    const payload = { id: randomUUID(), ...fields };
    await this.app.client.commit([{ type, payload }]);
    return payload.id;
  }

  /** Queues a sale at the price that the phone shows. Returns `{ orderId, lineId, invoiceId }`. */
  async sell({ customerId, productId, qty, ...orderFields }) {
    const { view, client } = this.app;
    const { price: unitPrice, taxable } = view.get('products', productId);
    const [{ taxRate }] = view.list('companies');
    const [orderId, lineId, invoiceId] = [randomUUID(), randomUUID(), randomUUID()];
    const lines = [{ id: lineId, productId, qty, unitPrice, taxable }];
    const [warehouseId] = this.user.warehouseIds;
    await client.commit([
      { type: 'order.confirm', payload: { id: orderId, customerId, warehouseId, taxRate, lines, ...orderFields } },
      { type: 'order.invoice', payload: { id: invoiceId, orderId } },
    ]);
    return { orderId, lineId, invoiceId };
  }

  takePayment(fields) {
    return this.save('payment.record', { journalId: this.user.journalIds[0], ...fields });
  }
}
