import {once} from 'node:events';
import {createServer} from 'node:http';
import {onTestFinished} from 'vitest';

/**
 * Serves `handleRequest` on a loopback port until the calling test ends.
 * @returns {Promise<{baseUrl: string, requests: import('node:http').IncomingMessage[]}>}
 */
export async function startHttpServer(handleRequest) {
  const requests = [];
  const server = createServer((req, res) => {
    requests.push(req);
    handleRequest(req, res);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.close();
    server.closeAllConnections();
  });
  return {baseUrl: `http://127.0.0.1:${server.address().port}`, requests};
}

/** Starts a server that gives every request the same response. */
export const startHttpStub = ({status = 200, body = ''}) =>
  startHttpServer((req, res) => res.writeHead(status).end(body));
