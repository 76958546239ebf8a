import { seedDemoCompany } from '@roadtill/dev/demo/seedDemoCompany.js';
import { DEMO_PASSWORD } from '@roadtill/dev/demo/users.js';
import { Company } from '../journeys/support/Company.js';

// Long enough for invoices on 30-day terms to be overdue.
const DEMO_HISTORY_DAYS = 45;

export async function createDemoCompany(server) {
  const { users } = await seedDemoCompany(server.dependencies, { historyDays: DEMO_HISTORY_DAYS });
  const company = new Company(server, users.admin);
  for (const [userKey, { id }] of Object.entries(users))
    company[userKey] = { ...(await company.getRecord('users', id)), password: DEMO_PASSWORD };
  return company;
}

/** Creates a company that has its users, a van and journals, and no customers, products or documents. */
export async function createEmptyCompany(server) {
  const company = await Company.create(server);
  company.newRep = await company.addUser({ displayName: 'Nina Newcomer', hasSignature: false });
  return company;
}
