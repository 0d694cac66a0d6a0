/** The ranked tracks. Each moves by its drag handle, or by a button for those who cannot drag. */
import { formatScore } from '@runback/core/score';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { playTickHaptic } from '../../services/haptics';
import type { ScoredTrack } from '../../services/share/sharedRating';
import { colors, getScoreColor, spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { Column, Icon, IconButton, ListRow, Row, Text } from '../ui';

export interface RankingListProps {
  ranking: ScoredTrack[];
  onReorder: (trackIds: string[]) => void;
}

interface RankingRowProps {
  track: ScoredTrack;
  rank: number;
  onMoveUp: () => void;
}

function RankingRow({ track: { title, value }, rank, onMoveUp }: RankingRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      title={title}
      style={styles.row}
      leading={
        <Text color={colors.textSecondary} isFigure style={styles.rank}>
          {rank}
        </Text>
      }
      trailing={
        <Text variant="bodyStrong" color={getScoreColor(value)} isFigure>
          {formatScore(value)}
        </Text>
      }
      action={
        <Row>
          <IconButton
            icon="arrow-up"
            label={t('share.reorder.moveUp', { title })}
            isFilled
            isDisabled={rank === 1}
            onPress={onMoveUp}
          />
          <Sortable.Handle>
            <Column testID="drag-handle" align="center" justify="center" style={styles.handle}>
              <Icon name="reorder-three" size={24} color={colors.textSecondary} />
            </Column>
          </Sortable.Handle>
        </Row>
      }
    />
  );
}

export function RankingList({ ranking, onReorder }: RankingListProps): ReactNode {
  const { t } = useTranslation();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();

  function moveTrack(trackId: string, toIndex: number): void {
    const otherIds = ranking.map(({ id }) => id).filter((id) => id !== trackId);
    onReorder([...otherIds.slice(0, toIndex), trackId, ...otherIds.slice(toIndex)]);
  }

  // On Android a modal is a separate window, which the app's root gesture view does not cover.
  return (
    <GestureHandlerRootView>
      <Animated.ScrollView ref={scrollRef}>
        <Text variant="caption" style={styles.hint}>
          {t('share.reorder.hint')}
        </Text>
        <Sortable.Grid
          data={ranking}
          renderItem={({ item, index }) => (
            <RankingRow track={item} rank={index + 1} onMoveUp={() => moveTrack(item.id, index - 1)} />
          )}
          onOrderChange={playTickHaptic}
          onDragEnd={({ data }) => onReorder(data.map(({ id }) => id))}
          scrollableRef={scrollRef}
          customHandle
          dragActivationDelay={0}
          dragActivationFailOffset={TOUCH_TARGET_SIZE}
          activeItemScale={1}
          overDrag="vertical"
        />
      </Animated.ScrollView>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  row: { paddingLeft: spacing.gutter, paddingRight: spacing.md, backgroundColor: colors.card },
  rank: { minWidth: 20 },
  handle: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE },
});
