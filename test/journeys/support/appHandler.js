import path from 'node:path';
import { createBundlerProxy } from '@roadtill/dev/server/bundler.js';
import { createPortalHandler } from '@roadtill/server';
import { WebSocketServer } from 'ws';

const EXPORT_DIRECTORY = path.join(import.meta.dirname, '../../../dev/dist');

/** Serves the exported dev bundle under the portal's content security policy, or else the Metro at `bundlerUrl`. */
export function createAppHandler(bundlerUrl) {
  if (!bundlerUrl) return createPortalHandler({ portalDirectory: EXPORT_DIRECTORY });
  // Metro's sockets connect to a server that never speaks, so that saving a file cannot reload a page under test.
  const silentServer = new WebSocketServer({ noServer: true });
  const upgrade = (request, socket, head) => silentServer.handleUpgrade(request, socket, head, () => {});
  return Object.assign(createBundlerProxy(bundlerUrl), { upgrade });
}
