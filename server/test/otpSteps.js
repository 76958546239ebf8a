import { randomUUID } from 'node:crypto';

/** Returns the body of a credit-limit request for 100 in the CompanyFixture `company`. */
export function buildApproval(company, fields) {
  return { action: 'creditLimit', targetId: randomUUID(), customerId: company.customerId, amount: 100, ...fields };
}

export async function requestCode(company, approval = buildApproval(company)) {
  return (await company.rep.post('/otp/request', approval)).body.request;
}

/** Returns the reply to the issue, with the request's `id` and a `wrongCode`. */
export async function issueCode(company, approval) {
  const { id } = await requestCode(company, approval);
  const { body } = await company.manager.post('/otp/issue', { id });
  return { ...body, id, wrongCode: body.code === '000000' ? '000001' : '000000' };
}

/** Requests, issues and verifies a code. Returns the request's id. */
export async function approveRequest(company, approval) {
  const { id, code } = await issueCode(company, approval);
  return (await company.rep.post('/otp/verify', { id, code })).body.request.id;
}
