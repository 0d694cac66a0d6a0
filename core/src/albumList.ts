/** Ranked lists and tier lists. An item's position is its index. */

export const LIST_KINDS = ['ranked', 'tier'] as const;
export type ListKind = (typeof LIST_KINDS)[number];

export const LIST_TIERS = ['S', 'A', 'B', 'C', 'D'] as const;
export type ListTier = (typeof LIST_TIERS)[number];

/** The display order of a tier list's sections. `null` holds the albums that have no tier yet. */
export const TIER_SECTIONS: readonly (ListTier | null)[] = [...LIST_TIERS, null];

export const MAX_LIST_TITLE_LENGTH = 100;
export const MAX_LIST_ITEMS = 100;

export type MoveDirection = 'up' | 'down';

interface TieredItem {
  tier: ListTier | null;
}

/** Preserves the order of the items within each tier. */
export function sortByTier<Item extends TieredItem>(items: readonly Item[]): Item[] {
  return TIER_SECTIONS.flatMap((tier) => items.filter((item) => item.tier === tier));
}

/** Moves `item` to the end of `tier`. */
export function moveToTier<Item extends TieredItem>(
  items: readonly Item[],
  item: Item,
  tier: ListTier | null,
): Item[] {
  return sortByTier([...items.filter((other) => other !== item), { ...item, tier }]);
}

/**
 * Moves `item` one step. At the edge of its tier, it enters the adjacent tier.
 * Returns `null` when it cannot move further in `direction`.
 */
export function moveOneStep<Item extends TieredItem>(
  kind: ListKind,
  items: readonly Item[],
  item: Item,
  direction: MoveDirection,
): Item[] | null {
  const offset = direction === 'up' ? -1 : 1;
  const index = items.indexOf(item);
  const neighbor = items[index + offset];
  const movedItems = [...items];

  if (neighbor?.tier === item.tier) {
    movedItems[index] = neighbor;
    movedItems[index + offset] = item;
    return movedItems;
  }

  const adjacentTier = TIER_SECTIONS[TIER_SECTIONS.indexOf(item.tier) + offset];
  if (kind === 'ranked' || adjacentTier === undefined) return null;
  movedItems[index] = { ...item, tier: adjacentTier };
  return movedItems;
}
