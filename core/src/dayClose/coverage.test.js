import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DayCloseScenario } from '../../test/DayCloseScenario.js';
import { sumDecimals } from '../common/decimal.js';

const MILLISECONDS_PER_HOUR = 3_600_000;

const pickRecord = (company, collection, value) => {
  const records = company.records.list(collection);
  return { payload: { id: records[value % records.length]?.id } };
};

const ACTIONS = {
  sell: ({ device, enqueue }) => enqueue(...device.makeSale(1)),
  pay: ({ device, enqueue, value }) => enqueue(device.makePayment(value / 100)),
  payIntoWrongJournal: ({ company, device, enqueue, value }) =>
    enqueue(device.makePayment(value / 100, { journalId: company.otherJournalId })),
  close: ({ device, enqueue }) => enqueue(device.makeClose(0)),
  sync: ({ company, queue }) => company.sync(queue.splice(0)),
  syncNewestFirst: ({ company, queue }) => company.sync(queue.splice(-1)),
  postAnyway: ({ company }) => company.postFailedDocuments(),
  accept: ({ company, value }) => company.acceptClose(pickRecord(company, 'dayCloses', value)),
  reverse: ({ company, value }) => company.reversePayment(pickRecord(company, 'payments', value)),
  waitOneDay: ({ company }) => company.advanceDay(),
};

const stepArbitrary = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS)),
  deviceName: fc.constantFrom('phone', 'tablet'),
  clockErrorHours: fc.constantFrom(0, 0, 0, -30, 30),
  value: fc.integer({ min: 1, max: 99_999 }),
});

function runSteps(steps) {
  const company = new DayCloseScenario();
  const queues = { phone: [], tablet: [] };
  for (const { action, deviceName, clockErrorHours, value } of steps) {
    const queue = queues[deviceName];
    const enqueue = (...operations) => {
      const createdAt = new Date(company.time + clockErrorHours * MILLISECONDS_PER_HOUR).toISOString();
      queue.push(...operations.map((operation) => ({ ...operation, createdAt })));
    };
    ACTIONS[action]({ company, device: company[deviceName], queue, enqueue, value });
  }
  company.sync(queues.phone, queues.tablet);
  company.syncClose();
  return company.records;
}

test('every document ends on exactly one close, whatever the devices, clocks and order of arrival', () => {
  const property = fc.property(fc.array(stepArbitrary, { minLength: 30, maxLength: 60 }), (steps) => {
    const records = runSteps(steps);
    const closes = records.list('dayCloses');
    const documentIds = [...records.list('invoices'), ...records.list('payments')].map(({ id }) => id);
    assert.deepEqual(closes.flatMap((close) => close.documentIds).sort(), documentIds.sort());

    for (const close of closes.filter(({ state }) => state === 'submitted')) {
      const payments = records
        .list('payments')
        .filter(({ id, state }) => state === 'posted' && close.documentIds.includes(id));
      assert.equal(
        close.expectedCash,
        sumDecimals(payments, ({ amount }) => amount),
      );
    }
  });
  fc.assert(property, { seed: 20270315, numRuns: 100 });
});
