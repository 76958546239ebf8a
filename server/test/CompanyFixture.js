import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { buildCompany, buildUser } from '@roadtill/core';
import { selectStoredRecords } from '../src/services/records/selectRecords.js';
import { writeCompanyRecords } from '../src/services/records/writeCompanyRecords.js';
import { startSession } from '../src/services/sessions/sessions.js';
import { ApiClient, buildOperation } from './ApiClient.js';

/**
 * A company on a test server. `admin`, `manager`, `rep` and `otherRep` are signed-in ApiClients whose users share
 * one van and one cash journal. Their `signatureUrl` is set, but has no image behind it.
 */
export class CompanyFixture {
  id = randomUUID();
  warehouseId = randomUUID();
  journalId = randomUUID();

  constructor(server) {
    this.server = server;
  }

  static async create(server, settings) {
    const fixture = new CompanyFixture(server);
    const company = buildCompany({ id: fixture.id, name: 'Test', currency: 'USD', timeZone: 'UTC' });
    await fixture.write(({ records }) => {
      records.put('companies', { ...company, ...settings });
      records.put('warehouses', { id: fixture.warehouseId, name: 'Van 1', type: 'van', ownerUserId: null });
      records.put('journals', { id: fixture.journalId, name: 'Cash', kind: 'cash' });
    });
    fixture.admin = await fixture.addUser('admin');
    fixture.manager = await fixture.addUser('manager');
    fixture.rep = await fixture.addUser('rep');
    fixture.otherRep = await fixture.addUser('rep');
    fixture.customerId = await fixture.addCustomer();
    return fixture;
  }

  write(writeRecords) {
    return writeCompanyRecords(this.server.dependencies, this.id, writeRecords);
  }

  listRecords(collection, query) {
    return selectStoredRecords(this.server.database, { companyId: this.id, collection, ...query });
  }

  async getRecord(collection, id) {
    const [record] = await this.listRecords(collection, { where: 'id = $id', bind: { id } });
    return record;
  }

  /** Applies one operation as the Admin, and asserts that it did not fail. */
  async apply(type, payload) {
    const { error } = await this.admin.submit(type, payload, { createdAt: this.server.clock.now().toISOString() });
    assert.equal(error, undefined);
    return payload.id;
  }

  async signIn(user) {
    const { accessToken } = await startSession(this.server.dependencies, user, {});
    return new ApiClient(this.server.url, accessToken, user);
  }

  async addUser(role, fields) {
    const id = randomUUID();
    const assignments = { journalIds: [this.journalId], warehouseIds: [this.warehouseId] };
    const identity = { id, companyId: this.id, email: `${id}@example.com`, displayName: role, role };
    const user = { ...buildUser({ ...identity, ...assignments }), signatureUrl: `/media/signatures/${id}`, ...fields };
    await this.write(({ records }) => records.put('users', user));
    return this.signIn(user);
  }

  addCustomer(fields) {
    const id = randomUUID();
    return this.apply('customer.save', { id, code: id, name: 'Corner Pantry', ...fields });
  }

  addWarehouse() {
    return this.apply('warehouse.save', { id: randomUUID(), name: 'Depot', type: 'main' });
  }

  /** Adds a product priced 10 and returns its id. */
  async addProduct({ stock = 1000, warehouseId = this.warehouseId, ...fields } = {}) {
    const id = randomUUID();
    await this.apply('product.save', { id, sku: id, name: 'Water', uom: 'case', price: 10, taxable: true, ...fields });
    await this.apply('stock.receive', { id: randomUUID(), warehouseId, lines: [{ productId: id, qty: stock }] });
    return id;
  }

  buildLine(productId, qty, fields) {
    return { id: randomUUID(), productId, qty, unitPrice: 10, taxable: true, foc: false, ...fields };
  }

  buildOrder(lines, fields) {
    return {
      id: randomUUID(),
      customerId: this.customerId,
      warehouseId: this.warehouseId,
      taxRate: 0,
      lines,
      ...fields,
    };
  }

  /** Returns the operations that confirm and invoice `order`. */
  buildSale(order, envelope) {
    return [
      buildOperation('order.confirm', order, envelope),
      buildOperation('order.invoice', { id: randomUUID(), orderId: order.id }, envelope),
    ];
  }

  /** Sells `qty` of a product at the server's time. Returns `{ orderId, lineId, invoiceId }`. */
  async sell(productId, qty, { client = this.rep, ...fields } = {}) {
    const order = this.buildOrder([this.buildLine(productId, qty)], fields);
    const operations = this.buildSale(order, { createdAt: this.server.clock.now().toISOString() });
    const { results } = await client.push(operations);
    assert.equal(results.find(({ error }) => error)?.error, undefined);
    return { orderId: order.id, lineId: order.lines[0].id, invoiceId: operations[1].payload.id };
  }

  buildPayment(amount, fields) {
    return { id: randomUUID(), customerId: this.customerId, journalId: this.journalId, amount, ...fields };
  }

  buildReturn({ invoiceId, lineId }, qty) {
    return {
      id: randomUUID(),
      invoiceId,
      warehouseId: this.warehouseId,
      reason: 'Not needed',
      lines: [{ orderLineId: lineId, qty }],
    };
  }

  /** Moves the server's clock forward and renews the access tokens that this expires. */
  async advanceDays(dayCount) {
    this.server.clock.advance(dayCount * 86_400_000);
    for (const name of ['admin', 'manager', 'rep', 'otherRep']) this[name] = await this.signIn(this[name].user);
  }
}
