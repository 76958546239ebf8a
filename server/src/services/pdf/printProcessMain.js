import { once } from 'node:events';
import { HttpError } from '../../middlewares/HttpError.js';
import { PrintBrowser } from './PrintBrowser.js';

// The entry point of a PrintProcess. It exits with its browser, which it closes when the server disconnects.

// A terminal signals the whole process group, but the server still has requests to finish.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => {});

const browserPromise = PrintBrowser.launch(process.argv[2]);

async function runJob({ html, timeoutMs }) {
  try {
    return { bytes: await (await browserPromise).printHtml(html, timeoutMs) };
  } catch (error) {
    const { status, code, message } = error;
    return error instanceof HttpError ? { refusal: { status, code, message } } : { error };
  }
}

process.on('message', async (job) => {
  const reply = await runJob(job);
  if (process.connected) process.send({ jobId: job.jobId, ...reply });
});

const browser = await browserPromise;
browser.onExit(() => process.connected && process.disconnect());
if (process.connected) await once(process, 'disconnect');
await browser.close();
