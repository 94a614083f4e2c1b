import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { createPhoneServices } from '@/services/phoneServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built');

const services = createPhoneServices(apiUrl);

registerRootComponent(() => <App services={services} />);
