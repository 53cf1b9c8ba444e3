import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {fileURLToPath} from 'node:url';
import {findFreePort} from './testContext.js';

const PRODUCTION_ENTRY_URL = new URL('../../src/main.js', import.meta.url);

const buildEnvironment = ({config, gatewayUrl, port}) => ({
  NODE_ENV: 'production',
  DATABASE_URL: config.databaseUrl,
  HOST: '127.0.0.1',
  PORT: port,
  PUBLIC_URL: `http://127.0.0.1:${port}`,
  AUTH_SECRET: config.authSecret,
  UPLOAD_DIRECTORY: config.uploadDirectory,
  TRUST_PROXY_HOPS: config.trustProxyHops,
  SUPPORT_PHONE: config.supportPhone,
  BANK_NAME: config.bankAccount.bankName,
  BANK_ACCOUNT_NUMBER: config.bankAccount.accountNumber,
  BANK_ACCOUNT_HOLDER: config.bankAccount.accountHolder,
  KANNEL_URL: gatewayUrl,
  KANNEL_USERNAME: 'stub',
  KANNEL_PASSWORD: 'stub',
  SMS_SENDER: 'stub',
  MIDTRANS_SERVER_KEY: 'stub',
  MIDTRANS_SNAP_URL: gatewayUrl,
  MIDTRANS_API_URL: gatewayUrl,
  BMKG_BASE_URL: gatewayUrl,
  LOG_LEVEL: 'info',
});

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
  const child = spawn(process.execPath, [fileURLToPath(entryUrl)], {
    env: {...process.env, ...buildEnvironment({config, gatewayUrl, port})},
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const pendingExit = once(child, 'exit');
  await waitUntilListening(child);
  return {
    url: `http://127.0.0.1:${port}`,
    pid: child.pid,
    async stopProcess(signal) {
      child.kill(signal);
      const [exitCode] = await pendingExit;
      return exitCode;
    },
  };
}
