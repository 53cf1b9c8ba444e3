import {
  parseCoordinate,
  parseCoordinatePair,
} from '../../src/Services/coordinates';

describe('parseCoordinate', () => {
  it.each(['-5.8456', '-5,8456', ' −5.8456° ', '5.8456° S', '5,8456 LS'])(
    'reads %p as -5.8456',
    text => {
      expect(parseCoordinate(text)).toBe(-5.8456);
    },
  );

  it.each(['', '-', 'Tambak', '1e2', '-5.84.56', '5°50\'44"S'])(
    'returns null for %p',
    text => {
      expect(parseCoordinate(text)).toBeNull();
    },
  );
});

describe('parseCoordinatePair', () => {
  it.each([
    '-5.8456, 112.6432',
    '-5.8456,112.6432',
    '-5.8456 112.6432',
    '-5,8456, 112,6432',
    '-5,8456;112,6432',
    '(-5.8456, 112.6432)\n',
    '5,84560° S, 112,64320° E',
  ])('reads %p', text => {
    expect(parseCoordinatePair(text)).toEqual({lat: -5.8456, lng: 112.6432});
  });

  it.each(['-5,84', '-5,8456', '-5.8456,'])(
    'does not read %p as a pair',
    text => {
      expect(parseCoordinatePair(text)).toBeNull();
    },
  );
});
