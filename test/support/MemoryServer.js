import { once } from 'node:events';
import { MemoryDatabase } from './MemoryDatabase.js';

export const TEST_PASSWORD = 'correct horse battery';
const SLOW_DELAY_MS = 5000;

export function createErrorResponse(status, code, message) {
  return Response.json({ error: { code, message } }, { status });
}

/** Values for `server.behavior`. Each takes the request and `respond()`, which has the server process it. */
export const BEHAVIORS = {
  normal: (_request, respond) => respond(),
  slow: (_request, respond) => new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS)).then(respond),
  offline: () => Promise.reject(new TypeError('Network request failed')),
  refusing: () => createErrorResponse(400, 'invalid', 'The server refused this.'),
  unauthorized: () => createErrorResponse(401, 'session_ended', 'Your session has ended. Sign in again.'),
  timeout: ({ signal }) => once(signal, 'abort').then(() => Promise.reject(signal.reason)),
  losingReplies: (_request, respond) => respond().then(BEHAVIORS.offline),
};

/** A stand-in for the API, with fixed users and tokens, that can be made to fail in the ways a network does. */
export class MemoryServer {
  url = 'https://roadtill.test';
  company = new MemoryDatabase();
  clock = { now: () => new Date(this.company.time) };
  behavior = BEHAVIORS.normal;
  pageSize = 1000;
  tokenVersion = 1;
  /** Every `{ path, params, body }` that a device attempted. */
  requests = [];
  sockets = new Set();

  /** Applies `behavior` to the requests for `path` only. */
  setPathBehavior(path, behavior) {
    this.behavior = (request, respond) => (request.path === path ? behavior(request, respond) : respond());
  }

  listRequests(path) {
    return this.requests.filter((request) => request.path === path);
  }

  expireAccessTokens() {
    this.tokenVersion += 1;
  }

  sendNudge() {
    for (const socket of this.sockets)
      socket.onmessage({ data: JSON.stringify({ timestamp: this.company.timestamp }) });
  }

  createWebSocket() {
    const socket = { send: () => this.sockets.add(socket), close: () => this.sockets.delete(socket) };
    queueMicrotask(() => socket.onopen());
    return socket;
  }

  async fetch(url, { headers, body, signal }) {
    const { pathname, searchParams } = new URL(url);
    const request = {
      path: pathname,
      params: Object.fromEntries(searchParams),
      body: typeof body === 'string' ? JSON.parse(body) : body,
      accessToken: headers.Authorization?.replace('Bearer ', ''),
      signal,
    };
    this.requests.push(request);
    return this.behavior(request, () => this.respond(request));
  }

  async respond(request) {
    const { path, body, accessToken } = request;
    if (path === '/auth/sign-out') return Response.json({});
    const isCaller = (user) => {
      if (path === '/auth/sign-in') return user.email === body.email && body.password === TEST_PASSWORD;
      if (path === '/auth/refresh') return this.getTokens(user).refreshToken === body.refreshToken;
      return this.getTokens(user).accessToken === accessToken;
    };
    const user = this.company.records.list('users').find(isCaller);
    if (!user?.active) return BEHAVIORS.unauthorized();
    return path.startsWith('/auth/')
      ? Response.json({ ...this.getTokens(user), user })
      : this.respondToUser(user, request);
  }

  async respondToUser(user, { path, params, body }) {
    const { company } = this;
    if (!company.isKnownCommit(params.checkpoint ?? body?.checkpoint)) {
      return createErrorResponse(409, 'server_restored', 'The server was restored from a backup.');
    }
    if (path === '/sync/pull') return Response.json(company.pull(params, this.pageSize));
    if (path === '/sync/history') return Response.json(company.readHistory(body.customerIds));
    if (path === '/sync/push') {
      const results = company.push(user.id, body.operations);
      return Response.json({ timestamp: company.timestamp, results });
    }
    if (path === '/media/signature') {
      const bytes = await body.get('file').arrayBuffer();
      return Response.json({ signatureUrl: company.saveSignature(user.id, body.get('id'), bytes) });
    }
    if (path.startsWith('/records/')) {
      return Response.json({ changes: company.readRelatedDocuments(...path.split('/').slice(2)) });
    }
    const image = company.signaturesByUrl.get(path);
    if (image) return new Response(image, { headers: { 'Content-Type': 'image/png' } });
    return createErrorResponse(404, 'not_found', 'That was not found.');
  }

  getTokens({ id }) {
    return { accessToken: `access-${this.tokenVersion}-${id}`, refreshToken: `refresh-${id}` };
  }
}
