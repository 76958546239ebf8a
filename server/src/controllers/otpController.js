import { denyOtp, issueOtp } from '../services/otp/decideOtp.js';
import { requestOtp } from '../services/otp/requestOtp.js';
import { verifyOtp } from '../services/otp/verifyOtp.js';

export async function handleRequestOtp({ app, body, user }, response) {
  response.json({ request: await requestOtp(app.locals, user, body) });
}

export async function handleIssueOtp({ app, body, user }, response) {
  response.json(await issueOtp(app.locals, user, body));
}

export async function handleDenyOtp({ app, body, user }, response) {
  response.json({ request: await denyOtp(app.locals, user, body) });
}

export async function handleVerifyOtp({ app, body, user }, response) {
  response.json({ request: await verifyOtp(app.locals, user, body) });
}
