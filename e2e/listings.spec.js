import {
  buildImage,
  insertOperator,
  insertTour,
  insertTraveller,
} from '../server/test/support/factories.js';
import {postBooking} from '../server/test/support/requests.js';
import {test, expect} from './support/fixtures.js';

async function openListings(app, category) {
  await app.launchApp({user: await insertOperator()});
  await app.openScreen('Listings');
  await app.getByRole('radio', category).click();
}

async function fillFields(app, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await app.getField(label).fill(value);
  }
}

async function saveListing(app) {
  await app.getButton('Save').click();
  await app.getText(/^Saved/).waitFor();
}

test('a guest sees the tour and photo that an operator creates', async ({
  app,
  secondApp,
}) => {
  await openListings(app, 'Tours');
  await app.getButton('Add a tour').click();
  await app.pickImage('Photos', await buildImage({width: 640, height: 480}));
  await fillFields(app, {
    'Title (Indonesian)': 'Senja di Tanjung Gaang',
    'Title (English)': 'Sunset at Tanjung Gaang',
    'Price per person': '190.000',
    'Duration in hours': '5',
    'Participants per day': '8',
    'Stops (English)': '14.00 Meet at the port\n17.30 Watch the sunset',
  });

  await saveListing(app);
  await secondApp.launchApp();
  await secondApp.getButton('Tour').click();
  await secondApp.getButton(/Sunset at Tanjung Gaang/).click();

  await expect(secondApp.getText('Rp190,000 per person')).toBeVisible();
  await expect(secondApp.getText('17:30 WIB')).toBeVisible();
  await expect(
    secondApp.page.getByAltText('Sunset at Tanjung Gaang, photo 1 of 1'),
  ).toHaveJSProperty('naturalWidth', 640);
});

test('a guest sees the pin of a hotel whose coordinates have decimal commas', async ({
  app,
  secondApp,
}) => {
  await openListings(app, 'Hotels');
  await app.getButton('Add a hotel').click();
  await fillFields(app, {
    'Name (Indonesian)': 'Pondok Nyiur',
    'Village or district': 'Sangkapura',
    Latitude: '-5,8456',
    Longitude: '112,6432',
  });

  await saveListing(app);
  await secondApp.launchApp();
  await secondApp.openTab('Explore');
  await secondApp.getByRole('radio', 'Hotels').click();
  await secondApp.getButton(/Pondok Nyiur/).click();

  await expect(
    secondApp.getByRole('img', 'Map of Bawean with a pin at Pondok Nyiur'),
  ).toBeVisible();
});

test('a guest sees the total of a fare that an operator creates', async ({
  app,
  secondApp,
}) => {
  await openListings(app, 'Shuttle fares');
  await app.getButton('Add a fare').click();
  await fillFields(app, {
    Zone: 'Tambak',
    'Passenger seats': '4',
    'Price per ride': 'Rp 175000',
  });

  await saveListing(app);
  await secondApp.launchApp();
  await secondApp.getButton('Shuttle').click();
  await secondApp.getButton('Zone: Choose').click();
  await secondApp.getByRole('radio', /^Tambak/).click();

  await expect(secondApp.getText('Rp180,000')).toBeVisible();
});

test('a hidden tour is marked for the operator and absent for a guest', async ({
  app,
  secondApp,
}) => {
  await insertTour({titleEn: 'Gili Noko snorkelling'});
  await openListings(app, 'Tours');
  await app.getButton(/Gili Noko snorkelling/).click();
  await app.getByRole('switch', 'Show to travellers').click();

  await saveListing(app);
  await secondApp.launchApp();
  await secondApp.getButton('Tour').click();

  await expect(app.getButton(/Gili Noko snorkelling.*Hidden/)).toBeVisible();
  await expect(secondApp.getText('No tours on sale right now')).toBeVisible();
});

test('focuses the capacity field when the server refuses it', async ({app}) => {
  const tour = await insertTour({titleEn: 'Gili Noko snorkelling'});
  await postBooking(await insertTraveller(), {tour, pax: 6});
  await openListings(app, 'Tours');
  await app.getButton(/Gili Noko snorkelling/).click();
  await fillFields(app, {
    'Participants per day': '4',
    'Title (English)': 'Reef day',
  });

  await app.getButton('Save').click();

  await expect(
    app.getText('Capacity cannot be below the 6 already sold.'),
  ).toBeVisible();
  await expect(app.getText(/^Not saved\. Capacity cannot/)).toBeInViewport();
  await expect(app.getField('Participants per day')).toBeFocused();
  await expect(app.getField('Title (English)')).toHaveValue('Reef day');
});
