import express from 'express';
import { HttpError } from './HttpError.js';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

const formatSize = (bytes) => (bytes >= MEGABYTE ? `${bytes / MEGABYTE} MB` : `${bytes / KILOBYTE} KB`);
const createInvalidJsonError = () => new HttpError(400, 'invalid_json', 'The request is not valid JSON.');

function translateError(error, maxBytes) {
  if (error.type === 'entity.too.large') {
    return new HttpError(413, 'limit_exceeded', `This request can be at most ${formatSize(maxBytes)}.`);
  }
  if (error.type === 'entity.parse.failed') return createInvalidJsonError();
  return error;
}

function createBodyMiddleware(createParser, maxBytes, createEmptyBody) {
  const parseBody = createParser({ limit: maxBytes, type: (request) => !request.is('multipart') });
  return (request, response, next) => {
    parseBody(request, response, (error) => {
      request.body ??= createEmptyBody();
      next(error && translateError(error, maxBytes));
    });
  };
}

/** Returns a middleware that parses every body except a multipart upload as JSON. No body gives `{}`. */
export function createJsonBodyParser(maxBytes = 256 * KILOBYTE) {
  return createBodyMiddleware(express.json, maxBytes, () => ({}));
}

/** Like `createJsonBodyParser`, but leaves the body as bytes for `parseJsonBody`. */
export function createBodyReader(maxBytes) {
  return createBodyMiddleware(express.raw, maxBytes, () => Buffer.alloc(0));
}

export function parseJsonBody(bytes) {
  try {
    return bytes.length === 0 ? {} : JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    throw createInvalidJsonError();
  }
}
