import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { sanitizeFileName } from './fileNames.js';

const getOutgoingDirectory = () => new Directory(Paths.cache, 'outgoing');

/** Writes a file to share or upload. Each gets its own directory, because the recipient sees its name. */
export function writeOutgoingFile({ name, bytes }) {
  const file = new File(getOutgoingDirectory(), randomUUID(), sanitizeFileName(name));
  file.create({ intermediates: true });
  file.write(bytes);
  return file;
}

/** Call it at start-up, not after sharing: on Android the receiving app reads the file after the sheet has closed. */
export function deleteOutgoingFiles() {
  const directory = getOutgoingDirectory();
  if (directory.exists) directory.delete();
}
