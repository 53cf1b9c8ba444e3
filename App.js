import {useEffect, useState} from 'react';
import {StatusBar, StyleSheet} from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {ToastProvider} from './src/Components/Common/Toast';
import {DeviceAdaptersContext} from './src/Hooks/useDeviceAdapters';
import {RootNavigator} from './src/Navigators/RootNavigator';
import {loadStore} from './src/Reducers/store';
import {colors} from './src/Theme';

/**
 * The root component. It shows the launch colour until the saved state is read.
 * @param {{deviceAdapters: object}} props See `createDeviceAdapters`.
 */
export default function App({deviceAdapters}) {
  const [store, setStore] = useState(null);

  useEffect(() => {
    loadStore(deviceAdapters).then(setStore);
  }, [deviceAdapters]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics} style={styles.root}>
      <StatusBar barStyle="light-content" />
      {store && (
        <DeviceAdaptersContext value={deviceAdapters}>
          <Provider store={store}>
            <ToastProvider>
              <RootNavigator />
            </ToastProvider>
          </Provider>
        </DeviceAdaptersContext>
      )}
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  root: {backgroundColor: colors.primaryDark},
});
