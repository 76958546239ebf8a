import { BANK_JOURNAL_ID, DEPOT_ID, getDemoId, OFFICE_CASH_JOURNAL_ID } from './ids.js';
import { DEMO_LISTED_GROUPS, DEMO_PRODUCTS } from './products.js';
import { DEMO_SHOPS } from './shops.js';
import { DEMO_USERS, DRIVER_KEYS } from './users.js';

const COMPANY_SETTINGS = {
  address: '5 Depot Way, Port Alder',
  phone: '(541) 555-0100',
  taxId: '00-4417902',
  taxRate: 0.05,
};

function buildVanOperations({ vanNumber }, driver) {
  return [
    [
      'warehouse.save',
      { id: getDemoId('van', vanNumber), name: `Van ${vanNumber}`, type: 'van', ownerUserId: driver.id },
    ],
    ['journal.save', { id: getDemoId('cash', vanNumber), name: `Van ${vanNumber} cash`, kind: 'cash' }],
  ];
}

function getAssignments({ vanNumber }) {
  if (!vanNumber) return { warehouseIds: [DEPOT_ID], journalIds: [OFFICE_CASH_JOURNAL_ID, BANK_JOURNAL_ID] };
  return { warehouseIds: [getDemoId('van', vanNumber)], journalIds: [getDemoId('cash', vanNumber), BANK_JOURNAL_ID] };
}

/** Returns what the Admin enters on the company's first day, as `[type, payload]` pairs. */
export function buildSetupOperations(users) {
  return [
    ['company.update', COMPANY_SETTINGS],
    ['warehouse.save', { id: DEPOT_ID, name: 'Depot', type: 'main' }],
    ['journal.save', { id: BANK_JOURNAL_ID, name: 'Main bank', kind: 'bank' }],
    ['journal.save', { id: OFFICE_CASH_JOURNAL_ID, name: 'Office cash', kind: 'cash' }],
    ...DRIVER_KEYS.flatMap((key) => buildVanOperations(DEMO_USERS[key], users[key])),
    ...Object.entries(users).map(([key, { id }]) => ['user.update', { id, ...getAssignments(DEMO_USERS[key]) }]),
    ...DEMO_PRODUCTS.map((product) => ['product.save', product]),
    ...DEMO_LISTED_GROUPS.map((group) => ['listedGroup.save', group]),
    ...DEMO_SHOPS.map((shop) => ['customer.save', shop]),
  ];
}
