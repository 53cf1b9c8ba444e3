import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useState} from 'react';
import {colors} from '../Theme';
import {AppServices} from './AppServices';
import {ConfigGate} from './ConfigGate';
import {navigationRef} from './navigationRef';
import {OPERATOR_SCREENS} from './operatorScreens';
import {ScreenErrorBoundary} from './ScreenErrorBoundary';
import {TabNavigator} from './TabNavigator';
import {TRAVELLER_SCREENS} from './travellerScreens';

const Stack = createNativeStackNavigator();

const STACK_SCREENS = {...TRAVELLER_SCREENS, ...OPERATOR_SCREENS};

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primary,
    background: colors.background,
  },
};

const renderScreenLayout = ({navigation, children}) => (
  <ScreenErrorBoundary onBack={navigation.goBack}>
    <ConfigGate onBack={navigation.goBack}>{children}</ConfigGate>
  </ScreenErrorBoundary>
);

/** One stack: the tabs, with every other screen above them. */
export function RootNavigator() {
  const [isReady, setIsReady] = useState(false);
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={NAVIGATION_THEME}
      onReady={() => setIsReady(true)}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Group screenLayout={renderScreenLayout}>
          {Object.entries(STACK_SCREENS).map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
      {isReady && <AppServices />}
    </NavigationContainer>
  );
}
