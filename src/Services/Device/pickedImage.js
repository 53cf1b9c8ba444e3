/**
 * @typedef {object} PickedImage
 * @property {string} uri Local file URI, for previews.
 * @property {number | null} sizeBytes Null when the source does not report it.
 * @property {{uri: string, name: string, type: string}} formPart Value for `FormData.append`.
 */

/**
 * @typedef {{status: 'picked', image: PickedImage} | {status: 'cancelled' | 'denied'}} PickResult
 */

/**
 * Describes a local image for upload. The server detects the format from the
 * content, so the part's `name` and `type` are generic.
 * @param {string} uri
 * @param {number | null} [sizeBytes]
 * @returns {PickedImage}
 */
export function createPickedImage(uri, sizeBytes = null) {
  return {
    uri,
    sizeBytes,
    formPart: {uri, name: 'image', type: 'application/octet-stream'},
  };
}
