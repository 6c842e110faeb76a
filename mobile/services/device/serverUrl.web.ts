import Constants from 'expo-constants';

// The built app is served by its API. In development Expo serves it from another port.
export const serverUrl = __DEV__
  ? String(Constants.expoConfig?.extra?.apiUrl)
  : window.location.origin;
