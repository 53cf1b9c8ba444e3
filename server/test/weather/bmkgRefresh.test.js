import {describe, expect, it, vi} from 'vitest';
import {createBmkgGateway} from '../../src/gateways/bmkgGateway.js';
import {buildBmkgIssue} from '../support/bmkgIssues.js';
import {fetchWeather, storeForecasts} from '../support/forecasts.js';
import {startHttpServer} from '../support/httpStub.js';
import {testContext} from '../support/testContext.js';
import {setUpTestServer} from '../support/testServer.js';

setUpTestServer();

const serveIssues = options => (req, res) => {
  const [, code] = /^\/perairan\/(.+)\.json$/.exec(req.url);
  res.end(JSON.stringify(buildBmkgIssue({code, ...options})));
};

function redirectToHtml(req, res) {
  if (req.url === '/') {
    res.end('<!doctype html><title>BMKG</title>');
  } else {
    res.writeHead(302, {Location: '/'}).end();
  }
}

async function refreshFromServer(handleRequest, timeoutMs) {
  const {baseUrl, requests} = await startHttpServer(handleRequest);
  const gateway = createBmkgGateway({
    baseUrl,
    contactUrl: 'https://api.example.com',
    timeoutMs,
  });
  await storeForecasts(gateway.fetchForecast);
  return requests;
}

describe('refreshing from BMKG', () => {
  it('requests the six sea areas', async () => {
    const requests = await refreshFromServer(serveIssues());

    expect(requests.map(({url}) => url).sort()).toEqual(
      ['M.21', 'P.O.02', 'P.O.03', 'P.O.05', 'P.O.06', 'P.O.14'].map(
        code => `/perairan/${code}.json`,
      ),
    );
  });

  it('names the app and its address in User-Agent', async () => {
    const [request] = await refreshFromServer(serveIssues());

    expect(request.headers['user-agent']).toBe(
      'LayarBawean (+https://api.example.com)',
    );
  });

  it.each([
    [2.4, 'none'],
    [2.5, 'caution'],
    [3.9, 'caution'],
    [4.0, 'danger'],
    [20.6, 'danger'],
  ])(
    'serves a %f m point with warningLevel=%s',
    async (waveMaxM, warningLevel) => {
      await refreshFromServer(
        serveIssues({pointsByHour: {4: {wave_height: waveMaxM}}}),
      );

      const {items} = await fetchWeather();
      expect(items[0]).toMatchObject({waveMaxM, warningLevel});
    },
  );
});

describe.each([
  {failure: '200 with HTML after a redirect', handleRequest: redirectToHtml},
  {
    failure: '200 with an expired issue',
    handleRequest: serveIssues({valid_to: '2026-04-04 00:00 UTC'}),
  },
  {
    failure: '200 with another area',
    handleRequest: serveIssues({code: 'M.01'}),
  },
  {
    failure: '403',
    handleRequest: (req, res) => res.writeHead(403).end('Blocked'),
  },
  {
    failure: '404 with XML',
    handleRequest: (req, res) => res.writeHead(404).end('<Error/>'),
  },
  {failure: 'a closed connection', handleRequest: req => req.socket.destroy()},
  {
    failure: 'a body that never ends',
    handleRequest: (req, res) => res.write('{'),
    timeoutMs: 50,
  },
])('after $failure', ({handleRequest, timeoutMs}) => {
  it('serves the stored rows with their fetchedAt', async () => {
    await refreshFromServer(serveIssues());
    const storedWeather = await fetchWeather();
    testContext.clock.advanceTime(1, 'hours');

    await refreshFromServer(handleRequest, timeoutMs);

    expect(await fetchWeather()).toEqual(storedWeather);
  });

  it('logs each failed area', async () => {
    const logWarning = vi.spyOn(testContext.logger, 'warn');

    await refreshFromServer(handleRequest, timeoutMs);

    expect(logWarning).toHaveBeenCalledTimes(6);
  });
});
