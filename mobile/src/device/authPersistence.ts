import { createAsyncStorage, type AsyncStorage } from '@react-native-async-storage/async-storage';
import { getReactNativePersistence, type Persistence } from 'firebase/auth';

// The React Native build of firebase/auth exports this function, but its type declarations omit it.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: AsyncStorage): Persistence;
}

/** Keeps the Firebase Auth session across app restarts. */
export const authPersistence: Persistence = getReactNativePersistence(createAsyncStorage('auth'));
