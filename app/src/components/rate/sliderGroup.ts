/** UI-thread state that the sliders of one list share with its header. */
import { useMemo } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

export interface SliderDrag {
  trackId: string;
  score: number;
}

export interface SliderGroup {
  /** The uncommitted score of the slider that is being dragged. */
  activeDrag: SharedValue<SliderDrag | null>;
  /** Epoch milliseconds of the list's last scroll event. */
  lastScrollTime: SharedValue<number>;
}

export function useSliderGroup(): SliderGroup {
  const activeDrag = useSharedValue<SliderDrag | null>(null);
  const lastScrollTime = useSharedValue(0);
  return useMemo(() => ({ activeDrag, lastScrollTime }), [activeDrag, lastScrollTime]);
}
