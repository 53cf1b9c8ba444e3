import {createListenerMiddleware} from '@reduxjs/toolkit';
import {bookingsApi} from '../Services/Api/bookingsApi';
import {requestFirstPermission} from '../Services/notifications';

/** Returns the middleware for effects that follow an action, whichever screen dispatched it. */
export function createListeners() {
  const listeners = createListenerMiddleware();
  listeners.startListening({
    matcher: bookingsApi.endpoints.createBooking.matchFulfilled,
    effect: (action, {dispatch}) => dispatch(requestFirstPermission()),
  });
  return listeners.middleware;
}
