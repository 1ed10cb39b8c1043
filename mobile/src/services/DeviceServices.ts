import type { ComponentType, Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import type { FilePicker } from './FilePicker';
import type { LocalNotifications } from './LocalNotifications';
import type { Sharing } from './Sharing';

export type HapticKind = 'selection' | 'impact' | 'success' | 'error';

export interface GoogleSignIn {
  /** Shows Google's account prompt. Resolves to null when the user cancels it. */
  requestIdToken(): Promise<string | null>;
  signOut(): Promise<void>;
}

export interface Region {
  /** BCP 47 tag of English in the device's region, such as `en-BR`, for `Intl` formatters. */
  locale: string;
  /** IANA name. */
  timeZone: string;
  /** ISO 4217 code. */
  currency: string;
  decimalSeparator: string;
  /** 0 is Sunday, 6 is Saturday. */
  firstDayOfWeek: number;
}

export interface DatePickerProps {
  /** Initial selection, as `YYYY-MM-DD`. */
  value: string;
  onPick(day: string): void;
  onDismiss(): void;
}

/** Everything that the app takes from native libraries that an entry point hands in. */
export interface DeviceServices {
  appVersion: string;
  googleSignIn: GoogleSignIn;
  filePicker: FilePicker;
  sharing: Sharing;
  notifications: LocalNotifications;
  /** Shown while mounted: an inline calendar on iOS, a system dialog on Android. */
  DatePicker: ComponentType<DatePickerProps>;
  /** The text input that keeps a bottom sheet above the keyboard. */
  SheetTextInput: ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;
  getRegion(): Region;
  playHaptic(kind: HapticKind): void;
  /** Applies the theme preference to system UI, such as the keyboard and the date picker. */
  setColorScheme(scheme: 'light' | 'dark' | 'system'): void;
  /** Reports the URL that launched the app, then each later one. Returns the unsubscribe function. */
  onOpenUrl(handler: (url: string) => void): () => void;
  hideSplashScreen(): void;
}
