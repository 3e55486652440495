import { resolveApiUrl } from '../../services/httpClient';
import type { ImageSet } from '../../types/api';

export interface GalleryPhoto {
  /** An absolute URL, or the URI of a file on the phone. */
  uri: string;
  thumbnailUri?: string;
  blurhash?: string;
}

export function toGalleryPhoto({ url, thumbnailUrl, blurhash }: ImageSet): GalleryPhoto {
  return { uri: resolveApiUrl(url), thumbnailUri: resolveApiUrl(thumbnailUrl), blurhash };
}
