// Exports the Android, iOS and portal bundles, and checks through their source maps which files went into them.
import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { runExpo } from '@roadtill/dev/server/bundler.js';

// Not "dist": that holds the portal which the server serves, and it has no source maps.
const OUTPUT_DIRECTORY = '.expo/bundle-check';

const BUNDLES = [
  { workspace: 'mobile', platform: 'android', allowedWorkspaces: ['core', 'mobile'] },
  { workspace: 'mobile', platform: 'ios', allowedWorkspaces: ['core', 'mobile'] },
  { workspace: 'portal', platform: 'web', allowedWorkspaces: ['core', 'mobile', 'portal'] },
];

const PROJECT_FILE_PATTERN = /^\/(core|server|mobile|portal|dev|test|bench)\/(?!node_modules\/)/;
const TEST_FILE_PATTERN = /\/test\/|\.test\.js$/;

/** Returns the project's own files in the exported bundle, as paths from the repository's root: "/mobile/index.js". */
async function listBundledFiles(workspace) {
  const directory = path.join(import.meta.dirname, '..', workspace, OUTPUT_DIRECTORY);
  const mapNames = (await readdir(directory, { recursive: true })).filter((name) => name.endsWith('.map'));
  const maps = await Promise.all(mapNames.map(async (name) => JSON.parse(await readFile(path.join(directory, name)))));
  return maps.flatMap(({ sources }) => sources).filter((source) => PROJECT_FILE_PATTERN.test(source));
}

// The Hermes compiler has no build for Linux on Arm.
const bytecodeFlags = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

for (const { workspace, platform, allowedWorkspaces } of BUNDLES) {
  await runExpo(workspace, [
    'export',
    '--platform',
    platform,
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
    ...bytecodeFlags,
  ]);
  const files = await listBundledFiles(workspace);
  const isForbidden = (file) => TEST_FILE_PATTERN.test(file) || !allowedWorkspaces.includes(file.split('/')[1]);
  assert.ok(files.includes('/mobile/src/App.js'), `The ${platform} source map does not list /mobile/src/App.js`);
  assert.deepEqual(files.filter(isForbidden), []);
  console.log(`${platform}: ${files.length} project files, all from ${allowedWorkspaces.join(', ')}`);
}
