import {createContext, useContext} from 'react';

export const DeviceAdaptersContext = createContext(null);

/** Returns the adapters that the entry point handed to App. */
export const useDeviceAdapters = () => useContext(DeviceAdaptersContext);
