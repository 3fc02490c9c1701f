import type { Backend } from '../api/Backend';

export type KeyValueStore = {
  keys(): Promise<readonly string[]>;
  getMany(keys: readonly string[]): Promise<(string | null)[]>;
  /** Atomic. Resolves once the value is persisted. */
  set(key: string, value: string): Promise<void>;
  removeMany(keys: readonly string[]): Promise<void>;
};

export type TokenStore = {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
};

/** Paths are relative, because iOS moves the app container on update. */
export type PhotoFiles = {
  importFile(uri: string, path: string): Promise<void>;
  write(path: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  getUri(path: string): Promise<string | null>;
  remove(path: string): Promise<void>;
  removeDirectory(path: string): Promise<void>;
};

export type Connectivity = {
  /** Calls `listener` immediately and on each change. Returns an unsubscribe function. */
  subscribe(listener: (online: boolean) => void): () => void;
};

/** The app's external dependencies, injected by its entry point. */
export type Services = {
  backend: Backend;
  storage: KeyValueStore;
  tokens: TokenStore;
  /** Persist until the app deletes them. */
  documentFiles: PhotoFiles;
  /** The OS may delete these when storage is low. */
  cachedFiles: PhotoFiles;
  connectivity: Connectivity;
  /** Deletes a temporary file created by the camera, the picker or the image manipulator. */
  deleteTempFile: (uri: string) => void;
  openSettings: () => Promise<void>;
  generateId: () => string;
  now: () => number;
};
