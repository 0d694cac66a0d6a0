import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { BATCH_INTERVAL_MS, createRoomFeed, RESYNC_INTERVAL_MS } from './roomFeed';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function createRecordedFeed({ isLarge }) {
  const broadcasts = [];
  const feed = createRoomFeed(async (events) => {
    broadcasts.push(events);
    return { isLarge };
  });
  async function enqueueSequentially(...events) {
    for (const event of events) {
      feed.enqueueEvent(event);
      await vi.advanceTimersByTimeAsync(0);
    }
  }
  return { feed, broadcasts, enqueueSequentially };
}

test('a small room broadcasts each score at once', async () => {
  const { broadcasts, enqueueSequentially } = createRecordedFeed({ isLarge: false });

  await enqueueSequentially('score', 'score');

  expect(broadcasts).toEqual([['score'], ['score']]);
});

test('events that arrive during a broadcast share the next one', async () => {
  const { feed, broadcasts } = createRecordedFeed({ isLarge: false });

  for (const event of ['join', 'score', 'score', 'track']) feed.enqueueEvent(event);
  await vi.advanceTimersByTimeAsync(0);

  expect(broadcasts).toEqual([['join'], ['score', 'track']]);
});

test('a large room batches the scores of one interval', async () => {
  const { broadcasts, enqueueSequentially } = createRecordedFeed({ isLarge: true });

  await enqueueSequentially('score', 'score', 'score', 'score');
  expect(broadcasts).toHaveLength(1);

  await vi.advanceTimersByTimeAsync(BATCH_INTERVAL_MS);
  expect(broadcasts).toEqual([['score'], ['score']]);
});

test.each(['track', 'end'])('%s does not wait for the batch of a large room', async (event) => {
  const { broadcasts, enqueueSequentially } = createRecordedFeed({ isLarge: true });

  await enqueueSequentially('score', event);

  expect(broadcasts).toEqual([['score'], [event]]);
});

test('a room without events is resynchronized', async () => {
  const { broadcasts } = createRecordedFeed({ isLarge: false });

  await vi.advanceTimersByTimeAsync(RESYNC_INTERVAL_MS);

  expect(broadcasts).toEqual([['join']]);
});

test('closing leaves no timer', async () => {
  const { feed, enqueueSequentially } = createRecordedFeed({ isLarge: true });
  await enqueueSequentially('score');

  feed.close();

  expect(vi.getTimerCount()).toBe(0);
});
