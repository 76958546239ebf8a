import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { sanitizeFileName } from './fileNames.js';
import { files, share } from './files.js';
import { deleteOutgoingFiles } from './outgoingFiles.js';

jest.mock('expo-document-picker');
jest.mock('expo-sharing');

const CONTENT = { name: 'INV-1.pdf', mimeType: 'application/pdf', bytes: Uint8Array.of(1, 2, 3) };

const readBytes = async (...pathParts) => [...(await new File(...pathParts).bytes())];

describe('save', () => {
  const pickDirectory = jest.spyOn(Directory, 'pickDirectoryAsync');

  test('keeps an existing file of the same name', async () => {
    const directory = new Directory(Paths.document, 'chosen');
    directory.create();
    pickDirectory.mockResolvedValue(directory);
    await files.save(CONTENT);

    expect(await files.save({ ...CONTENT, bytes: Uint8Array.of(4) })).toBe(true);
    const bytesByName = Object.fromEntries(directory.list().map((file) => [file.name, [...file.bytesSync()]]));
    expect(bytesByName).toEqual({ 'INV-1.pdf': [1, 2, 3], 'INV-1 (2).pdf': [4] });
  });

  test.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])('returns false on %s', async (code) => {
    pickDirectory.mockRejectedValue({ code });

    expect(await files.save(CONTENT)).toBe(false);
  });

  test('rejects on any other error', async () => {
    pickDirectory.mockRejectedValue(new Error('No activity'));

    await expect(files.save(CONTENT)).rejects.toThrow('No activity');
  });
});

describe('pick', () => {
  test('returns the chosen file’s name, size and bytes', async () => {
    const copy = new File(Paths.cache, 'copy.csv');
    copy.create();
    copy.write(CONTENT.bytes);
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name: 'products.csv', uri: copy.uri }] });

    const file = await files.pick({ mimeTypes: ['text/csv'] });

    expect([file.name, file.size, [...(await file.readBytes())]]).toEqual(['products.csv', 3, [1, 2, 3]]);
  });

  test('returns null when the user cancels', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await files.pick({ mimeTypes: ['text/csv'] })).toBeNull();
  });
});

describe('shareFile', () => {
  test('hands the share sheet a file that outlives the sheet', async () => {
    await share.shareFile(CONTENT);

    const [uri, { mimeType }] = shareAsync.mock.lastCall;
    expect([new File(uri).name, mimeType, await readBytes(uri)]).toEqual(['INV-1.pdf', 'application/pdf', [1, 2, 3]]);
  });

  test('leaves no file after deleteOutgoingFiles', async () => {
    await share.shareFile(CONTENT);

    deleteOutgoingFiles();

    expect(new File(shareAsync.mock.lastCall[0]).exists).toBe(false);
  });
});

test.each([
  ['INV/2027/001.pdf', 'INV-2027-001.pdf'],
  ['Shop #1 100%?.pdf', 'Shop -1 100--.pdf'],
  ['كشف حساب Café.pdf', 'كشف حساب Café.pdf'],
  [`${'店'.repeat(200)}.pdf`, `${'店'.repeat(60)}.pdf`],
])('sanitizeFileName case %#', (name, expected) => {
  expect(sanitizeFileName(name)).toBe(expected);
});
