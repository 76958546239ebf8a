import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { findUnusedFileName, sanitizeFileName } from './fileNames.js';
import { writeOutgoingFile } from './outgoingFiles.js';

// The directory picker rejects when the user cancels, with the first code on Android and the second on iOS.
const CANCELLATION_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

async function pickDirectory() {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (CANCELLATION_CODES.includes(error.code)) return null;
    throw error;
  }
}

export const files = {
  async pick({ mimeTypes }) {
    const { canceled, assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
    if (canceled) return null;
    const [{ name, uri }] = assets;
    const file = new File(uri);
    return { name, size: file.size, readBytes: () => file.bytes() };
  },

  async save({ name, mimeType, bytes }) {
    const directory = await pickDirectory();
    if (!directory) return false;
    // On iOS, createFile throws if the name is taken.
    const existingNames = directory.list().map((entry) => entry.name);
    directory.createFile(findUnusedFileName(sanitizeFileName(name), existingNames), mimeType).write(bytes);
    return true;
  },
};

export const share = {
  async shareFile(content) {
    await shareAsync(writeOutgoingFile(content).uri, { mimeType: content.mimeType, dialogTitle: content.name });
  },
};
