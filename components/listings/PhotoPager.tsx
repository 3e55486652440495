import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

interface PhotoPagerProps<Photo> {
  photos: Photo[];
  pageWidth: number;
  index: number;
  onIndexChange: (index: number) => void;
  isScrollEnabled?: boolean;
  renderPhoto: (photo: Photo, index: number) => ReactNode;
}

/** Swipes through photos. It mounts only the current one and its neighbours, to save data. */
export function PhotoPager<Photo>({
  photos,
  pageWidth,
  index,
  onIndexChange,
  isScrollEnabled = true,
  renderPhoto,
}: PhotoPagerProps<Photo>): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const scrolledIndexRef = useRef(index);

  // A swipe has already moved the pager. Any other change of `index` has not.
  useEffect(() => {
    if (scrolledIndexRef.current === index) return;
    scrollRef.current?.scrollTo({ x: index * pageWidth, animated: false });
  }, [index, pageWidth]);

  function handleScroll(offset: number): void {
    const nearestIndex = Math.min(Math.max(Math.round(offset / pageWidth), 0), photos.length - 1);
    scrolledIndexRef.current = nearestIndex;
    if (nearestIndex !== index) onIndexChange(nearestIndex);
  }

  return (
    <ScrollView
      ref={scrollRef}
      testID="photo-pager"
      horizontal
      pagingEnabled
      scrollEnabled={isScrollEnabled}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => handleScroll(nativeEvent.contentOffset.x)}
      onContentSizeChange={() =>
        scrollRef.current?.scrollTo({ x: index * pageWidth, animated: false })
      }>
      {photos.map((photo, pageIndex) => (
        <View key={pageIndex} style={{ width: pageWidth }} className="h-full overflow-hidden">
          {Math.abs(pageIndex - index) <= 1 && renderPhoto(photo, pageIndex)}
        </View>
      ))}
    </ScrollView>
  );
}
