import {useSelector} from 'react-redux';
import {selectConfig} from '../Reducers/configSlice';

/**
 * Returns the server's fee, lead times and limits. A stack screen behind ConfigGate always has
 * them; a tab gets null until the app has been online once.
 * @returns {import('../Services/Api/baseApi').Schemas['Config'] | null}
 */
export const useAppConfig = () => useSelector(selectConfig);
