import { readdir } from 'node:fs/promises';

const isMemberModule = (name) => name.endsWith('.js') && !name.endsWith('.test.js') && name !== 'index.js';

/** Imports the modules in `directoryUrl` in name order, except its index and tests. */
export async function importDirectory(directoryUrl) {
  const fileNames = (await readdir(directoryUrl)).filter(isMemberModule).sort();
  return Promise.all(fileNames.map((fileName) => import(new URL(fileName, directoryUrl))));
}
