import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { createExpoPushGateway } from '@/services/expoPushGateway';
import { createPhoneServices } from '@/services/phoneServices';
import { registerReminderCancellationTask } from '@/services/reminderCancellationTask';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built');

const services = { ...createPhoneServices(apiUrl), push: createExpoPushGateway() };

registerReminderCancellationTask();
registerRootComponent(() => <App services={services} />);
