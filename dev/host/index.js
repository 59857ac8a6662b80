import { once, setMaxListeners } from 'node:events';
import { createHostApp } from './createHostApp';
import { createSwitchState } from './switches';

/** Starts a stand-in for the catalog host and the public holiday feed. docs/content.md lists its switches. */
export async function startStandInHost({ port = 0, hostname = '127.0.0.1' } = {}) {
  const switchState = createSwitchState();
  const requests = [];
  const abortController = new AbortController();
  // Every delayed request listens to this signal.
  setMaxListeners(Infinity, abortController.signal);

  const server = createHostApp({ switchState, requests, signal: abortController.signal }).listen(port, hostname);
  await once(server, 'listening');
  const boundPort = server.address().port;

  return {
    url: `http://${hostname === '0.0.0.0' ? '127.0.0.1' : hostname}:${boundPort}`,
    port: boundPort,
    requests,
    configure: switchState.configure,
    async close() {
      abortController.abort();
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
