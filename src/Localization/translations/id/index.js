import common from './common.json';
import validation from './validation.json';
import pickers from './pickers.json';
import imagePicker from './imagePicker.json';
import trip from './trip.json';
import search from './search.json';
import auth from './auth.json';
import errors from './errors.json';
import checkout from './checkout.json';
import payment from './payment.json';
import passengers from './passengers.json';
import bookings from './bookings.json';
import ticket from './ticket.json';
import refund from './refund.json';
import home from './home.json';
import weather from './weather.json';
import explore from './explore.json';
import tours from './tours.json';
import shuttle from './shuttle.json';
import listings from './listings.json';
import operator from './operator.json';
import schedules from './schedules.json';
import manifest from './manifest.json';
import checkIn from './checkIn.json';
import review from './review.json';
import finance from './finance.json';
import account from './account.json';
import inbox from './inbox.json';

export default {
  common,
  validation,
  pickers,
  imagePicker,
  trip,
  search,
  auth,
  errors,
  checkout,
  payment,
  passengers,
  bookings,
  ticket,
  refund,
  home,
  weather,
  explore,
  tours,
  shuttle,
  listings,
  operator,
  schedules,
  manifest,
  checkIn,
  review,
  finance,
  account,
  inbox,
};
