import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { print } from './print.js';

jest.mock('expo-print');

const A4_DOCUMENT = { html: '<p>Invoice</p>', page: { widthMm: 210, heightMm: 297, marginMm: 12 } };
const renderedFile = new File(Paths.cache, 'rendered.pdf');

printToFileAsync.mockImplementation(async () => {
  renderedFile.create();
  renderedFile.write('%PDF');
  return { uri: renderedFile.uri };
});

test('createPdf gives the page size and margins in points', async () => {
  await print.createPdf(A4_DOCUMENT);

  expect(printToFileAsync.mock.lastCall[0]).toMatchObject({ width: 595, height: 842, margins: { top: 34, left: 34 } });
});

test('createPdf returns the bytes and deletes the rendered file', async () => {
  const bytes = await print.createPdf(A4_DOCUMENT);

  expect(Buffer.from(bytes).toString()).toBe('%PDF');
  expect(renderedFile.exists).toBe(false);
});

test('printHtml prints the rendered PDF', async () => {
  await print.printHtml(A4_DOCUMENT);

  expect(await new File(printAsync.mock.lastCall[0].uri).text()).toBe('%PDF');
});

test('printHtml resolves when the user closes the dialog', async () => {
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });

  await expect(print.printHtml(A4_DOCUMENT)).resolves.toBeUndefined();
});

test('printHtml rejects when the printer fails', async () => {
  printAsync.mockRejectedValueOnce(new Error('Printer offline'));

  await expect(print.printHtml(A4_DOCUMENT)).rejects.toThrow('Printer offline');
});
