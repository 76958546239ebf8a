let printFrame;

function loadPrintFrame(html) {
  // Some browsers return from print() while the dialog is open, so a frame stays until the next print replaces it.
  printFrame?.remove();
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, inert: true, ariaHidden: 'true' });
  // The two permissions that calling print() needs. Scripts stay off.
  frame.sandbox = 'allow-same-origin allow-modals';
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  printFrame = frame;
  return new Promise((resolve) => {
    frame.addEventListener('load', () => resolve(frame), { once: true });
    document.body.append(frame);
  });
}

export const print = {
  async printHtml({ html, page }) {
    const { contentDocument, contentWindow } = await loadPrintFrame(html);
    const pageStyle = contentDocument.createElement('style');
    pageStyle.textContent = `@page { size: ${page.widthMm}mm ${page.heightMm}mm; }`;
    contentDocument.head.append(pageStyle);
    contentWindow.print();
  },

  // A page cannot render a PDF itself. The app downloads the server's, or opens the print dialog when offline.
  createPdf: null,
};
