export type ShareOutcome = 'shared' | 'copied' | 'saved' | 'dismissed';

export interface SharedText {
  title: string;
  message: string;
  url?: string;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  /** A string is written as UTF-8. */
  content: string | Uint8Array;
}

export interface DownloadProgress {
  receivedBytes: number;
  /** Null while the server streams a file of unknown size. */
  totalBytes: number | null;
}

export interface SharedDownload {
  name: string;
  mimeType: string;
  url: string;
  headers: Record<string, string>;
  onProgress?: (progress: DownloadProgress) => void;
  /** Aborting ends the download as `dismissed`. */
  signal?: AbortSignal;
}

/** The server answered a download with an error, so nothing was shared. */
export class DownloadRefused extends Error {
  readonly status: number;

  constructor(status: number) {
    super(`The server refused the download with status ${status}`);
    this.status = status;
  }
}

/**
 * The system's share sheet. Without one, text is copied and a file is saved.
 * The app keeps no copy of a file afterwards.
 */
export interface Share {
  text(text: SharedText): Promise<ShareOutcome>;
  file(file: SharedFile): Promise<ShareOutcome>;
  download(download: SharedDownload): Promise<ShareOutcome>;
}
