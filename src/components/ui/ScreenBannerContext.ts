import { createContext, type ReactNode } from 'react';

/** An app-wide banner, such as the offline banner, that every screen shows under its header. */
export const ScreenBannerContext = createContext<ReactNode>(null);
