import {mkdir, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';

/**
 * Stores uploads in a directory that all instances share.
 * A key is a relative path that the server generated, such as `receipts/<uuid>.jpg`.
 */
export function createFileStorage(uploadDirectory) {
  const rootDirectory = path.resolve(uploadDirectory);
  return {
    rootDirectory,

    /** Resolves once the bytes are on disk, so that a committed row never lacks its file. */
    async saveFile(key, bytes) {
      const filePath = path.join(rootDirectory, key);
      await mkdir(path.dirname(filePath), {recursive: true});
      await writeFile(filePath, bytes, {flush: true, mode: 0o640});
    },

    /** Deleting a missing file is not an error. */
    async deleteFile(key) {
      await rm(path.join(rootDirectory, key), {force: true});
    },
  };
}
