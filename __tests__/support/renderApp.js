import {act, render, screen, userEvent} from '@testing-library/react-native';
import MockAdapter from 'axios-mock-adapter';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import App from '../../App';
import {navigationRef} from '../../src/Navigators/navigationRef';
import {httpClient} from '../../src/Services/Api/httpClient';
import {CONFIG} from './builders';
import {createFakeAdapters, createSignedInAdapters} from './fakeAdapters';

/** Sunday 10 January, 10:00 WIB. */
const TEST_START_TIME = '2027-01-10T03:00:00.000Z';
// Long enough for the store to load, and for RTK Query's batched updates.
const SETTLE_DELAY_MS = 50;
const SAFE_AREA_METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 44, right: 0, bottom: 24, left: 0},
};

/** The server. A request that a test gave no reply for gets `not_found`. */
export const api = new MockAdapter(httpClient);

export const user = userEvent.setup({advanceTimers: jest.advanceTimersByTime});

beforeEach(() => {
  jest.useFakeTimers({now: new Date(TEST_START_TIME)});
  api.reset();
  api.onGet('/config').reply(200, CONFIG);
});

/** Advances the fake clock, and renders what that causes. */
export const advanceTime = durationMs =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

/**
 * Starts the whole app on fake adapters. Define the server's replies first; a reply for the same
 * method and path can be replaced later.
 * @param {object} [options]
 * @param {[string, object?]} [options.route] The screen to open, and its params.
 * @param {object} [options.profile] Starts signed in as this profile.
 * @param {object} [options.adapters] Pass those of an earlier call to restart the app.
 * @returns {Promise<object>} The adapters.
 */
export async function renderApp({
  route,
  profile,
  adapters = createFakeAdapters(),
} = {}) {
  if (profile) {
    await createSignedInAdapters(profile, adapters);
    api.onGet('/me').reply(200, profile);
  }
  api.onAny(/./).reply(404, {code: 'not_found', params: {}});
  if (!screen.isDetached) {
    screen.unmount();
  }
  render(
    <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
      <App deviceAdapters={adapters} />
    </SafeAreaProvider>,
  );
  await advanceTime(SETTLE_DELAY_MS);
  await advanceTime(SETTLE_DELAY_MS);
  if (route) {
    await act(async () => navigationRef.navigate(...route));
    await advanceTime(SETTLE_DELAY_MS);
  }
  return adapters;
}

/** Returns the `{name, params}` of the screen on top. */
export const getCurrentRoute = () => navigationRef.getCurrentRoute();

/** Returns the requests that were sent to a path, with their JSON `body`. */
export const getRequests = (method, url) =>
  api.history[method]
    .filter(request => request.url === url)
    .map(request => ({
      ...request,
      body:
        typeof request.data === 'string'
          ? JSON.parse(request.data)
          : request.data,
    }));
