import {i18n} from '../../src/Localization/i18n';
import {describeListing} from '../../src/Services/listings';
import {buildPlace} from '../support/guideBuilders';

beforeEach(() => i18n.changeLanguage('en'));

describe('describeListing', () => {
  it.each([
    ['Rp280.000', 'Tambak · Rp280,000'],
    [null, 'Tambak'],
  ])('shows priceHint=%s as "%s"', (priceHint, expectedSubtitle) => {
    const hotel = buildPlace({area: 'Tambak', priceHint});

    expect(describeListing(hotel, 'hotel').subtitle).toBe(expectedSubtitle);
  });
});
