import { useCallback } from 'react';
import { type SharedValue, useSharedValue, withSpring } from 'react-native-reanimated';
import type { CarouselPanGesture } from 'react-native-reanimated-carousel';
import { scheduleOnRN } from 'react-native-worklets';
import { SHORT_SPRING } from '../../theme/motion';

/** In points. A drag that has not moved this far sideways is left to the page's scroll view. */
const SWIPE_THRESHOLD = 10;
/** In points per second. A slower release ends a drag, and a faster one is a flick. */
const MIN_FLICK_VELOCITY = 100;

interface CarouselGestureProps {
  scrollOffsetValue: SharedValue<number>;
  onConfigurePanGesture: (gesture: CarouselPanGesture) => void;
}

/**
 * The carousel changes slide only when the release has velocity, however far the drag went.
 * These props snap a slow release to the nearest slide, and then call `onSnap`.
 */
export function useCarouselGesture(
  slideWidth: number,
  onSnap: (index: number) => void,
): CarouselGestureProps {
  const offset = useSharedValue(0);

  const onConfigurePanGesture = useCallback(
    (gesture: CarouselPanGesture) => {
      gesture.activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD]);
      gesture.config.touchAction = 'pan-y';
      gesture.onEnd(({ velocityX }) => {
        'worklet';
        if (Math.abs(velocityX) < MIN_FLICK_VELOCITY) {
          const index = Math.round(Math.abs(offset.get()) / slideWidth);
          offset.set(
            withSpring(-index * slideWidth, SHORT_SPRING, isFinished => {
              if (isFinished) {
                scheduleOnRN(onSnap, index);
              }
            }),
          );
        }
      });
    },
    [offset, onSnap, slideWidth],
  );

  return { scrollOffsetValue: offset, onConfigurePanGesture };
}
