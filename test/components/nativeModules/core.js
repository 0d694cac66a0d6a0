/** Replaces the native modules that jest-expo does not cover. */
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: require('node:crypto').randomUUID,
}));
jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), useLinkingURL: () => null }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ regionCode: 'US' }],
  getCalendars: () => [{ timeZone: 'UTC' }],
}));

jest.mock('expo-video', () => {
  const player = { play: jest.fn(), pause: jest.fn(), addListener: () => ({ remove: jest.fn() }) };
  return { useVideoPlayer: () => player, VideoView: () => null };
});

jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: require('../../harness/memorySqlite').openMemoryDatabase,
}));

// FlashList renders no row until it has measured a viewport.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));

require('react-native-reanimated').setUpTests();

// Without this, React Query's cache timers keep Jest running for five minutes after the last test.
require('@tanstack/react-query').timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout,
  clearInterval,
});

// The preset's Modal never emits onDismiss, which iOS emits after a modal has closed.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { useEffect, useEffectEvent } = require('react');
  const { View } = require('react-native');

  function VisibleModal({ onDismiss, children }) {
    const handleDismiss = useEffectEvent(() => onDismiss?.());
    useEffect(() => () => handleDismiss(), []);
    return <View>{children}</View>;
  }
  return { __esModule: true, default: (props) => props.visible && <VisibleModal {...props} /> };
});
