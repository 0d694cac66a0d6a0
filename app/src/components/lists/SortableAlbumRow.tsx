import type { AlbumCard } from '@runback/core/api/shapes';
import type { ReactNode } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { colors, radii, spacing } from '../../theme';
import { Icon, ListRow, Row, Touchable } from '../ui';
import type { ItemAction } from './itemActions';

interface SortableAlbumRowProps {
  album: AlbumCard;
  leading: ReactNode;
  accessibilityLabel: string;
  actions: ItemAction[];
  onAction: (action: ItemAction) => void;
  onPress: () => void;
}

export function SortableAlbumRow({
  album,
  leading,
  accessibilityLabel,
  actions,
  onAction,
  onPress,
}: SortableAlbumRowProps): ReactNode {
  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const action = actions.find(({ name }) => name === nativeEvent.actionName);
    if (action) onAction(action);
  }

  return (
    <Row style={styles.row}>
      <Touchable
        aria-label={accessibilityLabel}
        accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={handleAccessibilityAction}
        onPress={onPress}
        style={styles.album}
      >
        <ListRow title={album.title} subtitle={album.artistCredit} leading={leading} />
      </Touchable>
      <Sortable.Handle>
        <View testID={`drag-handle-${album.id}`} style={styles.handle}>
          <Icon name="reorder-three" size={24} color={colors.textSecondary} />
        </View>
      </Sortable.Handle>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { backgroundColor: colors.card, borderRadius: radii.md, paddingLeft: spacing.sm },
  album: { flex: 1 },
  handle: { width: 48, height: 64, alignItems: 'center', justifyContent: 'center' },
});
