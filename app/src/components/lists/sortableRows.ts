/** A tier list is sorted as a single column, in which an album belongs to the nearest heading above it. */
import { LIST_TIERS, type ListKind, type ListTier, TIER_SECTIONS } from '@runback/core/albumList';
import type { ListItem } from '@runback/core/api/lists';

/** Its heading is rendered outside the column, so that no album can be dropped above it. */
export const TOP_TIER = LIST_TIERS[0];

export type SortableRow =
  { type: 'heading'; key: string; tier: ListTier | null } | { type: 'album'; key: string; item: ListItem };

function createAlbumRow(item: ListItem): SortableRow {
  return { type: 'album', key: item.album.id, item };
}

export function convertItemsToRows(kind: ListKind, items: ListItem[]): SortableRow[] {
  if (kind === 'ranked') return items.map(createAlbumRow);
  return TIER_SECTIONS.flatMap((tier): SortableRow[] => {
    const albumRows = items.filter((item) => item.tier === tier).map(createAlbumRow);
    return tier === TOP_TIER ? albumRows : [{ type: 'heading', key: tier ?? 'unranked', tier }, ...albumRows];
  });
}

export function convertRowsToItems(kind: ListKind, rows: SortableRow[]): ListItem[] {
  const items: ListItem[] = [];
  let tier: ListTier | null = kind === 'tier' ? TOP_TIER : null;
  for (const row of rows) {
    if (row.type === 'heading') tier = row.tier;
    else items.push({ album: row.item.album, tier });
  }
  return items;
}
