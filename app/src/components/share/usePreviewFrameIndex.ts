import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { FRAME_RATE, type Timeline } from '../../services/share/timeline';

const FRAME_DURATION_MS = 1000 / FRAME_RATE;

/** Loops `timeline` in real time. While paused, and under reduced motion, it returns the last frame. */
export function usePreviewFrameIndex(timeline: Timeline | undefined, isPaused: boolean): number {
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const isPlaying = isFocused && !isMotionReduced && !isPaused;
  const [playback, setPlayback] = useState({ timeline, frameIndex: 0 });

  useEffect(() => {
    if (!timeline || !isPlaying) return;
    const startTime = performance.now();
    const interval = setInterval(() => {
      const elapsedFrameCount = Math.floor((performance.now() - startTime) / FRAME_DURATION_MS);
      const frameIndex = timeline.getPosition(elapsedFrameCount % timeline.frameCount).firstFrameIndex;
      setPlayback((previous) =>
        previous.timeline === timeline && previous.frameIndex === frameIndex
          ? previous
          : { timeline, frameIndex },
      );
    }, FRAME_DURATION_MS);
    return () => clearInterval(interval);
  }, [timeline, isPlaying]);

  if (timeline && !isPlaying) return timeline.frameCount - 1;
  return playback.timeline === timeline ? playback.frameIndex : 0;
}
