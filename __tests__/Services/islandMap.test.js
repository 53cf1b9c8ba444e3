import {
  calculateDistanceKm,
  FERRY_PORT,
  isWithinIslandBounds,
  projectCoordinates,
} from '../../src/Services/islandMap';

const AIRPORT = {lat: -5.7236, lng: 112.6792};

describe('isWithinIslandBounds', () => {
  it.each([
    ['the airport', true, AIRPORT],
    ['Gili Noko', true, {lat: -5.81136, lng: 112.76871}],
    ['Noko Selayar', true, {lat: -5.87124, lng: 112.70597}],
    ['Gresik', false, {lat: -7.16, lng: 112.65}],
    ['a latitude without its minus sign', false, {lat: 5.8, lng: 112.65}],
  ])('for %s returns %s', (_, expectedResult, coordinates) => {
    expect(isWithinIslandBounds(coordinates)).toBe(expectedResult);
  });
});

describe('projectCoordinates', () => {
  it('puts the airport above and to the right of the ferry port', () => {
    const airportPoint = projectCoordinates(AIRPORT);
    const portPoint = projectCoordinates(FERRY_PORT);

    expect(airportPoint.y).toBeLessThan(portPoint.y);
    expect(airportPoint.x).toBeGreaterThan(portPoint.x);
  });
});

describe('calculateDistanceKm', () => {
  it('returns 14.8 km from the ferry port to the airport', () => {
    expect(calculateDistanceKm(FERRY_PORT, AIRPORT)).toBeCloseTo(14.8, 1);
  });
});
