export interface FileContent {
  name: string;
  mimeType: string;
  content: string | Uint8Array<ArrayBuffer>;
}

export interface LocalFile {
  name: string;
  mimeType: string;
  uri: string;
}

export interface Sharing {
  /** Overwrites an earlier temporary file with the same `name`. */
  writeTemporaryFile: (file: FileContent) => LocalFile;
  shareFile: (file: LocalFile) => Promise<void>;
  shareText: (text: string) => Promise<void>;
}
