import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';

/** The size of the largest variant that the server keeps. */
const MAX_SIDE_PIXELS = 1600;
const JPEG_QUALITY = 0.82;

export type PhotoSource = 'library' | 'camera';
export type PickedPhoto = Pick<ImagePickerAsset, 'uri' | 'width' | 'height'>;

/**
 * Resolves to no photos if the user cancels. The system's library picker needs no permission.
 * @param selectionLimit At least 1, because the picker reads 0 as unlimited.
 */
export async function pickPhotos(
  source: PhotoSource,
  selectionLimit: number
): Promise<PickedPhoto[] | 'denied'> {
  if (source === 'library') {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit,
    });
    return assets ?? [];
  }
  if (!(await requestCameraPermissionsAsync()).granted) return 'denied';
  return (await launchCameraAsync({ mediaTypes: 'images' })).assets ?? [];
}

/** Returns the photos that were picked while Android had destroyed the app's activity. */
export async function recoverPickedPhotos(): Promise<PickedPhoto[]> {
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? (result.assets ?? []) : [];
}

/** Converts any format that the phone decodes, such as HEIC, to a small JPEG in the cache directory. */
export async function shrinkPhoto({ uri, width, height }: PickedPhoto): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_SIDE_PIXELS) {
    context.resize(width >= height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS });
  }
  const image = await context.renderAsync();
  try {
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    // Ten decoded bitmaps would exhaust a small phone's memory before a garbage collection.
    image.release();
    context.release();
  }
}
