/** The alternatives to dragging. An album's menu and its accessibility actions offer the same ones. */
import { LIST_TIERS, type ListKind, moveOneStep, moveToTier } from '@runback/core/albumList';
import type { ListItem } from '@runback/core/api/lists';
import { t } from 'i18next';
import type { IconName } from '../ui';

export interface ItemAction {
  name: string;
  label: string;
  icon: IconName;
  /** The whole list after the action. */
  resultingItems: ListItem[];
}

export function getItemActions(kind: ListKind, items: ListItem[], item: ListItem): ItemAction[] {
  const actions: ItemAction[] = [];
  const otherTiers = kind === 'tier' ? LIST_TIERS.filter((tier) => tier !== item.tier) : [];

  for (const tier of otherTiers) {
    actions.push({
      name: `moveTo${tier}`,
      label: t('lists.moveToTier', { tier }),
      icon: 'layers-outline',
      resultingItems: moveToTier(items, item, tier),
    });
  }
  for (const direction of ['up', 'down'] as const) {
    const resultingItems = moveOneStep(kind, items, item, direction);
    if (resultingItems)
      actions.push({
        name: direction,
        label: t(`lists.move.${direction}`),
        icon: `arrow-${direction}`,
        resultingItems,
      });
  }
  actions.push({
    name: 'remove',
    label: t('lists.removeAlbum'),
    icon: 'close-circle-outline',
    resultingItems: items.filter((other) => other !== item),
  });
  return actions;
}

/** Returns the album's title and position, for screen readers. */
export function describeItem(kind: ListKind, items: ListItem[], item: ListItem): string {
  const { album, tier } = item;
  if (kind === 'tier' && tier === null) return `${album.title}, ${t('lists.unranked')}`;
  const position = items.filter((other) => other.tier === tier).indexOf(item) + 1;
  return [album.title, tier && t('lists.tier', { tier }), t('lists.position', { position })]
    .filter(Boolean)
    .join(', ');
}
