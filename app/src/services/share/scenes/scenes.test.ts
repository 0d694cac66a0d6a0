import '../../../i18n';
import range from 'lodash/range';
import { getBottom, SAFE_AREA } from '../geometry';
import { getSharedRating, rankTracks } from '../sharedRating';
import { createDuelResultScene } from './duelResult';
import { createLiveAverageScene } from './liveAverage';
import { createRankRevealScene } from './rankReveal';
import { createStoryImageScene } from './storyImage';

const MEAN_TEXT_SIZE = 200;

const SCENE_FACTORIES = {
  'live average': createLiveAverageScene,
  'rank reveal': (rating) => createRankRevealScene(rating, rankTracks(rating.tracks)),
  'story image': createStoryImageScene,
  'duel result': (rating) => createDuelScene(rating, 'won', { total: 16.2, count: 2 }),
};

/** An `undefined` value is a track that was added to the album after the Save. */
function createRating(values, score = 7.7) {
  const tracks = values.map((_value, index) => ({ id: `track${index + 1}`, title: `Song ${index + 1}` }));
  const savedTracks = values.map((value, index) => ({ trackId: tracks[index].id, value }));
  const myRating = { score, tracks: savedTracks.filter(({ value }) => value !== undefined) };
  return getSharedRating({ title: 'Night Bus', artistCredit: 'Marlo Vane', tracks, myRating }, 'ana');
}

function createDuelScene({ album, score, handle }, outcome, target) {
  const duel = {
    album,
    outcome,
    myScore: score,
    rival: { handle: 'ben' },
    result: { rivalScore: 6, target },
  };
  return createDuelResultScene(duel, handle);
}

/** Runs `draw` on a painter that records its calls. */
function recordDrawing(draw) {
  const calls = [];
  draw({
    drawText: (text, rect, style) => calls.push({ text, rect, style }),
    measureTextHeight: (_text, _width, { size }) => size,
    drawRoundedRect: (rect) => calls.push({ rect }),
    drawCover: (rect) => calls.push({ rect, isCover: true }),
    drawLogo: (rect) => calls.push({ rect }),
    drawCircle: jest.fn(),
    drawLine: jest.fn(),
    drawLayer: (_bounds, _opacity, drawContent) => drawContent(),
  });
  return calls;
}

/** Returns the calls of the frame on which each step holds still. */
function recordSteps({ animation }) {
  if (!animation) return [];
  return range(animation.timeline.frameCount)
    .map(animation.timeline.getPosition)
    .filter(({ progress, firstFrameIndex }, frameIndex) => progress === 1 && firstFrameIndex === frameIndex)
    .map(({ firstFrameIndex }) => recordDrawing((painter) => animation.drawFrame(painter, firstFrameIndex)));
}

function recordLastFrame(scene) {
  return [...recordDrawing(scene.drawStatic), ...(recordSteps(scene).at(-1) ?? [])];
}

function listTexts(calls) {
  return calls.flatMap(({ text }) => text ?? []);
}

function listMeans(rating) {
  return recordSteps(createLiveAverageScene(rating)).map(
    (calls) => calls.find(({ style }) => style?.size === MEAN_TEXT_SIZE).text,
  );
}

function listCallsOutside(calls, area) {
  return calls.filter(
    ({ rect }) =>
      rect.x < area.x ||
      rect.y < area.y ||
      rect.x + rect.width > area.x + area.width ||
      getBottom(rect) > getBottom(area),
  );
}

describe.each(Object.entries(SCENE_FACTORIES))('%s', (_name, createScene) => {
  test("shows the cover, the score, the handle and the app's name", () => {
    const calls = recordLastFrame(createScene(createRating([8, 9, 6])));

    expect(calls.some(({ isCover }) => isCover)).toBe(true);
    expect(listTexts(calls)).toEqual(expect.arrayContaining(['7.7', '@ana', 'Runback']));
  });

  test.each([1, 14, 40, 120])('stays inside the safe area with %i tracks', (trackCount) => {
    const scene = createScene(createRating(Array(trackCount).fill(10), 10));
    const calls = [...recordDrawing(scene.drawStatic), ...recordSteps(scene).flat()];

    expect(listCallsOutside(calls, SAFE_AREA)).toEqual([]);
  });
});

test.each(['live average', 'rank reveal'])(
  'every frame of the %s stays inside its animated bounds',
  (name) => {
    const { animation } = SCENE_FACTORIES[name](createRating([10, null, 0, 4, 5, 6, 7, 8, 9]));
    const calls = range(animation.timeline.frameCount).flatMap((frameIndex) =>
      recordDrawing((painter) => animation.drawFrame(painter, frameIndex)),
    );

    expect(listCallsOutside(calls, animation.bounds)).toEqual([]);
  },
);

test.each(['live average', 'rank reveal', 'story image'])(
  'the %s marks 9.5 as a Classic, and not 9.4',
  (name) => {
    const createScene = SCENE_FACTORIES[name];

    expect(listTexts(recordLastFrame(createScene(createRating([9.5], 9.5))))).toContain('CLASSIC');
    expect(listTexts(recordLastFrame(createScene(createRating([9.4], 9.4))))).not.toContain('CLASSIC');
  },
);

describe('live average', () => {
  test('an N/A track does not move the mean', () => {
    expect(listMeans(createRating([8, 9, null, 7], 8))).toEqual(['8.0', '8.5', '8.5', '8.0', '8.0']);
  });

  test('an N/A track shows as N/A', () => {
    const [, secondStep] = recordSteps(createLiveAverageScene(createRating([8, null])));

    expect(listTexts(secondStep)).toEqual(expect.arrayContaining(['Song 2', 'N/A']));
  });

  test('there is no mean before the first score, and 0 is a score', () => {
    expect(listMeans(createRating([null, 0], 0))).toEqual(['–', '0.0', '0.0']);
  });

  test('after the track list changes, it skips new tracks and ends on the saved score', () => {
    expect(listMeans(createRating([8, undefined], 6.5))).toEqual(['8.0', '6.5']);
  });
});

describe('rank reveal', () => {
  /** Returns the rank and the title on the card at each step. */
  function listCards(values, orderedIds?) {
    const rating = createRating(values);
    const texts = listTexts(
      recordSteps(createRankRevealScene(rating, rankTracks(rating.tracks, orderedIds))).flat(),
    );
    return texts.flatMap((text, index) => (text.startsWith('#') ? `${text} ${texts[index + 1]}` : []));
  }

  test('counts down the scored tracks, with ties in album order', () => {
    expect(listCards([7, null, 9, 7])).toEqual(['#3 Song 4', '#2 Song 1', '#1 Song 3']);
  });

  test("follows the user's order", () => {
    expect(listCards([7, 9], ['track1', 'track2'])).toEqual(['#2 Song 2', '#1 Song 1']);
  });
});

describe('story image', () => {
  test('lists all of 40 tracks', () => {
    expect(listTexts(recordLastFrame(createStoryImageScene(createRating(Array(40).fill(8)))))).toContain(
      'Song 40',
    );
  });

  test('counts the tracks that do not fit', () => {
    const texts = listTexts(recordLastFrame(createStoryImageScene(createRating(Array(41).fill(8)))));

    expect(texts.slice(-3)).toEqual(['Song 39', '8.0', '+2 more tracks']);
  });
});

describe('duel result', () => {
  test("shows the community's score and each player's distance from it", () => {
    const scene = createDuelScene(createRating([8]), 'won', { total: 16.2, count: 2 });

    expect(listTexts(recordLastFrame(scene))).toEqual(
      expect.arrayContaining(['Community 8.1', '0.4 off', '2.1 off', 'WINNER']),
    );
  });

  test('explains a draw on an album that nobody else rated', () => {
    const scene = createDuelScene(createRating([8]), 'drawn', { total: 0, count: 0 });

    expect(listTexts(recordLastFrame(scene)).slice(-2)).toEqual([
      'Nobody else had rated this album',
      "It's a draw",
    ]);
  });
});
