import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createPhoneServices } from '@/services/phoneServices';
import type { Services } from '@/services/types';

import { AppWithFakePush } from './push/AppWithFakePush';
import { createBrowserServices } from './services/browserServices';
import { readDevSettings } from './settings';
import { TestLogins } from './testLogins/TestLogins';

const { apiUrl, codeRelayUrl } = readDevSettings();
const createDeviceServices = Platform.OS === 'web' ? createBrowserServices : createPhoneServices;
const services: Omit<Services, 'push'> = {
  ...createDeviceServices(apiUrl),
  SignInAccessory: codeRelayUrl ? () => <TestLogins codeRelayUrl={codeRelayUrl} /> : undefined,
};

registerRootComponent(() => <AppWithFakePush services={services} />);
