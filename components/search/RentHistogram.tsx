import type { ReactNode } from 'react';
import { View } from 'react-native';
import { interpolateColor } from 'react-native-reanimated';
import { useAppearance } from '../../contexts/AppearanceContext';

const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = 50;

interface RentHistogramProps {
  homeCounts: number[];
  /** The bars from the first index to before the second are in the rent range. */
  selectedRange: [number, number];
}

export function RentHistogram({
  homeCounts,
  selectedRange: [start, end],
}: RentHistogramProps): ReactNode {
  const { colors, gradients } = useAppearance();
  const highestCount = Math.max(1, ...homeCounts);

  return (
    <View style={{ height: MAX_BAR_HEIGHT }} className="flex-row items-end gap-0.5">
      {homeCounts.map((homeCount, index) => (
        <View
          key={index}
          testID="rent-bar"
          style={{
            height: MIN_BAR_HEIGHT + (homeCount / highestCount) * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT),
            backgroundColor:
              homeCount > 0 && index >= start && index < end
                ? interpolateColor(index, [start, end], gradients.tabIcon)
                : colors.border,
          }}
          className="flex-1 rounded-t"
        />
      ))}
    </View>
  );
}
