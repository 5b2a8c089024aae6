import type {ComponentType} from 'react';
import type {PushMessage} from '@domain/notification/types';
import type {Place, Position} from '@domain/place/types';
import type {Day} from '@domain/time/types';
import type {Backend} from '../api/backend';

export type Cleanup = () => void;

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type PermissionState = 'granted' | 'undecided' | 'denied';

export interface Permission {
  check(): Promise<PermissionState>;
  request(): Promise<PermissionState>;
}

export interface ScannerProps {
  active: boolean;
  onCode(text: string): void;
  /** There is no usable camera. */
  onError(): void;
}

export interface PlaceMapProps {
  places: Place[];
  onSelect(place: Place): void;
}

export interface DatePickerProps {
  value: Day;
  minDate: Day;
  maxDate: Day;
  onChange(day: Day): void;
}

export interface PushChannel {
  /** Requests permission if needed and returns the device's push token. */
  register(): Promise<string>;
  /** The channel displays a message only if `handler` returns true. */
  onMessage(handler: (message: PushMessage) => boolean): Cleanup;
  /**
   * Fires when a notification is tapped, including the one that launched the
   * app.
   */
  onOpen(handler: (message: PushMessage) => void): Cleanup;
}

/** The app's external dependencies, injected by the entry point. */
export interface Services {
  backend: Backend;
  storage: KeyValueStore;
  keychain: KeyValueStore;
  now(): Date;
  generateUuid(): string;
  subscribeToNetwork(listener: (online: boolean) => void): Cleanup;
  copyText(text: string): void;
  shareText(text: string): void;
  openDirections(destination: Position): void;
  openSettings(): void;
  maximizeBrightness(): Cleanup;
  permissions: Record<'camera' | 'location' | 'locationAlways', Permission>;
  location: {
    getCurrentPosition(): Promise<Position>;
    /** Continues while the app is in the background. */
    watchPosition(listener: (position: Position) => void): Cleanup;
  };
  Scanner: ComponentType<ScannerProps>;
  DatePicker: ComponentType<DatePickerProps>;
  /** When undefined, Places shows only the list. */
  PlaceMap?: ComponentType<PlaceMapProps>;
  /** When undefined, the app reports notifications as unavailable. */
  push?: PushChannel;
}
