import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { RecordStore } from '@roadtill/core';

let lastSequence = 0;

export function buildOperation(type, payload, envelope) {
  lastSequence += 1;
  return { id: randomUUID(), sequence: lastSequence, type, createdAt: new Date().toISOString(), payload, ...envelope };
}

export function applyPullPage(records, { changes, removed }) {
  for (const [collection, changedRecords] of Object.entries(changes)) {
    for (const record of changedRecords) records.put(collection, record);
  }
  for (const [collection, ids] of Object.entries(removed)) {
    for (const id of ids) records.remove(collection, id);
  }
}

function getSuccessBody({ status, body }) {
  assert.equal(status, 200, body.error?.message);
  return body;
}

/** Calls the API over HTTP. `request`, `get` and `post` return any response; the other methods assert status 200. */
export class ApiClient {
  constructor(url, accessToken, user) {
    this.url = url;
    this.accessToken = accessToken;
    this.user = user;
  }

  async request(path, { headers, ...init } = {}) {
    const authorization = this.accessToken && { authorization: `Bearer ${this.accessToken}` };
    const response = await fetch(this.url + path, { ...init, headers: { ...authorization, ...headers } });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.startsWith('application/json');
    const body = isJson ? JSON.parse(bytes.toString()) : bytes.toString();
    return { status: response.status, headers: response.headers, body, bytes };
  }

  get(path, params = {}) {
    const query = new URLSearchParams(Object.entries(params).filter(([, value]) => value !== undefined));
    return this.request(query.size > 0 ? `${path}?${query}` : path);
  }

  post(path, body) {
    if (body instanceof FormData) return this.request(path, { method: 'POST', body });
    return this.request(path, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
  }

  async push(operations) {
    return getSuccessBody(await this.post('/sync/push', { deviceId: 'test', operations }));
  }

  /** Pushes one operation and returns its result. */
  async submit(type, payload, envelope) {
    const { results } = await this.push([buildOperation(type, payload, envelope)]);
    return results[0];
  }

  async pullPage(params) {
    return getSuccessBody(await this.get('/sync/pull', params));
  }

  /** Applies every page of a pull to `records`, awaiting `onPage` after each. Returns `{ timestamp, records, pages }`. */
  async pullAll(since, { records = new RecordStore(), onPage } = {}) {
    const pages = [];
    do {
      const page = await this.pullPage({ since, page: pages.at(-1)?.nextPage });
      pages.push(page);
      applyPullPage(records, page);
      await onPage?.(page);
    } while (pages.at(-1).nextPage !== null);
    return { timestamp: pages.at(-1).timestamp, records, pages };
  }
}
