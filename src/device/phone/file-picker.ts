import { unlink } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { ignore } from '../../utils/ignore';
import type { FilePicker } from '../file-picker';

// Android's providers give a CSV many different types, so any filter would grey some out.
const SPREADSHEETS =
  Platform.OS === 'ios' ? ['public.text', types.xlsx] : [types.allFiles];

function noneIfCancelled(error: unknown) {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED)
    return [];
  throw error;
}

export const filePicker: FilePicker = {
  async pickSpreadsheet() {
    const [picked] = await pick({ type: SPREADSHEETS }).catch(noneIfCancelled);
    if (!picked) return null;

    // A cloud drive's file can't be uploaded from its content address.
    const [copy] = await keepLocalCopy({
      files: [{ uri: picked.uri, fileName: 'list' }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') throw new Error(copy.copyError);

    const uri = copy.localUri;
    return {
      name: picked.name ?? '',
      size: picked.size,
      asUpload() {
        const body = new FormData();
        body.append('file', {
          uri,
          name: 'list',
          type: 'application/octet-stream',
        });
        return body;
      },
      discard: () => void unlink(decodeURI(uri)).catch(ignore),
    };
  },
};
