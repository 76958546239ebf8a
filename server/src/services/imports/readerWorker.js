import { parentPort, workerData } from 'node:worker_threads';
import { RuleError } from '@roadtill/core';
import { readImportFile } from './readImportFile.js';

const { bytes, options, readAt } = workerData;

try {
  parentPort.postMessage({ json: JSON.stringify({ readAt, ...(await readImportFile(bytes, options)) }) });
} catch (error) {
  if (!(error instanceof RuleError)) throw error;
  parentPort.postMessage({ refusal: error.toJSON() });
}
