import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { nativePushNotifications } from './native-push-notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const TEXT = 'Your plan was updated';

function createResponse(content) {
  return { notification: { request: { content } } };
}

it('creates the channel on Android before it requests permission', async () => {
  const calls = [];
  Notifications.setNotificationChannelAsync.mockImplementation(async (id) => calls.push(id));
  Notifications.requestPermissionsAsync.mockImplementation(async () => calls.push('permission'));

  await nativePushNotifications.requestPermission('Care team');

  expect(calls).toEqual(Platform.OS === 'android' ? ['care-team', 'permission'] : ['permission']);
});

it("returns the platform's token", async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'a1b2' });

  expect(await nativePushNotifications.getDeviceToken()).toEqual({
    platform: Platform.OS,
    token: 'a1b2',
  });
});

it.each([
  ['the body, as on iOS', { title: 'Sorrel', body: TEXT, data: null }],
  ['only data, as on Android', { title: null, data: { text: TEXT } }],
])('reports a tap whose response has %s', (_description, content) => {
  const listener = jest.fn();
  nativePushNotifications.subscribeToTaps(listener);
  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  emitResponse(createResponse(content));

  expect(listener.mock.calls).toEqual([[TEXT]]);
});

it('reports the tap that launched the app to the first subscriber only', () => {
  Notifications.getLastNotificationResponse.mockReturnValue(createResponse({ body: TEXT }));
  Notifications.clearLastNotificationResponse.mockImplementation(() => {
    Notifications.getLastNotificationResponse.mockReturnValue(null);
  });
  const listener = jest.fn();

  nativePushNotifications.subscribeToTaps(listener);
  nativePushNotifications.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[TEXT]]);
});
