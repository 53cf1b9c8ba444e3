import {randomUUID} from 'node:crypto';
import {ProblemError} from '../../lib/errors.js';
import {encodeImage} from './imageEncoding.js';
import {signUrl} from './signedUrls.js';

const DIRECTORIES = {receipt: 'receipts', avatar: 'avatars'};

/**
 * Stores an image, then calls `attachImage` to record its key. If that call refuses the
 * image, the file is deleted. After any other failure it stays: the commit may have succeeded.
 *
 * @template Result
 * @param {{kind: 'receipt' | 'avatar', imageBytes: Buffer}} upload
 * @param {(key: string) => Promise<Result>} attachImage
 * @returns {Promise<Result>}
 */
export async function storePrivateImage(
  {fileStorage},
  {kind, imageBytes},
  attachImage,
) {
  const key = `${DIRECTORIES[kind]}/${randomUUID()}.jpg`;
  await fileStorage.saveFile(key, await encodeImage(imageBytes, kind));
  try {
    return await attachImage(key);
  } catch (error) {
    if (error instanceof ProblemError) {
      await fileStorage.deleteFile(key);
    }
    throw error;
  }
}

/** Returns a signed URL for a stored image, or null when `key` is null. */
export function getPrivateImageUrl(context, key) {
  return key && signUrl(context, `/files/${key}`);
}
