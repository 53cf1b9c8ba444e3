import pLimit from 'p-limit';
import sharp from 'sharp';
import {BUSINESS_RULES} from '../../businessRules.js';
import {InvalidRequestError, ProblemError} from '../../lib/errors.js';

const MAX_PIXEL_COUNT = 60_000_000;
const MAX_JPEG_DIMENSION = 65_000;
const QUALITY_STEP = 8;
// The first bytes of a JPEG, PNG or WebP file, in hexadecimal.
const ACCEPTED_SIGNATURE_PATTERN =
  /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

const VARIANTS = {
  // Only the width is limited, so that a long screenshot stays readable.
  receipt: {
    width: 1280,
    height: MAX_JPEG_DIMENSION,
    fit: 'inside',
    quality: 80,
  },
  avatar: {width: 320, height: 320, fit: 'cover', quality: 80},
  full: {width: 1440, height: 1440, fit: 'inside', quality: 78},
  thumbnail: {
    width: 640,
    height: 400,
    fit: 'cover',
    quality: 62,
    maxBytes: 40_000,
  },
};

// Encoding shares Node's four worker threads with DNS and the database's password exchange.
// Leaving two free keeps a burst of uploads from timing out new connections.
const runEncodingTask = pLimit(2);

export class ImageTooLargeError extends ProblemError {
  constructor() {
    super(
      413,
      'image_too_large',
      `upload exceeds one image of ${BUSINESS_RULES.maxImageBytes} bytes and ${MAX_PIXEL_COUNT} pixels`,
    );
  }
}

function rejectUnreadableImage(error) {
  throw new InvalidRequestError(
    'image_unreadable',
    `image cannot be decoded: ${error.message}`,
  );
}

// Foliage and water compress badly, so a size limit lowers the quality until it is met.
async function encodeJpeg(image, {quality, maxBytes = Infinity}) {
  const bytes = await image.clone().jpeg({quality, mozjpeg: true}).toBuffer();
  return bytes.length < maxBytes || quality <= QUALITY_STEP
    ? bytes
    : encodeJpeg(image, {quality: quality - QUALITY_STEP, maxBytes});
}

/**
 * Re-encodes an uploaded image as an upright JPEG without metadata.
 * @param {Buffer} imageBytes Judged by content, not by name or declared type.
 * @param {keyof typeof VARIANTS} variantName
 * @returns {Promise<Buffer>}
 */
export async function encodeImage(imageBytes, variantName) {
  if (!ACCEPTED_SIGNATURE_PATTERN.test(imageBytes.toString('hex', 0, 12))) {
    throw new ProblemError(
      415,
      'unsupported_image_format',
      'image must be JPEG, PNG or WebP',
    );
  }
  const image = sharp(imageBytes, {
    limitInputPixels: false,
    failOn: 'truncated',
  });
  const {width, height} = await runEncodingTask(() => image.metadata()).catch(
    rejectUnreadableImage,
  );
  if (width * height > MAX_PIXEL_COUNT) {
    throw new ImageTooLargeError();
  }
  const {quality, maxBytes, ...size} = VARIANTS[variantName];
  const resizedImage = image
    .autoOrient()
    .resize({...size, withoutEnlargement: true})
    .flatten({background: '#FFFFFF'});
  return runEncodingTask(encodeJpeg, resizedImage, {quality, maxBytes}).catch(
    rejectUnreadableImage,
  );
}
