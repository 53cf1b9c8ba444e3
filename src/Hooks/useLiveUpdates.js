import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {selectToken} from '../Reducers/sessionSlice';
import {baseApi} from '../Services/Api/baseApi';
import {applyDepartureChange} from '../Services/cachedSearches';
import {displayNewNotifications} from '../Services/notifications';
import {openReconnectingStream} from '../Services/reconnectingStream';
import {useDeviceAdapters} from './useDeviceAdapters';
import {useIsAppInForeground} from './useIsAppInForeground';
import {useIsOffline} from './useIsOffline';

const PERSONAL_TAGS = ['Bookings', 'Notifications', 'Operator'];

const EVENT_HANDLERS = {
  heartbeat: () => {},
  departure: (dispatch, departure) =>
    dispatch(applyDepartureChange(departure.id, departure)),
  departure_deleted: (dispatch, {id}) =>
    dispatch(applyDepartureChange(id, null)),
  notification(dispatch, notification) {
    dispatch(baseApi.util.invalidateTags(PERSONAL_TAGS));
    dispatch(displayNewNotifications([notification]));
  },
};

/** Applies the server's events while the app is open and online. */
export function useLiveUpdates() {
  const dispatch = useDispatch();
  const {appInfo, eventStream} = useDeviceAdapters();
  const token = useSelector(selectToken);
  const isInForeground = useIsAppInForeground();
  const isOffline = useIsOffline();

  useEffect(() => {
    if (isInForeground && !isOffline) {
      return openReconnectingStream(eventStream, {
        url: `${appInfo.apiUrl}/events`,
        headers: token ? {Authorization: `Bearer ${token}`} : {},
        eventNames: Object.keys(EVENT_HANDLERS),
        // The server replays nothing, so each connection starts with a refetch.
        onOpen: () =>
          dispatch(
            baseApi.util.invalidateTags(['Departures', ...PERSONAL_TAGS]),
          ),
        onEvent: (name, dataText) =>
          EVENT_HANDLERS[name](dispatch, JSON.parse(dataText)),
      });
    }
  }, [appInfo, dispatch, eventStream, isInForeground, isOffline, token]);
}
