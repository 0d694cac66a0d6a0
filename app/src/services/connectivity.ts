/** Feeds React Query's online and focus state. "Online" means that the API's /health route responds. */
import NetInfo from '@react-native-community/netinfo';
import { getHealth } from '@runback/core/api/system';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

export function startConnectivityMonitor(apiUrl: string): void {
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: apiUrl + getHealth.path,
    reachabilityTest: (response) => Promise.resolve(response.ok),
    reachabilityShortTimeout: 3000,
  });

  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isInternetReachable }) => {
      // The value is null while a probe is in flight.
      if (typeof isInternetReachable === 'boolean') setOnline(isInternetReachable);
    }),
  );

  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
    return () => subscription.remove();
  });
}

/** Probes /health now instead of at NetInfo's next interval. */
export function recheckConnectivity(): void {
  void NetInfo.refresh();
}
