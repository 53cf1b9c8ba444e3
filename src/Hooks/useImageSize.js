import {useEffect, useState} from 'react';
import {Image} from 'react-native';

/**
 * Downloads an image and reads its size in pixels. `size` is kept when `uri` changes, because a
 * signed URL changes while its image does not.
 * @returns {{size: {width: number, height: number} | null, hasFailed: boolean, retryLoad: () => void}}
 */
export function useImageSize(uri) {
  const [size, setSize] = useState(null);
  const [failedUri, setFailedUri] = useState(null);
  const hasFailed = failedUri === uri;

  useEffect(() => {
    if (!hasFailed) {
      Image.getSize(
        uri,
        (width, height) => setSize({width, height}),
        () => setFailedUri(uri),
      );
    }
  }, [hasFailed, uri]);

  return {size, hasFailed, retryLoad: () => setFailedUri(null)};
}
