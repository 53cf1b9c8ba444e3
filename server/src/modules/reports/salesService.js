import writeExcelFile from 'write-excel-file/node';
import {InvalidRequestError} from '../../lib/errors.js';
import {
  countDays,
  getDayEnd,
  getDayStart,
  listDates,
} from '../../lib/wibTime.js';
import {getTranslator} from '../../localization/translator.js';
import {signUrl} from '../files/signedUrls.js';
import {
  selectReceivedTotals,
  selectRefundedTotals,
  sumOutstandingAndReversed,
} from './reportRepository.js';
import {
  buildHeaderCell,
  buildNumberCell,
  buildTextCell,
} from './spreadsheetCells.js';

const MAX_REPORT_DAYS = 366;
const METHODS = ['transfer', 'card'];
const PRODUCTS = ['ferry', 'flight', 'tour', 'shuttle'];

function assertDateRange({from, to}) {
  const dayCount = countDays(from, to);
  if (dayCount < 1 || dayCount > MAX_REPORT_DAYS) {
    throw new InvalidRequestError(
      'invalid_date_range',
      `from=${from} through to=${to} spans ${dayCount} days, expected 1 to ${MAX_REPORT_DAYS}`,
      {maxDays: MAX_REPORT_DAYS},
    );
  }
}

const sumProperty = (rows, property) =>
  rows.reduce((total, row) => total + row[property], 0);

function sumAmountsBy(rows, property, keys) {
  const totals = Object.fromEntries(keys.map(key => [key, 0]));
  for (const row of rows) {
    totals[row[property]] += row.amountIdr;
  }
  return totals;
}

/**
 * Sums the payments and refunds of a range of WIB dates. Booking status plays no part, so a
 * cancellation never makes received money disappear.
 * @param {{from: string, to: string}} range Both dates are included.
 */
export async function getSalesReport({db}, {from, to}) {
  assertDateRange({from, to});
  const interval = {startTime: getDayStart(from), endTime: getDayEnd(to)};
  const received = await selectReceivedTotals(db, interval);
  const refunded = await selectRefundedTotals(db, interval);
  const dates = listDates(from, to);
  const receivedByDate = sumAmountsBy(received, 'date', dates);
  const refundedByDate = sumAmountsBy(refunded, 'date', dates);
  return {
    from,
    to,
    receivedIdr: sumProperty(received, 'amountIdr'),
    paymentCount: sumProperty(received, 'paymentCount'),
    receivedByMethod: sumAmountsBy(received, 'method', METHODS),
    receivedByProduct: sumAmountsBy(received, 'type', PRODUCTS),
    refundedIdr: sumProperty(refunded, 'amountIdr'),
    ...(await sumOutstandingAndReversed(db, interval)),
    days: dates.map(date => ({
      date,
      receivedIdr: receivedByDate[date],
      refundedIdr: refundedByDate[date],
    })),
  };
}

/** Returns the link to a sales report's XLSX file. */
export function createSalesLink(context, operator, {from, to}) {
  assertDateRange({from, to});
  return {
    url: signUrl(context, `/exports/${operator.language}/sales/${from}/${to}`),
  };
}

const buildAmountRow = (label, ...amounts) => [
  buildTextCell(label),
  ...amounts.map(buildNumberCell),
];

/**
 * Builds a workbook with the report's totals and its days.
 * @returns {Promise<{fileName: string, bytes: Buffer}>}
 */
export async function exportSalesReport(context, {from, to, language}) {
  const t = getTranslator(language);
  const report = await getSalesReport(context, {from, to});
  const totalRows = [
    [`${t('sales.title')} ${from} – ${to}`, 'Rp'].map(buildHeaderCell),
    buildAmountRow(t('sales.received'), report.receivedIdr),
    buildAmountRow(t('sales.outstanding'), report.refundsOutstandingIdr),
    buildAmountRow(t('sales.refunded'), report.refundedIdr),
    buildAmountRow(t('sales.reversed'), report.reversedIdr),
    [],
    ...METHODS.map(method =>
      buildAmountRow(t(`methods.${method}`), report.receivedByMethod[method]),
    ),
    [],
    ...PRODUCTS.map(type =>
      buildAmountRow(t(`products.${type}`), report.receivedByProduct[type]),
    ),
  ];
  const dayRows = [
    [t('sales.date'), t('sales.received'), t('sales.refunded')].map(
      buildHeaderCell,
    ),
    ...report.days.map(day =>
      buildAmountRow(day.date, day.receivedIdr, day.refundedIdr),
    ),
  ];
  const workbook = writeExcelFile([
    {
      sheet: t('sales.title'),
      data: totalRows,
      columns: [{width: 46}, {width: 18}],
    },
    {
      sheet: t('sales.days'),
      data: dayRows,
      columns: [{width: 14}, {width: 18}, {width: 18}],
    },
  ]);
  return {
    fileName: `sales-${from}-${to}.xlsx`,
    bytes: await workbook.toBuffer(),
  };
}
