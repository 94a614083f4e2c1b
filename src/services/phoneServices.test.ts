import { Appearance, Platform, Share } from 'react-native';

import { createPhoneServices } from '@/services/phoneServices';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  setItemAsync: jest.fn(),
}));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('@/services/DateTimePicker', () => ({}));

const netInfo = jest.requireMock('@react-native-community/netinfo');
const { setItemAsync } = jest.requireMock('expo-secure-store');
const { openAuthSessionAsync } = jest.requireMock('expo-web-browser');

const services = createPhoneServices('https://api.test/');

test('the API URL has no trailing slash', () => {
  expect(services.apiUrl).toBe('https://api.test');
});

test('a keychain item is readable while the device is locked, and stays on the device', async () => {
  await services.keychain.setItem('session', 'tokens');

  expect(setItemAsync).toHaveBeenCalledWith('session', 'tokens', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});

test('a social sign-in returns through the sign-in route of the app', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'success', url: 'twofold://sign-in?code=1' });

  const redirectUrl = await services.authBrowser.openSession('https://api.test/start');

  expect(openAuthSessionAsync).toHaveBeenCalledWith('https://api.test/start', 'twofold://sign-in');
  expect(redirectUrl).toBe('twofold://sign-in?code=1');
});

test.each(['cancel', 'dismiss'])('a social sign-in that ends with %s has no URL', async (type) => {
  openAuthSessionAsync.mockResolvedValue({ type });

  expect(await services.authBrowser.openSession('https://api.test/start')).toBeNull();
});

test.each([
  { isConnected: true, expected: true },
  { isConnected: null, expected: true },
  { isConnected: false, expected: false },
])('the network state $isConnected is reported as $expected', ({ isConnected, expected }) => {
  const listener = jest.fn();
  services.network.subscribe(listener);

  netInfo.addEventListener.mock.lastCall[0]({ isConnected });

  expect(listener).toHaveBeenCalledWith(expected);
});

test('a shared link is in the field that the platform shares', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await services.shareLink({ title: 'Runner', url: 'https://api.test/share/collab/1' });

  expect(share).toHaveBeenCalledWith(
    Platform.select({
      ios: { message: 'Runner', url: 'https://api.test/share/collab/1' },
      android: { title: 'Runner', message: 'Runner\nhttps://api.test/share/collab/1' },
    }),
  );
});

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
] as const)('the %s theme sets the native color scheme %s', (scheme, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  services.setColorScheme(scheme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});
