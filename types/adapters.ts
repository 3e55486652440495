import type { ComponentType } from 'react';
import type { FileAdapter } from './files';
import type { MapAdapter } from './map';

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface SignInButtonProps {
  disabled: boolean;
  onPress: () => void;
}

export interface GoogleIdentity {
  SignInButton: ComponentType<SignInButtonProps>;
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

/** Everything that needs native code or a vendor account. An entry point passes these to `App`. */
export interface DeviceAdapters {
  secureStorage: SecureStorage;
  googleIdentity: GoogleIdentity;
  maps: MapAdapter;
  files: FileAdapter;
  DatePicker: ComponentType<DatePickerProps>;
}
