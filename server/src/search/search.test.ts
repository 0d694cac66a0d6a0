import { search } from '@runback/core/api/catalogue';
import { createWorld } from '@runback/test/world';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';

let world;
let find;

beforeAll(async () => {
  world = await createWorld();
  for (const [artist, ...titles] of [
    ['A$AP Rocky', 'Testing'],
    ['JAY‐Z', '4:44', 'The Blueprint²: The Gift & The Curse', 'The Blueprint', 'The Blueprint 3'],
    ['Question Asker', '?', 'Why Not?', '100% Real', 'snake_case', 'Back\\Slash', "Don't Stop"],
    ['Beyoncé', 'Déjà Vu'],
    ['OutKast', 'Aquemini'],
    ['雪', '夜行バス'],
  ]) {
    for (const title of titles) await world.album({ title, artists: [artist], tracks: 1 });
  }
  const me = await world.listener({ handle: 'Crate_Digger' });
  find = (q) => me.call(search, { query: { q } });
});
afterAll(() => world.close());

test.each([
  ['asap rocky', 'A$AP Rocky'],
  ['a$ap', 'A$AP Rocky'],
  ['jay-z', 'JAY‐Z'],
  ['jay z', 'JAY‐Z'],
  ['jayz', 'JAY‐Z'],
  ['BEYONCE', 'Beyoncé'],
  ['out kast', 'OutKast'],
  ['otukast', 'OutKast'],
  ['ou', 'OutKast'],
])('%s finds the artist %s', async (typed, name) => {
  expect((await find(typed)).artists[0].name).toBe(name);
});

test.each([
  ['4:44', '4:44'],
  ['444', '4:44'],
  ['?', '?'],
  ['the blueprint', 'The Blueprint'],
  ['jay z blueprint 2', 'The Blueprint²: The Gift & The Curse'],
  ['gift and the curse jayz', 'The Blueprint²: The Gift & The Curse'],
  ['the blueprint 3 jay-z', 'The Blueprint 3'],
  ['the bluepirnt', 'The Blueprint'],
  ['outkast aquemni', 'Aquemini'],
  ['deja vu', 'Déjà Vu'],
  ['dont stop', "Don't Stop"],
  ['夜行', '夜行バス'],
])('%s finds the album %s first', async (typed, title) => {
  expect((await find(typed)).albums[0].title).toBe(title);
});

test.each([
  ['%', '100% Real'],
  ['_', 'snake_case'],
  ['\\', 'Back\\Slash'],
  ["'", "Don't Stop"],
])('%s finds only names with that character', async (typed, title) => {
  const { albums, artists } = await find(typed);
  expect([albums.map((album) => album.title), artists]).toEqual([[title], []]);
});

test.each(['crate', 'CRATE_d', '@cratedigger', '_'])('%s finds the listener', async (typed) => {
  expect((await find(typed)).people).toMatchObject([{ handle: 'Crate_Digger' }]);
});

test('no text is an error', async () => {
  const awkward = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.string({ unit: fc.constantFrom(..."a1 &|!():*'\\<->ーʼ²") }),
  );
  await fc.assert(
    fc.asyncProperty(awkward, async (typed) => void expect((await find(typed)).albums).toBeInstanceOf(Array)),
  );
});
