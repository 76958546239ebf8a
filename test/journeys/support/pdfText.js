import { extractText } from 'unpdf';

/** Returns the text of each page of a PDF. */
export async function readPdfPages(bytes) {
  const { text } = await extractText(new Uint8Array(bytes));
  return text;
}

export async function readPdfText(bytes) {
  return (await readPdfPages(bytes)).join('\n');
}
