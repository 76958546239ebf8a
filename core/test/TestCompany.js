import { randomUUID } from 'node:crypto';
import {
  applyOperation,
  buildCompany,
  buildUser,
  getStockLevel,
  parseOperation,
  PushProcessor,
  RecordOverlay,
  RecordStore,
} from '../src/index.js';

/** A company in memory with an Admin, a Manager and two reps who share one van and one cash journal. */
export class TestCompany {
  records = new RecordStore();
  time = Date.parse('2027-03-10T09:00:00Z');
  id = randomUUID();
  warehouseId = randomUUID();
  journalId = randomUUID();

  constructor({ currency = 'USD', timeZone = 'UTC', ...settings } = {}) {
    this.records.put('companies', { ...buildCompany({ id: this.id, name: 'Test', currency, timeZone }), ...settings });
    this.records.put('warehouses', { id: this.warehouseId, name: 'Van 1', type: 'van', ownerUserId: null });
    this.records.put('journals', { id: this.journalId, name: 'Cash', kind: 'cash' });
    this.adminId = this.addUser('admin');
    this.managerId = this.addUser('manager');
    this.repId = this.addUser('rep');
    this.otherRepId = this.addUser('rep');
    this.customerId = this.addCustomer();
  }

  get timestamp() {
    return new Date(this.time).toISOString();
  }

  get customer() {
    return this.records.get('customers', this.customerId);
  }

  addUser(role) {
    const id = randomUUID();
    const assignments = { journalIds: [this.journalId], warehouseIds: [this.warehouseId] };
    const user = buildUser({
      id,
      companyId: this.id,
      email: `${id}@example.com`,
      displayName: role,
      role,
      ...assignments,
    });
    this.records.put('users', { ...user, signatureUrl: `/media/signatures/${id}` });
    return id;
  }

  buildOperation(type, payload, envelope) {
    return { id: randomUUID(), sequence: 1, type, createdAt: this.timestamp, payload, ...envelope };
  }

  /** Processes `operations` as the server does, one second after the previous push. */
  push(actorId, operations) {
    this.time += 1000;
    const processor = new PushProcessor({
      records: this.records,
      actorId,
      deviceId: 'test',
      timestamp: this.timestamp,
      createId: randomUUID,
      onUnexpectedError(error) {
        throw error;
      },
    });
    return operations.map((operation) => processor.process(parseOperation(operation)));
  }

  submit(actorId, type, payload, envelope) {
    return this.push(actorId, [this.buildOperation(type, payload, envelope)])[0];
  }

  /** Judges an operation as a device does, without keeping its changes. */
  previewOnDevice(actorId, type, payload) {
    const operation = parseOperation(this.buildOperation(type, payload));
    return applyOperation(operation, { records: new RecordOverlay(this.records), actorId, timestamp: this.timestamp });
  }

  addCustomer(fields) {
    const id = randomUUID();
    this.submit(this.managerId, 'customer.save', { id, code: id, name: 'Corner Pantry', ...fields });
    return id;
  }

  addProduct({ stock = 1000, ...fields } = {}) {
    const id = randomUUID();
    this.submit(this.managerId, 'product.save', {
      id,
      sku: id,
      name: 'Water',
      uom: 'case',
      price: 10,
      taxable: true,
      ...fields,
    });
    const lines = [{ productId: id, qty: stock }];
    this.submit(this.managerId, 'stock.receive', { id: randomUUID(), warehouseId: this.warehouseId, lines });
    return id;
  }

  buildLine(productId, qty, fields) {
    const { price, taxable } = this.records.get('products', productId);
    return { id: randomUUID(), productId, qty, unitPrice: price, taxable, foc: false, ...fields };
  }

  buildOrder(lines, fields) {
    const { taxRate } = this.records.get('companies', this.id);
    return { id: randomUUID(), customerId: this.customerId, warehouseId: this.warehouseId, taxRate, lines, ...fields };
  }

  buildOrderWithTotal(total) {
    return this.buildOrder([this.buildLine(this.addProduct({ price: total }), 1)]);
  }

  buildSale(order, envelope) {
    return [
      this.buildOperation('order.confirm', order, envelope),
      this.buildOperation('order.invoice', { id: randomUUID(), orderId: order.id }, envelope),
    ];
  }

  /** Confirms and invoices `order`, and returns the invoice's id. */
  sell(order, actorId = this.repId) {
    this.push(actorId, this.buildSale(order));
    return this.records.get('orders', order.id).invoiceId;
  }

  buildPayment(amount, fields) {
    return { id: randomUUID(), customerId: this.customerId, journalId: this.journalId, amount, ...fields };
  }

  buildReturn(invoiceId, lines, fields) {
    return { id: randomUUID(), invoiceId, warehouseId: this.warehouseId, reason: 'Not needed', lines, ...fields };
  }

  addVerifiedOtpRequest(fields) {
    const id = randomUUID();
    const request = { id, requesterId: this.repId, customerId: this.customerId, amount: null, state: 'used' };
    this.records.put('otpRequests', { ...request, decidedBy: this.managerId, spentByOperationId: null, ...fields });
    return id;
  }

  getStockLevel(productId) {
    return getStockLevel(this.records, this.warehouseId, productId);
  }
}
