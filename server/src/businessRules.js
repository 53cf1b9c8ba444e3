/** Rules that the app needs too. `GET /config` returns them. */
export const BUSINESS_RULES = Object.freeze({
  bookingFeeIdr: 5_000,
  paymentWindowMinutes: 30,
  departureLeadTimeHours: 2,
  shuttleLeadTimeHours: 3,
  tourLeadTimeDays: 1,
  reviewWindowHours: 24,
  maxPassengerCount: 10,
  // Four full bookings: enough for an extended family, too few for a tout.
  maxUnpaidSeatCount: 40,
  maxNameLength: 100,
  nikLength: 16,
  passportMinLength: 6,
  passportMaxLength: 12,
  maxImageBytes: 10 * 1024 * 1024,
  maxListingPhotoCount: 10,
  maxCapacity: 5_000,
  maxPriceIdr: 50_000_000,
  maxRecurrenceDays: 366,
  cautionWaveHeightM: 2.5,
  dangerWaveHeightM: 4,
  staleForecastHours: 6,
});
