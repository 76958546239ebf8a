import { createUser } from '../services/accounts/createUser.js';
import { findCompanyUser, hasPassword } from '../services/accounts/credentials.js';
import { sendInvitation } from '../services/accounts/passwordCodes.js';
import { assignPassword } from '../services/accounts/passwords.js';

export async function handleCreateUser({ app, body, user: admin }, response) {
  const user = await createUser(app.locals, admin, body);
  response.json(body.password ? { user } : { user, isMailed: await sendInvitation(app.locals, admin, user) });
}

export async function handleGetAccount({ app, params, user: admin }, response) {
  const user = await findCompanyUser(app.locals, admin, params.id);
  response.json({ hasPassword: await hasPassword(app.locals, user) });
}

export async function handleSendInvitation({ app, params, user: admin }, response) {
  const user = await findCompanyUser(app.locals, admin, params.id);
  response.json({ isMailed: await sendInvitation(app.locals, admin, user) });
}

export async function handleAssignPassword({ app, body, params, user: admin, sessionId }, response) {
  const user = await findCompanyUser(app.locals, admin, params.id);
  await assignPassword(app.locals, { user: admin, sessionId }, user, body);
  response.json({});
}
