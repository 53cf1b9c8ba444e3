/** @typedef {{from: string, to: string, receivedIdr: number, refundedIdr: number}} SalesPeriod */

// Two months. More bars than this would each be under 2 dp wide on a 320 dp screen.
const MAX_DAILY_PERIOD_COUNT = 62;
const DAYS_PER_UNIT = {day: 1, week: 7};

const sumProperty = (days, property) =>
  days.reduce((total, day) => total + day[property], 0);

/**
 * Groups a report's days into the periods of its chart: days, or weeks for a long range.
 * Weeks count from the first day, so the last one can be shorter.
 * @param {import('./Api/baseApi').Schemas['SalesReport']['days']} days
 * @returns {{unit: 'day' | 'week', periods: SalesPeriod[]}}
 */
export function groupSalesDays(days) {
  const unit = days.length > MAX_DAILY_PERIOD_COUNT ? 'week' : 'day';
  const periodLength = DAYS_PER_UNIT[unit];
  const periods = [];
  for (let index = 0; index < days.length; index += periodLength) {
    const periodDays = days.slice(index, index + periodLength);
    periods.push({
      from: periodDays[0].date,
      to: periodDays.at(-1).date,
      receivedIdr: sumProperty(periodDays, 'receivedIdr'),
      refundedIdr: sumProperty(periodDays, 'refundedIdr'),
    });
  }
  return {unit, periods};
}
