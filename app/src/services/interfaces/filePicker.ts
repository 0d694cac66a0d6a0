export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes: () => Promise<ArrayBuffer>;
}

export interface FilePicker {
  /** Resolves with `null` when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
}
