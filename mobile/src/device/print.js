import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { writeOutgoingFile } from './outgoingFiles.js';

const POINTS_PER_MILLIMETER = 72 / 25.4;

const toPoints = (millimeters) => Math.round(millimeters * POINTS_PER_MILLIMETER);

async function createPdf({ html, page }) {
  const margin = toPoints(page.marginMm ?? 0);
  const { uri } = await printToFileAsync({
    html,
    width: toPoints(page.widthMm),
    height: toPoints(page.heightMm),
    // iOS takes its margins from this option, and Android from the HTML's @page rule.
    margins: { top: margin, right: margin, bottom: margin, left: margin },
    // Keeps Android's system text size out of the document's layout.
    textZoom: 100,
  });
  const file = new File(uri);
  const bytes = await file.bytes();
  file.delete();
  return bytes;
}

async function printHtml(document) {
  // Android's print dialog lays HTML out again and drops `width` and `height`. A PDF keeps its page size.
  const { uri } = writeOutgoingFile({ name: 'Roadtill.pdf', bytes: await createPdf(document) });
  try {
    await printAsync({ uri });
  } catch (error) {
    // iOS rejects with this code when the user closes the dialog.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}

export const print = { printHtml, createPdf };
