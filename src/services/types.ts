import type { ComponentType } from 'react';

import type { PushGateway } from './pushGateway';

/** Encrypted storage for session tokens. */
export interface Keychain {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** The system browser in which a social provider signs the user in. */
export interface AuthBrowser {
  /** The URI through which a session returns to the app. */
  getRedirectUri(): string;
  /** Resolves to the URL of the final redirect, or to null when the user closes the browser. */
  openSession(url: string): Promise<string | null>;
}

export type PhotoSource = 'library' | 'camera';

/** `uris` is empty when the user cancels. */
export type PhotoSelection = { isDenied: true } | { isDenied: false; uris: string[] };

export interface JpegFile {
  uri: string;
  width: number;
  height: number;
}

export interface PhotoService {
  selectPhotos(source: PhotoSource, maxCount: number): Promise<PhotoSelection>;
  /** Writes a temporary JPEG whose long edge is at most 2048 px. Rejects an undecodable file. */
  convertToJpeg(uri: string): Promise<JpegFile>;
}

/** Durable copies of the photos in drafts, addressed by file name. */
export interface PhotoFileStore {
  saveFile(fileName: string, sourceUri: string): Promise<void>;
  getFileUri(fileName: string): Promise<string>;
  listFileNames(): Promise<string[]>;
  deleteFile(fileName: string): Promise<void>;
  /** Deletes every draft photo and every cached download, which includes private chat images. */
  deleteAllFiles(): Promise<void>;
  /** Appends the file to `formData` as the multipart part `partName`. */
  appendFilePart(formData: FormData, partName: string, fileName: string): Promise<void>;
}

export interface LocationService {
  /** Requests permission and names the current district. Rejects when the lookup fails. */
  findDistrict(): Promise<{ isDenied: true } | { isDenied: false; district: string }>;
}

export interface NetworkMonitor {
  /** Reports the current state and each change. Returns the unsubscribe function. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

/**
 * The picker is presented while it is mounted, inline or as a dialog, and shows Korea time in any
 * device time zone.
 */
export interface DateTimePickerProps {
  label: string;
  value: Date;
  onChange: (value: Date) => void;
  /** Called when a dialog closes itself. An inline picker stays until its field unmounts it. */
  onClose: () => void;
}

export interface TextFile {
  /** With its extension, and without a directory. */
  fileName: string;
  mimeType: string;
  content: string;
}

/** Everything that the app needs from the device. Each entry point supplies its own. */
export interface Services {
  /** Base URL of the HTTP API, without a trailing slash. */
  apiUrl: string;
  keychain: Keychain;
  authBrowser: AuthBrowser;
  photos: PhotoService;
  photoFiles: PhotoFileStore;
  location: LocationService;
  network: NetworkMonitor;
  push: PushGateway;
  shareLink(link: { title: string; url: string }): Promise<void>;
  /** Writes `file` in UTF-8 and opens the share sheet for it. */
  shareFile(file: TextFile): Promise<void>;
  /** Deletes the copies that `shareFile` wrote. */
  deleteSharedFiles(): Promise<void>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Opens `url` in the in-app browser. */
  openWebPage(url: string): Promise<void>;
  /** Sets the appearance of the system's own views in the app, such as pickers and dialogs. */
  setColorScheme(scheme: 'system' | 'light' | 'dark'): void;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Rendered on the sign-in screen, below the form. */
  SignInAccessory?: ComponentType;
  /** Rendered at the end of the notification settings. */
  NotificationSettingsAccessory?: ComponentType;
}
