import { createContext } from 'react';

/** The height, from the window's bottom edge, that a floating bar covers; safe area included. */
export const BottomInsetContext = createContext(0);
