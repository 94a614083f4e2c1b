import { openBrowserAsync } from 'expo-web-browser';
import { Appearance, Linking, Platform, Share } from 'react-native';

import { authBrowser } from './authBrowser';
import { DateTimePicker } from './DateTimePicker';
import { keychain } from './keychain';
import { location } from './location';
import { network } from './network';
import { photoFiles } from './photoFiles';
import { photos } from './photos';
import { deleteSharedFiles, shareFile } from './shareFile';
import type { Services } from './types';

export function createPhoneServices(apiUrl: string): Omit<Services, 'push'> {
  return {
    apiUrl: apiUrl.replace(/\/+$/, ''),
    keychain,
    authBrowser,
    photos,
    photoFiles,
    location,
    network,
    async shareLink({ title, url }) {
      // Android shares `message` only.
      await Share.share(
        Platform.OS === 'ios' ? { message: title, url } : { title, message: `${title}\n${url}` },
      );
    },
    shareFile,
    deleteSharedFiles,
    openSettings: () => Linking.openSettings(),
    async openWebPage(url) {
      await openBrowserAsync(url);
    },
    setColorScheme: (scheme) =>
      Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme),
    DateTimePicker,
  };
}
