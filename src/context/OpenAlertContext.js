// openAlert(alert) marks an alert read, and shows the screen that it is about.
import { createContext, useContext } from 'react';

export const OpenAlertContext = createContext(null);

export const useOpenAlert = () => useContext(OpenAlertContext);
