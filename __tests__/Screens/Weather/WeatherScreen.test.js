import {act, screen} from '@testing-library/react-native';
import {buildForecast, buildPeriod} from '../../support/guideBuilders';
import {advanceTime, api, renderApp, user} from '../../support/renderApp';

const route = ['Weather'];

function renderWeather(items) {
  api.onGet('/weather').reply(200, {items});
  return renderApp({route});
}

async function restartOffline(adapters, time) {
  await advanceTime(1_000);
  api.onGet('/weather').networkError();
  act(() => adapters.network.setConnected(false));
  jest.setSystemTime(new Date(time));
  await renderApp({route, adapters});
}

describe('WeatherScreen', () => {
  it('shows the conditions of the current period', async () => {
    await renderWeather(
      buildForecast({
        '2027-01-10T00': {waveMinM: 0.3, waveMaxM: 0.5, windKt: 7},
      }),
    );

    expect(screen.getByText('0.3–0.5 m')).toBeOnTheScreen();
    expect(
      screen.getByText('Partly cloudy · wind 7 kt from the west'),
    ).toBeOnTheScreen();
  });

  it('shows the current date and time in WIB', async () => {
    jest.setSystemTime(new Date('2027-01-10T17:05:00Z'));

    await renderWeather(buildForecast());

    expect(screen.getByText('Mon 11 Jan · 00:05 WIB')).toBeOnTheScreen();
  });

  it('shows the source and fetchedAt', async () => {
    await renderWeather([buildPeriod({fetchedAt: '2027-01-10T02:00:00Z'})]);

    expect(
      screen.getByText('Source: BMKG · updated at 09:00 WIB'),
    ).toBeOnTheScreen();
  });

  it('names the peak in the label of the chart', async () => {
    await renderWeather(
      buildForecast({
        '2027-01-11T06': {waveMaxM: 20.6, warningLevel: 'danger'},
      }),
    );

    expect(
      screen.getByRole('img', {name: /20.6 m, from Mon 11 Jan · 13:00/}),
    ).toBeOnTheScreen();
  });

  it('expands a day to its periods', async () => {
    await renderWeather(buildForecast());

    await user.press(screen.getByText('Tomorrow'));

    expect(screen.getByText('Sun 19:00–01:00 WIB')).toBeOnTheScreen();
    expect(screen.getByText('13:00–19:00 WIB')).toBeOnTheScreen();
  });

  it('shows the forecast of the selected area', async () => {
    api
      .onGet('/weather')
      .reply(({params}) => [
        200,
        {items: [buildPeriod({windKt: params.area === 'M.21' ? 25 : 12})]},
      ]);
    await renderApp({route});

    await user.press(screen.getByRole('radio', {name: 'East Java Sea'}));

    expect(await screen.findByText(/wind 25 kt from/)).toBeOnTheScreen();
  });

  it('marks an incomplete crossing', async () => {
    await renderWeather([buildPeriod({isIncomplete: true})]);

    expect(screen.getByText('Incomplete forecast')).toBeOnTheScreen();
  });

  it('says that an empty forecast is not a calm sea', async () => {
    await renderWeather([]);

    expect(screen.getByText(/does not mean the sea is calm/)).toBeOnTheScreen();
  });

  it('marks the cached copy stale 7 h after fetchedAt', async () => {
    const adapters = await renderWeather(buildForecast());

    await restartOffline(adapters, '2027-01-10T09:00:00Z');

    expect(
      screen.getByText('Out of date: last updated 09:00 WIB'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Uncertain')).toBeOnTheScreen();
  });

  it('shows no height once the cached periods have expired', async () => {
    const adapters = await renderWeather([buildPeriod()]);

    await restartOffline(adapters, '2027-01-10T06:00:00Z');

    expect(screen.getByText('No forecast available')).toBeOnTheScreen();
    expect(screen.queryByText(/0.8–1.0 m/)).toBeNull();
  });
});
