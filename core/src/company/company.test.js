import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TestCompany } from '../../test/TestCompany.js';

for (const changes of [{ active: false }, { role: 'manager' }]) {
  test(`the last active Admin cannot be changed to ${JSON.stringify(changes)}`, () => {
    const company = new TestCompany();
    assert.equal(
      company.submit(company.adminId, 'user.update', { id: company.adminId, ...changes }).error.code,
      'last_admin',
    );
  });
}

for (const changes of [{ currency: 'EUR' }, { firstInvoiceNumber: 50 }]) {
  test(`${Object.keys(changes)} can change only before the first sale`, () => {
    const [newCompany, tradingCompany] = [new TestCompany(), new TestCompany()];
    tradingCompany.sell(tradingCompany.buildOrderWithTotal(10));
    assert.equal(newCompany.submit(newCompany.adminId, 'company.update', changes).status, 'applied');
    assert.equal(tradingCompany.submit(tradingCompany.adminId, 'company.update', changes).error.code, 'locked');
  });
}

test('a payment into an unassigned journal fails', () => {
  const company = new TestCompany();
  company.submit(company.adminId, 'user.update', { id: company.repId, journalIds: [] });
  assert.equal(
    company.submit(company.repId, 'payment.record', company.buildPayment(5)).error.code,
    'journal_not_assigned',
  );
});

test('confirming without a signature fails', () => {
  const company = new TestCompany();
  company.records.put('users', { ...company.records.get('users', company.repId), signatureUrl: null });
  assert.equal(
    company.submit(company.repId, 'order.confirm', company.buildOrderWithTotal(5)).error.code,
    'signature_required',
  );
});
