import type { ReactElement } from 'react';

import { App } from '@/App';
import type { Services } from '@/services/types';
import { ThemeProvider } from '@/theme/ThemeProvider';

import { FakePushGateway } from './FakePushGateway';
import { PushBanner } from './PushBanner';

const push = new FakePushGateway();

/** The app with the fake PushGateway, its banner and its controls. */
export function AppWithFakePush({ services }: { services: Omit<Services, 'push'> }): ReactElement {
  return (
    <>
      <App services={{ ...services, push }} />
      <ThemeProvider>
        <PushBanner gateway={push} />
      </ThemeProvider>
    </>
  );
}
