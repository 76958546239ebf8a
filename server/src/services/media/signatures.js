import { randomUUID } from 'node:crypto';
import { RuleError } from '@roadtill/core';
import { HttpError } from '../../middlewares/HttpError.js';
import { logActivity } from '../activity/logActivity.js';
import { writeCompanyRecords } from '../records/writeCompanyRecords.js';
import { assertPng } from './assertPng.js';

const SIGNATURES_PATH = '/media/signatures';

/** Stores the PNG `image` as the current signature of `user` and returns its URL. Repeating an `id` changes nothing. */
export async function saveSignature(dependencies, user, { id = randomUUID(), image }) {
  assertPng(image);
  const { Signature } = dependencies.database.models;
  const { companyId } = user;
  const signatureUrl = `${SIGNATURES_PATH}/${id}`;
  await writeCompanyRecords(dependencies, companyId, async (writer) => {
    const { records, timestamp, transaction } = writer;
    const existing = await Signature.findOne({ where: { companyId, id }, transaction });
    if (existing?.userId === user.id && existing.image.equals(image)) return;
    if (existing) throw new HttpError(409, 'id_reused', 'Another signature already has this id.');
    await Signature.create({ companyId, id, userId: user.id, image, createdAt: timestamp }, { transaction });
    records.put('users', { ...records.get('users', user.id), signatureUrl });
    logActivity(writer, user, 'user.saveSignature', { id: user.id, signatureUrl });
  });
  return signatureUrl;
}

/** Returns the PNG of signature `id` in `companyId` as a Buffer. */
export async function loadSignatureImage({ database }, companyId, id) {
  const signature = await database.models.Signature.findOne({ attributes: ['image'], where: { companyId, id } });
  if (!signature) throw new RuleError('not_found', 'That signature was not found.');
  return signature.image;
}
