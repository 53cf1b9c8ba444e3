import {beforeEach, describe, expect, it, vi} from 'vitest';
import {eraseDeletedProfiles} from '../../src/modules/deletion/deletionService.js';
import {
  buildImage,
  buildPassenger,
  insertOperator,
  insertShuttleFare,
  insertTraveller,
} from '../support/factories.js';
import {postProfilePhoto} from '../support/fileRequests.js';
import {
  fetchBooking,
  postLateTransfer,
  postOperatorCancellation,
  postRefundCompletion,
  postRefundRequest,
  postReview,
  postVoyageDelay,
  readBody,
  requestAs,
} from '../support/requests.js';
import {
  createBookingUnderReview,
  createCardPaidBooking,
  createConfirmedBooking,
  createRefundableBooking,
  createUnpaidBooking,
} from '../support/scenarios.js';
import {requestCode} from '../support/signInRequests.js';
import {dumpDatabase, listUploadedFiles} from '../support/storedData.js';
import {testContext} from '../support/testContext.js';
import {setUpTestServer} from '../support/testServer.js';

setUpTestServer();

const PERSONAL_DATA = {
  name: 'Zulaikha Mahmudah',
  phone: '+6281255577001',
  pushToken: 'installation-7701',
  passengerName: 'Qomaruddin Yasin',
  passengerPhone: '+6281255577002',
  idNumber: '3525179900000077',
  passportNumber: 'X7700123',
  address: 'Jl. Dermaga Kotakusuma 77',
  accountNumber: '7700998877665',
};
const BANK_ACCOUNT = {
  bankName: 'Bank Contoh',
  accountNumber: PERSONAL_DATA.accountNumber,
  accountHolder: PERSONAL_DATA.name,
};
const passengers = [
  buildPassenger({
    fullName: PERSONAL_DATA.passengerName,
    idNumber: PERSONAL_DATA.idNumber,
    phone: PERSONAL_DATA.passengerPhone,
  }),
];

let traveller;
let operator;

beforeEach(async () => {
  traveller = await insertTraveller(PERSONAL_DATA);
  operator = await insertOperator();
});

const postAs = (user, path, body) =>
  readBody(requestAs(user).post(path).send(body));

const requestRefund = refund =>
  readBody(
    postRefundRequest(operator, refund, {
      bankAccount: BANK_ACCOUNT,
    }),
  );

const completeRefund = refund =>
  readBody(postRefundCompletion(operator, refund));

async function storeAllPersonalData() {
  const {name, phone, pushToken, passportNumber, address} = PERSONAL_DATA;
  await requestCode(phone);
  await readBody(requestAs(traveller).patch('/me').send({pushToken}));
  await readBody(postProfilePhoto(traveller, await buildImage()));
  await postAs(traveller, '/me/passengers', {
    fullName: name,
    idType: 'passport',
    idNumber: passportNumber,
  });
  await createConfirmedBooking({
    traveller,
    operator,
    shuttleFare: await insertShuttleFare(),
    pickupAddress: address,
  });
  const {refund} = await createRefundableBooking({
    traveller,
    operator,
    passengers,
  });
  await completeRefund(await requestRefund(refund));
  const {payment} = await createBookingUnderReview({
    traveller,
    operator,
    passengers,
  });
  await readBody(
    postReview(operator, payment, {
      decision: 'reject',
      reason: `Not sent by ${name}`,
    }),
  );
  // The SMS that quotes this reason stays in the job queue.
  const {booking} = await createUnpaidBooking({
    traveller,
    operator,
    passengers,
  });
  await readBody(postOperatorCancellation(operator, booking, `${name} is ill`));
}

async function deleteAndErase({elapsedDays}) {
  await postAs(traveller, '/me/deletion');
  testContext.clock.advanceTime(elapsedDays, 'days');
  await eraseDeletedProfiles(testContext);
}

/** Returns the keys of PERSONAL_DATA whose value is in any table. */
async function listStoredFields() {
  const text = (await dumpDatabase()).toLowerCase();
  return Object.keys(PERSONAL_DATA).filter(field =>
    text.includes(PERSONAL_DATA[field].toLowerCase()),
  );
}

describe('erasure once every booking is closed', () => {
  it('leaves no personal data in any table', async () => {
    await storeAllPersonalData();
    expect(await listStoredFields()).toEqual(Object.keys(PERSONAL_DATA));

    await deleteAndErase({elapsedDays: 14});

    expect(await listStoredFields()).toEqual([]);
  });

  it('leaves no photo or receipt in the upload directory', async () => {
    await storeAllPersonalData();
    expect(await listUploadedFiles()).toHaveLength(4);

    await deleteAndErase({elapsedDays: 14});

    expect(await listUploadedFiles()).toEqual([]);
  });

  it('leaves the sales report unchanged', async () => {
    const fetchReport = () =>
      readBody(
        requestAs(operator).get('/reports/sales?from=2027-01-01&to=2027-01-31'),
      );
    await storeAllPersonalData();
    const expectedReport = await fetchReport();

    await deleteAndErase({elapsedDays: 14});

    expect(await fetchReport()).toEqual(expectedReport);
  });

  it("leaves another traveller's booking unchanged", async () => {
    const other = await createCardPaidBooking({passengers});

    await deleteAndErase({elapsedDays: 14});

    expect(await fetchBooking(other.traveller, other.booking)).toEqual(
      other.booking,
    );
  });

  it('deletes a file in the next run after its deletion failed', async () => {
    await readBody(postProfilePhoto(traveller, await buildImage()));
    vi.spyOn(testContext.fileStorage, 'deleteFile').mockRejectedValueOnce(
      new Error('simulated failure'),
    );
    await expect(deleteAndErase({elapsedDays: 1})).rejects.toThrow(
      'simulated failure',
    );

    await eraseDeletedProfiles(testContext);

    expect(await listUploadedFiles()).toEqual([]);
  });

  it('erases a bank account that an operator entered after the erasure', async () => {
    const {booking} = await createUnpaidBooking({
      traveller,
      operator,
      passengers,
    });
    await deleteAndErase({elapsedDays: 1});
    const {refunds} = await readBody(postLateTransfer(operator, booking));
    await completeRefund(await requestRefund(refunds[0]));

    await eraseDeletedProfiles(testContext);

    expect(await listStoredFields()).toEqual([]);
  });
});

describe('erasure while a booking is open', () => {
  async function createDelayedBooking(options) {
    const {departure} = await createConfirmedBooking(options);
    await readBody(postVoyageDelay(operator, departure));
  }

  it.each([
    ['an upcoming trip', createConfirmedBooking, 1],
    ['a trip delayed to an unknown time', createDelayedBooking, 20],
    ['a receipt under review', createBookingUnderReview, 20],
    ['an unclaimed refund', createRefundableBooking, 20],
  ])(
    'keeps only the passengers and receipt of %s',
    async (_, createBooking, elapsedDays) => {
      await createBooking({traveller, operator, passengers});

      await deleteAndErase({elapsedDays});

      expect(await listStoredFields()).toEqual([
        'passengerName',
        'passengerPhone',
        'idNumber',
      ]);
      expect(await listUploadedFiles()).toHaveLength(1);
    },
  );

  it('keeps the bank account until the refund is completed', async () => {
    const {refund} = await createRefundableBooking({
      traveller,
      operator,
      passengers,
    });
    await requestRefund(refund);
    await deleteAndErase({elapsedDays: 20});
    expect(await listStoredFields()).toContain('accountNumber');

    await completeRefund(refund);
    await eraseDeletedProfiles(testContext);

    expect(await listStoredFields()).toEqual([]);
  });
});
