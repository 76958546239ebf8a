import { RuleError } from '@roadtill/core';
import { readImportFile } from './readImportFile.js';

process.once('message', async ({ bytes, options, readAt }) => {
  try {
    process.send({ json: JSON.stringify({ readAt, ...(await readImportFile(bytes, options)) }) });
  } catch (error) {
    process.send(error instanceof RuleError ? { refusal: error.toJSON() } : { error });
  }
});
