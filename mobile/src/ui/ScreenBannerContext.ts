import { createContext, type ReactNode } from 'react';

/** The node that every `Screen` renders directly below its header, such as the offline banner. */
export const ScreenBannerContext = createContext<ReactNode>(null);
