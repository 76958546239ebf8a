// File systems allow 255 bytes, and a character takes up to four.
const MAX_STEM_LENGTH = 60;

function splitExtension(name) {
  const [, stem, extension = ''] = name.match(/^(.*?)(\.\w+)?$/s);
  return { stem, extension };
}

/** Makes `name`, which may contain a customer's name or an invoice prefix, safe as one path segment of a file URI. */
export function sanitizeFileName(name) {
  const { stem, extension } = splitExtension(name.replace(/[^\p{L}\p{M}\p{N} ._(),&'-]/gu, '-'));
  return [...stem].slice(0, MAX_STEM_LENGTH).join('') + extension;
}

/** Returns `name`, or else the first of "stem (2).ext", "stem (3).ext" and so on that is not in `existingNames`. */
export function findUnusedFileName(name, existingNames) {
  const takenNames = new Set(existingNames.map((existingName) => existingName.normalize().toLowerCase()));
  const { stem, extension } = splitExtension(name);
  let candidate = name;
  for (let copyNumber = 2; takenNames.has(candidate.normalize().toLowerCase()); copyNumber += 1) {
    candidate = `${stem} (${copyNumber})${extension}`;
  }
  return candidate;
}
