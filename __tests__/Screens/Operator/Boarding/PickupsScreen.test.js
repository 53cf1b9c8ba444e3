import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {buildBooking, buildPage} from '../../../support/builders';
import {pressButton} from '../../../support/interactions';
import {renderOperatorScreen} from '../../../support/operatorActions';
import {api} from '../../../support/renderApp';

function renderShuttleBooking(overrides) {
  const booking = buildBooking({
    type: 'shuttle',
    shuttleDirection: 'drop_at_port',
    trip: {port: 'island', zone: 'Tambak', vehicle: 'car'},
    ...overrides,
  });
  api.onGet('/operator/pickups').reply(200, buildPage([booking]));
  return renderOperatorScreen('Pickups');
}

describe('PickupsScreen', () => {
  it('shows the pickup time and address', async () => {
    await renderShuttleBooking({
      startAt: '2027-01-10T05:45:00Z',
      pickupAddress: 'Jl. Raya Tambak 12',
    });

    expect(screen.getByText('Pickup 12:45 WIB · Car')).toBeOnTheScreen();
    expect(screen.getByText('Jl. Raya Tambak 12')).toBeOnTheScreen();
  });

  it('dials the contactPhone', async () => {
    await renderShuttleBooking({contactPhone: '+6281255500142'});

    await pressButton(/Call the traveller/);

    expect(Linking.openURL).toHaveBeenCalledWith('tel:+6281255500142');
  });

  it('lists a booking whose personal data was erased', async () => {
    await renderShuttleBooking({passengers: [], contactPhone: null});

    expect(screen.getByText('Tambak to Bawean port')).toBeOnTheScreen();
  });
});
