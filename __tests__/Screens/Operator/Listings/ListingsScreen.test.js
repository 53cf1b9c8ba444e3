import {screen} from '@testing-library/react-native';
import {buildShuttleFare, buildTour} from '../../../support/listings';
import {renderOperatorScreen} from '../../../support/operatorActions';
import {api, user} from '../../../support/renderApp';

function renderScreen(listings) {
  api
    .onGet('/operator/listings')
    .reply(200, {tours: [], places: [], shuttleFares: [], ...listings});
  return renderOperatorScreen('Listings');
}

describe('ListingsScreen', () => {
  it('marks only the listing with active=false as hidden', async () => {
    await renderScreen({
      tours: [
        buildTour({id: 'a', titleEn: 'Reef', active: true}),
        buildTour({id: 'b', titleEn: 'Lake', active: false}),
      ],
    });

    expect(screen.getByRole('button', {name: /Hidden/})).toHaveTextContent(
      /Lake/,
    );
  });

  it('lists the selected category', async () => {
    await renderScreen({
      shuttleFares: [buildShuttleFare({zone: 'Tambak', vehicle: 'car'})],
    });

    await user.press(screen.getByRole('radio', {name: 'Shuttle fares'}));

    expect(screen.getByText('Tambak · Car')).toBeOnTheScreen();
  });

  it('shows a saved change even when the refetch fails', async () => {
    api.onPut('/tours/tour-1').reply(200, buildTour({titleEn: 'Lake'}));
    await renderScreen({tours: [buildTour({titleEn: 'Reef'})]});
    await user.press(screen.getByText('Reef'));
    api
      .onGet('/operator/listings')
      .reply(503, {code: 'service_unavailable', params: {}});

    await user.press(screen.getByRole('button', {name: 'Save'}));

    expect(await screen.findByText('Lake')).toBeOnTheScreen();
  });
});
