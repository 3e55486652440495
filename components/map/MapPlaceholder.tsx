import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { MapSurfaceProps } from '../../types/map';
import { AppText, IconTile } from '../common';

interface MapPlaceholderProps extends Pick<MapSurfaceProps, 'padding'> {
  /** The address or the locality, whichever the viewer may see. */
  text: string;
}

export function MapPlaceholder({ text, padding }: MapPlaceholderProps): ReactNode {
  return (
    <View
      style={{ paddingTop: padding?.top, paddingBottom: padding?.bottom }}
      className="absolute inset-0 items-center justify-center gap-1 bg-surface-muted px-gutter">
      <IconTile icon="location-outline" />
      <AppText weight="extrabold" numberOfLines={3} className="mt-1 text-center">
        {text}
      </AppText>
      <AppText variant="caption" color="textSecondary" className="text-center">
        The map is not available right now.
      </AppText>
    </View>
  );
}
