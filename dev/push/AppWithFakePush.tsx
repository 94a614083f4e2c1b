import type { ReactElement } from 'react';

import { App } from '@/App';
import type { Services } from '@/services/types';
import { ThemeProvider } from '@/theme/ThemeProvider';

import { FakePushGateway } from './FakePushGateway';
import { PushBanner } from './PushBanner';
import { PushControls } from './PushControls';

const push = new FakePushGateway();

function NotificationSettingsAccessory(): ReactElement {
  return <PushControls gateway={push} />;
}

/** The app with the fake PushGateway, its banner and its controls. */
export function AppWithFakePush({ services }: { services: Omit<Services, 'push'> }): ReactElement {
  return (
    <>
      <App services={{ ...services, push, NotificationSettingsAccessory }} />
      <ThemeProvider>
        <PushBanner gateway={push} />
      </ThemeProvider>
    </>
  );
}
