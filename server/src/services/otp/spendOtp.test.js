import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, beforeEach, test } from 'node:test';
import { CompanyFixture, startTestServer } from '../../../test/index.js';
import { approveRequest, buildApproval, issueCode } from '../../../test/otpSteps.js';

let server;
let company;
let productId;

before(async () => {
  server = await startTestServer();
});
after(() => server.stop());
beforeEach(async () => {
  company = await CompanyFixture.create(server);
  productId = await company.addProduct();
  await company.apply('customer.save', { id: company.customerId, creditLimit: 0 });
});

const buildLines = (qty) => [company.buildLine(productId, qty)];

/** Returns the payload of an order of 100 with a verified request for it. */
async function buildApprovedOrder(approvalFields) {
  const order = company.buildOrder(buildLines(10));
  return {
    ...order,
    otpRequestId: await approveRequest(company, buildApproval(company, { targetId: order.id, ...approvalFields })),
  };
}

/** Returns the error code of the operation, or its status if it has none. */
async function getOutcome(type, payload, client = company.rep) {
  const { status, error } = await client.submit(type, payload, { createdAt: server.clock.now().toISOString() });
  return error?.code ?? status;
}

test('a verified request lets the order through and records who approved it', async () => {
  const order = await buildApprovedOrder();
  assert.equal(await getOutcome('order.confirm', { ...order, otpRequestId: null }), 'approval_required');
  assert.equal(await getOutcome('order.confirm', order), 'applied');
  assert.equal((await company.getRecord('orders', order.id)).events.at(-1).approvedBy, company.manager.user.id);
});

test('it still counts when the order syncs days later', async () => {
  const order = await buildApprovedOrder();
  await company.advanceDays(5);
  assert.equal(await getOutcome('order.confirm', order), 'applied');
});

test('it covers a smaller amount', async () => {
  assert.equal(await getOutcome('order.confirm', await buildApprovedOrder({ amount: 100.01 })), 'applied');
});

test('it fails for a cent more', async () => {
  assert.equal(await getOutcome('order.confirm', await buildApprovedOrder({ amount: 99.99 })), 'approval_invalid');
});

test('it fails for another order', async () => {
  assert.equal(
    await getOutcome('order.confirm', await buildApprovedOrder({ targetId: randomUUID() })),
    'approval_invalid',
  );
});

test('it fails for another customer', async () => {
  const order = await buildApprovedOrder({ customerId: await company.addCustomer() });
  assert.equal(await getOutcome('order.confirm', order), 'approval_invalid');
});

test('it fails for another action', async () => {
  assert.equal(
    await getOutcome('order.confirm', await buildApprovedOrder({ action: 'orderCancel' })),
    'approval_invalid',
  );
});

test('it fails for another user', async () => {
  assert.equal(await getOutcome('order.confirm', await buildApprovedOrder(), company.otherRep), 'approval_invalid');
});

test('it fails for a second use, even within its amount', async () => {
  const order = await buildApprovedOrder();
  assert.equal(await getOutcome('order.confirm', { ...order, lines: buildLines(5) }), 'applied');
  assert.equal(await getOutcome('order.confirm', order), 'approval_invalid');
});

test('an operation that fails does not spend it', async () => {
  const order = await buildApprovedOrder();
  assert.equal(
    await getOutcome('order.confirm', { ...order, warehouseId: await company.addWarehouse() }),
    'warehouse_not_assigned',
  );
  assert.equal(await getOutcome('order.confirm', order), 'applied');
});

test('a code that was issued but never entered approves nothing', async () => {
  const { request } = await issueCode(company);
  const order = company.buildOrder(buildLines(10), { id: request.targetId, otpRequestId: request.id });
  assert.equal(await getOutcome('order.confirm', order), 'approval_invalid');
});

test('a spent code cannot be verified again', async () => {
  const { id, code, request } = await issueCode(company);
  await company.rep.post('/otp/verify', { id, code });
  await getOutcome('order.confirm', company.buildOrder(buildLines(10), { id: request.targetId, otpRequestId: id }));
  assert.equal((await company.rep.post('/otp/verify', { id, code })).body.error.code, 'otp_used');
});

test('a cancellation needs a verified request', async () => {
  const order = await buildApprovedOrder();
  await getOutcome('order.confirm', order);
  const cancellation = { orderId: order.id, reason: 'Shop closed' };
  assert.equal(await getOutcome('order.cancel', cancellation), 'approval_required');
  const otpRequestId = await approveRequest(company, { action: 'orderCancel', targetId: order.id });
  assert.equal(await getOutcome('order.cancel', { ...cancellation, otpRequestId }), 'applied');
});

test('a return above the threshold needs a verified request', async () => {
  const customerId = await company.addCustomer({ creditLimit: null });
  const creditNote = company.buildReturn(await company.sell(productId, 60, { customerId }), 51);
  assert.equal(await getOutcome('return.record', creditNote), 'approval_required');
  const otpRequestId = await approveRequest(company, {
    action: 'largeReturn',
    targetId: creditNote.id,
    customerId,
    amount: 510,
  });
  assert.equal(await getOutcome('return.record', { ...creditNote, otpRequestId }), 'applied');
});
