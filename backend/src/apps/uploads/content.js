/** Identifies an upload by its bytes, never by its name or declared type, and re-encodes images. */
import sharp from 'sharp';
import { PayloadTooLargeError, ValidationError } from '../../platform/errors.js';

const MAX_MEGAPIXELS = 52;
const MAX_SIDES = { photo: 1600, document: 2400 };
const THUMBNAIL_SIDE = 480;

const PDF_SIGNATURE = /^255044462d/;
// JPEG, PNG and WebP, in hex. Checked first so that sharp's other decoders never see an upload.
const IMAGE_SIGNATURE = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

const FORMAT_MESSAGES = {
  photo: 'Choose a JPEG, PNG or WebP photo',
  document: 'Choose a PDF, or a JPEG, PNG or WebP photo',
};

const rejectDamagedImage = () => {
  throw new ValidationError({ file: 'This photo is damaged or incomplete. Choose another.' });
};

/** sharp writes no metadata unless asked to, so the result has no EXIF, GPS position or XMP. */
const encodeJpeg = (bytes, maxSide) =>
  sharp(bytes, { failOn: 'error', autoOrient: true })
    .resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer()
    .catch(rejectDamagedImage);

/** @returns {Promise<{contentType: string, bytes: Buffer, thumbnailBytes?: Buffer}>} what to store */
export const prepareContent = async (kind, uploadedBytes) => {
  const signature = uploadedBytes.toString('hex', 0, 12);
  if (kind === 'document' && PDF_SIGNATURE.test(signature)) {
    return { contentType: 'application/pdf', bytes: uploadedBytes };
  }
  if (!IMAGE_SIGNATURE.test(signature)) throw new ValidationError({ file: FORMAT_MESSAGES[kind] });

  const { width, height } = await sharp(uploadedBytes, { limitInputPixels: false })
    .metadata()
    .catch(rejectDamagedImage);
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw new PayloadTooLargeError(`Choose a photo of at most ${MAX_MEGAPIXELS} megapixels`);
  }

  const bytes = await encodeJpeg(uploadedBytes, MAX_SIDES[kind]);
  const thumbnailBytes = kind === 'photo' ? await encodeJpeg(bytes, THUMBNAIL_SIDE) : undefined;
  return { contentType: 'image/jpeg', bytes, thumbnailBytes };
};
