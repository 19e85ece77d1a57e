interface Transfer {
  url: string;
  headers: Record<string, string>;
  path: string;
  signal: AbortSignal;
}

export interface SliceUpload extends Transfer {
  start: number;
  /** Exclusive. */
  end: number;
  onProgress: (sentByteCount: number) => void;
}

export interface TransferResponse {
  status: number;
  body: string;
}

/**
 * Every `path` is relative to the app's documents directory, whose absolute path changes between
 * app updates. Writing creates missing parent directories.
 */
export interface FileSystem {
  getUri: (path: string) => string;
  /** Moves a temporary file from the picker or the resizer to `path`. */
  importFile: (temporaryUri: string, path: string) => Promise<void>;
  /** Resolves to null when the file does not exist. */
  getByteSize: (path: string) => Promise<number | null>;
  readBase64: (path: string) => Promise<string>;
  writeText: (path: string, text: string) => Promise<void>;
  /** Resolves to the file names in `directory`, or to none when it does not exist. */
  listDirectory: (directory: string) => Promise<string[]>;
  /** Removes a file or a whole directory, and succeeds when it does not exist. */
  remove: (path: string) => Promise<void>;
  /** Sends bytes `start` to `end` by PATCH. Rejects only when no response arrives. */
  uploadSlice: (upload: SliceUpload) => Promise<TransferResponse>;
  /** Resolves to the HTTP status. `path` exists afterwards only for a complete 200 response. */
  download: (transfer: Transfer) => Promise<number>;
}

/** The subset of AsyncStorage that the app uses. Each call is atomic. */
export interface KeyValueStorage {
  getAllKeys: () => Promise<string[]>;
  getMany: (keys: string[]) => Promise<Record<string, string | null>>;
  setMany: (entries: Record<string, string>) => Promise<void>;
  removeMany: (keys: string[]) => Promise<void>;
}
