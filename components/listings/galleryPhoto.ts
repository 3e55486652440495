import type { ImageProps } from 'expo-image';
import { getAuthorizationHeader, resolveApiUrl } from '../../services/httpClient';
import type { ImageSet } from '../../types/api';

export interface GalleryPhoto {
  /** An absolute URL, or the URI of a file on the phone. */
  uri: string;
  thumbnailUri?: string;
  blurhash?: string;
  /** Set for a private photo. */
  headers?: Record<string, string>;
}

export function toGalleryPhoto({ url, thumbnailUrl, blurhash }: ImageSet): GalleryPhoto {
  return { uri: resolveApiUrl(url), thumbnailUri: resolveApiUrl(thumbnailUrl), blurhash };
}

export function toPrivateGalleryPhoto(image: ImageSet): GalleryPhoto {
  return { ...toGalleryPhoto(image), headers: { Authorization: getAuthorizationHeader() ?? '' } };
}

/** A private photo stays out of the disk cache, which outlives the session. */
export function getImageProps(
  { uri, thumbnailUri = uri, headers }: GalleryPhoto,
  variant: 'thumbnail' | 'full'
): Pick<ImageProps, 'source' | 'cachePolicy'> {
  return {
    source: { uri: variant === 'full' ? uri : thumbnailUri, headers },
    cachePolicy: headers ? 'memory' : 'disk',
  };
}
