import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {fileURLToPath} from 'node:url';
import {buildEnvironment} from '../cli/environment.js';
import {findFreePort} from './testContext.js';

const PRODUCTION_ENTRY_URL = new URL('../../src/main.js', import.meta.url);

/** The `application_name` of a server process's database connections. */
export const SERVER_APPLICATION_NAME = 'server-process';

function waitUntilListening(child) {
  return new Promise((resolve, reject) => {
    child.stdout.on('data', chunk => chunk.includes('listening') && resolve());
    child.on('exit', exitCode =>
      reject(new Error(`server exited with exitCode=${exitCode} at start-up`)),
    );
  });
}

/**
 * Runs the production entry point in a child process, on a free loopback port.
 * @param {object} options
 * @param {object} options.config See `buildTestConfig`.
 * @param {string} options.gatewayUrl A GatewayStub's URL, used for Kannel, Midtrans and BMKG.
 * @param {URL} [options.entryUrl] Another script that prints `listening` when it is ready.
 * @returns {Promise<{url: string, pid: number, stopProcess: (signal: string) => Promise<number | null>}>}
 *   `stopProcess` resolves with the exit code.
 */
export async function startServerProcess({
  config,
  gatewayUrl,
  entryUrl = PRODUCTION_ENTRY_URL,
}) {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const environment = buildEnvironment({
    NODE_ENV: 'production',
    DATABASE_URL: config.databaseUrl,
    PGAPPNAME: SERVER_APPLICATION_NAME,
    PORT: port,
    PUBLIC_URL: url,
    UPLOAD_DIRECTORY: config.uploadDirectory,
    KANNEL_URL: gatewayUrl,
    MIDTRANS_SNAP_URL: gatewayUrl,
    MIDTRANS_API_URL: gatewayUrl,
    BMKG_BASE_URL: gatewayUrl,
    LOG_LEVEL: 'info',
  });
  const child = spawn(process.execPath, [fileURLToPath(entryUrl)], {
    env: {...process.env, ...environment},
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const pendingExit = once(child, 'exit');
  await waitUntilListening(child);
  return {
    url,
    pid: child.pid,
    async stopProcess(signal) {
      child.kill(signal);
      const [exitCode] = await pendingExit;
      return exitCode;
    },
  };
}
