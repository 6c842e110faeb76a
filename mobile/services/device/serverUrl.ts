import Constants from 'expo-constants';
import { checkServerUrl } from './checkServerUrl';

export const serverUrl = checkServerUrl(String(Constants.expoConfig?.extra?.apiUrl), !__DEV__);
