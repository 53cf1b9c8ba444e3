import {screen} from '@testing-library/react-native';
import {pressButton} from '../../../support/interactions';
import {pickHour, renderOperatorScreen} from '../../../support/operatorActions';
import {api, getRequests, user} from '../../../support/renderApp';
import {buildVoyage} from '../../../support/voyageBuilders';

const VOYAGE_URL = '/voyages/voyage-1';

const stubVoyage = overrides =>
  api.onGet(VOYAGE_URL).reply(200, buildVoyage(overrides));

async function startAction(actionName, overrides) {
  stubVoyage(overrides);
  await renderOperatorScreen('Voyage', {voyageId: 'voyage-1'});
  await pressButton(actionName);
}

describe('editing a voyage', () => {
  it('asks before a change of time notifies a booking made meanwhile', async () => {
    await startAction('Edit departure', {activeBookingCount: 0});
    await pickHour('Departure time', '10');
    stubVoyage({activeBookingCount: 1});

    await pressButton('Save');

    expect(
      await screen.findByText(/1 booking will get a notification/),
    ).toBeOnTheScreen();
    expect(getRequests('put', VOYAGE_URL)).toEqual([]);
  });

  it('keeps the duration when the departure moves past the arrival', async () => {
    await startAction('Edit departure', {
      departAt: '2027-01-12T02:00:00.000Z',
      arriveAt: '2027-01-12T05:30:00.000Z',
    });

    await pickHour('Departure time', '13');

    expect(screen.getByLabelText('Arrival time: 16:30 WIB')).toBeOnTheScreen();
  });

  it('refuses a capacity below seatsSold', async () => {
    await startAction('Edit departure');

    await user.paste(screen.getByLabelText('Executive seats'), '1');

    expect(
      await screen.findByText('Capacity cannot be below the 2 already sold.'),
    ).toBeOnTheScreen();
  });

  it('refuses to remove a class that has sold seats', async () => {
    await startAction('Edit departure');
    await user.press(screen.getByRole('checkbox', {name: 'Executive'}));

    await pressButton('Save');

    expect(
      await screen.findByText('A class with bookings cannot be removed.'),
    ).toBeOnTheScreen();
  });
});

describe('delaying a voyage', () => {
  it('omits departAt when the new time is unknown', async () => {
    await startAction('Delay departure');
    await user.press(screen.getByText('Not known yet'));

    await pressButton('Announce delay');

    expect(getRequests('post', `${VOYAGE_URL}/delay`)[0].body).toEqual({
      statusReason: 'high_waves',
      statusNote: '',
    });
  });

  it('refuses a time before the scheduled one', async () => {
    await startAction('Delay departure');
    await pickHour('Departure time', '08');

    await pressButton('Announce delay');

    expect(
      await screen.findByText('Choose a time after Tue 12 Jan · 09:00.'),
    ).toBeOnTheScreen();
  });
});

describe('cancelling a voyage', () => {
  it('states the bookings and money affected at the time of asking', async () => {
    await startAction('Cancel departure', {
      activeBookingCount: 1,
      paidIdr: 305_000,
    });
    stubVoyage({activeBookingCount: 41, paidIdr: 12_505_000});

    await pressButton('Continue');

    expect(
      await screen.findByText(
        /^Cancels 41 bookings; Rp12,505,000 will be owed/,
      ),
    ).toBeOnTheScreen();
  });

  it('offers Retry instead of the dialog when the figures fail to load', async () => {
    await startAction('Cancel departure');
    api.onGet(VOYAGE_URL).reply(500, {code: 'internal_error', params: {}});

    await pressButton('Continue');

    expect(await screen.findByText('Retry')).toBeOnTheScreen();
    expect(screen.queryByText('Yes, cancel it')).toBeNull();
  });
});
