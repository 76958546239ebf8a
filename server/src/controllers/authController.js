import { changeOwnPassword, requestPasswordReset, setPasswordWithCode } from '../services/accounts/passwords.js';
import { signIn } from '../services/accounts/signIn.js';
import { endOwnSession, refreshSession } from '../services/sessions/sessions.js';

export async function handleSignIn({ app, body, ip }, response) {
  response.json(await signIn(app.locals, body, ip));
}

export async function handleRefresh({ app, body }, response) {
  response.json(await refreshSession(app.locals, body.refreshToken));
}

export async function handleSignOut({ app, body }, response) {
  await endOwnSession(app.locals, body.refreshToken);
  response.json({});
}

export async function handleChangePassword({ app, body, user, sessionId, ip }, response) {
  await changeOwnPassword(app.locals, { user, sessionId, ip }, body);
  response.json({});
}

export async function handleForgotPassword({ app, body }, response) {
  await requestPasswordReset(app.locals, body);
  response.json({});
}

export async function handleSetPassword({ app, body, ip }, response) {
  await setPasswordWithCode(app.locals, body, ip);
  response.json({});
}
