// What the entry point handed in: the device and the backend.
import { createContext, useContext } from 'react';

export const OutsideContext = createContext(null);

export const useDevice = () => useContext(OutsideContext).device;

export const useBackend = () => useContext(OutsideContext).backend;
