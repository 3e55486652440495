import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../contexts/AppearanceContext';
import { useScreenInsets } from '../../hooks/useScreenInsets';
import type { ListingSummary } from '../../types/api';
import { isPublicStatus } from '../../utils/listings';
import { shareListing } from '../../utils/shareListing';
import { AppText, BackButton, IconButton } from '../common';
import { SaveButton } from '../saved/SaveButton';

interface ListingToolbarProps {
  listing: ListingSummary;
  /** Gives the bar a background and the title, for when the photos have scrolled away. */
  isOpaque: boolean;
}

export function ListingToolbar({ listing, isOpaque }: ListingToolbarProps): ReactNode {
  const { background } = useAppearance().colors;
  const insets = useScreenInsets();
  const isPublic = isPublicStatus(listing.status);

  return (
    <View
      style={{ paddingTop: insets.top }}
      className={`absolute left-0 right-0 top-0 z-10 flex-row items-center gap-3 px-gutter pb-2 ${isOpaque ? 'border-b border-border bg-background' : ''}`}>
      {/* Keeps the status bar legible over any photo. */}
      <LinearGradient
        colors={[`${background}CC`, `${background}00`]}
        style={StyleSheet.absoluteFill}
      />
      <BackButton />
      <AppText variant="subheading" numberOfLines={1} className="flex-1">
        {isOpaque && listing.title}
      </AppText>
      {isPublic && (
        <>
          <IconButton
            icon="share-social-outline"
            label="Share this home"
            onPress={() => shareListing(listing)}
          />
          <SaveButton listing={listing} />
        </>
      )}
    </View>
  );
}
