import {once} from 'node:events';
import express from 'express';

/**
 * The HTTP server that replaces every external service for a server process.
 * It records SMS as Kannel's sendsms interface, and answers 404 to BMKG and Midtrans requests.
 */
export class GatewayStub {
  smsMessages = [];
  #httpServer;
  #smsResponseBarrier = Promise.resolve();

  async start() {
    const app = express();
    app.get('/cgi-bin/sendsms', async (req, res) => {
      this.smsMessages.push({phone: req.query.to, text: req.query.text});
      await this.#smsResponseBarrier;
      res.sendStatus(202);
    });
    this.#httpServer = app.listen(0, '127.0.0.1');
    await once(this.#httpServer, 'listening');
    this.url = `http://127.0.0.1:${this.#httpServer.address().port}`;
  }

  stop() {
    this.#httpServer.close();
    this.#httpServer.closeAllConnections();
  }

  /**
   * Leaves SMS requests unanswered, which keeps the request or job that sent them running.
   * @returns {() => void} Answers them.
   */
  blockSmsResponses() {
    let unblockResponses;
    this.#smsResponseBarrier = new Promise(resolve => {
      unblockResponses = resolve;
    });
    return unblockResponses;
  }
}
