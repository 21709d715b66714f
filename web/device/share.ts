import {
  DownloadRefused,
  type Share,
  type SharedDownload,
  type ShareOutcome,
} from '../../src/device';

const isAbort = (error: unknown) =>
  error instanceof DOMException && error.name === 'AbortError';

async function orDismissed(work: Promise<ShareOutcome>): Promise<ShareOutcome> {
  try {
    return await work;
  } catch (error) {
    if (isAbort(error)) {
      return 'dismissed';
    }
    throw error;
  }
}

// At a PC people expect a download. A share sheet also opens only soon after a press.
const suitsShareSheet = (data: ShareData) =>
  matchMedia('(pointer: coarse)').matches &&
  navigator.canShare?.(data) &&
  navigator.userActivation.isActive;

async function handOver(file: File): Promise<ShareOutcome> {
  if (suitsShareSheet({ files: [file] })) {
    await navigator.share({ files: [file] });
    return 'shared';
  }
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  // Safari reads the file only after the click has returned.
  setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
  return 'saved';
}

async function fetchFile(download: SharedDownload): Promise<File> {
  const response = await fetch(download.url, {
    headers: download.headers,
    cache: 'no-store',
    signal: download.signal,
  });
  if (!response.ok) {
    throw new DownloadRefused(response.status);
  }
  const totalBytes = Number(response.headers.get('Content-Length')) || null;
  let receivedBytes = 0;
  const counted = response.body?.pipeThrough(
    new TransformStream<Uint8Array, Uint8Array>({
      transform(chunk, stream) {
        receivedBytes += chunk.length;
        download.onProgress?.({ receivedBytes, totalBytes });
        stream.enqueue(chunk);
      },
    }),
  );
  return new File([await new Response(counted).blob()], download.name, {
    type: download.mimeType,
  });
}

export const share: Share = {
  async text({ title, message, url }) {
    const data = { title, text: message, url };
    if (suitsShareSheet(data)) {
      return orDismissed(navigator.share(data).then(() => 'shared'));
    }
    await navigator.clipboard.writeText(url ? `${message}\n${url}` : message);
    return 'copied';
  },
  file: ({ name, mimeType, content }) =>
    orDismissed(
      handOver(new File([content.slice()], name, { type: mimeType })),
    ),
  download: download => orDismissed(fetchFile(download).then(handOver)),
};
