import { NativeModules, Platform } from 'react-native';

import type * as HttpClientModule from '@/api/httpClient';
import type * as UploadModule from '@/api/uploadImage';
import { photoFiles } from '@/services/photoFiles';

/** Loads the API client over React Native's XMLHttpRequest and FormData, as on a phone. */
function loadPhoneClient() {
  // axios selects its adapter when it loads, and the test set-up has loaded it already.
  jest.resetModules();
  Object.assign(globalThis, {
    XMLHttpRequest: jest.requireActual('react-native/Libraries/Network/XMLHttpRequest').default,
    FormData: jest.requireActual('react-native/Libraries/Network/FormData').default,
  });
  jest.requireActual<typeof HttpClientModule>('@/api/httpClient').configureApi('https://api.test');
  return jest.requireActual<typeof UploadModule>('@/api/uploadImage');
}

/** Resolves with the URL and body of the next request that reaches the native networking module. */
function captureNativeRequest() {
  return new Promise((resolve) => {
    NativeModules.Networking.sendRequest.mockImplementation((...parameters: unknown[]) =>
      resolve(Platform.OS === 'ios' ? parameters[0] : { url: parameters[1], data: parameters[4] }),
    );
  });
}

test('an upload reaches the native module as form parts that name the file', async () => {
  const { uploadImage } = loadPhoneClient();
  const nativeRequest = captureNativeRequest();
  const uri = await photoFiles.getFileUri('a.jpg');

  void uploadImage(photoFiles, 'a.jpg', { purpose: 'chat' });

  expect(await nativeRequest).toMatchObject({
    url: 'https://api.test/media',
    data: {
      formData: [
        { fieldName: 'purpose', string: 'chat' },
        { fieldName: 'file', uri, name: 'a.jpg', type: 'image/jpeg' },
      ],
    },
  });
});
