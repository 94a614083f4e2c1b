import AsyncStorage from '@react-native-async-storage/async-storage';

import { createStoredPreference } from '@/lib/storedPreference';

function createPreference() {
  return createStoredPreference('theme', ['system', 'light', 'dark']);
}

test('restores the chosen value after a restart', async () => {
  await createPreference().set('dark');
  const preference = createPreference();

  await preference.load();

  expect(preference.get()).toBe('dark');
});

test('uses the default when the stored value is not an option', async () => {
  await AsyncStorage.setItem('theme', 'sepia');
  const preference = createPreference();

  await preference.load();

  expect(preference.get()).toBe('system');
});
