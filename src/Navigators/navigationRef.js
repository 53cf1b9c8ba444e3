import {createNavigationContainerRef} from '@react-navigation/native';

/** For navigation that no screen starts: an expired session or a tapped notification. */
export const navigationRef = createNavigationContainerRef();
