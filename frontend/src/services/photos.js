import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

const MAX_SIDE = 1600;
const JPEG_QUALITY = 0.8;

/** iOS can return HEIC, which the server cannot read, and Android keeps EXIF; a new JPEG has neither. */
const convertToJpeg = async ({ uri, width, height }) => {
  const manipulator = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_SIDE) {
    manipulator.resize(width >= height ? { width: MAX_SIDE } : { height: MAX_SIDE });
  }
  let image;
  try {
    image = await manipulator.renderAsync();
    const file = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return { uri: file.uri, fileName: 'photo.jpg', mimeType: 'image/jpeg' };
  } finally {
    image?.release();
    manipulator.release();
  }
};

/**
 * Opens the system's photo picker, which needs no permission.
 * @returns {Promise<{uri: string, fileName: string, mimeType: string}[]>} empty if cancelled
 */
export const pickPhotos = async (maxCount) => {
  try {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    });
    const photos = [];
    // One at a time, to bound memory. Some Android galleries ignore `selectionLimit`.
    for (const asset of (assets ?? []).slice(0, maxCount)) photos.push(await convertToJpeg(asset));
    return photos;
  } catch (cause) {
    throw new Error('That photo couldn’t be opened. Please choose another.', { cause });
  }
};
