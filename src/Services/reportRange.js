import {addDays, formatInWib} from './dateTime';

/** @typedef {{from: string, to: string}} DateRange Two WIB dates, both included. */

export const MAX_REPORT_DAYS = 366;

const getMonthStart = date => formatInWib(date, 'YYYY-MM-[01]');

const RANGE_BUILDERS = {
  today: today => ({from: today, to: today}),
  last7Days: today => ({from: addDays(today, -6), to: today}),
  thisMonth: today => ({from: getMonthStart(today), to: today}),
  lastMonth(today) {
    const to = addDays(getMonthStart(today), -1);
    return {from: getMonthStart(to), to};
  },
  thisYear: today => ({from: formatInWib(today, 'YYYY-[01-01]'), to: today}),
};

export const RANGE_PRESETS = Object.keys(RANGE_BUILDERS);

/** @returns {DateRange} */
export const getPresetRange = (preset, today) => RANGE_BUILDERS[preset](today);

function clampDate(date, minDate, maxDate) {
  if (date < minDate) {
    return minDate;
  }
  return date > maxDate ? maxDate : date;
}

/** Sets `from`, and moves `to` only as far as a range of 1 to MAX_REPORT_DAYS days requires. */
export const setRangeStart = ({to}, from) => ({
  from,
  to: clampDate(to, from, addDays(from, MAX_REPORT_DAYS - 1)),
});

/** Like `setRangeStart`, for the other end. */
export const setRangeEnd = ({from}, to) => ({
  from: clampDate(from, addDays(to, 1 - MAX_REPORT_DAYS), to),
  to,
});

/** `10 Jan 2027`, `4 Jan – 10 Jan 2027` or `28 Dec 2026 – 3 Jan 2027` */
export function formatDateRange({from, to}) {
  const endText = formatInWib(to, 'D MMM YYYY');
  if (from === to) {
    return endText;
  }
  const isSameYear = formatInWib(from, 'YYYY') === formatInWib(to, 'YYYY');
  return `${formatInWib(from, isSameYear ? 'D MMM' : 'D MMM YYYY')} – ${endText}`;
}
