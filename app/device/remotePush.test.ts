import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { remotePush } from './remotePush';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  PermissionStatus: { GRANTED: 'granted' },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const library = jest.mocked(Notifications);
const removeListener = jest.fn();

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const REFUSED = { status: 'denied', granted: false, canAskAgain: false };

function createNotification(data) {
  return { request: { content: { data } } };
}

function subscribeHandler() {
  const handler = jest.fn();
  const unsubscribe = remotePush.onReceive(handler);
  const [[emitReceived]] = library.addNotificationReceivedListener.mock.calls;
  const [[emitResponse]] = library.addNotificationResponseReceivedListener.mock.calls;
  return { handler, unsubscribe, emitReceived, emitResponse };
}

beforeEach(() => {
  jest.resetAllMocks();
  library.requestPermissionsAsync.mockResolvedValue(GRANTED);
  library.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'device-token' });
  library.addNotificationReceivedListener.mockReturnValue({ remove: removeListener });
  library.addNotificationResponseReceivedListener.mockReturnValue({ remove: removeListener });
});

test.each([
  ['granted', GRANTED, 'granted'],
  ['refused', REFUSED, 'denied'],
  ['not yet requested on iOS', { status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  ['not yet requested on Android', { status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  ['granted but switched off on Android', { status: 'denied', granted: true, canAskAgain: true }, 'denied'],
])('maps a permission that is %s', async (_name, response, expected) => {
  library.getPermissionsAsync.mockResolvedValue(response);
  expect(await remotePush.getPermission()).toBe(expected);
});

test('register returns the native token with the platform', async () => {
  expect(await remotePush.register()).toEqual({ platform: Platform.OS, token: 'device-token' });
});

test('register creates the channel before the prompt, on Android only', async () => {
  library.requestPermissionsAsync.mockImplementation(async () => {
    expect(library.setNotificationChannelAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
    return GRANTED;
  });
  await remotePush.register();
  expect(library.requestPermissionsAsync).toHaveBeenCalled();
});

test('register requests no token after a refusal', async () => {
  library.requestPermissionsAsync.mockResolvedValue(REFUSED);
  expect(await remotePush.register()).toBeNull();
  expect(library.getDevicePushTokenAsync).not.toHaveBeenCalled();
});

test('unregister gives up the native token', async () => {
  await remotePush.unregister();
  expect(library.unregisterForNotificationsAsync).toHaveBeenCalled();
});

test('a received and a tapped notification each report their link', () => {
  const { handler, emitReceived, emitResponse } = subscribeHandler();
  const notification = createNotification({ link: '/albums/1' });
  emitReceived(notification);
  emitResponse({ notification });
  expect(handler.mock.calls.flat()).toEqual([
    { link: '/albums/1', wasTapped: false },
    { link: '/albums/1', wasTapped: true },
  ]);
});

test('a notification without a link is ignored', () => {
  const { handler, emitReceived } = subscribeHandler();
  emitReceived(createNotification(null));
  expect(handler).not.toHaveBeenCalled();
});

test('the tap that launched the app is reported and then cleared', () => {
  library.getLastNotificationResponse.mockReturnValue({
    notification: createNotification({ link: '/albums/1' }),
  });
  expect(subscribeHandler().handler).toHaveBeenCalledWith({ link: '/albums/1', wasTapped: true });
  expect(library.clearLastNotificationResponse).toHaveBeenCalled();
});

test('a notification shows a banner while the app is in the foreground', async () => {
  subscribeHandler();
  const [[{ handleNotification }]] = library.setNotificationHandler.mock.calls;
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test('unsubscribing removes both listeners', () => {
  subscribeHandler().unsubscribe();
  expect(removeListener).toHaveBeenCalledTimes(2);
});
