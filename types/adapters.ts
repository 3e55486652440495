import type { ComponentType } from 'react';
import type { CheckoutAdapter } from './checkout';
import type { FileAdapter } from './files';
import type { MapAdapter } from './map';

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface GoogleIdentity {
  Logo: ComponentType;
  /** Shows the account chooser. Resolves to null if the user cancels. */
  requestIdToken(): Promise<string | null>;
}

/** Dates are `YYYY-MM-DD`. The picker is visible while it is mounted. */
export interface DatePickerProps {
  title: string;
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onSelect: (date: string) => void;
  onCancel: () => void;
}

/** `denied` can be changed only in the phone's Settings. */
export type PushPermission = 'undetermined' | 'granted' | 'denied';

export interface PushMessage {
  notificationId: string;
  targetType: string;
  targetId: string;
}

export type PushListener = (message: PushMessage) => void;

/** `onMessage` and `onOpen` return a function that removes `listener`. */
export interface PushService {
  platform: 'android' | 'ios';
  getPermission: () => Promise<PushPermission>;
  /** Asks for permission if needed. Resolves to the device token, or to null if it is refused. */
  register(): Promise<string | null>;
  /** Invalidates the device token, and removes the messages that the phone is displaying. */
  unregister(): Promise<void>;
  /** A message has arrived in the foreground. */
  onMessage(listener: PushListener): () => void;
  /** The user has tapped a message, including the one that launched the app. */
  onOpen(listener: PushListener): () => void;
}

/** Keeps picked JPEG photos outside the cache directory, which the system can empty at any time. */
export interface PhotoFiles {
  /** Copies the file at `sourceUri`, and resolves to the URI of the copy. */
  saveFile(photoId: string, sourceUri: string): Promise<string>;
  findFileUri(photoId: string): Promise<string | null>;
  /** Does nothing if there is no such file. */
  deleteFile(photoId: string): Promise<void>;
  /** The `FormData` value that uploads the JPEG at any local `uri`. */
  createFormPart(uri: string): Promise<Blob>;
}

/** Everything that needs native code or a vendor account. An entry point passes these to `App`. */
export interface DeviceAdapters {
  secureStorage: SecureStorage;
  googleIdentity: GoogleIdentity;
  checkout: CheckoutAdapter;
  push: PushService;
  maps: MapAdapter;
  files: FileAdapter;
  photoFiles: PhotoFiles;
  DatePicker: ComponentType<DatePickerProps>;
}
