import { IMPORT_KINDS, isImportKind } from '@roadtill/core';
import { HttpError } from '../middlewares/HttpError.js';
import { applyBatch, previewBatch } from '../services/imports/importBatch.js';
import { readInSubprocess } from '../services/imports/readInSubprocess.js';
import { buildTemplateCsv } from '../services/imports/templates.js';

function parseKind({ kind }) {
  if (isImportKind(kind)) return kind;
  throw new HttpError(404, 'not_found', `You can import ${Object.keys(IMPORT_KINDS).join(', ')}.`);
}

function parseChoices({ choices = '{}' }) {
  try {
    return JSON.parse(choices);
  } catch {
    throw new HttpError(400, 'invalid', 'The field “choices” must be JSON.');
  }
}

export function getImportTemplate({ params }, response) {
  const kind = parseKind(params);
  response.attachment(`${kind}-template.csv`).send(buildTemplateCsv(kind));
}

export async function readImport({ app, user, params, file, body }, response) {
  const input = { kind: parseKind(params), bytes: file.buffer, choices: parseChoices(body) };
  response.type('json').send(await readInSubprocess(app.locals, user, input));
}

export async function previewImport({ app, user, params, body }, response) {
  response.json(await previewBatch(app.locals, user, parseKind(params), body));
}

export async function applyImport({ app, user, params, body }, response) {
  response.json(await applyBatch(app.locals, user, parseKind(params), body));
}
