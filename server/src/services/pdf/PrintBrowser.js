import { chromium } from 'playwright-core';
import { HttpError } from '../../middlewares/HttpError.js';

const LAUNCH_OPTIONS = {
  args: ['--disable-gpu', '--host-resolver-rules=MAP * ~NOTFOUND'],
  // The server finishes its requests on a signal, and then closes the browser itself.
  handleSIGINT: false,
  handleSIGTERM: false,
};

/** One Chromium process that prints HTML with scripts and the network off. */
export class PrintBrowser {
  // Opening a tab takes longer than printing a short document, so tabs are reused.
  idleTabs = [];

  static async launch(executablePath) {
    const browser = await chromium.launch({ executablePath, ...LAUNCH_OPTIONS });
    return new PrintBrowser(browser, await browser.newContext({ javaScriptEnabled: false, offline: true }));
  }

  constructor(browser, context) {
    this.browser = browser;
    this.context = context;
  }

  onExit(listener) {
    this.browser.on('disconnected', listener);
  }

  /** Returns the PDF of `html`, whose `@page` rule sets the size and margins. */
  async printHtml(html, timeoutMs) {
    const tab = this.idleTabs.pop() ?? (await this.context.newPage());
    let hasTimedOut = false;
    // `pdf()` has no timeout option. Closing the tab makes it reject.
    const timer = setTimeout(() => {
      hasTimedOut = true;
      closeTabs([tab]);
    }, timeoutMs);
    try {
      await tab.setContent(html, { timeout: 0 });
      const bytes = await tab.pdf({ preferCSSPageSize: true, printBackground: true });
      this.idleTabs.push(tab);
      return bytes;
    } catch (error) {
      // A renderer crash can take the idle tabs with it.
      await closeTabs([tab, ...this.idleTabs.splice(0)]);
      if (!hasTimedOut) throw error;
      throw new HttpError(503, 'pdf_timeout', 'The PDF took too long to make. Try again, or choose fewer days.');
    } finally {
      clearTimeout(timer);
    }
  }

  close() {
    return this.browser.close();
  }
}

function closeTabs(tabs) {
  return Promise.allSettled(tabs.map((tab) => tab.close()));
}
