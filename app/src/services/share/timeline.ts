/** A video is a sequence of steps. Each begins with a short transition and then holds still. */
import sum from 'lodash/sum';

export const FRAME_RATE = 30;
const MAX_FRAME_COUNT = 30 * FRAME_RATE;

const TRACK_FRAME_COUNT = FRAME_RATE;
const TRANSITION_FRAME_COUNT = 8;

export interface TimelinePosition {
  stepIndex: number;
  /** The eased progress of the step's transition: above 0, and 1 once the step holds still. */
  progress: number;
  /** The first of the consecutive frames that have this position, and so are identical. */
  firstFrameIndex: number;
  /** The number of those frames. */
  frameCount: number;
}

export interface Timeline {
  frameCount: number;
  getPosition: (frameIndex: number) => TimelinePosition;
}

function easeOut(fraction: number): number {
  return 1 - (1 - fraction) ** 3;
}

/**
 * Creates `trackStepCount` equal steps, followed by one step for each duration in `closingSeconds`.
 * The track steps are shortened as far as is needed to fit `MAX_FRAME_COUNT`.
 */
export function createTimeline(trackStepCount: number, closingSeconds: number[]): Timeline {
  const closingLengths = closingSeconds.map((seconds) => Math.round(seconds * FRAME_RATE));
  const availableLength = Math.floor((MAX_FRAME_COUNT - sum(closingLengths)) / trackStepCount);
  const trackLengths = Array<number>(trackStepCount).fill(Math.min(TRACK_FRAME_COUNT, availableLength));
  const stepLengths = [...trackLengths, ...closingLengths];

  function getPosition(frameIndex: number): TimelinePosition {
    let stepEnd = 0;
    for (const [stepIndex, stepLength] of stepLengths.entries()) {
      const stepStart = stepEnd;
      stepEnd += stepLength;
      if (frameIndex >= stepEnd) continue;

      // The first step has no transition, because other apps use the first frame as the thumbnail.
      const transitionLength =
        stepIndex === 0 ? 0 : Math.min(TRANSITION_FRAME_COUNT, Math.floor(stepLength / 3));
      const holdStart = stepStart + transitionLength;
      if (frameIndex >= holdStart)
        return { stepIndex, progress: 1, firstFrameIndex: holdStart, frameCount: stepEnd - holdStart };

      const progress = easeOut((frameIndex - stepStart + 1) / (transitionLength + 1));
      return { stepIndex, progress, firstFrameIndex: frameIndex, frameCount: 1 };
    }
    throw new RangeError(`frameIndex ${frameIndex} is beyond the timeline's ${stepEnd} frames`);
  }

  return { frameCount: sum(stepLengths), getPosition };
}
