import readExcelFile from 'read-excel-file/node';
import {downloadFile} from './fileRequests.js';
import {readBody} from './requests.js';

/** Follows the link that an export request returns, and gives the rows of each sheet. */
export async function downloadSheets(exportRequest) {
  const {url} = await readBody(exportRequest);
  const sheets = await readExcelFile(await readBody(downloadFile(url)));
  return sheets.map(sheet => sheet.data);
}
