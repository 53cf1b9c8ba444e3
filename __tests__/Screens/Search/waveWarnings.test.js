import {screen} from '@testing-library/react-native';
import {buildDeparture} from '../../support/builders';
import {buildForecast} from '../../support/guideBuilders';
import {api, getCurrentRoute, renderApp, user} from '../../support/renderApp';

const CAUTION = {waveMaxM: 2.5, warningLevel: 'caution'};
const DANGER = {waveMaxM: 4, warningLevel: 'danger'};

const stubForecast = overridesByStartHour =>
  api
    .onGet('/weather')
    .reply(200, {items: buildForecast(overridesByStartHour)});

function renderSearch({departure = buildDeparture(), ...params} = {}) {
  api.onGet('/departures').reply(200, {items: [departure], nextDate: null});
  return renderApp({
    route: ['DepartureSearch', {mode: 'ferry', date: '2027-01-12', ...params}],
  });
}

describe('wave warnings in DepartureSearchScreen', () => {
  it('shows the height of another day on the date strip', async () => {
    stubForecast({'2027-01-11T00': CAUTION});

    await renderSearch();

    expect(
      screen.getByRole('radio', {
        name: 'Mon 11 Jan 2027, waves up to 2.5 m, Caution',
      }),
    ).toBeOnTheScreen();
  });

  it('shows the height without a warning at 2.4 m', async () => {
    stubForecast({'2027-01-12T06': {waveMaxM: 2.4}});

    await renderSearch();

    expect(screen.getByText('Waves 0.8–2.4 m on this day')).toBeOnTheScreen();
    expect(screen.queryByText(/may be delayed/)).toBeNull();
  });

  it('shows caution at 2.5 m', async () => {
    stubForecast({'2027-01-12T06': CAUTION});

    await renderSearch();

    expect(
      screen.getByText('Sailings may be delayed or cancelled.'),
    ).toBeOnTheScreen();
  });

  it('shows danger at 4.0 m and keeps Book enabled', async () => {
    stubForecast({'2027-01-12T06': DANGER});

    await renderSearch();

    expect(screen.getByText(/Check with the operator/)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: /^Book /})).toBeEnabled();
  });

  it('warns of waves after midnight for an overnight sailing', async () => {
    stubForecast({'2027-01-12T18': DANGER});

    await renderSearch({
      departure: buildDeparture({arriveAt: '2027-01-12T23:00:00.000Z'}),
    });

    expect(screen.getByText('Waves up to 4.0 m overnight')).toBeOnTheScreen();
  });

  it('says that the forecast covers only part of the day', async () => {
    stubForecast();

    await renderSearch({date: '2027-01-13'});

    expect(screen.getByText('Some hours have no forecast.')).toBeOnTheScreen();
  });

  it('says that a later day has no forecast', async () => {
    stubForecast();

    await renderSearch({date: '2027-01-20'});

    expect(screen.getByText('No wave forecast on this day')).toBeOnTheScreen();
  });

  it('says that the forecast failed to load', async () => {
    api.onGet('/weather').reply(500, {code: 'internal_error'});

    await renderSearch();

    expect(
      screen.getByText('The wave forecast did not load'),
    ).toBeOnTheScreen();
  });

  it('opens Weather from the banner', async () => {
    stubForecast({'2027-01-12T06': CAUTION});
    await renderSearch();

    await user.press(screen.getByText('Waves up to 2.5 m on this day'));

    expect(getCurrentRoute().name).toBe('Weather');
  });

  it('shows no waves for flights', async () => {
    stubForecast({'2027-01-12T06': DANGER});

    await renderSearch({mode: 'flight'});

    expect(screen.queryByText(/Waves/)).toBeNull();
  });
});
