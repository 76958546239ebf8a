import { ApiError, NetworkError } from '../errors.js';

const DEFAULT_TIMEOUT_MS = 30_000;
// About 80 kbit/s. A large body on a weak signal gets the time that it needs.
const MIN_UPLOAD_BYTES_PER_MS = 10;

function buildQuery(params = {}) {
  const entries = Object.entries(params).filter(([, value]) => value !== undefined && value !== null);
  return entries.length > 0 ? `?${new URLSearchParams(entries)}` : '';
}

async function encodeBody(http, { body, file, fields = {} }) {
  if (file) {
    const form = new FormData();
    for (const [name, value] of Object.entries(fields)) form.append(name, value);
    form.append('file', await http.createFilePart(file));
    return { content: form, size: file.bytes.length };
  }
  if (body === undefined) return { size: 0 };
  const content = JSON.stringify(body);
  return { content, size: content.length, headers: { 'Content-Type': 'application/json' } };
}

// A captive portal or a proxy can answer with any status, so only the server's own body format is believed.
async function decodeResponse(response, expectsBytes) {
  if (response.status === 204) return undefined;
  if (response.ok && expectsBytes && !response.headers.get('Content-Type')?.includes('text/html')) {
    return new Uint8Array(await response.arrayBuffer());
  }
  const reply = await response.json();
  if (response.ok) return reply;
  if (typeof reply.error?.code === 'string' && typeof reply.error.message === 'string') {
    throw new ApiError(response.status, reply.error);
  }
  throw new Error(`Response with status ${response.status} has no error code and message`);
}

/**
 * Sends one HTTP request. Rejects with ApiError or NetworkError.
 *
 * @param {object} request `{ serverUrl, method, path, params?, accessToken?, expectsBytes?, timeoutMs? }`, with a JSON
 *   `body`, or a `file` and its form `fields`.
 */
export async function sendRequest(http, request) {
  const { serverUrl, method, path, params, accessToken, expectsBytes, timeoutMs = DEFAULT_TIMEOUT_MS } = request;
  const { content, size, headers } = await encodeBody(http, request);
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs + size / MIN_UPLOAD_BYTES_PER_MS);
  try {
    const response = await http.fetch(serverUrl + path + buildQuery(params), {
      method,
      headers: { ...headers, ...(accessToken && { Authorization: `Bearer ${accessToken}` }) },
      body: content,
      signal: controller.signal,
    });
    return await decodeResponse(response, expectsBytes);
  } catch (error) {
    throw error instanceof ApiError ? error : new NetworkError(error);
  } finally {
    clearTimeout(timer);
  }
}

/** Rejects JSON that is well formed but is not the reply of the endpoint at `path`. */
export function assertExpectedReply(isExpected, path) {
  if (!isExpected) throw new NetworkError(new Error(`Reply to ${path} has an unexpected shape`));
}
