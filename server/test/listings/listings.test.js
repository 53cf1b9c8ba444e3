import {randomUUID} from 'node:crypto';
import {beforeEach, describe, expect, it} from 'vitest';
import {
  buildImage,
  buildPlaceInput,
  buildShuttleFareInput,
  buildTourInput,
  insertOperator,
  insertPlace,
  insertShuttleFare,
  insertTour,
} from '../support/factories.js';
import {postListingPhoto} from '../support/fileRequests.js';
import {
  fetchBooking,
  readBody,
  requestAs,
  requestAsGuest,
} from '../support/requests.js';
import {createUnpaidBooking} from '../support/scenarios.js';
import {setUpTestServer} from '../support/testServer.js';

setUpTestServer();

let operator;

beforeEach(async () => {
  operator = await insertOperator();
});

const postListing = (path, input) => requestAs(operator).post(path).send(input);
const putListing = (path, {id}, input) =>
  requestAs(operator).put(`${path}/${id}`).send(input);
const fetchAsGuest = path => readBody(requestAsGuest().get(path));

describe.each([
  {path: '/tours', listName: 'tours', buildInput: buildTourInput},
  {path: '/places', listName: 'places', buildInput: buildPlaceInput},
  {
    path: '/shuttle-fares',
    listName: 'shuttleFares',
    buildInput: buildShuttleFareInput,
  },
])('$path', ({path, listName, buildInput}) => {
  it('shows a new listing to guests', async () => {
    await postListing(path, buildInput());

    expect(await fetchAsGuest(path)).toMatchObject({items: [buildInput()]});
  });

  it('shows a hidden listing to operators only', async () => {
    const listing = await readBody(postListing(path, buildInput()));

    await putListing(path, listing, buildInput({active: false}));

    const allListings = await readBody(
      requestAs(operator).get('/operator/listings'),
    );
    expect(allListings[listName]).toMatchObject([
      {id: listing.id, active: false},
    ]);
    expect(await fetchAsGuest(path)).toEqual({items: []});
  });
});

describe('tours', () => {
  it('accepts a title in one language', async () => {
    const response = await postListing(
      '/tours',
      buildTourInput({titleId: undefined, titleEn: 'Deer walk'}),
    );

    expect(response.body).toMatchObject({titleId: '', titleEn: 'Deer walk'});
  });

  it('refuses a title that is blank in both languages', async () => {
    const response = await postListing(
      '/tours',
      buildTourInput({titleId: ' ', titleEn: ''}),
    );

    expect(response.body).toMatchObject({
      status: 400,
      params: {field: 'titleId'},
    });
  });

  it('drops blank itinerary lines', async () => {
    const response = await postListing(
      '/tours',
      buildTourInput({itineraryEn: [' 08:00 "Port", {pier 2}\r', '']}),
    );

    expect(response.body.itineraryEn).toEqual(['08:00 "Port", {pier 2}']);
  });

  it("keeps an existing booking's price after an edit", async () => {
    const tour = await insertTour({priceIdr: 350_000});
    const {traveller, booking} = await createUnpaidBooking({tour, pax: 2});

    await readBody(
      putListing('/tours', tour, buildTourInput({priceIdr: 500_000})),
    );

    expect(await fetchBooking(traveller, booking)).toMatchObject({
      totalIdr: 705_000,
    });
  });

  it('refuses a maxParticipants below the seats sold on one date', async () => {
    const tour = await insertTour();
    await createUnpaidBooking({tour, pax: 5});

    const response = await putListing(
      '/tours',
      tour,
      buildTourInput({maxParticipants: 4}),
    );

    expect(response.body).toMatchObject({
      code: 'capacity_below_seats_sold',
      params: {seatsSold: 5},
    });
  });

  it.each([
    ['2027-01-12', 7],
    ['2027-01-13', 12],
  ])(
    'counts availability per date: %s has seatsLeft=%i',
    async (date, seatsLeft) => {
      const tour = await insertTour({maxParticipants: 12});
      await createUnpaidBooking({tour, pax: 5, serviceDate: '2027-01-12'});

      expect(
        await fetchAsGuest(`/tours/${tour.id}/availability?date=${date}`),
      ).toEqual({date, seatsLeft});
    },
  );
});

describe('places', () => {
  it('filters by kind', async () => {
    const hotel = await insertPlace({kind: 'hotel'});
    await insertPlace({kind: 'destination'});

    expect(await fetchAsGuest('/places?kind=hotel')).toMatchObject({
      items: [{id: hotel.id}],
    });
  });

  it.each([
    [{kind: 'culinary', lat: null, lng: null}, 201],
    [{kind: 'culinary', lat: -5.8456, lng: null}, 400],
    [{kind: 'hotel', lat: null, lng: null}, 400],
    [{kind: 'destination', lat: 112.6, lng: -5.8}, 400],
  ])('answers %j with %i', async (fields, expectedStatus) => {
    const response = await postListing('/places', buildPlaceInput(fields));

    expect(response.status).toBe(expectedStatus);
  });

  it('returns the URLs of its photos', async () => {
    const photo = await readBody(
      postListingPhoto(operator, await buildImage()),
    );

    const response = await postListing(
      '/places',
      buildPlaceInput({photoIds: [photo.id]}),
    );

    expect(response.body).toMatchObject({
      photos: [photo.url],
      thumbnails: [photo.thumbnailUrl],
    });
  });

  it('refuses a photo that was not uploaded', async () => {
    const response = await postListing(
      '/places',
      buildPlaceInput({photoIds: [randomUUID()]}),
    );

    expect(response.body).toMatchObject({
      status: 400,
      params: {field: 'photoIds'},
    });
  });
});

describe('shuttle fares', () => {
  it('refuses a second fare for one port, zone and vehicle', async () => {
    await insertShuttleFare({zone: 'Tambak'});

    const response = await postListing(
      '/shuttle-fares',
      buildShuttleFareInput({zone: ' tambak '}),
    );

    expect(response.body).toMatchObject({
      status: 409,
      code: 'duplicate_shuttle_fare',
    });
  });

  it("keeps an existing booking's price and zone after an edit", async () => {
    const shuttleFare = await insertShuttleFare({
      zone: 'Tambak',
      priceIdr: 175_000,
    });
    const {traveller, booking} = await createUnpaidBooking({shuttleFare});

    await readBody(
      putListing(
        '/shuttle-fares',
        shuttleFare,
        buildShuttleFareInput({zone: 'Bandara', priceIdr: 250_000}),
      ),
    );

    expect(await fetchBooking(traveller, booking)).toMatchObject({
      totalIdr: 180_000,
      trip: {zone: 'Tambak'},
    });
  });
});
