import { randomUUID } from 'node:crypto';
import { getStockLevel } from '@roadtill/core';
import { MemoryServer, TEST_PASSWORD } from './MemoryServer.js';
import { TestDevice } from './TestDevice.js';

/** A device and an in-memory server whose van holds 20 of one product at 9.00. */
export class SyncFixture {
  server = new MemoryServer();
  company = this.server.company;
  device = new TestDevice(this.server);
  productId = this.company.addProduct({ price: 9, stock: 20 });

  /** Creates a fixture, runs `prepare(fixture)`, signs the rep in, and shuts the device down after the test. */
  static async start(testContext, prepare) {
    const fixture = new SyncFixture();
    testContext.after(() => fixture.device.shutDown());
    await prepare?.(fixture);
    await fixture.restart();
    await fixture.signIn(fixture.company.repId);
    return fixture;
  }

  get client() {
    return this.app.client;
  }

  get state() {
    return this.app.state;
  }

  get view() {
    return this.app.view;
  }

  get visibleStock() {
    return getStockLevel(this.view, this.company.warehouseId, this.productId).qty;
  }

  get visibleBalance() {
    return this.view.get('customers', this.company.customerId).balance;
  }

  async signIn(userId) {
    await this.client.signIn({ email: this.company.records.get('users', userId).email, password: TEST_PASSWORD });
    await this.client.syncNow();
  }

  async restart() {
    this.app = await this.device.restart();
  }

  goOffline() {
    this.device.setOnline(false);
  }

  goOnline() {
    this.device.setOnline(true);
    return this.client.syncNow();
  }

  async commitAndSync(requests, options) {
    const outcomes = await this.client.commit(requests, options);
    await this.client.syncNow();
    return outcomes;
  }

  /** Commits `requests` offline, and syncs them after the Admin has changed the rep's account by `userChanges`. */
  async commitBeforeUserChange(requests, userChanges) {
    this.goOffline();
    await this.client.commit(requests);
    this.updateRep(userChanges);
    await this.goOnline();
  }

  updateRep(changes) {
    this.company.submit(this.company.adminId, 'user.update', { id: this.company.repId, ...changes });
  }

  listServerRecords(collection) {
    return this.company.records.list(collection);
  }

  buildSale(qty, orderFields) {
    const order = this.company.buildOrder([this.company.buildLine(this.productId, qty)], orderFields);
    return [
      { type: 'order.confirm', payload: order },
      { type: 'order.invoice', payload: { id: randomUUID(), orderId: order.id } },
    ];
  }

  buildPayment(amount, fields) {
    return [{ type: 'payment.record', payload: this.company.buildPayment(amount, fields) }];
  }

  buildCustomer(fields) {
    return [{ type: 'customer.save', payload: { id: randomUUID(), code: 'N', name: 'New Shop', ...fields } }];
  }
}
