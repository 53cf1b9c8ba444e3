import {buildImage, insertTraveller} from '../server/test/support/factories.js';
import {requestAs} from '../server/test/support/requests.js';
import {expect, test} from './support/fixtures.js';

test('changes the name and the photo', async ({app}) => {
  const user = await insertTraveller();
  await app.launchApp({user});
  await app.openTab('Account');
  await app.getButton('Edit profile').click();

  await app.pickImage('Photos', await buildImage());
  await app.getButton('Remove photo').waitFor();
  await app.getField('Your name').fill('Nur’aini');
  await app.getButton('Save').click();

  await expect(app.getByRole('heading', 'Nur’aini')).toBeVisible();
  expect((await requestAs(user).get('/me')).body.photoUrl).toContain(
    '/files/avatars/',
  );
});

test('a deletion request revokes the session', async ({app}) => {
  const user = await insertTraveller();
  await app.launchApp({user});
  await app.openTab('Account');

  await app.getButton('Request data deletion').click();
  await app.getButton('Delete my account').click();
  await app.getButton('Yes, delete it').click();

  await expect(app.getText('Sign in with your phone number')).toBeVisible();
  expect((await requestAs(user).get('/me')).status).toBe(401);
});
