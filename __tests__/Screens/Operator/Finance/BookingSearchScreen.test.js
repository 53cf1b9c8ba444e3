import {screen} from '@testing-library/react-native';
import {buildBooking} from '../../../support/builders';
import {pressButton} from '../../../support/interactions';
import {renderOperatorScreen} from '../../../support/operatorActions';
import {advanceTime, api, getRequests, user} from '../../../support/renderApp';

const stubMatches = items =>
  api.onGet('/operator/bookings').reply(200, {items});

async function searchBookings(query) {
  await renderOperatorScreen('BookingSearch');
  await user.type(screen.getByLabelText('Reference, name or phone'), query);
  await advanceTime(400);
  await advanceTime(100);
}

const getSentQueries = () =>
  getRequests('get', '/operator/bookings').map(({params}) => params.query);

describe('BookingSearchScreen', () => {
  it('sends one trimmed query after typing pauses', async () => {
    stubMatches([]);

    await searchBookings(' ridwan ');

    expect(getSentQueries()).toEqual(['ridwan']);
  });

  it('sends no query of fewer than 3 characters', async () => {
    await searchBookings('si ');

    expect(getSentQueries()).toEqual([]);
  });

  it('names the passenger who matched', async () => {
    stubMatches([buildBooking()]);

    await searchBookings('ridwan');

    expect(screen.getByText('Muhammad Ridwan')).toBeVisible();
  });

  it('labels a booking whose personal data was erased', async () => {
    stubMatches([buildBooking({passengers: [], contactPhone: null})]);

    await searchBookings('4F7K2Q');

    expect(screen.getByText('Deleted account')).toBeVisible();
  });

  it('says that 30 matches may not be all', async () => {
    stubMatches(
      Array.from({length: 30}, (_, index) => buildBooking({id: String(index)})),
    );

    await searchBookings('siti');

    expect(screen.getByText(/^These are the 30 newest/)).toBeVisible();
  });

  it('repeats a failed search on Retry', async () => {
    api.onGet('/operator/bookings').reply(500, {code: 'internal_error'});
    await searchBookings('siti');

    await pressButton('Retry');

    expect(getSentQueries()).toEqual(['siti', 'siti']);
  });
});
