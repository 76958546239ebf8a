import multer from 'multer';
import { HttpError } from './HttpError.js';

const MEGABYTE = 1024 * 1024;

/** Returns a middleware that reads the multipart field `file` into `request.file`. `label` starts its messages. */
export function createFileUpload({ label, maxBytes }) {
  // The parser refuses a file that reaches `fileSize`, and `maxBytes` is inclusive.
  const limits = { fileSize: maxBytes + 1, files: 1, fields: 20, fieldSize: 64 * 1024 };
  const readFile = multer({ limits, defParamCharset: 'utf8' }).single('file');
  return (request, response, next) => {
    readFile(request, response, (error) => {
      if (error?.code === 'LIMIT_FILE_SIZE' || request.file?.size > maxBytes) {
        next(new HttpError(413, 'limit_exceeded', `${label} can be at most ${maxBytes / MEGABYTE} MB.`));
      } else if (error || !request.file) {
        next(new HttpError(400, 'invalid', `${label} is sent as one file in the multipart field “file”.`));
      } else next();
    });
  };
}
