/** Vitest's `test`, with a world of its own for each test that asks for one. */
import { test as plainTest } from 'vitest';
import { createWorld, type World } from './world';

export const test = plainTest.extend<{ world: World }>({
  world: async ({}, provide) => {
    const world = await createWorld();
    await provide(world);
    await world.close();
  },
});

/** What a call was refused with, as "409 quota_exceeded". */
export function refusal(call: Promise<unknown>) {
  return call.then(
    () => 'not refused',
    (error) => (error.status ? `${error.status} ${error.code}` : Promise.reject(error)),
  );
}

/** Every item of a paged list. */
export async function allPages(listener, route, { query = {}, ...input } = {}) {
  const items = [];
  let cursor;
  do {
    const page = await listener.call(route, { ...input, query: { ...query, cursor } });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
