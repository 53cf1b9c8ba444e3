import {buildMapUrl, searchPlaces} from '../../src/Services/places';
import {buildPlace} from '../support/guideBuilders';

describe('searchPlaces', () => {
  it.each(['danau', ' LAKE ', 'tambak kastoba', 'forest'])(
    'finds Lake Kastoba by "%s"',
    query => {
      expect(searchPlaces([buildPlace()], query)).toHaveLength(1);
    },
  );

  it('reads pattern characters as text', () => {
    expect(searchPlaces([buildPlace()], '.*(')).toEqual([]);
  });

  it('puts a match by name before a match by description', () => {
    const hotel = buildPlace({descEn: 'Near Gili Noko.'});
    const sandbar = buildPlace({nameEn: 'Gili Noko'});

    expect(searchPlaces([hotel, sandbar], 'noko')).toEqual([sandbar, hotel]);
  });
});

describe('buildMapUrl', () => {
  it.each([
    ['android', 'geo:-5.8,112.6?q=-5.8,112.6(B%26B%20%28%231%29)'],
    ['ios', 'https://maps.apple.com/?ll=-5.8,112.6&q=B%26B%20%28%231%29'],
  ])('encodes the name for %s', (platform, expectedUrl) => {
    expect(
      buildMapUrl({lat: -5.8, lng: 112.6, name: 'B&B (#1)'}, platform),
    ).toBe(expectedUrl);
  });
});
