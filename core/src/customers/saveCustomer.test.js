import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { TestCompany } from '../../test/TestCompany.js';

const buildNewCustomer = (fields) => ({ id: randomUUID(), code: 'N-1', name: 'New Shop', ...fields });

test('a rep’s new customer gets the default limit and goes to review', () => {
  const company = new TestCompany();
  const customer = buildNewCustomer();
  company.submit(company.repId, 'customer.save', customer);
  assert.equal(company.records.get('customers', customer.id).creditLimit, 500);
  assert.equal(company.records.list('reviewItems')[0].documentId, customer.id);
});

for (const creditLimit of [500.01, null]) {
  test(`a rep cannot give a new customer the limit ${creditLimit}`, () => {
    const company = new TestCompany();
    assert.equal(
      company.submit(company.repId, 'customer.save', buildNewCustomer({ creditLimit })).error.code,
      'forbidden',
    );
  });
}

for (const changes of [{ creditLimit: 1 }, { termsDays: 7 }, { lat: 1, lng: 1 }]) {
  test(`a geofenced rep cannot change ${Object.keys(changes)}`, () => {
    const company = new TestCompany({ geofenceEnabled: true });
    assert.equal(
      company.submit(company.repId, 'customer.save', { id: company.customerId, ...changes }).error.code,
      'forbidden',
    );
  });
}

test('edits to different fields merge', () => {
  const company = new TestCompany();
  company.submit(company.repId, 'customer.save', { id: company.customerId, phone: '555' });
  company.submit(company.managerId, 'customer.save', { id: company.customerId, address: '1 Quay Road' });
  assert.deepEqual([company.customer.phone, company.customer.address], ['555', '1 Quay Road']);
});

for (const name of ['a\u0000b', 'a\ud800b', ' ']) {
  test(`the name ${JSON.stringify(name)} is refused`, () => {
    const company = new TestCompany();
    assert.equal(company.submit(company.managerId, 'customer.save', buildNewCustomer({ name })).error.code, 'invalid');
  });
}

test('right-to-left text and emoji are stored unchanged', () => {
  const company = new TestCompany();
  company.submit(company.managerId, 'customer.save', { id: company.customerId, name: 'بقالة النور 🍋' });
  assert.equal(company.customer.name, 'بقالة النور 🍋');
});
