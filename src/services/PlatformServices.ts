import type { AxiosAdapter } from 'axios';
import type { ComponentType, PropsWithChildren } from 'react';

export type Unsubscribe = () => void;

/** Everything that the app takes from the device. The entry point passes in an implementation. */
export interface PlatformServices {
  /** The API's origin, without a trailing slash. */
  apiUrl: string;
  appVersion: string;
  httpAdapter: AxiosAdapter;
  keychain: Keychain;
  storage: KeyValueStorage;
  connectivity: Connectivity;
  links: Links;
  notifications: Notifications;
  backgroundFetch: BackgroundFetch;
  haptics: Haptics;
  crashReporter: CrashReporter;
  locale: DeviceLocale;
  documentPicker: DocumentPicker;
  sharing: Sharing;
  splashScreen: SplashScreen;
  appearance: Appearance;
  DatePicker: ComponentType<DatePickerProps>;
  /** Its values are times of day of the form HH:mm. */
  TimePicker: ComponentType<PickerProps>;
  SafeAreaProvider: ComponentType<PropsWithChildren>;
  WebView: ComponentType<WebViewProps>;
}

/** Holds one secret, which stays readable while the phone is locked and can outlive a reinstall. */
export interface Keychain {
  readSecret(): Promise<string | null>;
  writeSecret(secret: string): Promise<void>;
  removeSecret(): Promise<void>;
}

/** Keep each value under 1 MB: Android fails to read values of about 2 MB. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface Connectivity {
  /** Calls `listener` with the current state, then on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

/** A source of `paperwick://` URLs for the app to open. */
export interface DeepLinkSource {
  /** The URL that launched the app. */
  getInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
}

export interface Links extends DeepLinkSource {
  openExternalUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  /** A second notification with the same id replaces the first. */
  id: string;
  /** The Android channel. `name` is translated text that the system's settings show. */
  channel: { id: string; name: string };
  title: string;
  body: string;
  /** The `paperwick://` URL that a tap opens. */
  url: string;
}

export interface ScheduledNotification extends LocalNotification {
  /** In the future. */
  timeMs: number;
}

/** As a DeepLinkSource, it yields the `url` of each tapped notification. */
export interface Notifications extends DeepLinkSource {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  display(notification: LocalNotification): Promise<void>;
  /** Replaces every scheduled notification. The system shows them while the app is closed too. */
  replaceScheduled(notifications: ScheduledNotification[]): Promise<void>;
  /** Removes the displayed and the scheduled notifications. */
  cancelAll(): Promise<void>;
}

export interface BackgroundFetch {
  /** Runs `task` when the system wakes the app: every 15 minutes at best, for about 30 s at most. */
  register(task: () => Promise<void>): void;
  /** Asks the system to wake the app for the registered task. Call it when the UI starts, never in a headless start. */
  schedule(): void;
}

type HapticEffect = 'selection' | 'impact' | 'success' | 'error';

export interface Haptics {
  trigger(effect: HapticEffect): void;
}

export interface CrashReporter {
  reportError(error: unknown): void;
}

export interface DeviceLocale {
  /** BCP 47 tags in order of preference. */
  getLanguageTags(): string[];
  /** The ISO 4217 code of the currency of the phone's region. */
  getCurrencyCode(): string | undefined;
  /** An IANA name. */
  getTimeZone(): string;
  /** The separators of the phone's region, which its keypad follows. */
  getNumberSeparators(): { decimalSeparator: string; groupingSeparator: string };
}

export interface PickedDocument {
  name: string;
  /** Null when the document's provider reports no size. */
  sizeBytes: number | null;
  readBase64(): Promise<string>;
}

export interface DocumentPicker {
  /** Resolves to null when the user cancels. */
  pickCsvDocument(): Promise<PickedDocument | null>;
}

/** Both methods also resolve when the user dismisses the share sheet. */
export interface Sharing {
  shareLink(link: { title: string; url: string }): Promise<void>;
  /** `baseName` is the file name without its extension. */
  shareCsvFile(file: { baseName: string; text: string }): Promise<void>;
}

interface Appearance {
  /** Sets the theme of native views, such as the keyboard and the date picker. `unspecified` follows the system. */
  setColorScheme(colorScheme: 'dark' | 'light' | 'unspecified'): void;
}

interface SplashScreen {
  hide(): void;
}

/** A modal picker that is open while mounted. */
export interface PickerProps {
  value: string;
  onConfirm(value: string): void;
  onCancel(): void;
}

/** Dates are calendar dates of the form YYYY-MM-DD. */
export interface DatePickerProps extends PickerProps {
  minimumDate?: string;
  maximumDate?: string;
}

/** Fills its parent, loads http and https only, and exposes no bridge to the page. */
export interface WebViewProps {
  url: string;
  /** `progress` is from 0 to 1. */
  onProgress(progress: number): void;
  onUrlChange(url: string): void;
  onError(): void;
}
