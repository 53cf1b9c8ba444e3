/**
 * Every date and time in the app is in WIB (UTC+7), whatever the phone's time zone.
 * A `time` is an ISO timestamp or epoch milliseconds; a `date` is `YYYY-MM-DD`.
 * The format functions take either, and use the current language.
 */
import moment from 'moment';
import 'moment/locale/id';
import {i18n} from '../Localization/i18n';

const WIB_OFFSET_MINUTES = 420;
const DATE_FORMAT = 'YYYY-MM-DD';

// A date parses as midnight UTC, which is the same date in WIB.
const convertToWib = value =>
  moment.utc(value).utcOffset(WIB_OFFSET_MINUTES).locale(i18n.language);

/** Formats with a moment pattern. */
export const formatInWib = (value, pattern) =>
  convertToWib(value).format(pattern);

export const getWibDate = time => formatInWib(time, DATE_FORMAT);

export const addDays = (date, dayCount) =>
  convertToWib(date).add(dayCount, 'days').format(DATE_FORMAT);

/** Returns how many days `date` is after `baseDate`. */
export const getDayOffset = (date, baseDate) =>
  moment.utc(date).diff(moment.utc(baseDate), 'days');

/** Returns an ISO timestamp. `amount` can be negative. */
export const addTime = (time, amount, unit) =>
  moment.utc(time).add(amount, unit).toISOString();

export const isBefore = (time, otherTime) =>
  moment.utc(time).isBefore(moment.utc(otherTime));

export const getMinutesBetween = (startTime, endTime) =>
  moment.utc(endTime).diff(moment.utc(startTime), 'minutes');

/** Returns the ISO timestamp of a WIB date and an `HH:mm` time of day. */
export const combineDateAndTime = (date, timeOfDay) =>
  moment(`${date}T${timeOfDay}:00+07:00`).toISOString();

/** `09:00` */
export const formatTime = time => formatInWib(time, 'HH:mm');

/** `Mon 11 Jan` */
export const formatShortDate = value => formatInWib(value, 'ddd D MMM');

/** `Mon 11 Jan 2027` */
export const formatFullDate = value => formatInWib(value, 'ddd D MMM YYYY');

/** `Mon 11 Jan · 09:00` */
export const formatDateTime = time =>
  `${formatShortDate(time)} · ${formatTime(time)}`;

/** `Mon 11 Jan · 09:00 WIB` */
export const formatTimestamp = time => `${formatDateTime(time)} WIB`;

/** `Today`, `Tomorrow` or `Mon 11 Jan` */
export function formatRelativeDate(value, now) {
  const dayOffset = getDayOffset(getWibDate(value), getWibDate(now));
  const key = ['common.today', 'common.tomorrow'][dayOffset];
  return key ? i18n.t(key) : formatShortDate(value);
}

/** `06:12` on the day of `now`, otherwise `8 Jan 06:12` */
export function formatRecentTime(time, now) {
  return formatInWib(
    time,
    getWibDate(time) === getWibDate(now) ? 'HH:mm' : 'D MMM HH:mm',
  );
}

/** `3 h 30 min`, `9 h` or `52 min` */
export function formatDuration(totalMinutes) {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return i18n.t('common.duration.minutes', {minutes});
  }
  return i18n.t(
    minutes === 0 ? 'common.duration.hours' : 'common.duration.hoursAndMinutes',
    {hours, minutes},
  );
}

/** `28:47` */
export function formatCountdown(totalSeconds) {
  const parts = [Math.floor(totalSeconds / 60), totalSeconds % 60];
  return parts.map(part => String(part).padStart(2, '0')).join(':');
}
