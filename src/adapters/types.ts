import type {AxiosAdapter} from 'axios';
import type {ComponentType} from 'react';
import type {PushChannelFactory} from '../types/push';
import type {Unsubscribe} from '../utils/emitter';

/** Everything that `App` needs from the device. `index.js` passes the native implementations. */
export interface Adapters {
  /** Has no trailing slash. */
  apiBaseUrl: string;
  httpTransport: AxiosAdapter;
  createPushChannel: PushChannelFactory;
  tokenStore: TokenStore;
  /** Holds the tokens of a sign-out until the server has confirmed it. */
  signedOutTokenStore: TokenStore;
  /** Unencrypted. Holds device preferences and never practice data. */
  preferenceStorage: KeyValueStorage;
  /** Encrypted. Holds the query cache and drafts. */
  cacheStorage: KeyValueStorage;
  networkMonitor: NetworkMonitor;
  appStateMonitor: AppStateMonitor;
  localNotifier: LocalNotifier;
  photoPicker: PhotoPicker;
  dateTimePicker: DateTimePicker;
  shareSheet: ShareSheet;
  biometrics: Biometrics;
  device: Device;
  links: Links;
  hideSplashScreen: () => Promise<void>;
  generateUuid: () => string;
}

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export interface TokenStore {
  /** Resolves to null when signed out, and after a reinstall. */
  loadTokens(): Promise<Tokens | null>;
  saveTokens(tokens: Tokens): Promise<void>;
  clearTokens(): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  clear(): Promise<void>;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state, then on each change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

/** `inactive` is iOS only: the app switcher or a system dialog covers the app. */
export type AppVisibility = 'active' | 'inactive' | 'background';

export interface AppStateMonitor {
  getVisibility(): AppVisibility;
  subscribe(listener: (visibility: AppVisibility) => void): Unsubscribe;
}

export type PermissionState = 'granted' | 'denied' | 'undetermined';

export type NotificationData = Record<string, string>;

/** Android parses `title` and `body` as HTML, so they must not hold users' text. */
export interface LocalNotification {
  /** Reusing an id replaces the displayed or scheduled notification. */
  id: string;
  title: string;
  body: string;
  data: NotificationData;
}

export interface ScheduledNotification extends LocalNotification {
  /** RFC 3339 instant in the future. */
  firesAt: string;
}

export interface LocalNotifier {
  getPermissionState(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  displayNotification(notification: LocalNotification): Promise<void>;
  scheduleNotification(notification: ScheduledNotification): Promise<void>;
  listScheduledNotifications(): Promise<ScheduledNotification[]>;
  cancelScheduledNotification(id: string): Promise<void>;
  /** Removes displayed and scheduled notifications. */
  cancelAllNotifications(): Promise<void>;
  /** A press that precedes the subscription, as on a cold start, is delivered once. */
  onPress(listener: (data: NotificationData) => void): Unsubscribe;
}

export type PhotoSource = 'library' | 'camera';

export interface PickedPhoto {
  previewUri: string;
  /** The value to append to `FormData`. */
  file: Blob;
}

export type PhotoPickResult =
  | {status: 'picked'; photo: PickedPhoto}
  | {
      status:
        | 'canceled'
        | 'permission_denied'
        | 'camera_unavailable'
        | 'unsupported_type'
        | 'too_large';
    };

export interface PhotoPicker {
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
}

/** Values are wall-clock strings without a zone: `YYYY-MM-DD` for dates, `HH:mm` for times. */
export interface DateTimeDialogProps {
  isVisible: boolean;
  mode: 'date' | 'time';
  title: string;
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  minuteInterval?: 1 | 5 | 15 | 30;
  onConfirm: (value: string) => void;
  onDismiss: () => void;
}

export interface DateTimePicker {
  Dialog: ComponentType<DateTimeDialogProps>;
}

export interface SharedFile {
  /** Includes the extension. */
  fileName: string;
  mimeType: string;
  content: ArrayBuffer;
}

/** Both methods also resolve when the user dismisses the sheet. */
export interface ShareSheet {
  shareFile(file: SharedFile): Promise<void>;
  shareText(text: string): Promise<void>;
}

export type BiometryType = 'face' | 'fingerprint';

export interface BiometricPrompt {
  title: string;
  cancelLabel: string;
}

export interface Biometrics {
  /** Resolves to null when the device has no enrolled biometry. */
  getBiometryType(): Promise<BiometryType | null>;
  /** Accepts the device passcode too. Resolves to false on failure or cancellation. */
  authenticateUser(prompt: BiometricPrompt): Promise<boolean>;
}

export interface Device {
  platform: 'ios' | 'android';
  /** Names this phone in the session list. */
  modelName: string;
  /** BCP 47 tags in order of preference. */
  getLanguageTags(): string[];
  /** IANA name. */
  getTimeZone(): string;
}

export interface Links {
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  /** The deep link that launched the app. */
  getInitialUrl(): Promise<string | null>;
  onUrl(listener: (url: string) => void): Unsubscribe;
}
