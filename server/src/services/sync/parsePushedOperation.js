import { parseInput, parseOperationWith } from '@roadtill/core';
import { z } from 'zod';

const compiledSchemas = new Map();

function parseCompiled(schema, input) {
  if (!compiledSchemas.has(schema)) compiledSchemas.set(schema, z.compile(schema));
  return parseInput(compiledSchemas.get(schema), input);
}

/** Core's `parseOperation` on compiled schemas. Compiling evaluates generated code, which only the server allows. */
export function parsePushedOperation(input) {
  return parseOperationWith(parseCompiled, input);
}
