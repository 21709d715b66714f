import {
  CachesDirectoryPath,
  exists,
  mkdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { randomId } from './random';

// react-native-share's Android file provider serves the cache directory.
const ROOT = `${CachesDirectoryPath}/shared`;

// Android reports a share once an app is chosen, before that app reads the file.
const TIME_TO_READ_MS = 5 * 60_000;

async function remove(folder: string) {
  if (await exists(folder)) {
    await unlink(folder);
  }
}

export const removeSharedFiles = () => remove(ROOT);

/** Lends `work` a path with this file name, and removes the file afterwards. */
export async function withSharedFile<Result>(
  name: string,
  work: (path: string) => Promise<Result>,
): Promise<Result> {
  const folder = `${ROOT}/${randomId()}`;
  await mkdir(folder);
  try {
    // The path becomes a file: address, which iOS 16 reads only in plain ASCII.
    return await work(`${folder}/${name.replace(/[^\w.-]+/g, '-')}`);
  } finally {
    setTimeout(() => void remove(folder), TIME_TO_READ_MS);
  }
}
