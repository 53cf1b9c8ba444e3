import {screen} from '@testing-library/react-native';
import {buildProfile} from '../../support/builders';
import {buildShuttleFare} from '../../support/listings';
import {
  advanceTime,
  api,
  getCurrentRoute,
  renderApp,
  user,
} from '../../support/renderApp';

const FARES = [
  buildShuttleFare({
    id: 'motorbike-fare',
    vehicle: 'motorbike',
    seats: 1,
    priceIdr: 50_000,
  }),
  buildShuttleFare({id: 'car-fare', vehicle: 'car', seats: 4}),
];

const getButton = name => screen.getByRole('button', {name});
const getRadio = name => screen.getByRole('radio', {name});

async function renderWithZone(params, fares = FARES) {
  api.onGet('/shuttle-fares').reply(200, {items: fares});
  await renderApp({route: ['Shuttle', params], profile: buildProfile()});
  await user.press(getButton('Zone: Choose'));
  await user.press(getRadio(/^Tambak/));
}

describe('ShuttleScreen', () => {
  it('carries the route params into the checkout draft', async () => {
    const params = {
      shuttleDirection: 'drop_at_port',
      pickupAt: '2027-01-11T23:30:00.000Z',
      pax: 3,
    };
    await renderWithZone(params);
    await user.paste(screen.getByLabelText('Pickup address'), ' Pondok Nyiur ');

    await user.press(getButton('Continue'));

    expect(getCurrentRoute().params.draft.input).toEqual({
      ...params,
      type: 'shuttle',
      shuttleFareId: 'car-fare',
      pickupAddress: 'Pondok Nyiur',
    });
  });

  it('marks a vehicle with fewer seats than pax as too small', async () => {
    await renderWithZone({pax: 2});

    expect(getRadio(/Motorbike/)).toHaveTextContent(/Too small/);
    expect(getRadio(/Motorbike/)).toBeDisabled();
  });

  it('blocks Continue when no vehicle seats pax', async () => {
    await renderWithZone({pax: 10});

    expect(
      screen.getByText(/No vehicle in this zone seats 10/),
    ).toBeOnTheScreen();
    expect(getButton('Continue')).toBeDisabled();
  });

  it('blocks Continue when the pickup falls under 3 h ahead while the screen is open', async () => {
    jest.setSystemTime(new Date('2027-01-10T10:00:00+07:00'));
    await renderWithZone({pickupAt: '2027-01-10T13:01:00+07:00'});

    await advanceTime(2 * 60_000);

    expect(
      screen.getByText('Book at least 3 hours ahead: 13:05 WIB or later.'),
    ).toBeOnTheScreen();
    expect(getButton('Continue')).toBeDisabled();
  });

  it('names the date when the earliest pickup is after midnight', async () => {
    jest.setSystemTime(new Date('2027-01-10T22:12:00+07:00'));

    await renderWithZone({});

    expect(screen.getByText(/11 Jan 01:15 WIB or later/)).toBeOnTheScreen();
  });

  it('proposes tomorrow once the earliest pickup has passed midnight', async () => {
    jest.setSystemTime(new Date('2027-01-10T20:54:30+07:00'));
    await renderWithZone({});
    await advanceTime(60_000);

    await user.press(getButton('Pickup date and time: Choose'));
    await user.press(getButton('Done'));

    expect(screen.getByText('Tomorrow, 00:00 WIB')).toBeOnTheScreen();
  });

  it('shows the missing fields on Continue', async () => {
    await renderWithZone({});

    await user.press(getButton('Continue'));

    expect(screen.getByText(/Enter an address/)).toBeOnTheScreen();
    expect(screen.getByText('Choose when to be picked up.')).toBeOnTheScreen();
  });

  it('asks for a zone again after the port changes', async () => {
    await renderWithZone({}, [
      ...FARES,
      buildShuttleFare({port: 'mainland', zone: 'Kota Gresik'}),
    ]);

    await user.press(getRadio('Gresik port'));

    expect(getButton('Zone: Choose')).toBeOnTheScreen();
  });

  it('shows the empty state for a port without fares', async () => {
    api.onGet('/shuttle-fares').reply(200, {items: FARES});

    await renderApp({route: ['Shuttle', {port: 'mainland'}]});

    expect(
      screen.getByText('No shuttles at Gresik port yet'),
    ).toBeOnTheScreen();
  });
});
