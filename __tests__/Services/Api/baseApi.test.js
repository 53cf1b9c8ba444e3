import {selectIsOffline} from '../../../src/Reducers/networkSlice';
import {selectIsSessionExpired} from '../../../src/Reducers/sessionSlice';
import {getServerTime} from '../../../src/Reducers/settingsSlice';
import {loadStore} from '../../../src/Reducers/store';
import {getBooking} from '../../../src/Services/Api/bookingsApi';
import {eraseLocalAccount, startSession} from '../../../src/Services/session';
import {buildBooking, buildProfile} from '../../support/builders';
import {createSignedInAdapters} from '../../support/fakeAdapters';
import {api} from '../../support/renderApp';

let store;

const stubBooking = () => api.onGet('/bookings/booking-1');
const fetchBooking = () =>
  store.dispatch(getBooking.initiate('booking-1', {forceRefetch: true}));
const getCacheKeys = () => Object.keys(store.getState().offlineCache);

beforeEach(async () => {
  store = await loadStore(await createSignedInAdapters(buildProfile()));
  stubBooking().reply(200, buildBooking());
});

describe('the offline state', () => {
  it.each([
    ['a network error', () => stubBooking().networkError(), true],
    ["a proxy's 502", () => stubBooking().reply(502, '<html>'), true],
    ["a captive portal's 200", () => stubBooking().reply(200, '<html>'), true],
    [
      "the API's own 500",
      () => stubBooking().reply(500, {code: 'internal_error'}),
      false,
    ],
  ])('after %s', async (description, stubReply, expectedIsOffline) => {
    stubReply();

    await fetchBooking();

    expect(selectIsOffline(store.getState())).toBe(expectedIsOffline);
  });
});

describe('the server clock', () => {
  it('follows the Date header', async () => {
    stubBooking().reply(200, buildBooking(), {
      date: 'Sun, 10 Jan 2027 05:00:00 GMT',
    });

    await fetchBooking();

    expect(getServerTime(store.getState())).toBe(
      Date.parse('2027-01-10T05:00:00Z'),
    );
  });
});

describe('personal data', () => {
  it('stays cached when a 401 expires the session', async () => {
    await fetchBooking();
    stubBooking().reply(401, {code: 'unauthorized'});

    await fetchBooking();

    expect(selectIsSessionExpired(store.getState())).toBe(true);
    expect(getCacheKeys()).toEqual(['getBooking("booking-1")']);
  });

  it('is removed when another profile signs in', async () => {
    await fetchBooking();

    await store.dispatch(
      startSession({
        token: 'other-token',
        profile: buildProfile({id: 'profile-2'}),
      }),
    );

    expect(getCacheKeys()).toEqual([]);
  });

  it('is not cached from a reply that arrives after sign-out', async () => {
    stubBooking().reply(async () => {
      await store.dispatch(eraseLocalAccount());
      return [200, buildBooking()];
    });

    await fetchBooking();
    await jest.advanceTimersByTimeAsync(100);

    expect(getCacheKeys()).toEqual([]);
  });
});
