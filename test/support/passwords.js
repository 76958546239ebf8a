import { hashPassword } from '../../server/src/services/accounts/passwordHash.js';

export const PASSWORD = 'a password that only tests use';

// Hashing is slow by design, so all users share one hash.
const passwordHash = await hashPassword(PASSWORD);

/** Gives PASSWORD to `user` of the CompanyFixture `company`. */
export async function setPassword(company, user) {
  await company.server.database.models.Credential.upsert({ companyId: company.id, userId: user.id, passwordHash });
}
