import { writeFile } from '@dr.pogodin/react-native-fs';
import { fromByteArray } from 'base64-js';
import ShareSheet, { type ShareOptions } from 'react-native-share';
import type { Share, ShareOutcome } from '../share';
import { downloadTo } from './download';
import { withSharedFile } from './shared-files';

async function openSheet(options: ShareOptions): Promise<ShareOutcome> {
  const { success } = await ShareSheet.open({
    ...options,
    failOnCancel: false,
  });
  return success ? 'shared' : 'dismissed';
}

const offerFile = (path: string, type: string) =>
  openSheet({ url: `file://${path}`, type });

export const share: Share = {
  text: ({ title, message, url }) =>
    openSheet({
      title,
      subject: title,
      message: url ? `${message}\n${url}` : message,
    }),
  file: ({ name, mimeType, content }) =>
    withSharedFile(name, async path => {
      await (typeof content === 'string'
        ? writeFile(path, content, 'utf8')
        : writeFile(path, fromByteArray(content), 'base64'));
      return offerFile(path, mimeType);
    }),
  download: download =>
    withSharedFile(download.name, async path =>
      (await downloadTo(path, download))
        ? offerFile(path, download.mimeType)
        : 'dismissed',
    ),
};
