import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { CompanyFixture } from '@roadtill/server/test';

/** A company in which the rows of the operation and endpoint tables prepare their requests. */
export class ApiScenario {
  /** The ids from `createId` that no prepared record has. */
  unusedIds = new Set();

  /** `text` is the value of every name, note and reason. */
  constructor(company, text) {
    const { admin, manager, rep, otherRep, customerId, warehouseId, journalId } = company;
    Object.assign(this, { company, text, admin, manager, rep, otherRep, customerId, warehouseId, journalId });
    this.today = company.server.clock.now().toISOString().slice(0, 10);
    this.productId = randomUUID();
    this.depotId = randomUUID();
  }

  static async create(server, text = 'Plain text') {
    const scenario = new ApiScenario(await CompanyFixture.create(server, { name: text, otpActions: [] }), text);
    const { admin, manager, rep, otherRep, customerId, warehouseId, journalId, productId, depotId } = scenario;
    await scenario.applyAll(admin, [
      ...[admin, manager, rep, otherRep].map(({ user }) => ['user.update', { id: user.id, displayName: text }]),
      ['warehouse.save', { id: warehouseId, name: text, type: 'van' }],
      ['warehouse.save', { id: depotId, name: text, type: 'main' }],
      ['journal.save', { id: journalId, name: text, kind: 'cash' }],
      ['customer.save', { id: customerId, code: text, name: text, address: text }],
      ['product.save', { id: productId, sku: text, name: text, uom: 'case', price: 10, taxable: true }],
      ['stock.receive', { id: randomUUID(), warehouseId, lines: [{ productId, qty: 1000 }] }],
    ]);
    return scenario;
  }

  createId() {
    const id = randomUUID();
    this.unusedIds.add(id);
    return id;
  }

  buildOperation(type, payload, sequence = 1) {
    return { id: randomUUID(), sequence, type, createdAt: this.company.server.clock.now().toISOString(), payload };
  }

  /** Pushes `[type, payload]` pairs as `client`, and asserts that none failed. */
  async applyAll(client, requests) {
    const operations = requests.map(([type, payload], index) => this.buildOperation(type, payload, index));
    const { results } = await client.push(operations);
    assert.equal(results.find(({ error }) => error)?.error, undefined);
    for (const { payload } of operations) this.unusedIds.delete(payload.id);
  }

  /** Applies one operation as `client` and returns the id of its record. */
  async apply(client, type, fields) {
    const payload = { id: randomUUID(), ...fields };
    await this.applyAll(client, [[type, payload]]);
    return payload.id;
  }

  buildOrder(lineFields) {
    const lines = [this.company.buildLine(this.productId, 5), this.company.buildLine(this.productId, 1, lineFields)];
    return this.company.buildOrder(lines, { id: this.createId() });
  }

  sell(client, orderFields) {
    return this.company.sell(this.productId, 5, { client, ...orderFields });
  }

  addPayment(client, fields) {
    return this.apply(client, 'payment.record', this.company.buildPayment(5, fields));
  }

  addCase(client) {
    return this.apply(client, 'case.open', { customerId: this.customerId, subject: this.text });
  }

  addVisit(client) {
    return this.apply(client, 'visit.checkIn', { customerId: this.customerId });
  }

  addDayClose(client, fields) {
    return this.apply(client, 'dayClose.submit', { countedCash: 0, ...fields });
  }

  /** Returns a signed-in client of a new rep. */
  addRep(fields) {
    return this.company.addUser('rep', { displayName: this.text, ...fields });
  }

  async addCodeRequest(client) {
    const { body } = await client.post('/otp/request', { action: 'orderCancel', targetId: randomUUID() });
    return body.request.id;
  }

  async findReviewItemId(documentId) {
    const query = { where: 'document_id = $documentId', bind: { documentId } };
    return (await this.company.listRecords('reviewItems', query))[0].id;
  }

  /** Returns the id of the review item for a sale from a warehouse that is not the rep's. */
  async addFailedSale() {
    const order = { ...this.buildOrder(), warehouseId: this.depotId };
    await this.otherRep.push([this.buildOperation('order.confirm', order)]);
    return this.findReviewItemId(order.id);
  }
}
