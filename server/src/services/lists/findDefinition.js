import { HttpError } from '../../middlewares/HttpError.js';

/** Returns the definition called `name`, or throws a 404 that lists the valid names. */
export function findDefinition(definitions, name, noun) {
  const definition = definitions.find((candidate) => candidate.name === name);
  if (definition) return definition;
  const names = definitions.map((candidate) => candidate.name).join(', ');
  throw new HttpError(404, 'not_found', `There is no such ${noun}. Use one of: ${names}.`);
}
