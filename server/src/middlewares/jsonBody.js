import express from 'express';
import { HttpError } from './HttpError.js';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

const formatSize = (bytes) => (bytes >= MEGABYTE ? `${bytes / MEGABYTE} MB` : `${bytes / KILOBYTE} KB`);

function translateError(error, maxBytes) {
  if (error.type === 'entity.too.large') {
    return new HttpError(413, 'limit_exceeded', `This request can be at most ${formatSize(maxBytes)}.`);
  }
  if (error.type === 'entity.parse.failed') return new HttpError(400, 'invalid_json', 'The request is not valid JSON.');
  return error;
}

/** Returns a middleware that parses every body except a multipart upload as JSON. No body gives `{}`. */
export function createJsonBodyParser(maxBytes = 256 * KILOBYTE) {
  const parseJson = express.json({ limit: maxBytes, type: (request) => !request.is('multipart') });
  return (request, response, next) => {
    parseJson(request, response, (error) => {
      request.body ??= {};
      next(error && translateError(error, maxBytes));
    });
  };
}
