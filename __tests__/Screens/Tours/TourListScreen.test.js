import {screen} from '@testing-library/react-native';
import {buildTour} from '../../support/listings';
import {api, getCurrentRoute, renderApp, user} from '../../support/renderApp';

const route = ['TourList'];

describe('TourListScreen', () => {
  it('shows the price per person', async () => {
    api.onGet('/tours').reply(200, {items: [buildTour({priceIdr: 350_000})]});

    await renderApp({route});

    expect(screen.getByText('Rp350,000 per person')).toBeOnTheScreen();
  });

  it('offers Explore when there are no tours', async () => {
    api.onGet('/tours').reply(200, {items: []});
    await renderApp({route});

    await user.press(screen.getByRole('button', {name: 'Explore Bawean'}));

    expect(getCurrentRoute().name).toBe('Explore');
  });
});
