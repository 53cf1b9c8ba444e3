import Config from 'react-native-config';
import {getVersion} from 'react-native-device-info';

/**
 * Values fixed at build time.
 * @type {{apiUrl: string, version: string}}
 */
export const appInfo = {apiUrl: Config.API_URL, version: getVersion()};
