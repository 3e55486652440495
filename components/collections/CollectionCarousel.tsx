import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Carousel, type CarouselPanGesture } from 'react-native-reanimated-carousel';
import { GUTTER } from '../../constants/theme';
import type { Collection } from '../../types/api';
import { CollectionCard } from './CollectionCard';

const CARD_GAP = 12;

/** The carousel needs a height: a small card's photo and padding, plus its two lines of text. */
const CARD_FIXED_HEIGHT = 108;
const CARD_TEXT_HEIGHT = 38;

interface CollectionCarouselProps {
  collections: Collection[];
}

/** Leaves vertical drags to the screen's scroll view. */
function requireHorizontalDrag(gesture: CarouselPanGesture): void {
  gesture.activeOffsetX([-10, 10]);
}

/** Shows two cards between the gutters, and the edge of the next one. */
export function CollectionCarousel({ collections }: CollectionCarouselProps): ReactNode {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const width = windowWidth - 2 * GUTTER + CARD_GAP;

  return (
    <Carousel
      data={collections}
      keyExtractor={(collection) => collection.id}
      loop={false}
      overscrollEnabled={false}
      scrollEnabled={collections.length > 2}
      snapMode="nearest"
      itemSize={width / 2}
      onConfigurePanGesture={requireHorizontalDrag}
      style={{
        width,
        height: CARD_FIXED_HEIGHT + CARD_TEXT_HEIGHT * fontScale,
        overflow: 'visible',
      }}
      contentContainerStyle={{ overflow: 'visible' }}
      renderItem={({ item }) => (
        <View style={{ paddingRight: CARD_GAP }}>
          <CollectionCard collection={item} size="small" />
        </View>
      )}
    />
  );
}
