import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { getStockLevelId } from '@roadtill/core';
import { drawSignature } from '@roadtill/dev/demo/drawSignature.js';
import { createCompany, selectStoredRecords, startSession } from '@roadtill/server';
import { ApiClient, buildOperation } from '@roadtill/server/test';

const PASSWORD = 'a-journey-password';

/** One company on a running server, set up through the API. Its `add` methods return the stored record. */
export class Company {
  serialNumber = 0;
  apiClientsByUserId = new Map();

  /** Creates a company that has only its Admin, as `npm run create-company` does. */
  static async createEmpty(server, { currency = 'USD', timeZone = 'UTC' } = {}) {
    const { user } = await createCompany(server.dependencies, {
      name: 'Coastline Wholesale',
      currency,
      timeZone,
      adminEmail: `admin@${randomBytes(4).toString('hex')}.example`,
      adminName: 'Ada Admin',
      password: PASSWORD,
    });
    return new Company(server, { ...user, password: PASSWORD });
  }

  /** Creates a company with `admin`, `manager` and `rep`. The last two share `van`, `cashJournal` and `bankJournal`. */
  static async create(server, options) {
    const company = await Company.createEmpty(server, options);
    company.van = await company.addWarehouse({ name: 'Van 1' });
    company.cashJournal = await company.addJournal({ name: 'Van 1 cash', kind: 'cash' });
    company.bankJournal = await company.addJournal({ name: 'Main bank', kind: 'bank' });
    [company.manager, company.rep] = await Promise.all([
      company.addUser({ displayName: 'Mona Manager', role: 'manager' }),
      company.addUser({ displayName: 'Ravi Rep' }),
    ]);
    return company;
  }

  constructor(server, admin) {
    this.server = server;
    this.id = admin.companyId;
    this.admin = admin;
  }

  /** Returns an ApiClient that is signed in as `user`. */
  async getApi(user) {
    if (!this.apiClientsByUserId.has(user.id)) {
      const { accessToken } = await startSession(this.server.dependencies, user, { deviceName: 'API client' });
      this.apiClientsByUserId.set(user.id, new ApiClient(this.server.url, accessToken, user));
    }
    return this.apiClientsByUserId.get(user.id);
  }

  /** Pushes `[type, payload, envelope?]` operations as `user`, and returns their results, failed or not. */
  async push(user, operations) {
    const createdAt = this.server.dependencies.clock.now().toISOString();
    const api = await this.getApi(user);
    const toOperation = ([type, payload, envelope]) => buildOperation(type, payload, { createdAt, ...envelope });
    return (await api.push(operations.map(toOperation))).results;
  }

  /** Pushes one operation as `user`. Throws if it fails. */
  async submit(user, type, payload, envelope) {
    const [result] = await this.push(user, [[type, payload, envelope]]);
    assert.notEqual(result.status, 'failed', `${type} failed: ${result.error?.message}`);
    return result;
  }

  /** Reads from the database, oldest change first. */
  listRecords(collection, query) {
    const { database } = this.server.dependencies;
    return selectStoredRecords(database, { companyId: this.id, collection, orderBy: 'updated_at, id', ...query });
  }

  async getRecord(collection, id) {
    const [record] = await this.listRecords(collection, { where: 'id = $id', bind: { id } });
    return record;
  }

  async addRecord(collection, type, { user = this.admin, createdAt, ...fields }) {
    const id = randomUUID();
    await this.submit(user, type, { id, ...fields }, createdAt && { createdAt });
    return this.getRecord(collection, id);
  }

  updateSettings(settings) {
    return this.submit(this.admin, 'company.update', settings);
  }

  addWarehouse(fields) {
    return this.addRecord('warehouses', 'warehouse.save', { type: 'van', ...fields });
  }

  addJournal(fields) {
    return this.addRecord('journals', 'journal.save', { kind: 'cash', ...fields });
  }

  async addUser({ hasSignature = true, ...fields }) {
    const adminApi = await this.getApi(this.admin);
    const { body } = await adminApi.post('/users', {
      email: this.admin.email.replace('admin', `user${++this.serialNumber}`),
      role: 'rep',
      warehouseIds: this.van && [this.van.id],
      journalIds: this.cashJournal && [this.cashJournal.id, this.bankJournal.id],
      password: PASSWORD,
      ...fields,
    });
    assert.ok(body.user, body.error?.message);
    if (hasSignature) await this.uploadSignature(body.user);
    return { ...(await this.getRecord('users', body.user.id)), password: fields.password ?? PASSWORD };
  }

  async uploadSignature(user) {
    const form = new FormData();
    form.append('file', new File([drawSignature(user.displayName)], 'signature.png', { type: 'image/png' }));
    const { body } = await (await this.getApi(user)).post('/media/signature', form);
    assert.ok(body.signatureUrl, body.error?.message);
  }

  addCustomer(fields) {
    return this.addRecord('customers', 'customer.save', {
      code: `C-${++this.serialNumber}`,
      name: 'Corner Pantry',
      ...fields,
    });
  }

  /** Adds a product, and receives `stock` units of it into `warehouse`. */
  async addProduct({ stock = 100, warehouse = this.van, ...fields } = {}) {
    const defaults = { sku: `SKU-${++this.serialNumber}`, name: 'Still water', uom: 'case', price: 10, taxable: true };
    const product = await this.addRecord('products', 'product.save', { ...defaults, ...fields });
    if (stock > 0) {
      const lines = [{ productId: product.id, qty: stock }];
      await this.addRecord('stockDocuments', 'stock.receive', { warehouseId: warehouse.id, lines });
    }
    return product;
  }

  /** Confirms an order, or drafts it if `isDraft`. Each of `lines` is `{ product, qty, foc? }`. */
  async addOrder({ customer, lines, user = this.rep, isDraft = false, ...fields }) {
    const { taxRate } = await this.getRecord('companies', this.id);
    const toLine = ({ product: { id, price, taxable }, ...line }) => ({
      id: randomUUID(),
      productId: id,
      unitPrice: price,
      taxable,
      ...line,
    });
    const order = { customerId: customer.id, warehouseId: user.warehouseIds[0], taxRate, lines: lines.map(toLine) };
    return this.addRecord('orders', isDraft ? 'order.draft' : 'order.confirm', { user, ...order, ...fields });
  }

  /** Confirms and invoices an order. Takes the options of `addOrder`, and returns `{ order, invoice }`. */
  async addSale({ user = this.rep, createdAt, ...fields }) {
    const { id: orderId } = await this.addOrder({ user, createdAt, ...fields });
    const invoice = await this.addRecord('invoices', 'order.invoice', { user, createdAt, orderId });
    return { order: await this.getRecord('orders', orderId), invoice };
  }

  addPayment({ customer, user = this.rep, ...fields }) {
    return this.addRecord('payments', 'payment.record', {
      user,
      customerId: customer.id,
      journalId: user.journalIds[0],
      ...fields,
    });
  }

  async getStockQty(product, warehouse = this.van) {
    return (await this.getRecord('stockLevels', getStockLevelId(warehouse.id, product.id)))?.qty ?? 0;
  }

  /** Returns the mail sent to `user`, oldest first. */
  listMail({ email }) {
    return this.server.mailbox.messages.filter(({ to }) => to === email);
  }
}
