// Hands an address to the browser, or to the app that claims it.
import { Linking } from 'react-native';

export const openAddress = async (url) => Linking.openURL(url);
