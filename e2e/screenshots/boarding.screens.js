import {
  buildPassenger,
  buildPassengers,
  insertDeparture,
  insertOperator,
  insertShuttleFare,
  insertTour,
} from '../../server/test/support/factories.js';
import {
  postCheckIn,
  postRefundRequest,
} from '../../server/test/support/requests.js';
import {
  createBookingUnderReview,
  createConfirmedBooking,
  createRefundableBooking,
} from '../../server/test/support/scenarios.js';
import {setCodeInView, TODAY_DEPART_AT} from '../support/operatorSteps.js';
import {test} from './fixtures.js';

const FAMILY_NAMES = [
  'Raden Ayu Siti Nurhaliza Kusumawardhani binti Abdurrahman',
  "Mas'ud",
  'Nur’aini',
  'Sutinah',
  'Ahmad Fauzi',
  'Dewi Lestari',
  'Zainal Abidin',
  'Halimah',
  'Bambang Sutrisno',
  'Fatimah Zahra',
];

async function insertPortDay() {
  const operator = await insertOperator();
  const departure = await insertDeparture({
    departAt: TODAY_DEPART_AT,
    capacity: 300,
  });
  const flight = await insertDeparture({
    mode: 'flight',
    direction: 'to_mainland',
    carrier: 'Camar Air',
    vesselOrFlightNo: 'CM 211',
    mainlandTerminal: 'surabaya',
    departAt: '2027-01-10T04:00:00Z',
  });
  const createTicketCode = async options =>
    (await createConfirmedBooking({operator, ...options})).booking.ticket.code;
  const codes = {
    couple: await createTicketCode({departure}),
    family: await createTicketCode({
      departure,
      passengers: buildPassengers(10).map((passenger, index) => ({
        ...passenger,
        fullName: FAMILY_NAMES[index],
      })),
    }),
    flight: await createTicketCode({departure: flight}),
    tour: await createTicketCode({tour: await insertTour()}),
    shuttle: await createTicketCode({
      shuttleFare: await insertShuttleFare(),
      pickupAt: '2027-01-10T05:45:00Z',
    }),
  };
  await createBookingUnderReview({
    departure,
    passengers: [
      buildPassenger({
        fullName: 'Anna de Vries',
        idType: 'passport',
        idNumber: 'NX4821337',
      }),
    ],
  });
  const {traveller, refund, booking} = await createRefundableBooking();
  await postRefundRequest(traveller, refund);
  return {
    operator,
    voyageId: departure.voyageId,
    codes: {...codes, cancelled: booking.ticket.code},
  };
}

test('operator home and pickups', async ({
  app,
  t,
  captureScreen,
  captureRequestStates,
}) => {
  const openScreen = () => app.openScreen('OperatorHome');
  await app.launchApp({user: await insertOperator()});
  await captureRequestStates('operator-home', {
    pathPrefix: '/operator',
    openScreen,
  });
  await captureRequestStates('pickups', {
    pathPrefix: '/operator/pickups',
    openScreen: () => app.openScreen('Pickups'),
  });
  await openScreen();
  await captureScreen('operator-home-empty');
  await app.openScreen('Pickups');
  await captureScreen('pickups-empty');

  const {operator, codes} = await insertPortDay();
  await postCheckIn(operator, {code: codes.couple});
  await app.restartApp();
  await openScreen();
  await captureScreen('operator-home');
  await app.getText(t('operator.sales.title')).scrollIntoViewIfNeeded();
  await captureScreen('operator-home-scrolled');
  await app.openScreen('Pickups');
  await captureScreen('pickups');
  await app.getByRole('radio', /12 Jan/).click();
  await captureScreen('pickups-tour');
});

test('check-in', async ({app, t, captureScreen}) => {
  const {operator, voyageId, codes} = await insertPortDay();
  async function captureScan(name, code) {
    const response = app.page.waitForResponse('**/checkin');
    await setCodeInView(app, code);
    await response;
    await setCodeInView(app, null);
    await captureScreen(name);
  }
  await app.launchApp({user: operator});
  await app.openScreen('CheckIn', {voyageId});
  await captureScreen('check-in-ready');
  await captureScan('check-in', codes.couple);
  await captureScan('check-in-10-passengers', codes.family);
  await app.getByRole('switch', t('checkIn.torch')).click();
  await captureScan('check-in-other-trip', codes.flight);
  await captureScan('check-in-other-date', codes.tour);
  await captureScan('check-in-cancelled', codes.cancelled);
  await captureScan('check-in-not-found', '0000000000');
  await captureScan('check-in-repeated', codes.couple);

  await app.restartApp();
  await app.openScreen('CheckIn');
  await captureScan('check-in-shuttle', codes.shuttle);
  await app.failRequests('/checkin');
  await captureScan('check-in-error', codes.flight);
  await app.disconnectNetwork();
  await captureScreen('check-in-offline');
});

test('check-in without the camera', async ({app, t, captureScreen}) => {
  await app.launchApp({
    user: await insertOperator(),
    deniedPermissions: ['camera'],
  });
  await app.openScreen('CheckIn');
  await captureScreen('typed-code-camera-denied');
  await app.getButton(t('checkIn.code.title')).click();
  await app.getField(t('checkIn.code.label')).fill('LB-4F7K2Q');
  await app.getButton(t('checkIn.submit')).click();
  await captureScreen('typed-code-invalid');
});

test('manifest', async ({app, t, captureScreen, captureRequestStates}) => {
  const {operator, voyageId, codes} = await insertPortDay();
  await postCheckIn(operator, {code: codes.couple});
  const openScreen = () => app.openScreen('Manifest', {voyageId});
  const searchField = app.getField(t('manifest.search'));
  await app.launchApp({user: operator});
  await captureRequestStates('manifest', {pathPrefix: '/voyages', openScreen});

  await openScreen();
  await captureScreen('manifest');
  await searchField.fill('siti');
  await captureScreen('manifest-search');
  await searchField.fill('joko');
  await captureScreen('manifest-no-match');
  await searchField.fill('');
  await app.disconnectNetwork();
  await captureScreen('manifest-offline');
  await app.restoreNetwork();
  await app.getButton(`${t('checkIn.submit')} Ahmad Fauzi`).click();
  await captureScreen('manifest-check-in');
});

test('manifest without passengers', async ({app, captureScreen}) => {
  const {voyageId} = await insertDeparture();
  await app.launchApp({user: await insertOperator()});
  await app.openScreen('Manifest', {voyageId});
  await captureScreen('manifest-empty');
});
