import { randomUUID } from 'node:crypto';
import { buildCompany, buildUser, newCompanySchema, parseInput } from '@roadtill/core';
import { logActivity } from '../activity/logActivity.js';
import { writeCompanyRecords } from '../records/writeCompanyRecords.js';
import { insertUser } from './createUser.js';
import { hashPassword } from './passwordHash.js';

/** Creates an empty company and its Admin in one transaction. Returns `{ company, user }`. */
export async function createCompany(dependencies, input) {
  const { adminEmail, adminName, password, ...settings } = parseInput(newCompanySchema, input);
  const passwordHash = password && (await hashPassword(password));
  const company = buildCompany({ ...settings, id: randomUUID() });
  const user = buildUser({
    id: randomUUID(),
    companyId: company.id,
    email: adminEmail,
    displayName: adminName,
    role: 'admin',
  });
  await writeCompanyRecords(dependencies, company.id, async (writer) => {
    writer.records.put('companies', company);
    logActivity(writer, user, 'company.create', settings);
    await insertUser(writer, user, passwordHash);
  });
  return { company, user };
}
