import { buildWebBundle, runExpo } from '@roadtill/dev/server/bundler.js';

export default async function buildApp() {
  const { BUNDLER_URL } = process.env;
  await (BUNDLER_URL ? buildWebBundle(BUNDLER_URL) : runExpo('dev', ['export', '--platform', 'web']));
}
