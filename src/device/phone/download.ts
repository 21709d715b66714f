import { downloadFile, stopDownload } from '@dr.pogodin/react-native-fs';
import { DownloadRefused, type SharedDownload } from '../share';

/** Resolves to false if it was aborted. */
export function downloadTo(
  path: string,
  { url, headers, onProgress, signal }: SharedDownload,
): Promise<boolean> {
  if (signal?.aborted) {
    return Promise.resolve(false);
  }
  return new Promise((resolve, reject) => {
    const { jobId, promise } = downloadFile({
      fromUrl: url,
      toFile: path,
      headers,
      cacheable: false,
      readTimeout: 60_000,
      progressInterval: 200,
      progress: ({ bytesWritten, contentLength }) =>
        onProgress?.({
          receivedBytes: bytesWritten,
          totalBytes: contentLength > 0 ? contentLength : null,
        }),
      // iOS never settles a download that it could resume.
      resumable: () => reject(new Error('The download was cut off')),
    });
    signal?.addEventListener('abort', () => {
      resolve(false);
      stopDownload(jobId);
    });
    promise.then(
      ({ statusCode }) =>
        statusCode === 200
          ? resolve(true)
          : reject(new DownloadRefused(statusCode)),
      reject,
    );
  });
}
