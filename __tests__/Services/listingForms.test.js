import {
  buildPlaceInput,
  buildPlaceValues,
  buildTourInput,
  buildTourValues,
  findRefusedField,
  splitLines,
} from '../../src/Services/listingForms';
import {buildTour} from '../support/listings';

describe('buildTourInput', () => {
  it('returns every field unchanged for an unedited form', () => {
    const {id, photos, thumbnails, ...expectedInput} = buildTour();

    const input = buildTourInput(buildTourValues(buildTour()), []);

    expect(input).toEqual(expectedInput);
  });
});

describe('buildPlaceInput', () => {
  const blankDish = buildPlaceValues({}, 'culinary');

  it('returns null for blank coordinates', () => {
    expect(buildPlaceInput(blankDish, [])).toMatchObject({
      lat: null,
      lng: null,
    });
  });

  it.each([
    ['280000', 'Rp280.000'],
    ['Rp280,000', 'Rp280,000'],
    ['15.000–30.000', '15.000–30.000'],
    ['Gratis', 'Gratis'],
  ])('returns priceHint %p as %p', (priceHint, expectedPriceHint) => {
    const input = buildPlaceInput({...blankDish, priceHint}, []);

    expect(input.priceHint).toBe(expectedPriceHint);
  });
});

describe('splitLines', () => {
  it('drops blank lines and bullets', () => {
    expect(splitLines('- Lunch\r\n\n • Boat \nGuide')).toEqual([
      'Lunch',
      'Boat',
      'Guide',
    ]);
  });
});

describe('findRefusedField', () => {
  it.each([
    ['priceIdr', 'priceIdr'],
    ['itineraryId.3', 'itineraryId'],
    ['photoIds', null],
    [undefined, null],
  ])('maps params.field=%p to %p', (field, expectedField) => {
    expect(findRefusedField({params: {field}}, buildTourValues({}))).toBe(
      expectedField,
    );
  });
});
