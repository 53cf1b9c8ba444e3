import {countManifestPax, filterManifest} from '../../src/Services/manifest';
import {buildManifestEntry} from '../support/voyageBuilders';

const ENTRIES = [
  buildManifestEntry({
    fullName: "Mas'ud",
    idNumber: '3525171205900003',
    bookingReference: 'LB-4F7K2Q',
    bookingStatus: 'used',
  }),
  buildManifestEntry({
    fullName: 'Nur’aini',
    idNumber: 'A1234567',
    bookingReference: 'LB-8H3NPD',
    bookingStatus: 'confirmed',
  }),
  buildManifestEntry({
    fullName: 'Sutinah',
    idNumber: '9171010101900001',
    bookingReference: 'LB-222222',
    bookingStatus: 'under_review',
  }),
];

const filterNames = filter =>
  filterManifest(ENTRIES, {query: '', bookingStatus: 'all', ...filter}).map(
    ({fullName}) => fullName,
  );

describe('filterManifest', () => {
  it.each([
    ['mas’ud', "Mas'ud"],
    ["nur'aini", 'Nur’aini'],
    ['nuraini ', 'Nur’aini'],
    ['3525 1712 0590 0003', "Mas'ud"],
    ['a1234567', 'Nur’aini'],
    ['lb 8h3npd', 'Nur’aini'],
  ])('matches the query %s to %s', (query, expectedName) => {
    expect(filterNames({query})).toEqual([expectedName]);
  });

  it('keeps only the chosen bookingStatus', () => {
    expect(filterNames({bookingStatus: 'confirmed'})).toEqual(['Nur’aini']);
  });
});

describe('countManifestPax', () => {
  it('excludes unpaid passengers', () => {
    expect(countManifestPax(ENTRIES)).toEqual({
      checkedInPax: 1,
      ticketedPax: 2,
    });
  });
});
