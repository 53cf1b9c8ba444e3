import {
  buildCacheKey,
  replaceCachedData,
  selectCachedQueries,
} from '../Reducers/offlineCacheSlice';
import {searchDepartures} from './Api/departuresApi';
import {getWibDate} from './dateTime';

const compareDepartures = (first, second) =>
  first.departAt.localeCompare(second.departAt) ||
  first.voyageId.localeCompare(second.voyageId) ||
  first.fareIdr - second.fareIdr;

const isResultOf = ({mode, direction, date}, departure) =>
  departure.mode === mode &&
  departure.direction === direction &&
  getWibDate(departure.departAt) === date;

/**
 * A thunk that applies a live change to every cached search. It makes no request, because at
 * peak time every open app receives a change each second.
 * @param {object | null} departure Null when the departure was deleted.
 */
export const applyDepartureChange =
  (departureId, departure) => (dispatch, getState) => {
    for (const {argument, data} of selectCachedQueries(
      getState(),
      searchDepartures.name,
    )) {
      const otherItems = data.items.filter(({id}) => id !== departureId);
      const newItems =
        departure && isResultOf(argument, departure) ? [departure] : [];
      if (newItems.length > 0 || otherItems.length < data.items.length) {
        const items = [...otherItems, ...newItems].sort(compareDepartures);
        dispatch(
          replaceCachedData({
            key: buildCacheKey(searchDepartures.name, argument),
            data: {...data, items},
          }),
        );
      }
    }
  };
