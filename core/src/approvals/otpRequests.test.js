import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getOtpState, listCoveringOtpRequests } from './otpRequests.js';

const APPROVAL = { action: 'creditLimit', targetId: 'order', customerId: 'customer', amount: 100 };
const EXPIRY_TIME = '2027-03-01T10:10:00.000Z';

function listCoveringIds(fieldsById) {
  const defaults = { ...APPROVAL, requesterId: 'rep', state: 'pending', createdAt: '2027-03-01T10:00:00.000Z' };
  const requests = Object.entries(fieldsById).map(([id, fields]) => ({ ...defaults, id, ...fields }));
  return listCoveringOtpRequests(requests, 'rep', APPROVAL).map(({ id }) => id);
}

test('an issued code expires at expiresAt exactly', () => {
  const request = { state: 'issued', expiresAt: EXPIRY_TIME };
  assert.equal(getOtpState(request, '2027-03-01T10:09:59.999Z'), 'issued');
  assert.equal(getOtpState(request, EXPIRY_TIME), 'expired');
});

test('a verified request never expires', () => {
  assert.equal(getOtpState({ state: 'used', expiresAt: EXPIRY_TIME }, '2028-01-01T00:00:00.000Z'), 'used');
});

test('a verified request is offered before a newer open one', () => {
  const ids = listCoveringIds({
    older: {},
    newer: { createdAt: '2027-03-01T10:05:00.000Z' },
    verified: { state: 'used' },
  });
  assert.deepEqual(ids, ['verified', 'newer', 'older']);
});

test('spent, smaller and other users’ requests are not offered', () => {
  const ids = listCoveringIds({
    spent: { state: 'used', spentByOperationId: 'operation' },
    smaller: { amount: 99.99 },
    foreign: { requesterId: 'other rep' },
    larger: { amount: 100.01 },
  });
  assert.deepEqual(ids, ['larger']);
});
