import {
  insertDeparture,
  insertOperator,
  insertTraveller,
} from '../../server/test/support/factories.js';
import {
  createBookingUnderReview,
  createConfirmedBooking,
  createRefundableBooking,
} from '../../server/test/support/scenarios.js';
import {test} from './fixtures.js';

test('account of a guest', async ({app, t, captureScreen}) => {
  await app.launchApp();
  await app.openTab(t('common.tabs.Account'));
  await captureScreen('account-guest');
  await app.openScreen('Inbox');
  await captureScreen('inbox-guest');
});

test('account of an operator', async ({app, t, captureScreen}) => {
  const {operator} = await createBookingUnderReview({
    operator: await insertOperator({name: 'Siti Rahmawati'}),
  });
  await app.launchApp({user: operator});
  await app.openTab(t('common.tabs.Account'));
  await captureScreen('account');
  await app.getButton(t('account.signOut')).click();
  await captureScreen('account-sign-out');
});

test('account with a long name and denied permissions', async ({
  app,
  t,
  captureScreen,
}) => {
  const user = await insertTraveller({
    name: 'Raden Roro Siti Nur’aini Rahmawati Kusumaningrum Hadiwidjojo',
  });
  await app.launchApp({user, deniedPermissions: ['camera', 'notifications']});
  await app.openTab(t('common.tabs.Account'));
  await captureScreen('account-notifications-denied');
  await app.openScreen('Inbox');
  await captureScreen('inbox-empty');
  await app.openScreen('EditProfile');
  await captureScreen('account-profile');
  await app.disconnectNetwork();
  await captureScreen('account-profile-offline');
  await app.restoreNetwork();
  await app.getButton(t('imagePicker.camera')).click();
  await captureScreen('account-profile-camera-denied');
  await app.failRequests('/me');
  await app.getButton(t('common.save')).click();
  await captureScreen('account-profile-error');
});

test('inbox and deletion', async ({
  app,
  t,
  locale,
  captureScreen,
  captureRequestStates,
}) => {
  // The server composes each notification in the profile's language.
  const traveller = await insertTraveller({language: locale});
  await createRefundableBooking({traveller});
  await createConfirmedBooking({
    traveller,
    departure: await insertDeparture({departAt: '2027-01-16T02:00:00Z'}),
  });
  const openScreen = () => app.openScreen('Inbox');
  await app.stallRequests('/notifications');
  await app.launchApp({user: traveller});
  await captureRequestStates('inbox', {
    pathPrefix: '/notifications',
    openScreen,
  });
  await openScreen();
  await captureScreen('inbox');
  await app.openScreen('DeleteAccount');
  await captureScreen('account-deletion');
  await app.getButton(t('account.deletion.action')).click();
  await captureScreen('account-deletion-confirm');

  await app.disconnectNetwork();
  await app.restartApp();
  await openScreen();
  await captureScreen('inbox-offline');
  await app.openScreen('DeleteAccount');
  await captureScreen('account-deletion-offline');
});
