import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { GUTTER } from '../../constants/theme';
import type { ListingSummary } from '../../types/api';
import { CompactListingCard } from '../listings/CompactListingCard';
import { SaveButton } from '../saved/SaveButton';

const CARD_GAP = 12;
/** With the gap, this leaves the edge of the next card in view. */
const CARD_INSET = 2 * GUTTER + 8;

interface MapCardStripProps {
  homes: ListingSummary[];
  /** The strip returns to its first card when this changes. */
  resetKey: string;
  /** Called with the index of the card in view. It must be a stable function. */
  onActiveChange: (index: number) => void;
  onEndReached: () => void;
}

export function MapCardStrip({
  homes,
  resetKey,
  onActiveChange,
  onEndReached,
}: MapCardStripProps): ReactNode {
  const listRef = useRef<FlatList<ListingSummary>>(null);
  const cardWidth = useWindowDimensions().width - CARD_INSET;
  const interval = cardWidth + CARD_GAP;

  useLayoutEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    onActiveChange(0);
  }, [resetKey, onActiveChange]);

  return (
    <FlatList
      ref={listRef}
      horizontal
      testID="map-cards"
      data={homes}
      renderItem={({ item }) => (
        <View style={{ width: cardWidth, marginRight: CARD_GAP }}>
          <CompactListingCard
            listing={item}
            accessory={<SaveButton listing={item} variant="plain" />}
          />
        </View>
      )}
      initialNumToRender={3}
      snapToInterval={interval}
      decelerationRate="fast"
      disableIntervalMomentum
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) =>
        onActiveChange(Math.round(nativeEvent.contentOffset.x / interval))
      }
      onEndReached={onEndReached}
      style={{ flexGrow: 0 }}
      contentContainerStyle={{
        paddingLeft: GUTTER,
        paddingRight: CARD_INSET - GUTTER - CARD_GAP,
        paddingVertical: 12,
      }}
    />
  );
}
