import NetInfo from '@react-native-community/netinfo';
import { serverUrl } from './serverUrl';

// NetInfo would probe a Google address. The app probes its own server instead.
NetInfo.configure({
  reachabilityUrl: `${serverUrl}/api/health`,
  reachabilityShouldRun: () => false,
  useNativeReachability: false,
});

export function onNetworkHint(listener: (isConnected: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
