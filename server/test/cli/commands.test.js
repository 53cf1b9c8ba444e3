import {execFile} from 'node:child_process';
import {fileURLToPath} from 'node:url';
import {promisify} from 'node:util';
import {describe, expect, it, onTestFinished} from 'vitest';
import {dropDatabase} from '../../dev/database.js';
import {insertOperator} from '../support/factories.js';
import {startHttpStub} from '../support/httpStub.js';
import {requestAs} from '../support/requests.js';
import {signInByCode} from '../support/signInRequests.js';
import {findFreePort, testContext} from '../support/testContext.js';
import {setUpTestServer} from '../support/testServer.js';
import {buildEnvironment} from './environment.js';

setUpTestServer();

function runScript(commandLine, variables) {
  const {databaseUrl, uploadDirectory} = testContext.config;
  const execution = promisify(execFile)(
    process.execPath,
    commandLine.split(' '),
    {
      cwd: new URL('../..', import.meta.url),
      env: buildEnvironment({
        DATABASE_URL: databaseUrl,
        UPLOAD_DIRECTORY: uploadDirectory,
        ...variables,
      }),
    },
  );
  onTestFinished(() => execution.child.kill('SIGKILL'));
  return execution;
}

const expectFailure = (execution, expectedLine) =>
  expect(execution).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(expectedLine),
  });

async function createEmptyDatabase() {
  const url = new URL(testContext.config.databaseUrl);
  url.pathname += '_empty';
  await dropDatabase(url.href);
  await testContext.db.query(
    `CREATE DATABASE "${url.pathname.slice(1)}" TEMPLATE template0 ENCODING 'UTF8'`,
  );
  onTestFinished(() => dropDatabase(url.href));
  return url.href;
}

describe('migrate', () => {
  it('applies each migration once', async () => {
    const variables = {DATABASE_URL: await createEmptyDatabase()};

    const firstRun = await runScript('src/cli/migrate.js', variables);
    const secondRun = await runScript('src/cli/migrate.js', variables);

    expect(firstRun.stdout).toMatch(/^Applied migrations: \d+_accounts/);
    expect(secondRun.stdout).toBe('Applied migrations: none\n');
  });
});

describe('operator:grant and operator:revoke', () => {
  it('creates an operator for a phone typed with spaces', async () => {
    await runScript('src/cli/setRole.js operator 0812 5550 0142');

    const {profile} = await signInByCode('+6281255500142');
    expect(profile.role).toBe('operator');
  });

  it('takes the role from an open session', async () => {
    const operator = await insertOperator();

    await runScript(`src/cli/setRole.js traveller ${operator.phone}`);

    expect(await requestAs(operator).get('/operator/summary')).toMatchObject({
      status: 403,
    });
  });

  it.each([
    ['operator', /usage: npm run operator:grant/],
    ['traveller 081255500142', /\+6281255500142 was not found/],
  ])('fails for the arguments "%s"', async (argumentText, expectedLine) => {
    await expectFailure(
      runScript(`src/cli/setRole.js ${argumentText}`),
      expectedLine,
    );
  });
});

describe('start', () => {
  async function buildServerVariables(overrides) {
    const {baseUrl} = await startHttpStub({status: 503});
    return {
      PORT: await findFreePort(),
      BMKG_BASE_URL: baseUrl,
      KANNEL_URL: baseUrl,
      MIDTRANS_API_URL: baseUrl,
      MIDTRANS_SNAP_URL: baseUrl,
      ...overrides,
    };
  }

  const runServer = async overrides =>
    runScript('src/main.js', await buildServerVariables(overrides));

  it('names a missing variable', async () => {
    await expectFailure(
      runServer({KANNEL_PASSWORD: ''}),
      /^invalid configuration: KANNEL_PASSWORD is missing\n$/,
    );
  });

  it('names an unreachable database without its password', async () => {
    const DATABASE_URL = `postgres://layar:secret@127.0.0.1:${await findFreePort()}/layar`;

    await expectFailure(
      runServer({DATABASE_URL}),
      /^(?!.*secret)cannot connect to PostgreSQL at 127.0.0.1.*DATABASE_URL\n$/,
    );
  });

  it('refuses a database that is not migrated', async () => {
    await expectFailure(
      runServer({DATABASE_URL: await createEmptyDatabase()}),
      /run npm run migrate/,
    );
  });

  it('refuses an upload directory that cannot be written', async () => {
    await expectFailure(
      runServer({UPLOAD_DIRECTORY: fileURLToPath(import.meta.url)}),
      /check UPLOAD_DIRECTORY/,
    );
  });

  it('exits cleanly on SIGTERM while an event stream is open', async () => {
    const variables = await buildServerVariables();
    const execution = runScript('src/main.js', variables);
    const openStream = () => fetch(`http://127.0.0.1:${variables.PORT}/events`);
    await expect
      .poll(openStream, {timeout: 30_000})
      .toHaveProperty('status', 200);

    execution.child.kill('SIGTERM');

    await expect(execution).resolves.toMatchObject({stderr: ''});
  });
});
