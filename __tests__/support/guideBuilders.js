import {addTime} from '../../src/Services/dateTime';

const PERIOD_HOURS = 6;

/** A calm period on Sunday 10 January, from 07:00 to 13:00 WIB, fetched at 09:00 WIB. */
export const buildPeriod = ({
  validFrom = '2027-01-10T00:00:00.000Z',
  ...overrides
} = {}) => ({
  id: `period-${validFrom}`,
  areaCode: 'crossing',
  areaName: 'Gresik–Bawean crossing',
  validFrom,
  validTo: addTime(validFrom, PERIOD_HOURS, 'hours'),
  weather: 'Cerah Berawan',
  weatherCode: 'partly_cloudy',
  windKt: 12,
  windFrom: 'west',
  waveMinM: 0.8,
  waveMaxM: 1,
  warningLevel: 'none',
  isIncomplete: false,
  fetchedAt: '2027-01-10T02:00:00.000Z',
  ...overrides,
});

/** Twelve periods from that of `buildPeriod`. The keys are `validFrom` to the hour: `2027-01-12T06`. */
export const buildForecast = (overridesByStartHour = {}) =>
  Array.from({length: 12}, (_, index) => {
    const validFrom = addTime(
      buildPeriod().validFrom,
      index * PERIOD_HOURS,
      'hours',
    );
    return buildPeriod({
      validFrom,
      ...overridesByStartHour[validFrom.split(':')[0]],
    });
  });

export const buildPlace = overrides => ({
  id: 'place-1',
  kind: 'destination',
  nameId: 'Danau Kastoba',
  nameEn: 'Lake Kastoba',
  descId: 'Danau di tengah hutan.',
  descEn: 'A lake in the forest.',
  area: 'Tambak',
  lat: -5.77192,
  lng: 112.67247,
  priceHint: null,
  photoIds: [],
  photos: [],
  thumbnails: [],
  active: true,
  ...overrides,
});
