import {SignInScreen} from '../Screens/Auth/SignInScreen';
import {DepartureSearchScreen} from '../Screens/Search/DepartureSearchScreen';
import {ACCOUNT_SCREENS} from './screenGroups/accountScreens';
import {CHECKOUT_SCREENS} from './screenGroups/checkoutScreens';
import {GUIDE_SCREENS} from './screenGroups/guideScreens';
import {PRODUCT_SCREENS} from './screenGroups/productScreens';
import {PORT_SCREENS} from './screenGroups/portScreens';
import {FINANCE_SCREENS} from './screenGroups/financeScreens';
import {TRIP_SCREENS} from './screenGroups/tripScreens';

/** The screens above the tabs, by route name. */
export const STACK_SCREENS = {
  SignIn: SignInScreen,
  DepartureSearch: DepartureSearchScreen,
  ...ACCOUNT_SCREENS,
  ...CHECKOUT_SCREENS,
  ...GUIDE_SCREENS,
  ...PRODUCT_SCREENS,
  ...PORT_SCREENS,
  ...FINANCE_SCREENS,
  ...TRIP_SCREENS,
};
