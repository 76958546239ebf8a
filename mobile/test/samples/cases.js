import { randomUUID } from 'node:crypto';

export function addSamples(company) {
  const id = randomUUID();
  company.submit(company.repId, 'case.open', { id, customerId: company.customerId, subject: 'Crushed boxes' });
  company.submit(company.managerId, 'case.update', { id, status: 'in_progress', note: 'Calling the shop' });
}
