import {
  insertDeparture,
  insertPlace,
} from '../server/test/support/factories.js';
import {expect, test} from './support/fixtures.js';

test('acceptance 1: a guest sees the map pin of a hotel, and Book asks for sign-in', async ({
  app,
}) => {
  await insertPlace({kind: 'hotel', nameEn: 'Pondok Nyiur'});
  await insertDeparture({departAt: '2027-01-10T02:00:00Z'});
  await app.launchApp();

  await app.openTab('Explore');
  await app.getByRole('radio', 'Hotels').click();
  await app.getText('Pondok Nyiur').click();

  await expect(
    app.getByRole('img', 'Map of Bawean with a pin at Pondok Nyiur'),
  ).toBeVisible();
  await expect(app.getButton('Open in maps')).toBeVisible();

  await app.getButton('Back').click();
  await app.openTab('Home');
  await app.getButton('Ferry').click();
  await app.getButton('Book Executive 09:00').click();

  await expect(app.getText('What is your mobile number?')).toBeVisible();
});

test.describe('on an Indonesian phone', () => {
  test.use({locale: 'id'});

  test('acceptance 11: switching to English translates screens and listings', async ({
    app,
  }) => {
    await insertPlace({
      nameId: 'Danau Kastoba',
      nameEn: 'Lake Kastoba',
      descEn: 'A lake in the forest.',
    });
    await app.launchApp();
    await app.openTab('Jelajah');
    await app.getText('Danau Kastoba').waitFor();

    await app.openTab('Akun');
    await app.getByRole('radio', 'English').click();
    await app.openTab('Explore');

    await expect(app.getByRole('heading', 'Explore Bawean')).toBeVisible();
    await expect(app.getText('Lake Kastoba')).toBeVisible();
    await expect(app.getText('A lake in the forest.')).toBeVisible();
    await app.openTab('Home');
    await expect(app.getText('Good morning')).toBeVisible();
    await expect(app.getText('Lake Kastoba')).toBeVisible();
  });
});

test('searches the cached guide after an offline restart', async ({app}) => {
  await insertPlace({nameEn: 'Lake Kastoba'});
  await insertPlace({kind: 'hotel', nameEn: 'Pondok Nyiur'});
  await app.launchApp();
  await app.getText('Lake Kastoba').waitFor();

  await app.disconnectNetwork();
  await app.restartApp();
  await app.openTab('Explore');
  await app.getButton('Search').click();
  await app.getField('Search places, food and hotels').fill('nyiur');

  await expect(app.getText('Pondok Nyiur')).toBeVisible();
  await expect(app.getText(/^Offline – last updated 06:1\d/)).toBeVisible();
});
