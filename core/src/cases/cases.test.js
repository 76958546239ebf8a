import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { TestCompany } from '../../test/TestCompany.js';

function openCase(company, fields) {
  const id = randomUUID();
  const result = company.submit(company.repId, 'case.open', {
    id,
    customerId: company.customerId,
    subject: 'Late',
    ...fields,
  });
  return { id, result };
}

const listNotifiedUserIds = (company) => company.records.list('notifications').map(({ userId }) => userId);

test('a new case notifies only the CSRs when there are any', () => {
  const company = new TestCompany();
  company.submit(company.adminId, 'user.update', { id: company.managerId, csr: true });
  openCase(company);
  assert.deepEqual(listNotifiedUserIds(company), [company.managerId]);
});

test('a new case notifies the Managers when there is no CSR', () => {
  const company = new TestCompany();
  openCase(company);
  assert.deepEqual(listNotifiedUserIds(company), [company.adminId, company.managerId]);
});

test('a note and a concurrent status change both survive', () => {
  const company = new TestCompany();
  const { id } = openCase(company);
  company.submit(company.managerId, 'case.update', { id, status: 'closed' });
  company.submit(company.repId, 'case.update', { id, note: 'Any news?' });
  const { status, thread } = company.records.get('cases', id);
  assert.deepEqual([status, thread.at(-1).text], ['closed', 'Any news?']);
});

test('a case cannot refer to the invoice of another customer', () => {
  const company = new TestCompany();
  const invoiceId = company.sell(company.buildOrderWithTotal(10));
  assert.equal(openCase(company, { customerId: company.addCustomer(), invoiceId }).result.status, 'failed');
});
