import { TextInput } from 'react-native';

import type { DateTimePickerProps, PhotoService, Services } from '@/services/types';

import { FakePushGateway } from '../dev/push/FakePushGateway';

function createFakeKeychain() {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async (key: string) => items.get(key) ?? null,
    setItem: async (key: string, value: string) => void items.set(key, value),
    removeItem: async (key: string) => void items.delete(key),
  };
}

/** A file's content is the URI of the photo that it was copied from. */
function createFakePhotoFiles() {
  const files = new Map<string, string>();
  return {
    files,
    saveFile: async (fileName: string, sourceUri: string) => void files.set(fileName, sourceUri),
    getFileUri: async (fileName: string) => `file:///draft-photos/${fileName}`,
    listFileNames: async () => [...files.keys()],
    deleteFile: async (fileName: string) => void files.delete(fileName),
    deleteAllFiles: async () => files.clear(),
    appendFilePart: async (formData: FormData, partName: string, fileName: string) =>
      formData.append(partName, files.get(fileName)!),
  };
}

function createFakeNetwork() {
  const listeners = new Set<(isConnected: boolean) => void>();
  let isConnected = true;
  return {
    setConnected(value: boolean) {
      isConnected = value;
      listeners.forEach((listener) => listener(value));
    },
    subscribe(listener: (isConnected: boolean) => void) {
      listeners.add(listener);
      listener(isConnected);
      return () => void listeners.delete(listener);
    },
  };
}

/** Takes an RFC 3339 time through `fireEvent.changeText`. */
function FakeDateTimePicker({ onChange }: DateTimePickerProps) {
  return <TextInput testID="date-time-picker" onChangeText={(text) => onChange(new Date(text))} />;
}

export function createFakeServices() {
  return {
    apiUrl: 'http://api.test',
    keychain: createFakeKeychain(),
    authBrowser: {
      getRedirectUri: () => 'twofold://sign-in',
      openSession: jest.fn().mockResolvedValue('twofold://sign-in?code=social-code'),
    },
    photos: {
      selectPhotos: jest
        .fn<ReturnType<PhotoService['selectPhotos']>, Parameters<PhotoService['selectPhotos']>>()
        .mockResolvedValue({ isDenied: false, uris: ['photo.jpg'] }),
      convertToJpeg: jest.fn(async (uri: string) => ({ uri, width: 1536, height: 2048 })),
    },
    photoFiles: createFakePhotoFiles(),
    location: {
      findDistrict: jest.fn().mockResolvedValue({ isDenied: false, district: 'Mapo-gu' }),
    },
    network: createFakeNetwork(),
    push: new FakePushGateway(),
    shareLink: jest.fn().mockResolvedValue(undefined),
    shareFile: jest.fn().mockResolvedValue(undefined),
    deleteSharedFiles: jest.fn().mockResolvedValue(undefined),
    openSettings: jest.fn().mockResolvedValue(undefined),
    openWebPage: jest.fn().mockResolvedValue(undefined),
    setColorScheme: jest.fn(),
    DateTimePicker: FakeDateTimePicker,
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
