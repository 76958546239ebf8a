import { createCompany, createUser, saveSignature } from '@roadtill/server';
import { drawSignature } from './drawSignature.js';
import { DEMO_PASSWORD, DEMO_USERS } from './users.js';

function findUser({ database }, email) {
  return database.models.User.findOne({ where: { email }, raw: true });
}

async function createAdmin(dependencies) {
  const { user } = await createCompany(dependencies, {
    name: 'Alder Bay Wholesale',
    currency: 'USD',
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    adminEmail: DEMO_USERS.admin.email,
    adminName: DEMO_USERS.admin.displayName,
    password: DEMO_PASSWORD,
  });
  return user;
}

async function findOrCreateUser(dependencies, admin, { email, displayName, role, csr, isNew }) {
  const user =
    (await findUser(dependencies, email)) ??
    (await createUser(dependencies, admin, { email, displayName, role, csr, password: DEMO_PASSWORD }));
  if (!user.signatureUrl && !isNew) await saveSignature(dependencies, user, { image: drawSignature(displayName) });
  return user;
}

/** Creates whichever of the company and its users are missing. Returns the users by their key in DEMO_USERS. */
export async function ensureAccounts(dependencies) {
  const admin = (await findUser(dependencies, DEMO_USERS.admin.email)) ?? (await createAdmin(dependencies));
  const toEntry = async ([key, fields]) => [key, await findOrCreateUser(dependencies, admin, fields)];
  return Object.fromEntries(await Promise.all(Object.entries(DEMO_USERS).map(toEntry)));
}
