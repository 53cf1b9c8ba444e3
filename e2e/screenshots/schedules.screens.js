import {
  insertDeparture,
  insertOperator,
  insertVoyage,
} from '../../server/test/support/factories.js';
import {postVoyageDelay} from '../../server/test/support/requests.js';
import {createConfirmedBooking} from '../../server/test/support/scenarios.js';
import {pickDate, pickTime} from '../support/operatorSteps.js';
import {test} from './fixtures.js';

test('new schedule', async ({app, t, captureScreen, captureRequestStates}) => {
  const pressButton = key => app.getButton(t(key)).click();
  const className = t('trip.classes.economy');
  await insertDeparture({
    vesselOrFlightNo: 'Nusa Samudra',
    departAt: '2027-01-15T14:00:00Z',
  });
  await app.launchApp({user: await insertOperator()});
  const openScreen = () => app.openScreen('Schedules');
  await captureRequestStates('schedules', {pathPrefix: '/voyages', openScreen});
  await openScreen();
  await captureScreen('schedules-empty');

  await pressButton('schedules.add');
  await captureScreen('schedule-form');
  await pressButton('common.save');
  await captureScreen('schedule-form-invalid');
  await app.getField(t('schedules.form.ferry.carrier')).fill('Pelayaran Nusa');
  await app.getField(t('schedules.form.ferry.vessel')).fill('Nusa Samudra');
  await pickTime({app, t}, t('schedules.form.departTime'), '21:00');
  await pickTime({app, t}, t('schedules.form.arriveTime'), '06:00');
  await app.getByRole('checkbox', className).click();
  await app.getField(t('schedules.form.fare', {className})).fill('76.000');
  await app
    .getField(t('schedules.form.classCapacity', {className}))
    .fill('200');
  await captureScreen('schedule-form-overnight');
  await app.page.getByRole('switch').click();
  await app.getByRole('checkbox', /^(Tue|Sel)$/).click();
  await app.getByRole('checkbox', /^(Fri|Jum)$/).click();
  await pickDate({app}, t('schedules.form.untilDate'), '31 Jan 2027');
  await captureScreen('schedule-form-recurrence');
  await pressButton('schedules.create.preview');
  await app.getText(t('schedules.preview.title')).waitFor();
  await captureScreen('schedule-form-preview');
});

test('voyage changes', async ({app, t, captureScreen}) => {
  const pressButton = key => app.getButton(t(key)).click();
  const [departure] = await insertVoyage({
    classes: [
      {class: 'executive', fareIdr: 150_000, capacity: 240},
      {class: 'vip', fareIdr: 210_000, capacity: 60},
    ],
  });
  const {operator} = await createConfirmedBooking({departure, pax: 10});
  const nightFerry = await insertDeparture({
    carrier: 'PT Pelayaran Nusantara Samudra Jaya Abadi',
    vesselOrFlightNo: 'KMP Nusa Samudra Perkasa Ekspres VIII',
    departAt: '2027-01-12T14:00:00Z',
    arriveAt: '2027-01-12T23:00:00Z',
  });
  await postVoyageDelay(operator, nightFerry);
  async function openVoyage({voyageId}) {
    await app.restartApp();
    await app.openScreen('Voyage', {voyageId});
  }
  await app.launchApp({user: operator});
  await app.openScreen('Schedules', {date: '2027-01-12'});
  await captureScreen('schedules');
  await app.disconnectNetwork();
  await captureScreen('schedules-offline');
  await app.restoreNetwork();

  await openVoyage(nightFerry);
  await captureScreen('voyage-delayed');
  await pressButton('schedules.delete.action');
  await captureScreen('voyage-delete');
  await pressButton('common.cancel');
  await pressButton('schedules.resume.action');
  await captureScreen('voyage-resume');

  await openVoyage(departure);
  await captureScreen('voyage');
  await pressButton('schedules.delay.action');
  await captureScreen('voyage-delay');
  await pressButton('common.back');
  await pressButton('schedules.edit.action');
  await pickTime({app, t}, t('schedules.form.departTime'), '10:00');
  await app.getText(t('schedules.form.classesHint')).scrollIntoViewIfNeeded();
  await captureScreen('voyage-edit');
  await pressButton('common.save');
  await app.getText(t('schedules.edit.dialogTitle')).waitFor();
  await captureScreen('voyage-edit-dialog');

  await openVoyage(departure);
  await pressButton('schedules.cancel.action');
  await captureScreen('voyage-cancel');
  await pressButton('common.continue');
  await app.getButton(t('schedules.cancel.confirm')).waitFor();
  await captureScreen('voyage-cancel-dialog');
  await pressButton('schedules.cancel.confirm');
  await app.getText(t('trip.departureStatuses.cancelled')).waitFor();
  await captureScreen('voyage-cancelled');
});

test('voyages that wait for a new time', async ({
  app,
  server,
  captureScreen,
  captureRequestStates,
}) => {
  const operator = await insertOperator();
  const departures = [
    await insertDeparture({departAt: '2027-01-11T02:00:00Z'}),
    await insertDeparture({departAt: '2027-01-12T02:00:00Z'}),
  ];
  for (const departure of departures) {
    await createConfirmedBooking({operator, departure});
    await postVoyageDelay(operator, departure);
  }
  server.clock.advanceTime(3, 'days');
  await app.launchApp({user: operator});
  await captureRequestStates('voyage', {
    pathPrefix: '/voyages',
    openScreen: () =>
      app.openScreen('Voyage', {voyageId: departures[0].voyageId}),
  });
  await app.openScreen('OperatorHome');
  await captureScreen('operator-home-delayed');
  await app.openScreen('Schedules');
  await captureScreen('schedules-delayed');
});
