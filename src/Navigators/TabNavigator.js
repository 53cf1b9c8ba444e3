import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {FloatingTabBar} from '../Components/Navigation/FloatingTabBar';
import {AccountScreen} from '../Screens/Account/AccountScreen';
import {BookingsScreen} from '../Screens/Bookings/BookingsScreen';
import {ExploreScreen} from '../Screens/Explore/ExploreScreen';
import {HomeScreen} from '../Screens/Home/HomeScreen';
import {ScreenErrorBoundary} from './ScreenErrorBoundary';

const Tab = createBottomTabNavigator();

const renderTabBar = ({state, navigation}) => (
  <FloatingTabBar
    tabNames={state.routeNames}
    selectedIndex={state.index}
    onSelect={navigation.navigate}
  />
);

const renderScreenLayout = ({children}) => (
  <ScreenErrorBoundary>{children}</ScreenErrorBoundary>
);

export function TabNavigator() {
  return (
    <Tab.Navigator
      screenOptions={{headerShown: false}}
      screenLayout={renderScreenLayout}
      tabBar={renderTabBar}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Bookings" component={BookingsScreen} />
      <Tab.Screen name="Explore" component={ExploreScreen} />
      <Tab.Screen name="Account" component={AccountScreen} />
    </Tab.Navigator>
  );
}
