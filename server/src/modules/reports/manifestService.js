import writeExcelFile from 'write-excel-file/node';
import {convertToWib} from '../../lib/wibTime.js';
import {formatDateTime, getTranslator} from '../../localization/translator.js';
import {isPaid} from '../bookings/bookingStatus.js';
import {getVoyage} from '../departures/voyageService.js';
import {signUrl} from '../files/signedUrls.js';
import {selectManifest} from './reportRepository.js';
import {
  buildHeaderCell,
  buildNumberCell,
  buildTextCell,
} from './spreadsheetCells.js';

const COLUMN_WIDTHS = {
  number: 6,
  fullName: 32,
  idType: 16,
  idNumber: 22,
  phone: 18,
  class: 12,
  bookingReference: 14,
  checkedInAt: 20,
};

/** Lists the passengers of a voyage's active bookings by name, with unmasked ID numbers. */
export async function getManifest(context, voyageId) {
  await getVoyage(context, voyageId);
  return selectManifest(context.db, voyageId);
}

/** Returns the link to a manifest's XLSX file. The file is built on download, and never stored. */
export async function createManifestLink(context, operator, voyageId) {
  const voyage = await getVoyage(context, voyageId);
  return {
    url: signUrl(
      context,
      `/exports/${operator.language}/manifests/${voyage.id}`,
    ),
  };
}

const buildPassengerCells = (entry, language, t) =>
  [
    entry.fullName,
    t(`manifest.${entry.idType}`),
    entry.idNumber,
    entry.phone,
    t(`classes.${entry.class}`),
    entry.bookingReference,
    entry.checkedInAt && formatDateTime(entry.checkedInAt, language),
  ].map(buildTextCell);

/**
 * Builds the harbour authority's list of ticketed passengers.
 * @returns {Promise<{fileName: string, bytes: Buffer}>}
 */
export async function exportManifest(context, voyageId, language) {
  const t = getTranslator(language);
  const voyage = await getVoyage(context, voyageId);
  const departure = convertToWib(voyage.departAt);
  const route = t(`trip.${voyage.direction}`, {
    mode: t(`products.${voyage.mode}`),
    terminal: t(`terminals.${voyage.mainlandTerminal}`),
  });
  const entries = (await selectManifest(context.db, voyageId)).filter(
    ({bookingStatus}) => isPaid(bookingStatus),
  );

  const rows = [
    [buildHeaderCell(t('manifest.title'))],
    [buildTextCell(`${voyage.carrier} · ${voyage.vesselOrFlightNo}`)],
    [buildTextCell(`${route} · ${departure.format('YYYY-MM-DD HH:mm')} WIB`)],
    [],
    Object.keys(COLUMN_WIDTHS).map(column =>
      buildHeaderCell(t(`manifest.${column}`)),
    ),
    ...entries.map((entry, index) => [
      buildNumberCell(index + 1),
      ...buildPassengerCells(entry, language, t),
    ]),
  ];
  const columns = Object.values(COLUMN_WIDTHS).map(width => ({width}));
  return {
    fileName: `manifest-${departure.format('YYYY-MM-DD-HHmm')}.xlsx`,
    bytes: await writeExcelFile(rows, {
      sheet: t('manifest.title'),
      columns,
      orientation: 'landscape',
    }).toBuffer(),
  };
}
