import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { createCompany, createUser, pushOperations, saveSignature } from '@roadtill/server';
import { buildOperation } from '@roadtill/server/test';
import { TOWN_CENTER } from './actions/ActionContext.js';
import { SIGNATURE_IMAGE } from './actions/queueActions.js';

export const PASSWORD = 'a simulated password';

// Few customers, products and vans, so that the devices conflict often.
const CUSTOMER_COUNT = 6;
const PRICES = [0.335, 1.005, 2.5, 3.3333, 9, 17.9999];
const STAFF = { Manager: 'manager', 'Rep 1': 'rep', 'Rep 2': 'rep', 'Rep 3': 'rep' };

function listSetUpRequests({ warehouseIds, journalIds }) {
  const products = PRICES.map((price, index) => {
    const sku = `P-${index + 1}`;
    return { id: randomUUID(), sku, name: `Product ${sku}`, uom: 'case', price, taxable: index % 3 > 0 };
  });
  const customers = Array.from({ length: CUSTOMER_COUNT }, (_, index) => {
    const code = `C-${index + 1}`;
    return {
      id: randomUUID(),
      code,
      name: `Shop ${code}`,
      creditLimit: index % 2 ? 800 : null,
      termsDays: 14,
      ...TOWN_CENTER,
    };
  });
  const lines = products.map(({ id }) => ({ productId: id, qty: 150 }));
  return [
    ...warehouseIds.map((id) => ['warehouse.save', { id, name: id, type: 'van' }]),
    ...journalIds.map((id, index) => ['journal.save', { id, name: id, kind: index === 0 ? 'bank' : 'cash' }]),
    ...products.map((product) => ['product.save', product]),
    ...customers.map((customer) => ['customer.save', customer]),
    ...warehouseIds.map((warehouseId) => ['stock.receive', { id: randomUUID(), warehouseId, lines }]),
  ];
}

/** Creates a company that is ready to trade. Returns its users, the Admin first. */
export async function setUpCompany({ dependencies, clock }, { currency, timeZone }) {
  const createEmail = () => `${randomUUID()}@example.com`;
  const companyFields = { name: 'Simulated', currency, timeZone, adminName: 'Admin', adminEmail: createEmail() };
  const { user: admin } = await createCompany(dependencies, { ...companyFields, password: PASSWORD });

  const createIds = () => Array.from({ length: 3 }, () => randomUUID());
  const assignments = { warehouseIds: createIds(), journalIds: createIds() };
  const envelope = { createdAt: clock.now().toISOString() };
  const operations = listSetUpRequests(assignments).map(([type, payload]) => buildOperation(type, payload, envelope));
  const { results } = await pushOperations(dependencies, admin, { deviceId: 'set-up', operations });
  assert.equal(results.find(({ error }) => error)?.error, undefined);

  const staff = await Promise.all(
    Object.entries(STAFF).map(([displayName, role]) =>
      createUser(dependencies, admin, { displayName, role, email: createEmail(), password: PASSWORD, ...assignments }),
    ),
  );
  for (const user of staff) await saveSignature(dependencies, user, { image: SIGNATURE_IMAGE });
  return [admin, ...staff];
}
