import {addDays} from '../../src/Services/dateTime';
import {groupSalesDays} from '../../src/Services/salesPeriods';

const buildDays = count =>
  Array.from({length: count}, (_, index) => ({
    date: addDays('2028-01-01', index),
    receivedIdr: 1_000,
    refundedIdr: 100,
  }));

describe('groupSalesDays', () => {
  it.each([
    [1, 1, 'day'],
    [62, 62, 'day'],
    [63, 9, 'week'],
    [366, 53, 'week'],
  ])(
    'groups %i days into %i periods of a %s',
    (dayCount, expectedCount, expectedUnit) => {
      const {unit, periods} = groupSalesDays(buildDays(dayCount));

      expect(unit).toBe(expectedUnit);
      expect(periods).toHaveLength(expectedCount);
    },
  );

  it('sums each week, and the days left over', () => {
    const {periods} = groupSalesDays(buildDays(366));

    expect(periods.slice(-2)).toEqual([
      {
        from: '2028-12-23',
        to: '2028-12-29',
        receivedIdr: 7_000,
        refundedIdr: 700,
      },
      {
        from: '2028-12-30',
        to: '2028-12-31',
        receivedIdr: 2_000,
        refundedIdr: 200,
      },
    ]);
  });
});
