import {useSelector} from 'react-redux';
import {selectIsOffline} from '../Reducers/networkSlice';

/** Tells whether the phone has no connection or cannot reach the server. */
export const useIsOffline = () => useSelector(selectIsOffline);
