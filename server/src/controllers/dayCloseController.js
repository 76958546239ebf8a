import { renderDayCloseHtml } from '@roadtill/core';
import { readPrintableDayClose } from '../services/dayClose/readPrintableDayClose.js';
import { parsePrintOptions } from '../services/documents/printOptions.js';
import { sendPdf } from '../services/pdf/sendPdf.js';

export async function getDayClosePdf({ app, user, params, query }, response) {
  const { dayClose, records, company } = await readPrintableDayClose(app.locals, user, params.id);
  const html = renderDayCloseHtml(dayClose, { ...parsePrintOptions(query, company), records });
  sendPdf(response, dayClose.number, await app.locals.pdf.render(html));
}
