import {getLatestSmsCode} from '../support/fixtures.js';
import {test} from './fixtures.js';

test('sign-in', async ({app, t, captureScreen}) => {
  await app.launchApp();
  await app.openScreen('SignIn');
  await captureScreen('sign-in-phone');
  await app.getButton(`${t('pickers.country')}: +62`).click();
  await captureScreen('sign-in-country');
  await app.getButton(t('common.close')).click();
  await app.getField(t('auth.phoneLabel')).fill('0812');
  await app.getButton(t('auth.sendCode')).click();
  await captureScreen('sign-in-phone-invalid');

  await app.getField(t('auth.phoneLabel')).fill('0812-5550-0142');
  await app.getButton(t('auth.sendCode')).click();
  await app.getField(t('auth.codeLabel')).fill('000000');
  await captureScreen('sign-in-code-invalid');
  await app.getField(t('auth.codeLabel')).fill(getLatestSmsCode());
  await app.getField(t('auth.nameLabel')).waitFor();
  await captureScreen('sign-in-name');
});

test('sign-in failures', async ({app, t, captureScreen}) => {
  const sendButton = app.getButton(t('auth.sendCode'));
  await app.launchApp();
  await app.openScreen('SignIn');
  await app.getField(t('auth.phoneLabel')).fill('0812-5550-0142');
  await app.disconnectNetwork();
  await sendButton.click();
  await captureScreen('sign-in-unreachable');

  await app.restoreNetwork();
  await sendButton.click();
  await app.getButton(t('auth.changePhone')).click();
  await sendButton.click();
  await app.getButton(t('auth.haveCode')).scrollIntoViewIfNeeded();
  await captureScreen('sign-in-rate-limited');
});
