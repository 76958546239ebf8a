import { setTimeout as sleep } from 'node:timers/promises';
import WebSocket from 'ws';

const FAULT_PERCENT = 20;
const SILENT_SOCKET_PERCENT = 80;
const MAX_DELAY_MS = 30;

const createNetworkError = () => new TypeError('Network request failed');

async function fetchWholeResponse(url, init) {
  const response = await fetch(url, init);
  return new Response(await response.arrayBuffer(), response);
}

/** Each takes `send()`, which delivers the request to the real server. */
const FAULTS = {
  droppedRequest: () => Promise.reject(createNetworkError()),
  async droppedReply(send) {
    await send();
    throw createNetworkError();
  },
  async truncatedReply(send) {
    const { status, headers } = await send();
    const body = new ReadableStream({ start: (controller) => controller.error(createNetworkError()) });
    return new Response(body, { status, headers });
  },
  async delay(send, { random }) {
    await sleep(random.nextInteger(0, MAX_DELAY_MS));
    const response = await send();
    return sleep(random.nextInteger(0, MAX_DELAY_MS), response);
  },
  /** The request arrives after the device has given up on it and sent later ones. */
  lateRequest(send, { lateRequests }) {
    lateRequests.push(send);
    throw createNetworkError();
  },
  async repeatedRequest(send) {
    const [, response] = await Promise.all([send(), send()]);
    return response;
  },
  captivePortal(_send, { random }) {
    const init = { status: random.pickOne([200, 401, 403, 404, 502, 511]), headers: { 'Content-Type': 'text/html' } };
    return new Response('<html>Sign in to the Wi-Fi</html>', init);
  },
};

/** One device's connection to the real server. */
export class FaultyNetwork {
  isFaulty = false;
  lateRequests = [];
  requestsInFlight = new Set();

  constructor({ url, clock }, random, tally) {
    Object.assign(this, { url, clock, random, tally });
  }

  createWebSocket(url) {
    const socket = new WebSocket(url);
    // Most connections go silent without closing, as they do behind a mobile carrier's NAT.
    if (this.random.nextBoolean(SILENT_SOCKET_PERCENT)) socket.once('open', () => (socket.onmessage = null));
    return socket;
  }

  async fetch(url, { signal: _signal, ...init }) {
    const send = () => {
      const request = fetchWholeResponse(url, init).finally(() => this.requestsInFlight.delete(request));
      this.requestsInFlight.add(request);
      return request;
    };
    if (!this.isFaulty || !this.random.nextBoolean(FAULT_PERCENT)) return send();
    const faultName = this.random.pickOne(Object.keys(FAULTS));
    this.tally.add('faults', faultName);
    return FAULTS[faultName](send, this);
  }

  async deliverLateRequests() {
    for (const send of this.lateRequests.splice(0)) await send();
  }

  /** Stops the faults, and resolves when the server has processed every earlier request. */
  async heal() {
    this.isFaulty = false;
    await this.deliverLateRequests();
    await Promise.all(this.requestsInFlight);
  }
}
