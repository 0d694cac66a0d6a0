import { MAX_TRACKS } from '@runback/core/score';
import range from 'lodash/range';
import uniq from 'lodash/uniq';
import { createTimeline, FRAME_RATE } from './timeline';

const CLOSING_SECONDS = [1.5, 3];

function listPositions(trackCount: number) {
  const timeline = createTimeline(trackCount, CLOSING_SECONDS);
  return range(timeline.frameCount).map(timeline.getPosition);
}

test('no track count makes a video longer than 30 seconds', () => {
  const frameCounts = range(MAX_TRACKS + 1).map(
    (trackCount) => createTimeline(trackCount, CLOSING_SECONDS).frameCount,
  );

  expect(Math.max(...frameCounts)).toBeLessThanOrEqual(30 * FRAME_RATE);
});

test.each([0, 1, 14, 40, MAX_TRACKS])(
  'with %i tracks, every step holds still for at least one frame',
  (trackCount) => {
    const stillPositions = listPositions(trackCount).filter(({ progress }) => progress === 1);

    expect(uniq(stillPositions.map(({ stepIndex }) => stepIndex))).toEqual(
      range(trackCount + CLOSING_SECONDS.length),
    );
  },
);

test('a position spans exactly the frames that it reports', () => {
  const positions = listPositions(3);

  for (const { stepIndex, progress, firstFrameIndex, frameCount } of positions) {
    const matchingIndexes = range(positions.length).filter(
      (index) => positions[index].stepIndex === stepIndex && positions[index].progress === progress,
    );
    expect(matchingIndexes).toEqual(range(firstFrameIndex, firstFrameIndex + frameCount));
  }
});
