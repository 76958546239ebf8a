import { assertAssignmentsExist, buildUser, newUserSchema, parseInput } from '@roadtill/core';
import { v5 as createNameBasedId } from 'uuid';
import { HttpError } from '../../middlewares/HttpError.js';
import { logActivity } from '../activity/logActivity.js';
import { writeCompanyRecords } from '../records/writeCompanyRecords.js';
import { getOwnerKey } from './credentials.js';
import { hashPassword } from './passwordHash.js';

const createEmailTakenError = () =>
  new HttpError(409, 'email_taken', 'That e-mail address is already in use.', { field: 'email' });

/** Writes a new `user` in the WriteSession `writer`. An invited user has no `passwordHash`. */
export async function insertUser({ database, transaction, records, flush }, user, passwordHash) {
  if (records.get('users', user.id)) throw createEmailTakenError();
  records.put('users', user);
  try {
    await flush();
  } catch (error) {
    if (error.parent?.constraint !== 'users_email_key') throw error;
    throw createEmailTakenError();
  }
  if (passwordHash) await database.models.Credential.create({ ...getOwnerKey(user), passwordHash }, { transaction });
}

/** Adds a user to the company of `admin` and returns the record. It sends no invitation. */
export async function createUser(dependencies, admin, input, options) {
  const { password, ...fields } = parseInput(newUserSchema, input);
  const passwordHash = password && (await hashPassword(password));
  // A user who is added again after a restore gets the same id, and with it the queue on their phone.
  const id = options?.id ?? createNameBasedId(`mailto:${fields.email}#${admin.companyId}`, createNameBasedId.URL);
  const user = buildUser({ ...fields, id, companyId: admin.companyId });
  await writeCompanyRecords(dependencies, admin.companyId, async (writer) => {
    await writer.run((records) => assertAssignmentsExist(records, user));
    logActivity(writer, admin, 'user.create', { ...fields, id });
    await insertUser(writer, user, passwordHash);
  });
  return user;
}
