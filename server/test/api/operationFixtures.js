import path from 'node:path';
import {
  buildImage,
  buildPassenger,
  insertDeparture,
  insertPlace,
  insertShuttleFare,
  insertTour,
} from '../support/factories.js';
import {postListingPhoto, postProfilePhoto} from '../support/fileRequests.js';
import {
  postRefundRequest,
  postVoyageDelay,
  readBody,
  requestAs,
} from '../support/requests.js';
import {
  createBookingUnderReview,
  createCardPaidBooking,
  createPendingPayment,
  createRefundableBooking,
  createUnpaidBooking,
} from '../support/scenarios.js';
import {requestCode} from '../support/signInRequests.js';

const readId = async pendingResponse => (await readBody(pendingResponse)).id;

const FIXTURE_FACTORIES = {
  phone: ({traveller}) => traveller.phone,
  signInCode: ({traveller}) => requestCode(traveller.phone),
  departure: async () => (await insertDeparture()).id,
  voyage: async () => (await insertDeparture()).voyageId,
  delayedVoyage: async ({operator}) =>
    readId(postVoyageDelay(operator, await insertDeparture())),
  tour: async () => (await insertTour()).id,
  place: async () => (await insertPlace()).id,
  shuttleFare: async () => (await insertShuttleFare()).id,
  photo: async ({operator}) =>
    readId(postListingPhoto(operator, await buildImage())),
  savedPassenger: ({traveller}) =>
    readId(requestAs(traveller).post('/me/passengers').send(buildPassenger())),
  unpaidBooking: async users => (await createUnpaidBooking(users)).booking.id,
  cancelledBooking: async users =>
    (await createRefundableBooking(users)).booking.id,
  pendingPayment: async users =>
    (await createPendingPayment('transfer', users)).payment.id,
  paymentUnderReview: async users =>
    (await createBookingUnderReview(users)).payment.id,
  unclaimedRefund: async users =>
    (await createRefundableBooking(users)).refund.id,
  ticket: async users => (await createCardPaidBooking(users)).booking.ticket.id,

  async ticketCode(users) {
    const departure = await insertDeparture({
      departAt: '2027-01-10T21:00:00+07:00',
    });
    const {booking} = await createCardPaidBooking({...users, departure});
    return booking.ticket.code;
  },

  async requestedRefund(users) {
    const {traveller, refund} = await createRefundableBooking(users);
    return readId(postRefundRequest(traveller, refund));
  },

  async avatarFileName({traveller}) {
    const {photoUrl} = await readBody(
      postProfilePhoto(traveller, await buildImage()),
    );
    return path.basename(new URL(photoUrl).pathname);
  },
};

/**
 * Inserts what a sample's `:name` values refer to, and returns the sample with real values.
 * @param {{traveller: object, operator: object}} users `traveller` owns what is inserted.
 */
export async function insertFixtures(sample, {traveller, operator}) {
  let json = JSON.stringify(sample);
  for (const [placeholder, name] of json.matchAll(/(?<=[:[]"):(\w+)/g)) {
    json = json.replace(
      placeholder,
      await FIXTURE_FACTORIES[name]({traveller, operator}),
    );
  }
  return JSON.parse(json);
}
