import {buildBooking} from './builders';

/** Sails on Tuesday 12 January, 09:00 WIB, with one paid booking for two. */
export const buildVoyage = overrides => ({
  id: 'voyage-1',
  mode: 'ferry',
  direction: 'to_island',
  carrier: 'Pelayaran Bahari',
  vesselOrFlightNo: 'Bahari Lestari',
  mainlandTerminal: 'gresik',
  departAt: '2027-01-12T02:00:00.000Z',
  arriveAt: '2027-01-12T05:30:00.000Z',
  status: 'scheduled',
  statusReason: null,
  statusNote: null,
  isDepartureTimeUnknown: false,
  classes: [
    {
      departureId: 'departure-1',
      class: 'executive',
      fareIdr: 150_000,
      capacity: 100,
      seatsSold: 2,
    },
  ],
  isDeletable: false,
  activeBookingCount: 1,
  paidIdr: 305_000,
  ticketedPax: 2,
  checkedInPax: 0,
  ...overrides,
});

export const buildManifestEntry = overrides => ({
  id: 'passenger-1',
  bookingId: 'booking-1',
  bookingReference: 'LB-4F7K2Q',
  bookingStatus: 'confirmed',
  class: 'executive',
  pax: 1,
  fullName: 'Siti Rahmawati',
  idType: 'nik',
  idNumber: '3525171205900003',
  phone: null,
  ticketCode: '7KQ4M9XD2H',
  checkedInAt: null,
  ...overrides,
});

/** The ticket in a check-in response. */
export const buildScannedTicket = ({
  booking = buildBooking(),
  ...overrides
} = {}) => ({...booking.ticket, booking, ...overrides});
