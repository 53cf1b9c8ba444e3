import {combineSlices, configureStore} from '@reduxjs/toolkit';
import {i18n, selectDeviceLanguage} from '../Localization/i18n';
import {baseApi} from '../Services/Api/baseApi';
import {checkoutSlice} from './checkoutSlice';
import {configSlice} from './configSlice';
import {createListeners} from './listeners';
import {networkSlice} from './networkSlice';
import {notificationsSlice} from './notificationsSlice';
import {offlineCacheSlice} from './offlineCacheSlice';
import {readSavedState, startPersisting} from './persistence';
import {sessionSlice} from './sessionSlice';
import {selectLanguage, settingsSlice} from './settingsSlice';

const rootReducer = combineSlices(
  baseApi,
  checkoutSlice,
  configSlice,
  networkSlice,
  notificationsSlice,
  offlineCacheSlice,
  sessionSlice,
  settingsSlice,
);

/**
 * Creates the store from the state saved on the phone, and applies its language.
 * It makes no request. The store's `flushWrites()` resolves once its state is saved.
 */
export async function loadStore(deviceAdapters) {
  const store = configureStore({
    reducer: rootReducer,
    preloadedState: await readSavedState(deviceAdapters),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: deviceAdapters},
        // Both development checks walk the whole offline cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware, createListeners()),
  });
  const deviceLanguage = selectDeviceLanguage(
    deviceAdapters.locale.getLanguageCodes(),
  );
  await i18n.changeLanguage(selectLanguage(store.getState()) ?? deviceLanguage);
  return {...store, flushWrites: startPersisting(store, deviceAdapters)};
}
