import { LIMITS } from '@anteroom/contract';
import type { FilePicker } from '../../src/device/file-picker';
import { chooseFile } from './choose-file';

export const filePicker: FilePicker = {
  async pickSpreadsheet() {
    const file = await chooseFile('.csv,.tsv,.txt,.xlsx');
    if (!file) return null;
    // A browser refuses to upload a file that was saved again since it was picked.
    const copy = new Blob([
      await file.slice(0, LIMITS.importBytes + 1).arrayBuffer(),
    ]);
    return {
      name: file.name,
      size: file.size,
      asUpload() {
        const body = new FormData();
        body.append('file', copy);
        return body;
      },
    };
  },
};
