import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, beforeEach, test } from 'node:test';
import { crc32 } from 'node:zlib';
import { LIMITS } from '@roadtill/core';
import { PNG } from 'pngjs';
import { CompanyFixture, startTestServer } from '../../../test/index.js';

const HEADER_END = 33;
const CHUNK_OVERHEAD_BYTES = 12;

let server;
let company;

before(async () => {
  server = await startTestServer();
});
after(() => server.stop());
beforeEach(async () => {
  company = await CompanyFixture.create(server);
});

const createPng = (width = 4) => PNG.sync.write(new PNG({ width, height: 4 }));
const getRepSignatureUrl = async () => (await company.getRecord('users', company.rep.user.id)).signatureUrl;
const insertChunk = (image, chunk) => Buffer.concat([image.subarray(0, HEADER_END), chunk, image.subarray(HEADER_END)]);

function createPaddedPng(byteCount) {
  const image = createPng();
  const chunk = Buffer.alloc(byteCount - image.length);
  chunk.writeUInt32BE(chunk.length - CHUNK_OVERHEAD_BYTES);
  chunk.write('paDd', 4);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  return insertChunk(image, chunk);
}

function uploadImage(image, { id, client = company.rep, fieldName = 'file' } = {}) {
  const form = new FormData();
  form.append(fieldName, new File([image], 'signature.png', { type: 'image/png' }));
  if (id) form.append('id', id);
  return client.post('/media/signature', form);
}

test('an upload becomes the user’s signature, and a colleague downloads the same bytes', async () => {
  const { signatureUrl } = (await uploadImage(createPng())).body;
  const { headers, bytes } = await company.otherRep.get(signatureUrl);
  assert.equal(await getRepSignatureUrl(), signatureUrl);
  assert.deepEqual([headers.get('content-type'), bytes], ['image/png', createPng()]);
});

test('a signature is hidden from other companies and from the signed out', async () => {
  const { signatureUrl } = (await uploadImage(createPng())).body;
  const { admin } = await CompanyFixture.create(server);
  assert.equal((await admin.get(signatureUrl)).status, 404);
  assert.equal((await server.api.get(signatureUrl)).status, 401);
});

test('signing again keeps the earlier image for the documents that have it', async () => {
  const { signatureUrl } = (await uploadImage(createPng(4))).body;
  await uploadImage(createPng(5));
  assert.deepEqual((await company.rep.get(signatureUrl)).bytes, createPng(4));
});

test('a late repeat of an upload does not replace a newer signature', async () => {
  const id = randomUUID();
  const first = await uploadImage(createPng(4), { id });
  const newer = await uploadImage(createPng(5));
  assert.deepEqual((await uploadImage(createPng(4), { id })).body, first.body);
  assert.equal(await getRepSignatureUrl(), newer.body.signatureUrl);
});

test('an id cannot be reused for another image or by another user', async () => {
  const id = randomUUID();
  await uploadImage(createPng(4), { id });
  assert.equal((await uploadImage(createPng(5), { id })).status, 409);
  assert.equal((await uploadImage(createPng(4), { id, client: company.otherRep })).status, 409);
});

test('1 MB is accepted and one byte more is refused', async () => {
  assert.equal((await uploadImage(createPaddedPng(LIMITS.signatureBytes))).status, 200);
  const { status, body } = await uploadImage(createPaddedPng(LIMITS.signatureBytes + 1));
  assert.deepEqual([status, body.error.message], [413, 'A signature can be at most 1 MB.']);
});

const INVALID_IMAGES = [
  ['an empty file', Buffer.alloc(0), /must be a PNG/],
  ['an SVG named .png', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"></svg>'), /must be a PNG/],
  ['a truncated PNG', createPng().subarray(0, -20), /damaged/],
  ['a PNG with two headers', insertChunk(createPng(), createPng().subarray(8, HEADER_END)), /damaged/],
  ['a PNG that claims a huge size', createPng().fill(0x7f, 16, 24), /4,000,000 pixels/],
  ['an interlaced PNG', createPng().fill(1, 28, 29), /without interlacing/],
];

for (const [description, image, expectedMessage] of INVALID_IMAGES) {
  test(`${description} is refused`, async () => {
    assert.match((await uploadImage(image)).body.error.message, expectedMessage);
  });
}

test('a request without the field "file" is refused', async () => {
  assert.equal((await uploadImage(createPng(), { fieldName: 'image' })).status, 400);
  assert.equal((await company.rep.post('/media/signature', {})).status, 400);
});
