import {
  findSuitableFare,
  getEarliestPickupTime,
  isPickupTooSoon,
  listZones,
} from '../../src/Services/shuttles';
import {buildShuttleFare} from '../support/listings';

const buildLeadTime = time => ({now: Date.parse(time), leadTimeHours: 3});

describe('listZones', () => {
  it('omits the zones of the other port', () => {
    const fares = [buildShuttleFare({port: 'mainland'})];

    expect(listZones(fares, 'island')).toEqual([]);
  });

  it('merges zone names that differ only in case', () => {
    const fares = [
      buildShuttleFare({zone: 'Tambak', priceIdr: 175_000}),
      buildShuttleFare({zone: 'tambak', priceIdr: 50_000}),
    ];

    expect(listZones(fares, 'island')).toEqual([
      {name: 'Tambak', minPriceIdr: 50_000},
    ]);
  });
});

describe('findSuitableFare', () => {
  const fares = [
    buildShuttleFare({vehicle: 'motorbike', seats: 1, priceIdr: 50_000}),
    buildShuttleFare({vehicle: 'car', seats: 4, priceIdr: 175_000}),
    buildShuttleFare({vehicle: 'minibus', seats: 12, priceIdr: 350_000}),
  ];

  it.each([
    {vehicle: '', pax: 1, expectedVehicle: 'motorbike'},
    {vehicle: 'minibus', pax: 1, expectedVehicle: 'minibus'},
    {vehicle: 'motorbike', pax: 4, expectedVehicle: 'car'},
    {vehicle: 'minibus', pax: 13, expectedVehicle: undefined},
  ])(
    'returns $expectedVehicle for vehicle=$vehicle, pax=$pax',
    ({expectedVehicle, ...ride}) => {
      expect(findSuitableFare(fares, ride)?.vehicle).toBe(expectedVehicle);
    },
  );
});

describe('getEarliestPickupTime', () => {
  it.each([
    ['2027-01-10T06:12:00+07:00', '2027-01-10T09:15:00+07:00'],
    ['2027-01-10T06:15:00+07:00', '2027-01-10T09:15:00+07:00'],
    ['2027-01-10T20:55:01+07:00', '2027-01-11T00:00:00+07:00'],
  ])('at %s returns %s', (time, expectedTime) => {
    expect(getEarliestPickupTime(buildLeadTime(time))).toBe(
      Date.parse(expectedTime),
    );
  });
});

describe('isPickupTooSoon', () => {
  it.each([
    ['12:59', true],
    ['13:00', false],
    ['', false],
  ])('at 10:00 WIB, for timeOfDay=%p returns %p', (timeOfDay, expected) => {
    const leadTime = buildLeadTime('2027-01-10T10:00:00+07:00');

    expect(isPickupTooSoon({date: '2027-01-10', timeOfDay}, leadTime)).toBe(
      expected,
    );
  });
});
