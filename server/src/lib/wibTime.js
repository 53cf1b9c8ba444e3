import moment from 'moment';

const WIB_OFFSET_MINUTES = 420;
const DATE_FORMAT = 'YYYY-MM-DD';

/** Returns a moment that formats and computes in WIB (UTC+7). */
export const convertToWib = time =>
  moment.utc(new Date(time)).utcOffset(WIB_OFFSET_MINUTES);

/** Returns the WIB date of an instant, as `YYYY-MM-DD`. */
export const getWibDate = time => convertToWib(time).format(DATE_FORMAT);

/** Adds an amount, which can be negative, to an instant. */
export const addTime = (time, amount, unit) =>
  moment.utc(new Date(time)).add(amount, unit).toDate();

/** Returns the instant at which a WIB date starts. */
export const getDayStart = date => new Date(`${date}T00:00:00+07:00`);

/** Returns the instant at which the following WIB date starts. */
export const getDayEnd = date => new Date(`${date}T24:00:00+07:00`);

/** Adds days to a `YYYY-MM-DD` date. */
export const addDays = (date, dayCount) =>
  moment.utc(date).add(dayCount, 'days').format(DATE_FORMAT);

/** Counts the dates from `firstDate` through `lastDate`. */
export const countDays = (firstDate, lastDate) =>
  moment.utc(lastDate).diff(moment.utc(firstDate), 'days') + 1;

/** Lists the dates from `firstDate` through `lastDate`. */
export const listDates = (firstDate, lastDate) =>
  Array.from({length: countDays(firstDate, lastDate)}, (_, index) =>
    addDays(firstDate, index),
  );

/** Compares two instants, each a Date or an ISO string. */
export const isBefore = (time, otherTime) =>
  new Date(time) < new Date(otherTime);
