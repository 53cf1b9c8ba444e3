import {finished} from 'node:stream';
import {Router} from 'express';
import {requireSession} from '../../middleware/authentication.js';

// Keeps proxies and carrier gateways from closing an idle stream.
const HEARTBEAT_INTERVAL_MS = 25_000;
// Bounds the client's buffer, and how long a revoked session still receives events.
const STREAM_LIFETIME_MS = 600_000;
const MAX_UNSENT_BYTES = 256 * 1024;

export function createEventRoutes({eventHub}) {
  const router = Router();

  router.get('/events', (req, res) => {
    if (req.sessionToken) {
      requireSession(req);
    }
    res.writeHead(200, {
      'Content-Type': 'text/event-stream',
      'Cache-Control': 'no-store, no-transform',
      'X-Accel-Buffering': 'no',
    });

    function writeText(text) {
      if (res.writableLength > MAX_UNSENT_BYTES) {
        res.destroy();
      } else if (!res.writableEnded) {
        res.write(text);
      }
    }
    const endStream = () => res.end();
    const sendHeartbeat = () => writeText('event: heartbeat\ndata: {}\n\n');

    const removeSubscriber = eventHub.addSubscriber({
      profileId: req.profile?.id,
      writeText,
      endStream,
    });
    const heartbeatTimer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
    const lifetimeTimer = setTimeout(endStream, STREAM_LIFETIME_MS);
    // Unlike a close listener, this also runs if the client left during the session look-up.
    finished(res, () => {
      removeSubscriber();
      clearInterval(heartbeatTimer);
      clearTimeout(lifetimeTimer);
    });
    sendHeartbeat();
  });

  return router;
}
