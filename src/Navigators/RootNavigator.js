import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useState} from 'react';
import {colors} from '../Theme';
import {AppServices} from './AppServices';
import {ConfigGate} from './ConfigGate';
import {navigationRef} from './navigationRef';
import {STACK_SCREENS} from './stackScreens';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator();

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primary,
    background: colors.background,
  },
};

const renderWithConfig = ({navigation, children}) => (
  <ConfigGate onBack={navigation.goBack}>{children}</ConfigGate>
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
        <Stack.Group screenLayout={renderWithConfig}>
          {Object.entries(STACK_SCREENS).map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
      {isReady && <AppServices />}
    </NavigationContainer>
  );
}
