import fc from 'fast-check';
import { expect, test } from 'vitest';
import { moveOneStep, moveToTier, sortByTier, TIER_SECTIONS } from './albumList';

/** "a:S b" is item a in tier S, followed by item b without a tier. */
function parseItems(text) {
  return text.split(' ').map((token) => {
    const [name, tier = null] = token.split(':');
    return { name, tier };
  });
}

test.each([
  ['ranked', 'a b c', 1, 'up', 'b a c'],
  ['ranked', 'a b c', 1, 'down', 'a c b'],
  ['ranked', 'a b', 0, 'up', null],
  ['ranked', 'a b', 1, 'down', null],
  ['tier', 'a:S b:S', 1, 'up', 'b:S a:S'],
  ['tier', 'a:S b:B', 1, 'up', 'a:S b:A'],
  ['tier', 'a:S b:A', 0, 'down', 'a:A b:A'],
  ['tier', 'a', 0, 'up', 'a:D'],
  ['tier', 'a:S', 0, 'up', null],
  ['tier', 'a', 0, 'down', null],
])('in the %s list "%s", moving index %i %s gives %s', (kind, text, index, direction, expected) => {
  const items = parseItems(text);
  expect(moveOneStep(kind, items, items[index], direction)).toEqual(expected && parseItems(expected));
});

test('moveToTier appends the item to that tier', () => {
  const items = parseItems('a:S b:A c');
  expect(moveToTier(items, items[2], 'S')).toEqual(parseItems('a:S c:S b:A'));
});

test('a step up keeps the tier order, and a step down reverses it', () => {
  const tierLists = fc.array(fc.constantFrom(...TIER_SECTIONS), { minLength: 1 });
  fc.assert(
    fc.property(tierLists, (tiers) => {
      const items = sortByTier(tiers.map((tier, index) => ({ tier, isMoved: index === 0, index })));
      const findMovedItem = (list) => list.find(({ isMoved }) => isMoved);
      const movedItems = moveOneStep('tier', items, findMovedItem(items), 'up');
      fc.pre(movedItems !== null);
      expect(movedItems).toEqual(sortByTier(movedItems));
      expect(moveOneStep('tier', movedItems, findMovedItem(movedItems), 'down')).toEqual(items);
    }),
  );
});
