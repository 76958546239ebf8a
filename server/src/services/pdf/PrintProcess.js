import { fork } from 'node:child_process';
import { HttpError } from '../../middlewares/HttpError.js';
import { findChromium } from './findChromium.js';

const MISSING_CHROMIUM_MESSAGE =
  'The server cannot make PDFs because it has no Chromium. Ask your Admin to install it, or to set CHROMIUM_PATH.';

const MAIN_URL = new URL('printProcessMain.js', import.meta.url);
const FORK_OPTIONS = { execArgv: [], serialization: 'advanced', stdio: ['ignore', 'ignore', 'inherit', 'ipc'] };

/**
 * A PrintBrowser in a child process. A module cannot be unloaded, so in the server's own process playwright-core would
 * keep over 100 MB after the browser has closed.
 */
export class PrintProcess {
  jobsById = new Map();
  lastJobId = 0;

  static async launch(chromiumPath) {
    const executablePath = findChromium(chromiumPath);
    if (!executablePath) throw new HttpError(503, 'pdf_unavailable', MISSING_CHROMIUM_MESSAGE);
    return new PrintProcess(fork(MAIN_URL, [executablePath], FORK_OPTIONS));
  }

  constructor(child) {
    this.child = child;
    // "error" replaces "exit" when the process could not be started.
    this.exitPromise = new Promise((resolve) => child.on('exit', resolve).on('error', resolve));
    child.on('message', (reply) => this.jobsById.get(reply.jobId)?.(reply));
    this.onExit(() => {
      for (const finishJob of this.jobsById.values()) finishJob({ error: new Error('The print process exited') });
    });
  }

  onExit(listener) {
    this.exitPromise.then(listener);
  }

  async printHtml(html, timeoutMs) {
    this.lastJobId += 1;
    const jobId = this.lastJobId;
    const { bytes, refusal, error } = await new Promise((resolve) => {
      this.jobsById.set(jobId, resolve);
      this.child.send({ jobId, html, timeoutMs }, (sendError) => {
        if (sendError) this.onExit(() => resolve({ error: sendError }));
      });
    });
    this.jobsById.delete(jobId);
    if (refusal) throw new HttpError(refusal.status, refusal.code, refusal.message);
    if (error) throw error;
    return bytes;
  }

  async close() {
    if (this.child.connected) this.child.disconnect();
    await this.exitPromise;
  }
}
