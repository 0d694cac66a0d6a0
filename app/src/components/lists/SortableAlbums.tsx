/** The albums of a list that is being edited. They move by dragging, by a menu or by an accessibility action. */
import type { ListKind, ListTier } from '@runback/core/albumList';
import type { ListItem } from '@runback/core/api/lists';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import type { default as Animated, AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { useDisclosure } from '../../hooks/useDisclosure';
import { playTickHaptic, playToggleHaptic } from '../../services/haptics';
import { colors, spacing } from '../../theme';
import { Cover } from '../album/Cover';
import { Column, type MenuItem, MenuSheet, Row, Section } from '../ui';
import { describeItem, getItemActions, type ItemAction } from './itemActions';
import { RankedCover } from './RankedCover';
import { SortableAlbumRow } from './SortableAlbumRow';
import { convertItemsToRows, convertRowsToItems, type SortableRow, TOP_TIER } from './sortableRows';
import { TierMarker } from './TierMarker';

interface SortableAlbumsProps {
  kind: ListKind;
  items: ListItem[];
  /** The enclosing scroll view, which scrolls when an album is dragged to its edge. */
  scrollRef: AnimatedRef<Animated.ScrollView>;
  onChange: (items: ListItem[]) => void;
}

function TierHeading({ tier }: { tier: ListTier | null }): ReactNode {
  const { t } = useTranslation();
  if (tier === null) return <Section title={t('lists.unranked')} />;
  return (
    <Row gap="md">
      <TierMarker tier={tier} />
      <View style={styles.divider} />
    </Row>
  );
}

export function SortableAlbums({ kind, items, scrollRef, onChange }: SortableAlbumsProps): ReactNode {
  const menu = useDisclosure();
  const [menuContent, setMenuContent] = useState<{ title: string; items: MenuItem[] }>();

  function applyAction(item: ListItem, { resultingItems }: ItemAction): void {
    onChange(resultingItems);
    const movedItem = resultingItems.find(({ album }) => album.id === item.album.id);
    if (movedItem) AccessibilityInfo.announceForAccessibility(describeItem(kind, resultingItems, movedItem));
  }

  function openMenu(item: ListItem, actions: ItemAction[]): void {
    setMenuContent({
      title: item.album.title,
      items: actions.map((action) => ({
        icon: action.icon,
        label: action.label,
        onSelect: () => applyAction(item, action),
      })),
    });
    menu.onOpen();
  }

  function renderRow({ item: row }: { item: SortableRow }): ReactNode {
    if (row.type === 'heading') return <TierHeading tier={row.tier} />;
    const { item } = row;
    const actions = getItemActions(kind, items, item);
    return (
      <SortableAlbumRow
        album={item.album}
        leading={
          kind === 'ranked' ? (
            <RankedCover album={item.album} index={items.indexOf(item)} />
          ) : (
            <Cover path={item.album.coverUrl} size={48} />
          )
        }
        accessibilityLabel={describeItem(kind, items, item)}
        actions={actions}
        onAction={(action) => applyAction(item, action)}
        onPress={() => openMenu(item, actions)}
      />
    );
  }

  return (
    <Column gap="sm">
      {kind === 'tier' && <TierHeading tier={TOP_TIER} />}
      <Sortable.Grid
        data={convertItemsToRows(kind, items)}
        keyExtractor={(row) => row.key}
        renderItem={renderRow}
        rowGap={spacing.sm}
        customHandle
        overDrag="vertical"
        activeItemScale={1.03}
        inactiveItemOpacity={1}
        scrollableRef={scrollRef}
        onDragStart={playToggleHaptic}
        onOrderChange={playTickHaptic}
        onDragEnd={({ data }) => onChange(convertRowsToItems(kind, data))}
      />
      {menuContent && <MenuSheet {...menu} {...menuContent} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  divider: { flex: 1, height: 1, backgroundColor: colors.control },
});
