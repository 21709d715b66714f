/** A copy of a file as it was when picked, so that every upload of it is the same. */
export interface PickedFile {
  name: string;
  /** In bytes. Null where the file's provider does not say. */
  size: number | null;
  /** A multipart body with the file as `file`. */
  asUpload(): FormData;
  /** Removes the copy, where it is on disk. */
  discard?(): void;
}

export interface FilePicker {
  /** Lets the user choose a CSV, text or Excel file. Null if they back out. */
  pickSpreadsheet(): Promise<PickedFile | null>;
}
