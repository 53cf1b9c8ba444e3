import {act, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {pressButton} from '../../../support/interactions';
import {renderOperatorScreen} from '../../../support/operatorActions';
import {api, getRequests, user} from '../../../support/renderApp';
import {
  buildManifestEntry,
  buildScannedTicket,
  buildVoyage,
} from '../../../support/voyageBuilders';

function renderManifest(items) {
  api.onGet('/voyages/voyage-1').reply(200, buildVoyage());
  api.onGet('/voyages/voyage-1/manifest').reply(200, {items});
  return renderOperatorScreen('Manifest', {voyageId: 'voyage-1'});
}

const buildEntries = count =>
  Array.from({length: count}, (_, index) =>
    buildManifestEntry({
      id: String(index),
      fullName: `Penumpang ${index + 1}`,
      pax: count,
    }),
  );

describe('ManifestScreen', () => {
  it('mounts only part of 400 rows', async () => {
    await renderManifest(buildEntries(400));

    expect(screen.getAllByText(/^Penumpang/).length).toBeLessThan(50);
  });

  it('finds the last of 400 passengers', async () => {
    await renderManifest(buildEntries(400));

    await user.paste(
      screen.getByLabelText('Name, ID or reference'),
      'penumpang 400',
    );

    expect(screen.getByText(/^Penumpang/)).toHaveTextContent('Penumpang 400');
  });

  it('says that a check-in covers the whole booking before sending it', async () => {
    await renderManifest(buildEntries(3));

    await pressButton('Check in Penumpang 2');

    expect(screen.getByText(/checks in the whole booking/)).toBeOnTheScreen();
    expect(getRequests('post', '/checkin')).toEqual([]);
  });

  it('shows the refusal of a check-in', async () => {
    api.onPost('/checkin').reply(409, {
      code: 'not_valid_today',
      params: {ticket: buildScannedTicket()},
    });
    await renderManifest(buildEntries(2));

    await pressButton('Check in Penumpang 1');
    await pressButton('Check in 2 passengers');

    expect(
      await screen.findByText('This ticket is for Tue 12 Jan 2027.'),
    ).toBeOnTheScreen();
  });

  it('shows the status instead of Check in for an unpaid passenger', async () => {
    await renderManifest([
      buildManifestEntry({bookingStatus: 'under_review', ticketCode: null}),
    ]);

    expect(screen.getByText('Under review')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: /^Check in/})).toBeNull();
  });

  it('disables Check in and Export while offline', async () => {
    const {network} = await renderManifest(buildEntries(1));

    act(() => network.setConnected(false));

    expect(screen.getByRole('button', {name: /^Check in/})).toBeDisabled();
    expect(screen.getByRole('button', {name: 'Export'})).toBeDisabled();
  });

  it('opens the signed URL of the export', async () => {
    const url = 'https://api.test/exports/en/manifests/voyage-1?signature=abc';
    api.onPost('/voyages/voyage-1/manifest-export').reply(200, {url});
    await renderManifest(buildEntries(1));

    await pressButton('Export');

    expect(Linking.openURL).toHaveBeenCalledWith(url);
  });
});
