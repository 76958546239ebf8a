import pLimit from 'p-limit';
import { HttpError } from '../../middlewares/HttpError.js';
import { PrintProcess } from './PrintProcess.js';

const DEFAULT_OPTIONS = { concurrency: 2, maxWaitingCount: 100, timeoutMs: 60_000, idleTimeoutMs: 300_000 };

/** Turns HTML into PDFs on one shared browser, which starts on demand and closes after `idleTimeoutMs` without work. */
export class PdfService {
  browserPromise = null;
  jobCount = 0;
  idleTimer = null;

  /** `options` holds `chromiumPath`, which defaults to a search of PATH, and any of DEFAULT_OPTIONS. */
  constructor(options) {
    this.options = { ...DEFAULT_OPTIONS, ...options };
    this.limit = pLimit(this.options.concurrency);
  }

  /** Resolves with the PDF as a Buffer. */
  async render(html) {
    const { concurrency, maxWaitingCount, idleTimeoutMs } = this.options;
    if (this.jobCount >= concurrency + maxWaitingCount) {
      throw new HttpError(503, 'pdf_busy', 'The server is busy making other PDFs. Try again in a moment.');
    }
    clearTimeout(this.idleTimer);
    this.jobCount += 1;
    try {
      return await this.limit(() => this.printWithRetry(html));
    } finally {
      this.jobCount -= 1;
      if (this.jobCount === 0) this.idleTimer = setTimeout(() => this.close(), idleTimeoutMs).unref();
    }
  }

  /** Closes the browser. A later `render` starts another. */
  async close() {
    const { browserPromise } = this;
    this.browserPromise = null;
    clearTimeout(this.idleTimer);
    // A failed launch was reported to the request that needed it.
    await Promise.allSettled([browserPromise?.then((browser) => browser.close())]);
  }

  async printWithRetry(html) {
    const printHtml = async () => (await this.getBrowser()).printHtml(html, this.options.timeoutMs);
    try {
      return await printHtml();
    } catch (error) {
      if (error instanceof HttpError) throw error;
      // The browser or its tab has crashed. The second attempt gets a new one.
      return printHtml();
    }
  }

  getBrowser() {
    if (this.browserPromise) return this.browserPromise;
    const browserPromise = PrintProcess.launch(this.options.chromiumPath);
    const releaseBrowser = () => {
      if (this.browserPromise === browserPromise) this.browserPromise = null;
    };
    browserPromise.then((browser) => browser.onExit(releaseBrowser), releaseBrowser);
    this.browserPromise = browserPromise;
    return browserPromise;
  }
}
