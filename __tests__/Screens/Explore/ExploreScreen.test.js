import {screen} from '@testing-library/react-native';
import {buildPlace} from '../../support/guideBuilders';
import {api, renderApp, user} from '../../support/renderApp';

const hotel = buildPlace({
  id: 'hotel-1',
  kind: 'hotel',
  nameEn: 'Pondok Nyiur',
});

function renderExplore(items) {
  api.onGet('/places').reply(200, {items});
  return renderApp({route: ['Tabs', {screen: 'Explore'}]});
}

async function searchGuide(query) {
  await user.press(screen.getByRole('button', {name: 'Search'}));
  await user.paste(screen.getByPlaceholderText(/^Search places/), query);
}

describe('ExploreScreen', () => {
  it('lists only the places of the selected segment', async () => {
    await renderExplore([buildPlace(), hotel]);

    await user.press(screen.getByRole('radio', {name: 'Hotels'}));

    expect(screen.getByText('Pondok Nyiur')).toBeOnTheScreen();
    expect(screen.queryByText('Lake Kastoba')).toBeNull();
  });

  it('falls back to Indonesian for an empty English field', async () => {
    await renderExplore([buildPlace({nameId: 'Danau Kastoba', nameEn: ''})]);

    expect(screen.getByText('Danau Kastoba')).toBeOnTheScreen();
  });

  it('searches every kind', async () => {
    await renderExplore([buildPlace(), hotel]);

    await searchGuide('nyiur');

    expect(screen.getByText('Pondok Nyiur')).toBeOnTheScreen();
    expect(screen.queryByText('Lake Kastoba')).toBeNull();
  });

  it('finds a place by the label of its kind', async () => {
    await renderExplore([buildPlace(), hotel]);

    await searchGuide('hotel');

    expect(screen.getByText('Pondok Nyiur')).toBeOnTheScreen();
  });

  it('names the query when nothing matches', async () => {
    await renderExplore([buildPlace()]);

    await searchGuide('pizza ');

    expect(screen.getByText('Nothing matches “pizza”')).toBeOnTheScreen();
  });

  it('names the kind of an empty segment', async () => {
    await renderExplore([hotel]);

    expect(screen.getByText('No destinations listed yet')).toBeOnTheScreen();
  });
});
