import { once } from 'node:events';
import { createServer } from 'node:http';

/** An HTTP server of a test's own, on a free port. */
export async function serveOnLoopback(answer) {
  const server = createServer(answer).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close: () => server.close().closeAllConnections(),
  };
}
