import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {buildPlace} from '../../support/guideBuilders';
import {api, renderApp, user} from '../../support/renderApp';

const renderPlace = overrides =>
  renderApp({route: ['PlaceDetail', {place: buildPlace(overrides)}]});

describe('PlaceDetailScreen', () => {
  it('formats a priceHint that is one amount for the current language', async () => {
    await renderPlace({kind: 'hotel', priceHint: 'Rp280.000'});

    expect(screen.getByText('Rp280,000')).toBeOnTheScreen();
  });

  it('shows any other priceHint as the operator typed it', async () => {
    await renderPlace({kind: 'hotel', priceHint: '250rb-an <nego>'});

    expect(screen.getByText('250rb-an <nego>')).toBeOnTheScreen();
  });

  it('passes the coordinates and the name to the map app', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValueOnce();
    await renderPlace({lat: -5.77, lng: 112.67, nameEn: 'Lake Kastoba'});

    await user.press(screen.getByText('Open in maps'));

    expect(openUrl).toHaveBeenCalledWith(
      'https://maps.apple.com/?ll=-5.77,112.67&q=Lake%20Kastoba',
    );
  });

  it('shows the coordinates when no app opens the link', async () => {
    jest
      .spyOn(Linking, 'openURL')
      .mockRejectedValueOnce(new Error('no handler'));
    await renderPlace({lat: -5.77, lng: 112.67});

    await user.press(screen.getByText('Open in maps'));

    expect(
      await screen.findByText(/^No map app .* -5.77, 112.67/),
    ).toBeOnTheScreen();
  });

  it('replaces the map with a note for a point outside the island', async () => {
    await renderPlace({lat: -7.16, lng: 112.65});

    expect(screen.getByText(/outside the map of Bawean/)).toBeOnTheScreen();
    expect(screen.queryByRole('img', {name: /^Map of Bawean/})).toBeNull();
  });

  it('offers no map for a dish without coordinates', async () => {
    await renderPlace({
      kind: 'culinary',
      nameEn: 'Pindang',
      lat: null,
      lng: null,
    });

    expect(screen.getByText('Pindang')).toBeOnTheScreen();
    expect(screen.queryByText('Open in maps')).toBeNull();
  });

  it('opens another place of the same kind', async () => {
    api.onGet('/places').reply(200, {
      items: [buildPlace(), buildPlace({id: 'place-2', nameEn: 'Gili Noko'})],
    });
    await renderPlace();

    await user.press(screen.getByText('Gili Noko'));

    expect(screen.getByRole('heading', {name: 'Gili Noko'})).toBeOnTheScreen();
  });
});
