import type { ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Point, Rectangle } from '../../../utils/photoGridLayout';

export const DRAG_DELAY_MS = 250;
const DRAGGED_SCALE = 1.06;
const MOVE_TIMING = { duration: 150 };

interface DraggableCellProps {
  cell: Rectangle;
  /** The side of the square that follows the finger. */
  draggedSize: number;
  /** `point` is the finger's position in the grid. */
  onDrag: (point: Point) => void;
  /** `point` is null if the system has cancelled the gesture. */
  onDragEnd: (point: Point | null) => void;
  children: ReactNode;
}

/** Slides to `cell`, or follows the finger after a long press. A quicker swipe scrolls the screen. */
export function DraggableCell({
  cell,
  draggedSize,
  onDrag,
  onDragEnd,
  children,
}: DraggableCellProps): ReactNode {
  const dragPoint = useSharedValue<Point | null>(null);

  const panGesture = Gesture.Pan()
    .activateAfterLongPress(DRAG_DELAY_MS)
    .onStart((event) => dragPoint.set({ x: cell.x + event.x, y: cell.y + event.y }))
    .onChange((event) => {
      const { x, y } = dragPoint.get() ?? cell;
      const point = { x: x + event.changeX, y: y + event.changeY };
      dragPoint.set(point);
      scheduleOnRN(onDrag, point);
    })
    .onEnd((_event, isSuccessful) => {
      scheduleOnRN(onDragEnd, isSuccessful ? dragPoint.get() : null);
      dragPoint.set(null);
    });

  const animatedStyle = useAnimatedStyle(() => {
    const point = dragPoint.get();
    return {
      left: point ? point.x - draggedSize / 2 : withTiming(cell.x, MOVE_TIMING),
      top: point ? point.y - draggedSize / 2 : withTiming(cell.y, MOVE_TIMING),
      width: withTiming(point ? draggedSize : cell.width, MOVE_TIMING),
      height: withTiming(point ? draggedSize : cell.height, MOVE_TIMING),
      transform: [{ scale: withTiming(point ? DRAGGED_SCALE : 1, MOVE_TIMING) }],
      zIndex: point ? 1 : 0,
    };
  });

  return (
    <GestureDetector gesture={panGesture}>
      <Animated.View style={[{ position: 'absolute' }, animatedStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}
