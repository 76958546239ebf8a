import { idSchema, parseInput } from '@roadtill/core';
import { loadSignatureImage, saveSignature } from '../services/media/signatures.js';

export async function handleUploadSignature({ app, body, file, user }, response) {
  const id = parseInput(idSchema.optional(), body.id);
  response.json({ signatureUrl: await saveSignature(app.locals, user, { id, image: file.buffer }) });
}

export async function handleDownloadSignature({ app, params, user }, response) {
  const image = await loadSignatureImage(app.locals, user.companyId, parseInput(idSchema, params.id));
  response.type('png').send(image);
}
