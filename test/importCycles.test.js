// ESLint's import/no-cycle walks the graph once per file, which takes a minute here. This walks it once.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

const PROJECT_ROOT = path.join(import.meta.dirname, '..');
const SKIPPED_DIRECTORY_PATTERN = /^(\.|node_modules$|dist$)/;
const RELATIVE_IMPORT_PATTERN = /\b(?:from|import) '(\.[^']*\.js)'/g;

function listSourceFiles(directory) {
  return readdirSync(directory, { withFileTypes: true }).flatMap((entry) => {
    const entryPath = path.join(directory, entry.name);
    if (entry.isDirectory()) return SKIPPED_DIRECTORY_PATTERN.test(entry.name) ? [] : listSourceFiles(entryPath);
    return entry.name.endsWith('.js') ? [entryPath] : [];
  });
}

function listImports(file) {
  const matches = readFileSync(file, 'utf8').matchAll(RELATIVE_IMPORT_PATTERN);
  return [...matches].map(([, specifier]) => path.resolve(path.dirname(file), specifier));
}

/** Returns each cycle as the files on it. ESLint already keeps the imports between workspaces one-way. */
function findCycles(files, getImports) {
  const cycles = [];
  const visitedFiles = new Set();
  function visitFile(file, ancestors) {
    if (ancestors.includes(file)) cycles.push(ancestors.slice(ancestors.indexOf(file)));
    if (visitedFiles.has(file)) return;
    visitedFiles.add(file);
    for (const importedFile of getImports(file)) visitFile(importedFile, [...ancestors, file]);
  }
  for (const file of files) visitFile(file, []);
  return cycles;
}

test('findCycles reports a cycle', () => {
  const importsByFile = { a: ['b'], b: ['c'], c: ['b'] };
  assert.deepEqual(
    findCycles(['a'], (file) => importsByFile[file]),
    [['b', 'c']],
  );
});

test('the project has no import cycle', () => {
  assert.deepEqual(findCycles(listSourceFiles(PROJECT_ROOT), listImports), []);
});
