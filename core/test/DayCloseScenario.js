import { randomUUID } from 'node:crypto';
import { TestCompany } from './TestCompany.js';

const MILLISECONDS_PER_MINUTE = 60_000;
const MILLISECONDS_PER_DAY = 86_400_000;

/** A rep's device. Each `make…` method returns operations made a minute after the last ones, and syncs nothing. */
export class ScenarioDevice {
  runningNumber = 0;
  issuedNumbers = [];

  constructor(company, code) {
    this.company = company;
    this.code = code;
  }

  issueNumber(collection) {
    this.company.time += MILLISECONDS_PER_MINUTE;
    this.runningNumber += 1;
    const issued = { id: randomUUID(), tmpNumber: `TMP-${this.code}-${this.runningNumber}` };
    this.issuedNumbers.push({ ...issued, collection });
    return issued;
  }

  /** Sells `qty` at 10.00 each. */
  makeSale(qty, { freeQty } = {}) {
    const { company } = this;
    const issued = this.issueNumber('orders');
    const lines = [company.buildLine(company.productId, qty)];
    if (freeQty) lines.push(company.buildLine(company.productId, freeQty, { foc: true }));
    const [confirm, invoice] = company.buildSale(company.buildOrder(lines, issued));
    return [confirm, { ...invoice, payload: { ...invoice.payload, tmpNumber: issued.tmpNumber } }];
  }

  makePayment(amount, fields) {
    const payment = this.company.buildPayment(amount, { ...this.issueNumber('payments'), ...fields });
    return this.company.buildOperation('payment.record', payment);
  }

  makeClose(countedCash, fields) {
    this.company.time += MILLISECONDS_PER_MINUTE;
    const payload = { id: randomUUID(), countedCash, issuedNumbers: this.issuedNumbers.splice(0), ...fields };
    return this.company.buildOperation('dayClose.submit', payload);
  }
}

/** A company whose van holds 100 of one product. The rep has two devices, and is not assigned `otherJournalId`. */
export class DayCloseScenario extends TestCompany {
  productId = this.addProduct({ stock: 100 });
  phone = new ScenarioDevice(this, 'A');
  tablet = new ScenarioDevice(this, 'B');
  otherJournalId = this.addJournal('cash');

  addJournal(kind) {
    const id = randomUUID();
    this.submit(this.adminId, 'journal.save', { id, name: `Office ${kind}`, kind });
    return id;
  }

  sync(...operations) {
    return this.push(this.repId, operations.flat());
  }

  advanceDay() {
    this.time += MILLISECONDS_PER_DAY;
  }

  buildCount(qty) {
    return { warehouseId: this.warehouseId, lines: [{ productId: this.productId, qty }] };
  }

  getClose({ payload }) {
    return this.records.get('dayCloses', payload.id);
  }

  /** Syncs a new close from the phone, and returns its operation. */
  syncClose(countedCash = 0, fields = {}) {
    const close = this.phone.makeClose(countedCash, fields);
    this.sync(close);
    return close;
  }

  acceptClose({ payload }, fields) {
    return this.submit(this.managerId, 'dayClose.accept', { id: payload.id, ...fields });
  }

  postFailedDocuments() {
    const items = this.records.list('reviewItems').filter(({ kind, state }) => kind === 'failed' && state === 'open');
    for (const { id } of items) this.submit(this.managerId, 'review.post', { id });
  }

  reversePayment({ payload }) {
    return this.submit(this.managerId, 'payment.reverse', {
      id: randomUUID(),
      paymentId: payload.id,
      reason: 'Typed twice',
    });
  }
}
