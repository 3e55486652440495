import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { resolveApiUrl } from '../../services/httpClient';
import type { ImageSet } from '../../types/api';
import { Icon } from './Icon';
import { NetworkImage } from './NetworkImage';

const FADE_DURATION_MS = 150;

interface RemoteImageProps {
  /** Null shows a placeholder icon. */
  image: ImageSet | null;
  /** Sets the size and the corner radius. */
  className: string;
}

export function RemoteImage({ image, className }: RemoteImageProps): ReactNode {
  return (
    <View
      aria-hidden
      className={`items-center justify-center overflow-hidden bg-surface-muted ${className}`}>
      {image ? (
        <NetworkImage
          source={resolveApiUrl(image.thumbnailUrl)}
          placeholder={{ blurhash: image.blurhash }}
          placeholderContentFit="cover"
          recyclingKey={image.url}
          transition={FADE_DURATION_MS}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="image-outline" size={24} color="textSecondary" />
      )}
    </View>
  );
}
