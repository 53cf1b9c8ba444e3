import {once} from 'node:events';
import {createServer} from 'node:http';
import {startJobRunner} from './jobs/jobRunner.js';

// Longer than a reverse proxy's usual 60 s, so that the proxy closes first.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const IDLE_SWEEP_INTERVAL_MS = 50;

async function drainRequests(httpServer) {
  // A keep-alive connection that is busy during close() would otherwise stay open.
  httpServer.prependListener('request', (req, res) =>
    res.setHeader('Connection', 'close'),
  );
  const timer = setInterval(
    () => httpServer.closeIdleConnections(),
    IDLE_SWEEP_INTERVAL_MS,
  );
  await new Promise(resolve => httpServer.close(resolve));
  clearInterval(timer);
}

/**
 * Starts the event hub, the job runner and the HTTP server.
 * @returns {Promise<() => Promise<void>>} Stops them after running requests and jobs finish.
 */
export async function startServer(context, app) {
  await context.eventHub.start();
  const jobRunner = await startJobRunner(context);
  const httpServer = createServer(
    {keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS},
    app,
  );
  await once(
    httpServer.listen(context.config.port, context.config.host),
    'listening',
  );

  return async function stopServer() {
    await Promise.all([
      drainRequests(httpServer),
      jobRunner.stop(),
      context.eventHub.stop(),
    ]);
    await context.eventHub.flushDepartureChanges();
    await context.db.end();
  };
}

/** Waits for SIGTERM or SIGINT, then calls `stopServer`. */
export async function stopOnSignals(stopServer) {
  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  await stopServer();
}
