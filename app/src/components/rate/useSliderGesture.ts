/** The slider's gestures. They run as worklets, and reach React only when the finger lifts. */
import { MAX_SCORE, nearestScore, type TrackValue } from '@runback/core/score';
import { useMemo } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { playTickHaptic } from '../../services/haptics';
import type { SliderGroup } from './sliderGroup';

export const THUMB_SIZE = 24;

// The vertical threshold is the smaller one, so a diagonal swipe scrolls the list.
const DRAG_START_DISTANCE = 10;
const SCROLL_START_DISTANCE = 8;

/** A touch this soon after a scroll event stops a fling, and is not a tap. */
const TAP_SUPPRESSION_MS = 250;
const HAPTIC_INTERVAL = 0.5;

interface SliderGestureOptions {
  trackId: string;
  /** The value in the draft, which a cancelled drag returns to. */
  committedValue: TrackValue;
  liveValue: SharedValue<TrackValue>;
  /** The distance in points between the thumb's positions at 0 and at 10. */
  travel: SharedValue<number>;
  group: SliderGroup;
  onCommit: (trackId: string, score: number) => void;
}

function hasScrollSettled(lastScrollTime: number): boolean {
  'worklet';
  return Date.now() - lastScrollTime > TAP_SUPPRESSION_MS;
}

export function useSliderGesture({
  trackId,
  committedValue,
  liveValue,
  travel,
  group,
  onCommit,
}: SliderGestureOptions): ComposedGesture {
  const { activeDrag, lastScrollTime } = group;
  const isTapAllowed = useSharedValue(true);

  return useMemo(() => {
    function getScoreAt(x: number): number {
      'worklet';
      return nearestScore(((x - THUMB_SIZE / 2) / travel.get()) * MAX_SCORE);
    }

    function moveThumb({ x }: { x: number }): void {
      'worklet';
      const score = getScoreAt(x);
      const previousScore = liveValue.get() ?? -1;
      if (score === previousScore) return;
      liveValue.set(score);
      activeDrag.set({ trackId, score });
      if (Math.floor(score / HAPTIC_INTERVAL) !== Math.floor(previousScore / HAPTIC_INTERVAL))
        scheduleOnRN(playTickHaptic);
    }

    const pan = Gesture.Pan()
      .activeOffsetX([-DRAG_START_DISTANCE, DRAG_START_DISTANCE])
      .failOffsetY([-SCROLL_START_DISTANCE, SCROLL_START_DISTANCE])
      .onStart(moveThumb)
      .onUpdate(moveThumb)
      .onEnd((_event, wasCompleted) => {
        const score = liveValue.get();
        if (wasCompleted && typeof score === 'number') {
          scheduleOnRN(onCommit, trackId, score);
        } else {
          liveValue.set(committedValue);
          activeDrag.set(null);
        }
      });

    const tap = Gesture.Tap()
      .maxDistance(SCROLL_START_DISTANCE)
      .onBegin(() => {
        isTapAllowed.set(hasScrollSettled(lastScrollTime.get()));
      })
      .onEnd((event, wasCompleted) => {
        if (!wasCompleted || !isTapAllowed.get()) return;
        moveThumb(event);
        scheduleOnRN(onCommit, trackId, getScoreAt(event.x));
      });

    return Gesture.Race(pan, tap);
  }, [trackId, committedValue, liveValue, travel, activeDrag, lastScrollTime, isTapAllowed, onCommit]);
}
